import { type } from "arktype";
import { filled, formRules, tooLong } from "../form-rules";
import { MoneyInput, moneyInput, moneyOf, moneyProblem } from "../money/money-input";
import { airportByCode } from "../places/airports";
import { EVENT_LINES, EVENT_TYPES, OTHER_KINDS, type Place, type TripEvent } from "../records/event";
import { MAX_LINE_LENGTH, MAX_NOTE_LENGTH } from "../records/fields";
import { dateOf } from "../time/dates";
import { MomentInput, momentInput, momentOf, momentProblem } from "../time/moment-input";
import { defaultTitle, isJourney } from "./category";
import { endsInOrder, startOf, type Timed } from "./span";

type LineName = (typeof EVENT_LINES)[number];

const eachLine = <Value>(valueOfLine: (name: LineName) => Value) =>
  Object.fromEntries(EVENT_LINES.map((name) => [name, valueOfLine(name)])) as Record<LineName, Value>;

const PlaceInput = type({ name: "string", code: "string" });
export type PlaceInput = typeof PlaceInput.infer;

const Fields = type({
  ...eachLine(() => "string" as const),
  type: type.enumerated(...EVENT_TYPES),
  kind: type.enumerated("", ...OTHER_KINDS),
  start: MomentInput,
  end: MomentInput,
  /** The start's zone came from the rest of the trip, and follows the date. */
  zoneIsGuessed: "boolean",
  origin: PlaceInput,
  destination: PlaceInput,
  notes: "string",
  cost: MoneyInput,
  ticketIds: "string[]",
});
export type EventForm = typeof Fields.infer;

/** What the editor decides of an event. */
export type EventDetails = Omit<
  TripEvent,
  "id" | "tripId" | "boardingAt" | "settled" | "editedFields" | "createdAt" | "updatedAt"
>;

export const formType = ({ type, kind }: EventForm) => ({
  type,
  kind: (type === "other" && kind) || undefined,
});

/** An end with only a time is on the start's day. */
export const endInput = ({ start, end }: Pick<EventForm, "start" | "end">): MomentInput | undefined =>
  end.date || end.time ? { ...end, date: end.date || start.date } : undefined;

/** The form's times, as far as they can be read. */
export function formTimes(form: EventForm): Timed | undefined {
  const start = momentOf(form.start);
  const typedEnd = endInput(form);
  const end = typedEnd && momentOf(typedEnd);
  // A journey with no arrival time still tells which zone it ends in.
  const endTimeZone = end || form.end.zone !== form.start.zone ? form.end.zone : undefined;
  return start && { startAt: start.at, startTimeZone: start.zone, endAt: end?.at, endTimeZone };
}

function endProblem(form: EventForm): string | false | undefined {
  const end = endInput(form);
  const times = formTimes(form);
  if (!times?.endAt) return end && (times || form.end.date) ? momentProblem(end) : undefined;
  return !endsInOrder(times) && "The end must be on or after the start. Check its date and time zone";
}

export const EventForm = Fields.narrow(
  formRules((form) => ({
    ...eachLine((name) => tooLong(form[name], MAX_LINE_LENGTH)),
    ...(!isJourney(formType(form)) &&
      !filled(form.title) &&
      !filled(form.locationText) && { title: "Enter a title" }),
    origin: tooLong(form.origin.name, MAX_LINE_LENGTH),
    destination: tooLong(form.destination.name, MAX_LINE_LENGTH),
    start: momentProblem(form.start),
    end: endProblem(form),
    notes: tooLong(form.notes, MAX_NOTE_LENGTH),
    cost: moneyProblem(form.cost),
  })),
);

const placeInput = (place?: Place): PlaceInput => ({ name: place?.name ?? "", code: place?.code ?? "" });

const placeOf = ({ name, code }: PlaceInput): Place | undefined =>
  filled(name) || code ? { name: name.trim(), ...(code && { code }) } : undefined;

export function eventForm(
  event: Partial<EventDetails> & Pick<EventDetails, "type"> & Timed,
  money: Omit<MoneyInput, "text">,
): EventForm {
  const end = momentInput({ at: event.endAt ?? "", zone: event.endTimeZone ?? event.startTimeZone });
  return {
    ...eachLine((name) => event[name] ?? ""),
    // A title that nobody typed goes on following the route.
    ...(isJourney(event) && event.title === defaultTitle(event) && { title: "" }),
    type: event.type,
    kind: event.kind ?? "",
    start: momentInput(startOf(event)),
    // Left as "the same day", the end moves with the start.
    end: end.date === dateOf(event.startAt) && end.time ? { ...end, date: "" } : end,
    zoneIsGuessed: false,
    origin: placeInput(event.origin),
    destination: placeInput(event.destination),
    notes: event.notes ?? "",
    cost: moneyInput(
      { amount: event.costAmount, currency: event.costCurrency ?? money.currency },
      money.decimalMark,
    ),
    ticketIds: event.ticketIds ?? [],
  };
}

export function eventDetails(form: EventForm): EventDetails {
  const times = formTimes(form);
  if (!times) throw new Error("The form has no valid start");
  const cost = moneyOf(form.cost);
  const details = {
    ...eachLine((name) => filled(form[name])),
    ...times,
    ...formType(form),
    number: filled(form.type === "flight" ? form.number.toUpperCase().replace(/\s/g, "") : form.number),
    origin: placeOf(form.origin),
    destination: placeOf(form.destination),
    airportIdent: form.origin.code ? airportByCode(form.origin.code)?.ident : undefined,
    notes: filled(form.notes),
    costAmount: cost?.amount,
    costCurrency: cost?.currency,
    ticketIds: form.ticketIds,
  };
  return { ...details, title: details.title ?? defaultTitle(details).slice(0, MAX_LINE_LENGTH) };
}
