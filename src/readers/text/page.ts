import type { Airport } from "../../domain/places/airports";
import type { Money } from "../../domain/records/fields";
import { MAX_LINE_LENGTH } from "./layout/clean-text";
import { cellAt, type Row, shareColumn } from "./layout/rows";
import { countLeading } from "./lists";
import type { Language, Role } from "./vocabulary/language";
import type { Label } from "./vocabulary/lexicon";
import type { Span } from "./words";

export const MODES = ["flight", "train", "bus", "ferry"] as const;
export type Mode = (typeof MODES)[number];
export const GROUND_MODES = MODES.filter((mode) => mode !== "flight");

/** Something recognised, and where it stands. */
export interface Token extends Span {
  line: Line;
  role?: Role;
  /** Its role comes from a line above, which may be a mere heading or button. */
  isRoleFromAbove?: boolean;
}

export interface DateToken extends Token {
  year?: number;
  /** Two digits that may be a year, or may begin whatever comes next. */
  isYearLoose?: boolean;
  month: number;
  day: number;
  /** For a date in figures with its year last: whether it could be, or must be, read the other way round. */
  order?: "day-first" | "month-first" | "either";
  /** The days that the weekday printed with it can mean. */
  weekdays?: number[];
}

export interface TimeToken extends Token {
  /** Since midnight. */
  minutes: number;
  /** A departure and its arrival are written alike. */
  notation: "colon" | "dot" | "letter" | "bare";
  /** From a "+1". */
  daysLater?: number;
}

export interface DurationToken extends Token {
  minutes: number;
}

export interface PriceToken extends Token {
  money: Money;
}

/** A flight, train, bus or ferry, by its number. */
export interface ServiceToken extends Token {
  /** Its spelling under each mode that it may belong to: "FR 9520" flies for Ryanair and runs for Trenitalia. */
  numbers: Partial<Record<Mode, string>>;
  /** A label or a known carrier vouches for it. */
  isSure: boolean;
}

export interface PlaceToken extends Token {
  /** How surely it names a place, from 0 to about 3. */
  strength: number;
}

export interface AirportToken extends PlaceToken {
  /** All that it may mean, the likeliest first. */
  airports: Airport[];
  isCode?: boolean;
}

/** What is on a line, or on the whole page, in reading order. */
export interface Tokens {
  dates: DateToken[];
  times: TimeToken[];
  durations: DurationToken[];
  prices: PriceToken[];
  services: ServiceToken[];
  airports: AirportToken[];
  /** Capitalised phrases, among which are the stations. */
  names: PlaceToken[];
}

export interface Line extends Row, Tokens {
  labels: Label[];
  /** It holds only labels, whose values are further down. */
  isCaption: boolean;
  /** The text with everything recognised so far struck out. */
  unread: string;
  /** The code of the airline that was named last, or else of the first one, for a bare "Flight 1234". */
  airline?: string;
}

/** A whole document, as one long page. */
export interface Page extends Tokens {
  lines: Line[];
  languages: Language[];
}

/** Grows in reading order. */
export const positionOf = (token: Token): number => token.line.index * MAX_LINE_LENGTH + token.start;

export const linesApart = (a: Token, b: Token): number => Math.abs(a.line.index - b.line.index);

export const inSameColumn = (a: Token, b: Token): boolean =>
  shareColumn(cellAt(a.line, a), cellAt(b.line, b));

export const inSameCell = (a: Token, b: Token): boolean => cellAt(a.line, a) === cellAt(b.line, b);

export const linesBetween = (lines: Line[], first: number, last: number): Line[] =>
  lines.slice(Math.max(0, first), Math.max(0, last + 1));

export const countBefore = (tokens: readonly Token[], position: number): number =>
  countLeading(tokens, (token) => positionOf(token) < position);

/** Up to `count` tokens on each side of an anchor, and no more than `lines` away from it. */
export function tokensAround<T extends Token>(
  tokens: readonly T[],
  anchor: Token,
  reach: { count: number; lines: number },
): T[] {
  const at = countBefore(tokens, positionOf(anchor));
  return tokens
    .slice(Math.max(0, at - reach.count), at + reach.count)
    .filter((token) => linesApart(token, anchor) <= reach.lines);
}
