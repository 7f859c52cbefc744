import { sumBy } from "es-toolkit/math/sumBy";

const NAME_LETTERS = "\\w\\u00c0-\\u024f";
const EMAIL = new RegExp(
  `(?<![${NAME_LETTERS}])[${NAME_LETTERS}.+'-]{1,64}(?:@|%40)[${NAME_LETTERS}-]{1,63}(?:\\.[${NAME_LETTERS}-]{1,63}){1,8}`,
  "g",
);

const CARD =
  /(?<!\d)(?:[2-6]\d{3}(\s{1,2}|-)(?:\d{4}\1\d{4}\1\d{4}|\d{6}\1\d{4,5})|[2-6]\d{14,18}|3[068]\d{12})(?!\d)/g;
const END_OF_CARD =
  /(?:\d{4,6}[ -]?)?[*xX•]{4}[*xX• -]{0,14}\d{4}(?!\d)|(?<=ending (?:in |with )?)\d{4}\b(?![-./]\d)/g;

const DAY = "(?:0?[1-9]|[12]\\d|3[01])";
const DATE = `20\\d\\d([-./])${DAY}\\1${DAY}|${DAY}([-./])${DAY}\\2(?:20)?\\d\\d`;
const TIME = "\\d\\d?:\\d\\d(?::\\d\\d(?:[+-]\\d\\d:?\\d\\d)?)?";
const DATE_OR_TIME = new RegExp(`(?<!\\d\\.?)(?:${DATE})(?!\\.?\\d)|${TIME}`, "g");
/** As reservation systems print a departure and an arrival: 0855 1130. */
const TWO_TIMES = /^(?:(?:[01]\d|2[0-3])\.?[0-5]\d(?:[ -]+|$)){2}/;

/** Groups of digits, with what people put between those of one number. */
const FIGURES = /(?<![A-Za-z\d])\(?\+?\d+(?:(?:\)? ?[-–./] ?|\) ?| ?\(| )\d+){0,8}/g;

const LABEL_REACH = 40;
const LABELS = {
  card: /card|karte|carte|carta|cartão|tarjeta|kaart|kort|visa|amex|カード/g,
  phone: /\bt[eé]l|phone|\bph\b|mobil|móvil|handy|\bcell|\bfax|hotline|\bcall\b|whatsapp|\btlf|\bpuh|電話/g,
  booking:
    /ticket|\be?tkt|\bbill?et|bilhete|bigliett|(?:fahr|bord)karte|booking|buchung|auftrag|\border|r[eé]serv|prenota|confirm|\br[eé]f|itinerary|\bpnr|予約/g,
};
type Label = keyof typeof LABELS;

/** What the nearest words before a number call it. */
function labelBefore(text: string, at: number): Label | undefined {
  const before = text.slice(Math.max(0, at - LABEL_REACH), at).toLowerCase();
  const words = before.split(/[\d\]_]/).pop() ?? "";
  const found = (Object.keys(LABELS) as Label[]).flatMap((label) =>
    [...words.matchAll(LABELS[label])].map((match) => ({ label, end: match.index + match[0].length })),
  );
  return found.sort((a, b) => a.end - b.end).pop()?.label;
}

const digitsOf = (written: string) => written.replace(/\D/g, "");

function isCard(written: string, label?: Label): boolean {
  const doubled = [...digitsOf(written)].reverse().map((digit, at) => Number(digit) * (1 + (at % 2)));
  const passesLuhn = sumBy(doubled, (value) => (value > 9 ? value - 9 : value)) % 10 === 0;
  return label === "card" || (passesLuhn && (label !== "booking" || /\D/.test(written)));
}

const FEWEST_PHONE_DIGITS = 7;
const NORTH_AMERICAN = /^(?:1[ .-])?\(?\d{3}\)?[ .-]?\d{3}[ .-]\d{4}$/;

function isPhone(written: string, label?: Label): boolean {
  const digits = digitsOf(written);
  if (label === "phone" || (/^\(?\+/.test(written) && digits.length > 8)) return true;
  if ((label === "booking" && written === digits) || TWO_TIMES.test(written)) return false;
  // An airline's ticket number has 13 digits, and may start with zeros too.
  const hasPrefix = /^0[1-9]\d{8,10}$/.test(digits) || /^00[1-9]\d{0,2} \S+ \S/.test(written);
  return hasPrefix || NORTH_AMERICAN.test(written);
}

/** Puts a word in place of each card number, e-mail address and phone number. Full-width figures become plain. */
export function maskText(original: string): string {
  const text = original
    .normalize("NFKC")
    .replace(EMAIL, "[e-mail]")
    .replace(END_OF_CARD, "[card]")
    .replace(CARD, (written, _mark, at: number, whole: string) =>
      isCard(written, labelBefore(whole, at)) ? "[card]" : written,
    );
  // Dates and times are struck out of a copy, so that none is taken for part of a number beside it.
  const searched = text.replace(DATE_OR_TIME, (found) => "_".repeat(found.length));
  let masked = "";
  let copiedTo = 0;
  for (const { 0: written, index } of searched.matchAll(FIGURES)) {
    if (digitsOf(written).length < FEWEST_PHONE_DIGITS || !isPhone(written, labelBefore(searched, index)))
      continue;
    masked += `${text.slice(copiedTo, index)}[phone]`;
    copiedTo = index + written.length;
  }
  return masked + text.slice(copiedTo);
}
