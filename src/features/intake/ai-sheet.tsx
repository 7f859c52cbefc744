import { useCallback, useEffect, useRef, useState } from "react";
import { aiStatus, type CheckedDraft, draftWithAi } from "../../actions/intake/draft-with-ai";
import { tooLong } from "../../domain/form-rules";
import { MAX_ITINERARY_LENGTH } from "../../domain/intake/ai-draft";
import { detailOf, reasonOf } from "../../domain/refusal";
import type { ExtractorStatus } from "../../ports/itinerary-extractor";
import { Banner } from "../../ui/banner";
import { Button } from "../../ui/button";
import { Busy } from "../../ui/empty-state";
import { TextField } from "../../ui/fields/text-field";
import { Inline } from "../../ui/layout";
import { presentSheet } from "../../ui/sheets/present";
import { Text } from "../../ui/text";
import { useApp } from "../shell/app-context";
import { useIsOnline } from "../shell/use-is-online";
import { ENTER_BY_HAND, NeedsConnection } from "./manual-entry";

type Outcome = CheckedDraft | "by-hand";

function Failure({ error }: { error: unknown }) {
  return <Banner tone="danger" title={reasonOf(error)} detail={detailOf(error)} />;
}

function AiStep({ offered, close }: { offered: string; close(outcome?: Outcome): void }) {
  const app = useApp();
  const isOnline = useIsOnline();
  const [text, setText] = useState(offered);
  const [status, setStatus] = useState<ExtractorStatus>();
  const [error, setError] = useState<unknown>();
  const [isSending, setSending] = useState(false);
  const request = useRef<AbortController>(undefined);

  const askStatus = useCallback(() => {
    setError(undefined);
    aiStatus(app).then(setStatus, setError);
  }, [app]);
  useEffect(() => {
    if (isOnline) askStatus();
  }, [isOnline, askStatus]);
  useEffect(() => () => request.current?.abort(), []);

  async function send() {
    request.current = new AbortController();
    const { signal } = request.current;
    setError(undefined);
    setSending(true);
    await draftWithAi(app, text, signal).then(
      close,
      (failure: unknown) => signal.aborted || setError(failure),
    );
    setSending(false);
  }

  if (isSending)
    return (
      <>
        <Busy label="The AI is reading. This takes up to 30 seconds." />
        <Button kind="secondary" label="Cancel" onPress={() => request.current?.abort()} />
      </>
    );
  if (!isOnline) return <NeedsConnection onEnterByHand={() => close("by-hand")} />;
  if (!status && !error) return <Busy label="Looking for the AI service" />;
  if (!status || status === "no-model")
    return (
      <>
        {status ? (
          <Banner
            title="AI import is not set up on this server"
            detail="It has no AI model. Nothing was sent."
          />
        ) : (
          <Failure error={error} />
        )}
        <Inline wrap gap="sm">
          <Button grow kind="secondary" label={ENTER_BY_HAND} onPress={() => close("by-hand")} />
          {!status && <Button grow label="Retry" onPress={askStatus} />}
        </Inline>
      </>
    );

  const problem = text.trim() ? tooLong(text, MAX_ITINERARY_LENGTH) || undefined : "There is no text to send";
  return (
    <>
      <Text>
        Only this text leaves your device, for the app's server and its AI model. Card numbers, e-mail
        addresses and phone numbers are masked. Delete whatever else should stay private.
      </Text>
      {status === "sample" && <Banner title="This server has no model, and answers with sample drafts" />}
      <TextField
        multiline
        label="Text to send"
        autoCorrect={false}
        value={text}
        onChange={setText}
        error={problem}
        style={{ height: 240 }}
      />
      {error ? <Failure error={error} /> : null}
      <Inline wrap gap="sm">
        <Button grow kind="secondary" label="Cancel" onPress={close} />
        <Button grow label={error ? "Retry" : "Send"} disabled={Boolean(problem)} onPress={send} />
      </Inline>
    </>
  );
}

/** Shows the text, sends it once the traveler agrees, and resolves to the checked draft. */
export const askAi = (offered: string): Promise<Outcome | undefined> =>
  presentSheet({ title: "Improve with AI", sticky: true }, (close) => (
    <AiStep offered={offered} close={close} />
  ));
