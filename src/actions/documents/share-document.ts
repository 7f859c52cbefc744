import { claimedExtension, withExtension } from "../../domain/documents/file-type";
import type { Attachment } from "../../domain/records/attachment";
import type { Needs } from "../app-context";
import { sendFile } from "../send-file";
import { readOriginal } from "./prepare";

/** Hands the original, byte for byte, to the share sheet. A link is copied where there is no such sheet. */
export async function shareDocument(
  app: Needs<"files" | "sharing">,
  attachment: Attachment,
): Promise<"shared" | "copied"> {
  if (attachment.url) return app.sharing.shareText(attachment.url);
  const { localPath, bytes } = await readOriginal(app, attachment);
  const name = withExtension(attachment.fileName, claimedExtension(localPath));
  await sendFile(app, name, attachment.mimeType, bytes);
  return "shared";
}
