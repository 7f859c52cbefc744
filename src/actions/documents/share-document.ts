import { claimedExtension, withExtension } from "../../domain/documents/file-type";
import type { Attachment } from "../../domain/records/attachment";
import type { Needs } from "../app-context";
import { readOriginal } from "./prepare";

/** Hands the original, byte for byte, to the share sheet. A link is copied where there is no such sheet. */
export async function shareDocument(
  app: Needs<"files" | "sharing">,
  attachment: Attachment,
): Promise<"shared" | "copied"> {
  if (attachment.url) return app.sharing.shareText(attachment.url);
  const { localPath, bytes } = await readOriginal(app, attachment);
  const name = withExtension(attachment.fileName, claimedExtension(localPath));
  const outgoing = await app.sharing.createFile(name, attachment.mimeType);
  try {
    await outgoing.write(bytes);
    await outgoing.finish();
    return "shared";
  } catch (error) {
    await outgoing.abandon();
    throw error;
  }
}
