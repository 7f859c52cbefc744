import { type FileType, sniffFile } from "../domain/documents/file-type";
import { checkFileSize } from "../domain/documents/limits";
import { Refusal, reasonOf } from "../domain/refusal";
import { tryParse } from "../domain/try-parse";
import { calendarEntries, entriesText } from "./calendar/calendar-entries";
import { calendarFindings } from "./calendar/calendar-findings";
import { codeFindings } from "./describe-code";
import { readImage, readPdf } from "./engine-readers";
import type { Layer, NamedFile, Reader, ReadingContext } from "./layer";
import { checkBookingCount, LIMITS } from "./limits";
import { readEmail, readHtml, readPlainText } from "./text-readers";
import { baseName, openZip } from "./unzip";
import { openWalletPasses } from "./wallet-pass/open-wallet-passes";
import { passText } from "./wallet-pass/pass-fields";
import { passFindings } from "./wallet-pass/pass-findings";

const readZip: Reader = async (bytes, { budget }) => {
  const zip = await openZip(bytes, budget);
  if (zip.paths.length > LIMITS.parts)
    throw new Refusal(`This zip holds more than the ${LIMITS.parts} files that can be read`);
  const children: NamedFile[] = [];
  for (const path of zip.paths) children.push({ name: baseName(path), bytes: await zip.unpack(path) });
  return { children };
};

const readPasses: Reader = async (bytes, { today, sentOn, budget }) => {
  const passes = await openWalletPasses(bytes, "en", budget);
  return {
    stated: passes.flatMap((pass) => passFindings(pass, sentOn ?? today)),
    barcodes: passes.flatMap(({ barcode, otherBarcodes }) => (barcode ? [barcode, ...otherBarcodes] : [])),
    text: passes.map(({ pass }) => passText(pass)).join("\n\n"),
  };
};

const readCalendar: Reader = async (bytes, context) => {
  const entries = calendarEntries(bytes);
  return { stated: await calendarFindings(entries, context), text: entriesText(entries) };
};

const READERS: Record<FileType["kind"], Reader> = {
  pdf: readPdf,
  image: readImage,
  txt: readPlainText,
  html: readHtml,
  email: readEmail,
  calendar: readCalendar,
  pass: readPasses,
  zip: readZip,
  office: () => ({
    problems: ["Bookings cannot be read from Office files. Save it as a PDF, or paste its text"],
  }),
};

/** Unwraps one file. Whatever goes wrong becomes a problem, so that the files beside it are still read. */
export async function readLayer(
  { name, bytes }: NamedFile,
  context: ReadingContext,
): Promise<Layer & { type?: FileType }> {
  const type = tryParse(() => sniffFile(name, bytes));
  try {
    checkFileSize(bytes.length);
    // The saved contents of a binary rail code are of no file type.
    const legs = type ? [] : codeFindings(bytes, context.today);
    if (legs.length > 0) return { stated: legs };
    const layer = await READERS[(type ?? sniffFile(name, bytes)).kind](bytes, context);
    const bookings =
      context.budget.bookings + Math.max(layer.stated?.length ?? 0, layer.printed?.length ?? 0);
    checkBookingCount(bookings);
    context.budget.bookings = bookings;
    return { ...layer, type };
  } catch (error) {
    return {
      type,
      problems: [error instanceof Refusal ? error.message : `This file cannot be read (${reasonOf(error)})`],
    };
  }
}
