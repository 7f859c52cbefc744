import Pencil from "lucide-react-native/icons/pencil";
import Share from "lucide-react-native/icons/share";
import Ticket from "lucide-react-native/icons/ticket";
import Trash from "lucide-react-native/icons/trash";
import type { AppContext } from "../../actions/app-context";
import { deleteDocument, linkDocument, renameDocument } from "../../actions/documents/edit-documents";
import { nameProblem } from "../../domain/documents/attachments";
import type { Attachment } from "../../domain/records/attachment";
import type { TripRecord } from "../../domain/records/library";
import { askText, confirmDelete, showMenu } from "../../ui/sheets/dialogs";
import { chooseEvents } from "./choose-events";
import { shareFlow } from "./share-flow";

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

  async function remove() {
    const message = "It is removed from this trip and its events. This cannot be undone.";
    if (await confirmDelete(attachment.fileName, message)) await deleteDocument(app, attachment);
  }

  return showMenu(attachment.fileName, [
    events.length > 0 && { label: "Link to events", icon: Ticket, run: link },
    { label: "Rename", icon: Pencil, run: rename },
    { label: "Share", icon: Share, run: () => shareFlow(app, attachment) },
    { label: "Delete", icon: Trash, destructive: true, run: remove },
  ]);
}
