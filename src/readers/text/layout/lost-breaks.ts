import { paragraphsOf } from "./wrapped-table";

/** A text message or a note may be written as one line of this length. */
const MAX_MESSAGE_LENGTH = 260;
/** Leaves room for a subject or a greeting around it. */
const MIN_SHARE = 0.7;
const TIME = /\d[:.h]\d\d/;

/** Where wrapped lines have kept the gaps between their cells, those stand in for the breaks. */
const hasCells = (paragraph: string[]) =>
  paragraph.length > 1 && paragraph.some((line) => line.includes("  "));

/** Most of the text, with its times, is one line or wrapped paragraph that is too long to have been written as one. */
export const hasLostLineBreaks = (text: string): boolean =>
  paragraphsOf(text.normalize("NFKC").split(/\r\n|[\n\r\u2028\u2029]/))
    .filter((paragraph) => !hasCells(paragraph))
    .map((paragraph) => paragraph.join(" "))
    .some((run) => run.length > Math.max(MAX_MESSAGE_LENGTH, MIN_SHARE * text.length) && TIME.test(run));
