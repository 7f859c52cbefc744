import Server from "lucide-react-native/icons/server";
import { changeSettings } from "../../actions/change-settings";
import { filled, tooLong } from "../../domain/form-rules";
import { MAX_LINE_LENGTH } from "../../domain/records/fields";
import { stopIfCancelled } from "../../domain/task";
import { RowGroup, Section } from "../../ui/card";
import { Row } from "../../ui/row";
import { askText } from "../../ui/sheets/dialogs";
import { withProgress } from "../../ui/sheets/progress";
import { useApp, useLibrary } from "../shell/app-context";

/** Android blocks it in a release build, which would look like a bad connection. */
const unencrypted = (address: string) =>
  !__DEV__ && /^\s*http:/i.test(address) && "Use an https:// address. Plain http:// is not encrypted";

export function ServerSetting() {
  const app = useApp();
  const ownUrl = useLibrary(({ settings }) => settings.backendUrl);
  const { backend } = app;
  if (!backend.canChooseServer) return null;

  async function change() {
    const typed = await askText({
      title: "Server",
      message: backend.builtInUrl && `Leave it empty to use ${backend.builtInUrl}.`,
      confirmLabel: "Save",
      initial: ownUrl,
      field: {
        label: "Address",
        placeholder: "https://trips.example.com",
        inputMode: "url",
        autoCapitalize: "none",
        autoCorrect: false,
      },
      check: (text) => tooLong(text, MAX_LINE_LENGTH) || unencrypted(text),
    });
    if (typed === undefined) return;
    const backendUrl = filled(typed);
    await withProgress("Checking the server", async (task) => {
      if (backendUrl) await backend.connect(backendUrl).extractorStatus();
      stopIfCancelled(task);
      await changeSettings(app, { backendUrl });
    });
  }

  return (
    <Section
      title="Connection"
      note="Used only for exchange rates, and for text that you agree to send to the AI."
    >
      <RowGroup>
        <Row
          icon={Server}
          title="Server"
          subtitle={ownUrl ?? backend.builtInUrl ?? "Not set"}
          onPress={change}
        />
      </RowGroup>
    </Section>
  );
}
