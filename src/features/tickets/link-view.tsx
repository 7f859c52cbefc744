import ExternalLink from "lucide-react-native/icons/external-link";
import Link from "lucide-react-native/icons/link";
import { hostOf } from "../../domain/documents/link";
import { Refusal } from "../../domain/refusal";
import { Button } from "../../ui/button";
import { attempt } from "../../ui/sheets/dialogs";
import { useApp } from "../shell/app-context";
import { Notice } from "./notice";

export function LinkView({ url }: { url: string }) {
  const { device, sharing } = useApp();
  async function open() {
    if (!(await device.isOnline()))
      throw new Refusal("You are offline", "Open the link once you have a connection.");
    await sharing.openLink(url);
  }
  return (
    <Notice
      icon={Link}
      title="This link needs a connection"
      message={`There may be none at the gate. Save a PDF or a screenshot from ${hostOf(url)} and attach it.`}
    >
      <Button icon={ExternalLink} label="Open link" onPress={() => attempt(open)} />
    </Notice>
  );
}
