import Pencil from "lucide-react-native/icons/pencil";
import Share from "lucide-react-native/icons/share";
import Ticket from "lucide-react-native/icons/ticket";
import Trash from "lucide-react-native/icons/trash";
import type { AppContext } from "../../actions/app-context";
import { deleteDocument, linkDocument, renameDocument } from "../../actions/documents/edit-documents";
import { shareDocument } from "../../actions/documents/share-document";
import { nameProblem } from "../../domain/documents/attachments";
import type { Attachment } from "../../domain/records/attachment";
import type { TripRecord } from "../../domain/records/library";
import { askText, confirm, showMenu } from "../../ui/sheets/dialogs";
import { toast } from "../../ui/toast";
import { chooseEvents } from "./choose-events";

export function showDocumentMenu(
  app: AppContext,
  { events }: TripRecord,
  attachment: Attachment,
): Promise<void> {
  async function link() {
    const eventIds = await chooseEvents(events, attachment.id);
    if (eventIds) await linkDocument(app, attachment, eventIds);
  }

  async function rename() {
    const name = await askText({
      title: "Rename",
      confirmLabel: "Save",
      initial: attachment.fileName,
      field: { label: "Name", selectTextOnFocus: true },
      check: nameProblem,
    });
    if (name) await renameDocument(app, attachment, name);
  }

  async function share() {
    if ((await shareDocument(app, attachment)) === "copied") toast("Link copied");
  }

  async function remove() {
    const isSure = await confirm({
      title: `Delete ${attachment.fileName}?`,
      message: "It is removed from this trip and its events. This cannot be undone.",
      confirmLabel: "Delete",
      destructive: true,
    });
    if (isSure) await deleteDocument(app, attachment);
  }

  return showMenu(attachment.fileName, [
    events.length > 0 && { label: "Link to events", icon: Ticket, run: link },
    { label: "Rename", icon: Pencil, run: rename },
    { label: "Share", icon: Share, run: share },
    { label: "Delete", icon: Trash, destructive: true, run: remove },
  ]);
}
