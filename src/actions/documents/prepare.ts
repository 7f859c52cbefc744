import { attachmentsIn } from "../../domain/backup/contents";
import { findAttachment } from "../../domain/documents/attachments";
import type { Prepared } from "../../domain/documents/prepared";
import type { Attachment, TicketLabel } from "../../domain/records/attachment";
import type { Library } from "../../domain/records/library";
import { Refusal } from "../../domain/refusal";
import { readFile } from "../../ports/file-store";
import type { Needs } from "../app-context";
import { examine } from "./examine";
import { labelCodes } from "./label-codes";
import { readPrepared } from "./read-prepared";

export type Preparer = Needs<"store" | "files" | "engine" | "device" | "clock" | "coordinator">;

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

/** Makes what is derived from a stored file, unless that is there already. It changes no record. */
export function derive(app: Preparer, attachment: Attachment): Promise<Prepared> {
  return app.coordinator.withLock(`prepare:${attachment.localPath}`, async () => {
    const earlier = await readPrepared(app, attachment);
    if (earlier && !earlier.problem) return earlier;
    const { localPath, bytes } = await readOriginal(app, attachment);
    const { prepared, save } = await examine(app, attachment.kind, bytes, { password: attachment.password });
    await writeUnlessDeleted(app, attachment, () => save(localPath));
    return prepared;
  });
}

/** The labels of each derived file's codes, by its path. A file that could not be read has none. */
export type LabelsByPath = Map<string | undefined, TicketLabel[] | undefined>;

export const labelsOf = ({ codes, problem }: Prepared) => (problem ? undefined : labelCodes(codes));

/** One commit for any number of files. Labels that one already has may be the traveler's, and stay. */
export const markPrepared = ({ store }: Needs<"store">, labelsByPath: LabelsByPath): Promise<void> =>
  store.commitUpkeep((library) => {
    for (const stored of attachmentsIn(library).filter(({ localPath }) => labelsByPath.has(localPath))) {
      stored.prepared = true;
      const labels = labelsByPath.get(stored.localPath);
      if (!labels) {
        stored.unreadable = true;
        continue;
      }
      delete stored.unreadable;
      stored.tickets = labels.map(
        (label) => stored.tickets?.find(({ codeKey }) => codeKey === label.codeKey) ?? label,
      );
    }
  });

export async function prepare(app: Preparer, attachment: Attachment): Promise<Prepared> {
  const prepared = await derive(app, attachment);
  await markPrepared(app, new Map([[attachment.localPath, labelsOf(prepared)]]));
  return prepared;
}
