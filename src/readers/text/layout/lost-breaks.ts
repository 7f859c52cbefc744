/** A text message or a note may be written as one line of this length. */
const MAX_MESSAGE_LENGTH = 260;
/** Leaves room for a subject or a greeting around it. */
const MIN_SHARE = 0.7;
const TIME = /\d[:.h]\d\d/;

/** Most of the text, with its times, is one line that is too long to have been written as one. */
export const hasLostLineBreaks = (text: string): boolean =>
  text
    .split(/[\n\r\u2028\u2029]/)
    .some((line) => line.length > Math.max(MAX_MESSAGE_LENGTH, MIN_SHARE * text.length) && TIME.test(line));
