import ExternalLink from "lucide-react-native/icons/external-link";
import Link from "lucide-react-native/icons/link";
import { openLink } from "../../actions/gate/open-link";
import { hostOf } from "../../domain/documents/link";
import { Button } from "../../ui/button";
import { attempt } from "../../ui/sheets/dialogs";
import { useApp } from "../shell/app-context";
import { Notice } from "./notice";

export function LinkView({ url }: { url: string }) {
  const app = useApp();
  return (
    <Notice
      icon={Link}
      title="This link needs a connection"
      message={`There may be none at the gate. Save a PDF or a screenshot from ${hostOf(url)} and attach it.`}
    >
      <Button icon={ExternalLink} label="Open link" onPress={() => attempt(() => openLink(app, url))} />
    </Notice>
  );
}
