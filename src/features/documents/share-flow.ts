import type { AppContext } from "../../actions/app-context";
import { shareDocument } from "../../actions/documents/share-document";
import type { Attachment } from "../../domain/records/attachment";
import { toast } from "../../ui/toast";

export async function shareFlow(app: AppContext, attachment: Attachment): Promise<void> {
  if ((await shareDocument(app, attachment)) === "copied") toast("Link copied");
}
