import { utf8fromStringLoose } from "@exodus/bytes/utf8.js";
import FileGlyph from "lucide-react-native/icons/file-text";
import ImageGlyph from "lucide-react-native/icons/image";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useState } from "react";
import { routes } from "../../domain/routes";
import { bytesSource } from "../../ports/file-store";
import { Banner } from "../../ui/banner";
import { Button } from "../../ui/button";
import { RowGroup } from "../../ui/card";
import { TextField } from "../../ui/fields/text-field";
import { Page } from "../../ui/page";
import { Row } from "../../ui/row";
import { useApp } from "../shell/app-context";
import { useIsOnline } from "../shell/use-is-online";
import { enterByHand, NeedsConnection } from "./manual-entry";
import { receiveFiles, receivePicked } from "./receive-files";

interface HandOverProps {
  tripId?: string;
  text: string;
  onChangeText(text: string): void;
}

export function HandOverPage({ tripId, text, onChangeText }: HandOverProps) {
  const app = useApp();
  const [wasRead, setWasRead] = useState(false);
  function read() {
    setWasRead(true);
    if (text.trim())
      void receiveFiles(app, [{ name: "Pasted text.txt", ...bytesSource(utf8fromStringLoose(text)) }]);
  }
  return (
    <Page
      title="Create from itinerary"
      parent={tripId && routes.trip(tripId)}
      footer={<Button grow label="Read text" onPress={read} />}
    >
      <RowGroup>
        <Row
          icon={FileGlyph}
          title="File"
          aria-label="File"
          subtitle="PDF, text, e-mail, Wallet pass or calendar"
          onPress={() => receivePicked(app, () => app.pickers.pickFiles())}
        />
        <Row
          icon={ImageGlyph}
          title="Photo"
          aria-label="Photo"
          subtitle="The code on a boarding pass or rail ticket"
          onPress={() => receivePicked(app, () => app.pickers.pickPhotos({ several: true }))}
        />
      </RowGroup>
      <TextField
        multiline
        label="Itinerary text"
        placeholder="Or paste a confirmation here"
        autoCorrect={false}
        value={text}
        onChange={onChangeText}
        error={wasRead && !text.trim() ? "Paste a booking's text, or choose a file above" : undefined}
        style={{ height: 220 }}
      />
      {useIsOnline() ? (
        <Banner
          icon={ShieldCheck}
          title="Read on this device"
          detail="You review everything before it is saved. If something is missed, you can ask the AI there."
        />
      ) : (
        <NeedsConnection onEnterByHand={() => enterByHand(tripId)} />
      )}
    </Page>
  );
}
