import type { Prepared } from "../../domain/documents/prepared";
import { oncePer } from "../../domain/once-per";
import type { Attachment } from "../../domain/records/attachment";
import type { Store } from "../../store/store";
import { type Preparer, prepare } from "./prepare";
import { readPrepared, readPreparedText } from "./read-prepared";

const NOTHING: Prepared = { pages: [], codes: [], passes: [] };
const REMEMBERED = 24;

const recentIn = oncePer<Store, Map<string, Prepared>>(() => new Map());

/** Quick, unless the file has yet to be prepared, as after an import. It may commit: keep it out of the store's lock. */
export async function loadPrepared(app: Preparer, attachment: Attachment): Promise<Prepared> {
  const { localPath } = attachment;
  if (!localPath) return NOTHING;
  const recent = recentIn(app.store);
  const known = recent.get(localPath);
  if (attachment.prepared && known && !known.problem) return known;
  const ready = attachment.prepared ? await readPrepared(app, attachment) : undefined;
  // The device may only have been short of memory or time. Success changes the record, which redraws its view.
  if (ready?.problem && !known) prepare(app, attachment).catch(() => {});
  const prepared = ready ?? (await prepare(app, attachment));
  recent.set(localPath, prepared);
  for (const oldest of [...recent.keys()].slice(0, -REMEMBERED)) recent.delete(oldest);
  return prepared;
}

export async function loadText(app: Preparer, attachment: Attachment): Promise<string> {
  await loadPrepared(app, attachment);
  return readPreparedText(app, attachment);
}
