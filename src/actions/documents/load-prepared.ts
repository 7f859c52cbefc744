import type { Prepared } from "../../domain/documents/prepared";
import type { Attachment } from "../../domain/records/attachment";
import type { Store } from "../../store/store";
import { type Preparer, prepare } from "./prepare";
import { readPrepared, readPreparedText } from "./read-prepared";

const NOTHING: Prepared = { pages: [], codes: [], passes: [] };
const REMEMBERED = 24;

const recentByStore = new WeakMap<Store, Map<string, Prepared>>();

/** Quick, unless the file has yet to be prepared, as after an import. It may commit: keep it out of the store's lock. */
export async function loadPrepared(app: Preparer, attachment: Attachment): Promise<Prepared> {
  const { localPath } = attachment;
  if (!localPath) return NOTHING;
  const recent = recentByStore.get(app.store) ?? new Map<string, Prepared>();
  recentByStore.set(app.store, recent);
  const ready = attachment.prepared && (recent.get(localPath) ?? (await readPrepared(app, attachment)));
  const prepared = ready || (await prepare(app, attachment));
  recent.set(localPath, prepared);
  for (const oldest of [...recent.keys()].slice(0, -REMEMBERED)) recent.delete(oldest);
  return prepared;
}

export async function loadText(app: Preparer, attachment: Attachment): Promise<string> {
  await loadPrepared(app, attachment);
  return readPreparedText(app, attachment);
}
