import { uniq } from "es-toolkit/array/uniq";
import { codeKeyOf } from "../domain/documents/code-key";
import { type FileType, withExtension } from "../domain/documents/file-type";
import type { Finding } from "../domain/intake/finding";
import { mergeReadings } from "../domain/intake/merge-findings";
import { isSameBooking, mayBeSameBooking } from "../domain/intake/same-booking";
import { stopIfCancelled } from "../domain/task";
import type { Barcode } from "../domain/tickets/barcode";
import { finishFindings, withPlaces } from "./finish-findings";
import type { Layer, NamedFile, ReadingContext } from "./layer";
import { LIMITS } from "./limits";
import { startPace } from "./pace";
import { readLayer } from "./read-layer";

export interface ReadingOptions extends Pick<ReadingContext, "engine" | "today" | "password"> {
  signal?: AbortSignal;
}

/** A PDF, pass or picture of a code inside an e-mail or a zip. It can be shown only if it is attached itself. */
export interface InnerFile extends NamedFile {
  hasCode: boolean;
  /** Positions in the reading's `findings`. */
  findingIndexes: number[];
}

export interface Reading {
  findings: Finding[];
  barcodes: Barcode[];
  /** Of the file and all that it holds. */
  text: string;
  innerFiles: InnerFile[];
  /** Sentences for the traveler, about what could not be read. */
  problems: string[];
  /** The file, or a PDF inside it, needs a password that was not given. */
  isLocked: boolean;
}

type Part = Layer & { file: NamedFile; depth: number; type?: FileType };

async function walk(file: NamedFile, context: ReadingContext, depth: number, parts: Part[]): Promise<void> {
  if (!(await context.mayGoOn())) return;
  const part: Part = { ...(await readLayer(file, context)), file, depth };
  parts.push(part);
  for (const child of part.children ?? []) {
    if (depth >= LIMITS.nesting || parts.length > LIMITS.parts) {
      part.problems = [`Only ${LIMITS.parts} files within a file are read, up to ${LIMITS.nesting} deep`];
      return;
    }
    await walk(child, { ...context, sentOn: part.sentOn ?? context.sentOn }, depth + 1, parts);
  }
}

function innerFileOf(part: Part, findings: Finding[]): InnerFile[] {
  const { file, depth, type, stated = [], printed = [], barcodes = [] } = part;
  const opens = part.text !== undefined || part.isLocked;
  const hasCode = barcodes.length > 0;
  if (depth === 0 || !type || !(hasCode || (opens && ["pdf", "pass"].includes(type.kind)))) return [];
  const indexesOf = (own: Finding, fits: typeof isSameBooking) =>
    findings.flatMap((finding, at) => (fits(finding, own) ? at : []));
  const indexes = [...stated, ...printed].flatMap((own) => {
    const same = indexesOf(own, isSameBooking);
    return same.length > 0 ? same : indexesOf(own, mayBeSameBooking);
  });
  return [
    {
      name: withExtension(file.name, type.extension),
      bytes: file.bytes,
      hasCode,
      findingIndexes: uniq(indexes),
    },
  ];
}

function problemsOf({ file, depth, type, problems = [] }: Part): string[] {
  if (depth === 0) return problems.map((problem) => `${problem}.`);
  // E-mails carry signatures, contact cards and animated logos, which nobody expects to be read.
  return type || /\.(pdf|pkpass|ics)$/i.test(file.name)
    ? problems.map((problem) => `${file.name}: ${problem}.`)
    : [];
}

/** Finds the bookings in a file of any kind, and saves nothing. It rejects only with Cancelled. */
export async function readDocument(
  file: NamedFile,
  { signal, ...options }: ReadingOptions,
): Promise<Reading> {
  const parts: Part[] = [];
  const { mayGoOn, completes } = startPace(signal);
  const isComplete = await completes(
    walk(file, { ...options, mayGoOn, budget: { spentBytes: 0, bookings: 0 } }, 0, parts),
  );
  stopIfCancelled({ signal });

  const gather = (source: "stated" | "printed") =>
    parts.flatMap((part) => part[source] ?? []).map(withPlaces);
  const findings = finishFindings(await mergeReadings(gather("stated"), gather("printed")));
  const barcodes = parts.flatMap((part) => part.barcodes ?? []);
  return {
    findings,
    barcodes: [...new Map(barcodes.map((barcode) => [codeKeyOf(barcode), barcode])).values()],
    text: parts.flatMap((part) => part.text || []).join("\n\n"),
    innerFiles: parts.flatMap((part) => innerFileOf(part, findings)),
    problems: [
      ...parts.flatMap(problemsOf),
      ...(isComplete ? [] : [`Reading was stopped after ${LIMITS.seconds} seconds.`]),
    ],
    isLocked: parts.some((part) => part.isLocked),
  };
}
