import ExternalLink from "lucide-react-native/icons/external-link";
import Link from "lucide-react-native/icons/link";
import Paperclip from "lucide-react-native/icons/paperclip";
import { openLink } from "../../actions/gate/open-link";
import { hostOf } from "../../domain/documents/link";
import type { Ticket } from "../../domain/tickets/ticket";
import { Button } from "../../ui/button";
import { attempt } from "../../ui/sheets/dialogs";
import { attachFlow } from "../documents/attach-flow";
import { useApp } from "../shell/app-context";
import { Notice } from "./notice";

interface LinkViewProps {
  ticket: Ticket;
  url: string;
  onCopyAttached(attachmentId: string): void;
}

export function LinkView({ ticket: { attachment, event }, url, onCopyAttached }: LinkViewProps) {
  const app = useApp();
  async function attachCopy() {
    const [copy] = await attachFlow(app, { holderId: attachment.tripId, eventId: event?.id });
    if (copy) onCopyAttached(copy.id);
  }
  return (
    <Notice
      icon={Link}
      title="This link needs a connection"
      message={`There may be none at the gate. Save a PDF or a screenshot from ${hostOf(url)} and attach it.`}
    >
      <Button icon={ExternalLink} label="Open link" onPress={() => attempt(() => openLink(app, url))} />
      <Button
        kind="secondary"
        icon={Paperclip}
        label="Attach a saved copy"
        onPress={() => attempt(attachCopy)}
      />
    </Notice>
  );
}
