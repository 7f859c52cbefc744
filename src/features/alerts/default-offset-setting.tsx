import Bell from "lucide-react-native/icons/bell";
import { useState } from "react";
import { changeSettings } from "../../actions/change-settings";
import { describeOffset } from "../../domain/alerts/offset";
import { offsetInput, readOffset } from "../../domain/alerts/offset-input";
import { Button } from "../../ui/button";
import { Row } from "../../ui/row";
import { attempt } from "../../ui/sheets/dialogs";
import { presentSheet } from "../../ui/sheets/present";
import { Text } from "../../ui/text";
import { useApp, useLibrary } from "../shell/app-context";
import { OffsetField } from "./offset-field";

const TITLE = "Default alert offset";

function OffsetPrompt({ initial, onDone }: { initial: number; onDone(offsetMinutes: number): void }) {
  const [input, setInput] = useState(() => offsetInput(initial));
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const { minutes, problem } = readOffset(input);
  const submit = () => (minutes === undefined ? setWasSubmitted(true) : onDone(minutes));
  return (
    <>
      <Text color="muted">
        Each new event with a time is offered this alert. Alerts already set stay as they are.
      </Text>
      <OffsetField
        label="before the start"
        value={input}
        onChange={setInput}
        onSubmit={submit}
        error={wasSubmitted ? problem : undefined}
      />
      <Button label="Save" onPress={submit} />
    </>
  );
}

/** A row for Settings. */
export function DefaultOffsetSetting() {
  const app = useApp();
  const current = useLibrary(({ settings }) => settings.defaultOffsetMinutes);
  async function choose() {
    const chosen = await presentSheet<number>({ title: TITLE, sticky: true }, (close) => (
      <OffsetPrompt initial={current} onDone={close} />
    ));
    if (chosen !== undefined) await attempt(() => changeSettings(app, { defaultOffsetMinutes: chosen }));
  }
  return <Row title={TITLE} icon={Bell} value={describeOffset(current)} onPress={choose} />;
}
