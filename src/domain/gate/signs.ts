import { clamp } from "es-toolkit/math/clamp";
import { sumBy } from "es-toolkit/math/sumBy";
import type { TripEvent } from "../records/event";

/** Something to hold up to a driver or a receptionist. */
interface Sign {
  label: string;
  heading?: string;
  text: string;
}

const FONT_SIZE = { least: 30, most: 88 };
/** Widths in ems, in heavy type. */
const LETTER_WIDTH = { small: 0.62, capital: 0.8, ideograph: 1 };
const FIRST_IDEOGRAPH = "\u2e80";
/** A line breaks at a space or a hyphen, and anywhere in Chinese or Japanese. */
const LINE_BREAKS = /[\s\u2e80-\uffef-]/;

function placeOf({
  type,
  address,
  locationText,
  origin,
  terminal,
  title,
}: TripEvent): Omit<Sign, "label"> | undefined {
  if (address) return { heading: locationText ?? origin?.name ?? title, text: address };
  if (!origin) return locationText ? { text: locationText } : undefined;
  const name = type === "flight" && origin.code ? `${origin.name} Airport (${origin.code})` : origin.name;
  return { text: terminal ? `${name}\nTerminal ${terminal}` : name };
}

/** Where to go first, then the booking reference. An event with neither shows its title. */
export function signsOf(event: TripEvent): [Sign, ...Sign[]] {
  const place = placeOf(event);
  const address = { label: "Address", text: event.title, ...place };
  if (!event.bookingRef) return [address];
  const reference = { label: "Booking reference", heading: event.title, text: event.bookingRef };
  return place ? [address, reference] : [reference];
}

function letterWidth(letter: string): number {
  if (letter >= FIRST_IDEOGRAPH) return LETTER_WIDTH.ideograph;
  return letter === letter.toUpperCase() ? LETTER_WIDTH.capital : LETTER_WIDTH.small;
}

const emsOf = (text: string): number => sumBy([...text], letterWidth);

/** As large as lets the longest word fit a line, and the whole text about fill a square. */
export function signFontSize(text: string, width: number): number {
  const lineEms = Math.max(...text.split(LINE_BREAKS).map(emsOf), Math.sqrt(emsOf(text)));
  return clamp(Math.floor(width / lineEms), FONT_SIZE.least, FONT_SIZE.most);
}
