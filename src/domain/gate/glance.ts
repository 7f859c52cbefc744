// The first paint imports this file, so it must not import zone data or schemas.
import type { TripEvent } from "../records/event";
import type { CodeDrawing } from "../tickets/barcode";
import { FACT_FIELDS } from "../tickets/facts";
import type { Bearer } from "../tickets/ticket";
import { DAY_MS, type Instant } from "../time/dates";

/** The Next card shows an event's code from this long before its start. */
export const CODE_LEAD_MS = DAY_MS;

/** Raise it when the shape below changes: a glance of another version is passed over, and made again. */
export const GLANCE_VERSION = 1;

export const CARD_FIELDS = [
  ...FACT_FIELDS,
  "title",
  "number",
  "origin",
  "destination",
  "locationText",
  "address",
] as const;

/** All that the Next card shows of an event, but for the drawing of its code. */
export interface GateCard extends Bearer {
  event: Pick<TripEvent, (typeof CARD_FIELDS)[number]>;
  start: Instant;
  /** Where a tap leads. */
  route: string;
  hasTicket: boolean;
  codeKey?: string;
  codeCount: number;
}

/** The record that the first paint is drawn from: the coming cards, each with the time that it is shown. */
export interface Glance {
  version: typeof GLANCE_VERSION;
  turns: { from: Instant; until: Instant; card: GateCard }[];
  /** By `codeKey`. */
  drawings: Record<string, CodeDrawing | undefined>;
}

export interface ShownCard {
  card: GateCard;
  drawing?: CodeDrawing;
}

/** The key of the code that the card shows at this moment, if any. */
export const dueCodeKey = ({ start, codeKey }: GateCard, now: Instant): string | undefined =>
  now >= start - CODE_LEAD_MS ? codeKey : undefined;

/** Nothing when the glance does not cover this moment, or is damaged: the app then draws the card once loaded. */
export function cardAtGlance(text: string, now: Instant): ShownCard | undefined {
  try {
    const { version, turns, drawings } = JSON.parse(text) as Glance;
    const card = turns.find(({ from, until }) => from <= now && now < until)?.card;
    if (version !== GLANCE_VERSION || !card) return undefined;
    const codeKey = dueCodeKey(card, now);
    return { card, drawing: codeKey ? drawings[codeKey] : undefined };
  } catch {
    return undefined;
  }
}
