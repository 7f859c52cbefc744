import { type OpenArchive, openArchive } from "../../archive/open-archive";
import { beyondConsent, type Choice, type Conflict, findConflicts } from "../../domain/backup/conflicts";
import { type Contents, filesIn, mapAttachments, NO_VAULT } from "../../domain/backup/contents";
import { admitted, mergeArchive } from "../../domain/backup/merge";
import type { Attachment } from "../../domain/records/attachment";
import { Refusal } from "../../domain/refusal";
import { stopIfCancelled, type Task } from "../../domain/task";
import type { ByteSource } from "../../ports/file-store";
import type { Staging } from "../../store/store";
import type { Needs } from "../app-context";

export { isArchive as isExport } from "../../archive/is-archive";

type Importer = Needs<"store" | "clock">;

export interface PendingImport extends OpenArchive {
  conflicts: Conflict[];
}

/** Reads an archive's records and finds what is here already. It changes nothing. */
export async function inspectArchive(
  app: Importer,
  file: ByteSource,
  task: Task = {},
): Promise<PendingImport> {
  const archive = await openArchive(file, app.clock, task);
  await app.store.refresh();
  return { ...archive, conflicts: findConflicts(app.store.library(), archive.contents) };
}

/** `wanted` with its files on this device. The files of skipped trips are checked too, but not kept. */
async function stageFiles(staging: Staging, archive: OpenArchive, wanted: Contents, task: Task) {
  const wantedFiles = new Set<Attachment>(filesIn(wanted));
  const staged = new Map<Attachment, Attachment>();
  await archive.unpackFiles(async (attachment, { kind, mimeType, extension }, bytes) => {
    if (!wantedFiles.has(attachment)) return;
    const localPath = await staging.add(extension, bytes);
    staged.set(attachment, { ...attachment, kind, mimeType, localPath });
  }, task);
  return mapAttachments(wanted, (attachment) => (attachment.localPath ? staged.get(attachment) : attachment));
}

/** All or nothing. Resolves to what came in. */
export function importArchive(
  { store, clock }: Importer,
  pending: PendingImport,
  choice: Choice,
  task: Task = {},
): Promise<Contents> {
  return store.stage(async (staging) => {
    const contents = await stageFiles(
      staging,
      pending,
      admitted(store.library(), pending.contents, choice),
      task,
    );
    let cameIn: Contents = { trips: [], vault: NO_VAULT };
    await staging.commit((draft) => {
      stopIfCancelled(task);
      const library = store.library();
      const edited =
        choice === "replace" && beyondConsent(findConflicts(library, contents), pending.conflicts);
      if (edited) {
        throw new Refusal(
          `“${edited.title}” was changed during the import`,
          "Nothing was replaced. Import the file again to see what replacing it would lose.",
        );
      }
      const { merged, arrived } = mergeArchive(library, contents, choice, clock.now());
      Object.assign(draft, merged);
      cameIn = arrived;
    });
    return cameIn;
  });
}
