import { findAttachment } from "../../domain/documents/attachments";
import type { Prepared } from "../../domain/documents/prepared";
import type { Attachment } from "../../domain/records/attachment";
import type { Library } from "../../domain/records/library";
import { Refusal } from "../../domain/refusal";
import { readFile } from "../../ports/file-store";
import type { Needs } from "../app-context";
import { examine } from "./examine";
import { readPrepared } from "./read-prepared";

export type Preparer = Needs<"store" | "files" | "engine" | "device" | "coordinator">;

/** An import can put another file under the same id, so the path is compared too. */
function stillStored(library: Library, attachment: Attachment): Attachment | undefined {
  const stored = findAttachment(library, attachment);
  return stored?.localPath === attachment.localPath ? stored : undefined;
}

export async function readOriginal({ files }: Needs<"files">, { localPath }: Attachment) {
  const bytes = localPath && (await readFile(files, localPath));
  if (!bytes)
    throw new Refusal("This file is missing from the device", "Attach it again, or restore a backup.");
  return { localPath, bytes };
}

/** Writes derived files unless their attachment has been deleted, since nothing would then remove them. */
export const writeUnlessDeleted = (
  { store }: Needs<"store">,
  attachment: Attachment,
  write: () => Promise<void>,
) =>
  store.exclusive(async (library) => {
    if (stillStored(library, attachment)) await write();
  });

/** Rebuilds what is derived from a stored file. Labels that it already has may be the traveler's, and stay. */
export function prepare(app: Preparer, attachment: Attachment): Promise<Prepared> {
  return app.coordinator.withLock(`prepare:${attachment.localPath}`, async () => {
    const doneMeanwhile =
      stillStored(app.store.library(), attachment)?.prepared && (await readPrepared(app, attachment));
    if (doneMeanwhile) return doneMeanwhile;
    const { localPath, bytes } = await readOriginal(app, attachment);
    const { prepared, labels, save } = await examine(app, attachment.kind, bytes, {
      password: attachment.password,
    });
    await writeUnlessDeleted(app, attachment, () => save(localPath));
    await app.store.commitUpkeep((library) => {
      const stored = stillStored(library, attachment);
      if (!stored) return;
      stored.prepared = true;
      if (prepared.problem) return;
      stored.tickets = labels.map(
        (label) => stored.tickets?.find(({ codeKey }) => codeKey === label.codeKey) ?? label,
      );
    });
    return prepared;
  });
}
