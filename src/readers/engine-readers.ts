import { Refusal, reasonOf } from "../domain/refusal";
import type { Barcode } from "../domain/tickets/barcode";
import { dateOf } from "../domain/time/dates";
import type { TextRun } from "../ports/document-engine";
import { codeFindings } from "./describe-code";
import type { Layer, Reader, ReadingContext } from "./layer";
import { LIMITS } from "./limits";
import { pageText } from "./text/page-text";
import { readText } from "./text/read-text";

const codesLayer = (codes: Barcode[], { today, sentOn }: ReadingContext): Layer => ({
  barcodes: codes.map(({ format, bytes }) => ({ format, bytes })),
  stated: codes.flatMap(({ bytes }) => codeFindings(bytes, sentOn ?? today)),
});

const refuse = (message: string) => (cause: unknown) =>
  Promise.reject(new Refusal(message, reasonOf(cause), { cause }));

export const readImage: Reader = async (bytes, context) => {
  const { codes } = await context.engine.scanImage(bytes).catch(refuse("This picture cannot be opened"));
  return codesLayer(codes, context);
};

export const readPdf: Reader = async (bytes, context) => {
  const pdf = await context.engine
    .openPdf(bytes, context.password)
    .catch(refuse("This PDF cannot be opened"));
  if (pdf === "locked") return { isLocked: true, problems: ["This PDF needs its password"] };
  const pages: TextRun[][] = [];
  const codes: Barcode[] = [];
  try {
    for (
      let page = 0;
      page < Math.min(pdf.pages.length, LIMITS.pdfPages) && (await context.mayGoOn());
      page++
    ) {
      pages.push(await pdf.text(page));
      codes.push(...(await pdf.codes(page)));
    }
  } finally {
    await pdf.close();
  }
  const text = pages.map(pageText).join("\n\n").trim();
  const problems = [];
  if (!text) problems.push("This PDF is a scan, so only its codes can be read");
  if (pages.length < pdf.pages.length)
    problems.push(`Only the first ${pages.length} of its ${pdf.pages.length} pages were read`);
  const { barcodes, stated: legs = [] } = codesLayer(codes, context);
  const travelDay = legs[0] && dateOf(legs[0].start);
  const printed = await readText(pages, { ...context, travelDay });
  // A rail code holds the ticket's own number. The traveler is asked for the reference that is printed.
  const bookingRef = printed.find((finding) => finding.bookingRef)?.bookingRef;
  const stated = legs.map((leg) => (leg.type === "train" && bookingRef ? { ...leg, bookingRef } : leg));
  return { barcodes, stated, printed, text, problems };
};
