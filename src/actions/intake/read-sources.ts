import { dequal } from "dequal";
import { union } from "es-toolkit/array/union";
import { sniffFile } from "../../domain/documents/file-type";
import { checkFileSize } from "../../domain/documents/limits";
import { newId } from "../../domain/ids";
import type { ReviewFile, Source } from "../../domain/intake/review";
import type { Attachment } from "../../domain/records/attachment";
import { explanationOf, Refusal } from "../../domain/refusal";
import { Cancelled, stopIfCancelled } from "../../domain/task";
import { tryParse } from "../../domain/try-parse";
import { bytesSource, readAll, readFile } from "../../ports/file-store";
import type { IncomingFile } from "../../ports/pickers";
import { describeCode } from "../../readers/describe-code";
import { type Reading, readDocument } from "../../readers/read-document";
import { deviceToday } from "../device-time";
import type { Attacher, AttachOptions } from "../documents/stage-attachment";

export const MAX_FILES_AT_ONCE = 100;

interface Batch extends AttachOptions {
  /** The files met so far. One that comes twice, such as a PDF alone and in its e-mail, is attached once. */
  known: ReviewFile[];
}

async function reviewFile(
  app: Attacher,
  file: Omit<ReviewFile, "id" | "storedAs">,
  bytes: Uint8Array,
  batch: Batch,
) {
  for (const other of batch.known) {
    if (other.size === bytes.length && dequal(await readAll(other), bytes)) return other;
  }
  const storedAs = [];
  for (const { id, tripId, sizeBytes, localPath } of app.store
    .library()
    .trips.flatMap((record) => record.attachments)) {
    if (localPath && sizeBytes === bytes.length && dequal(await readFile(app.files, localPath), bytes))
      storedAs.push({ id, tripId });
  }
  const met = { ...file, id: newId(), storedAs };
  batch.known.push(met);
  return met;
}

/** The password that opened one file is tried on the next, since a family's tickets share theirs. */
async function readUnlocked(app: Attacher, name: string, bytes: Uint8Array, batch: Batch) {
  const read = (password?: string) =>
    readDocument(
      { name, bytes },
      { engine: app.engine, today: deviceToday(app), signal: batch.signal, password },
    );
  let reading = await read();
  if (!reading.isLocked) return { reading };
  let { password } = batch;
  if (password) reading = await read(password);
  for (let wasWrong = false; reading.isLocked; wasWrong = true) {
    password = await batch.askPassword?.({ fileName: name, wasWrong });
    if (password === undefined) return { reading };
    reading = await read(password);
  }
  batch.password = password;
  return { reading, password };
}

/** A code that names no journey is taken for all of its e-mail's. A leaflet without either is no ticket. */
const isTicketFor = (index: number, { findingIndexes, hasCode }: Reading["innerFiles"][number]) =>
  findingIndexes.length > 0 ? findingIndexes.includes(index) : hasCode;

async function readSource(app: Attacher, file: IncomingFile, batch: Batch): Promise<Source> {
  checkFileSize(file.size);
  const { name } = file;
  const bytes = await readAll(file);
  const { reading, password } = await readUnlocked(app, name, bytes, batch);
  const { findings, innerFiles, text, problems } = reading;
  // The saved contents of a rail code can be read, though they are of no type that can be attached.
  const type = findings.length > 0 ? tryParse(() => sniffFile(name, bytes)) : sniffFile(name, bytes);
  if (reading.isLocked && type?.kind === "pdf")
    throw new Refusal("This PDF is locked", "Import it again and enter its password.");

  const hasPass = reading.barcodes.some((barcode) => describeCode(barcode).legs?.length);
  const isPass = hasPass && innerFiles.length === 0;
  const own = type ? [await reviewFile(app, { ...file, password, isPass }, bytes, batch)] : [];
  const inner: ReviewFile[] = [];
  for (const part of innerFiles) {
    const unpacked = {
      ...bytesSource(part.bytes),
      name: part.name,
      password,
      isInner: true,
      isPass: hasPass && part.hasCode,
    };
    inner.push(await reviewFile(app, unpacked, part.bytes, batch));
  }
  const bookings = findings.map((finding, index) => {
    const tickets = innerFiles.flatMap((part, at) => (isTicketFor(index, part) && inner[at]) || []);
    return { finding, tickets: union(tickets, own) };
  });
  return { id: newId(), name, text, problems, files: union(own, inner), bookings };
}

function refusedSource({ name }: IncomingFile, error: unknown): Source {
  if (error instanceof Cancelled) throw error;
  return { id: newId(), name, text: "", problems: [explanationOf(error)], files: [], bookings: [] };
}

/**
 * Reads files on the device, and saves nothing. One that cannot be taken gives a source with only a problem.
 * `earlier` are the sources of the review that these will join.
 */
export async function readSources(
  app: Attacher,
  files: IncomingFile[],
  options: AttachOptions = {},
  earlier: Source[] = [],
): Promise<Source[]> {
  if (files.length > MAX_FILES_AT_ONCE)
    throw new Refusal("Too many files", `Import up to ${MAX_FILES_AT_ONCE} at a time.`);
  const batch = { ...options, known: earlier.flatMap((source) => source.files) };
  const sources: Source[] = [];
  for (const [index, file] of files.entries()) {
    stopIfCancelled(options);
    options.onProgress?.(index / files.length, file.name);
    const source = await readSource(app, file, batch).catch((error) => refusedSource(file, error));
    const [own] = source.files;
    const isRepeat = own && [...earlier, ...sources].some((other) => other.files.includes(own));
    if (!isRepeat) sources.push(source);
  }
  stopIfCancelled(options);
  return sources;
}

/** Reads files that were attached a moment ago, with the passwords that were given then. */
export async function readAttached(app: Attacher, attachments: Attachment[]): Promise<Source[]> {
  const known: ReviewFile[] = [];
  const sources: Source[] = [];
  for (const { fileName, localPath, password } of attachments) {
    const stored = localPath && (await app.files.open(localPath));
    if (stored) sources.push(await readSource(app, { ...stored, name: fileName }, { known, password }));
  }
  const isAmongThem = ({ id }: { id: string }) => attachments.some((attachment) => attachment.id === id);
  for (const file of known) {
    const inTrip = file.storedAs.filter(({ tripId }) => tripId === attachments[0]?.tripId);
    file.isJustAttached = inTrip.every(isAmongThem);
  }
  return sources.filter(({ bookings }) => bookings.length > 0);
}
