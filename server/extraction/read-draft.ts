import { type } from "arktype";
import {
  type AiDraft,
  type AiDraftEvent,
  Confidence,
  MAX_DRAFT_EVENTS,
} from "../../src/domain/intake/ai-draft";
import { jsonOrNothing } from "../../src/domain/json";
import { isCurrency } from "../../src/domain/money/currencies";
import { EVENT_TYPES, OTHER_KINDS, type Place } from "../../src/domain/records/event";
import { MAX_LINE_LENGTH, Money } from "../../src/domain/records/fields";
import { MAX_DESTINATION_LENGTH } from "../../src/domain/records/trip";
import { dateOf, isIsoDate } from "../../src/domain/time/dates";
import { knownZone } from "../../src/domain/time/zones";
import { Problem } from "../problem";

const Fields = type({ "[string]": "unknown" });
type Fields = typeof Fields.infer;

const Answer = type({
  trip: Fields,
  events: Fields.and({ type: "string", title: "string | null", startAt: "string | null" })
    .array()
    .atMostLength(MAX_DRAFT_EVENTS),
});

function lineOf(value: unknown, maxLength = MAX_LINE_LENGTH): string | undefined {
  if (typeof value !== "string" && typeof value !== "number") return undefined;
  const line = String(value).replace(/[\s\p{Cc}]+/gu, " ");
  return line.trim().slice(0, maxLength) || undefined;
}

const zoneOf = (value: unknown) => knownZone(lineOf(value) ?? "");

const confidenceOf = (value: unknown) => (Confidence.allows(value) ? value : 0);

function dayOf(value: unknown): string | undefined {
  const day = dateOf(lineOf(value) ?? "");
  return isIsoDate(day) ? day : undefined;
}

function placeOf(value: unknown): Place | undefined {
  const fields: Fields = Fields.allows(value) ? value : { name: value };
  const code = lineOf(fields.code);
  const name = lineOf(fields.name) ?? code;
  return name ? { name, code } : undefined;
}

function costOf(value: unknown): Money | undefined {
  if (!Fields.allows(value)) return undefined;
  const cost = { amount: lineOf(value.amount), currency: lineOf(value.currency)?.toUpperCase() };
  // Models write 0 for a price that the document does not give.
  return Money.allows(cost) && isCurrency(cost.currency) && Number(cost.amount) !== 0 ? cost : undefined;
}

function eventOf(fields: Fields): AiDraftEvent {
  const [saidType, saidKind] = [fields.type, fields.kind].map((value) => lineOf(value)?.toLowerCase());
  const eventType = EVENT_TYPES.find((known) => known === saidType) ?? "other";
  return {
    type: eventType,
    kind:
      eventType === "other" ? OTHER_KINDS.find((known) => [saidType, saidKind].includes(known)) : undefined,
    title: lineOf(fields.title) ?? "",
    startAt: lineOf(fields.startAt) ?? "",
    startTimeZone: zoneOf(fields.startTimeZone),
    endAt: lineOf(fields.endAt),
    endTimeZone: zoneOf(fields.endTimeZone),
    origin: placeOf(fields.origin),
    destination: placeOf(fields.destination),
    number: lineOf(fields.number),
    seat: lineOf(fields.seat),
    bookingRef: lineOf(fields.bookingRef),
    locationText: lineOf(fields.locationText),
    address: lineOf(fields.address),
    cost: costOf(fields.cost),
    // A booking with no real date is kept for the traveler to mend, since dropping it would hide it.
    confidence: dayOf(fields.startAt) ? confidenceOf(fields.confidence) : 0,
  };
}

/** Providers that do not enforce the schema put reasoning, a code fence or a sentence around the JSON. */
function jsonWithin(content: string): unknown {
  const answer = content.replace(/^\s*<think>.*?<\/think>/s, "");
  return jsonOrNothing(answer.slice(answer.indexOf("{"), answer.lastIndexOf("}") + 1));
}

/** Rebuilds a model's answer from known, length-limited fields. A bad detail is left out; a bad shape throws. */
export function readDraft(content: string): AiDraft {
  const answer = jsonWithin(content);
  if (!Answer.allows(answer)) throw new Problem("bad-draft", { note: "the answer does not fit the schema" });
  const { trip, events } = answer;
  return {
    trip: {
      destination: lineOf(trip.destination, MAX_DESTINATION_LENGTH),
      startDate: dayOf(trip.startDate),
      endDate: dayOf(trip.endDate),
      confidence: "confidence" in trip ? confidenceOf(trip.confidence) : undefined,
    },
    events: events.map(eventOf),
  };
}
