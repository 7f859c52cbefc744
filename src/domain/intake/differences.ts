import { union } from "es-toolkit/array/union";
import { isJourney, isStay } from "../events/category";
import { endOf, endsInOrder, startOf } from "../events/span";
import { plus } from "../money/plus";
import type { TripEvent } from "../records/event";
import type { Bearer } from "../tickets/ticket";
import { dateOf, hasTime, type ZonedTime } from "../time/dates";
import { instantOf } from "../time/zones";
import { type BookedEvent, bookingOf, titleFor } from "./booked-event";
import { type Finding, hasDoubt } from "./finding";
import { isSameEvent, referencesDiffer } from "./match-events";
import { isSameName } from "./same-name";

/** What the traveler sees as one fact, and the fields that hold it. */
const TOPICS = {
  number: ["number"],
  start: ["startAt", "startTimeZone"],
  end: ["endAt", "endTimeZone"],
  boarding: ["boardingAt"],
  origin: ["origin", "airportIdent"],
  destination: ["destination"],
  terminal: ["terminal"],
  gate: ["gate"],
  seat: ["seat"],
  location: ["locationText"],
  address: ["address"],
  reference: ["bookingRef"],
  cost: ["costAmount", "costCurrency"],
} as const satisfies Record<string, readonly (keyof BookedEvent)[]>;
export type Topic = keyof typeof TOPICS;

/** Each document words these in its own way, so another wording is no news. */
const ONLY_FILLED: Topic[] = ["origin", "destination", "location", "address"];
const TIMES: Topic[] = ["start", "end", "boarding"];
/** True of one departure only. */
const LAPSING: Topic[] = ["end", "boarding", "gate", "seat"];

/** Something that a booking says and the stored event does not. */
export interface Difference {
  topic: Topic;
  booked: Partial<BookedEvent>;
  /** The stored value stays, unless the traveler asks for the booking's. */
  isHeldBack: boolean;
}

interface Comparison {
  event: TripEvent;
  /** Whose tickets the event has. */
  bearers: Bearer[];
  finding: Finding;
  booked: BookedEvent;
  /** The event has had this very file before, so where they differ the event is the newer. */
  isOldNews: boolean;
}

function saysNoMore(booked: ZonedTime | undefined, stored: ZonedTime | undefined): boolean {
  if (!booked || !stored) return !booked;
  if (!hasTime(booked.at)) return booked.at === dateOf(stored.at);
  return hasTime(stored.at) && instantOf(booked) === instantOf(stored);
}

export const isTravelerOf = ({ travelers = [] }: Finding, { traveler }: Bearer): boolean =>
  travelers.some((name) => traveler && isSameName(name, traveler));

const seatsIn = (seat?: string) => seat?.split(/, (?=\d)/) ?? [];

/** Another traveler's seat joins the stored ones, and under a reference of their own so does their fare. */
function withParty({ event, bearers, finding, booked, isOldNews }: Comparison) {
  const named = bearers.filter(({ traveler }) => traveler);
  const own = named.filter((bearer) => isTravelerOf(finding, bearer));
  const isNewcomer = named.length > 0 && own.length === 0 && Boolean(finding.travelers?.length);
  const [stored, brought] = [seatsIn(event.seat), seatsIn(booked.seat)];
  const staying = stored.filter(
    (seat) => brought.includes(seat) || !own.some((bearer) => bearer.seat === seat),
  );
  const isPartOfParty = brought.length > 0 && (isNewcomer || stored.length > brought.length);
  const { costAmount, costCurrency = "" } = booked;
  const total =
    isNewcomer &&
    !isOldNews &&
    referencesDiffer(booked, event) &&
    costAmount &&
    costCurrency === event.costCurrency
      ? plus({ amount: costAmount, currency: costCurrency }, event.costAmount).amount
      : undefined;
  return { seat: isPartOfParty ? union(staying, brought).join(", ") : booked.seat, total };
}

function agrees(topic: Topic, booked: BookedEvent, event: TripEvent): boolean {
  switch (topic) {
    case "start":
      return saysNoMore(startOf(booked), startOf(event));
    case "end":
      return saysNoMore(endOf(booked), endOf(event));
    case "reference":
      return !referencesDiffer(booked, event);
    case "cost":
      return (
        booked.costCurrency === event.costCurrency && Number(booked.costAmount) === Number(event.costAmount)
      );
    default:
      return ONLY_FILLED.includes(topic) || booked[TOPICS[topic][0]] === event[TOPICS[topic][0]];
  }
}

/** The traveler was moved to another flight or train, and not only told of a new time. */
export const isOtherDeparture = (finding: Finding, event: TripEvent): boolean =>
  isJourney(event) &&
  !isSameEvent(finding, bookingOf(event)) &&
  !isSameEvent({ ...finding, start: dateOf(finding.start) }, bookingOf(event));

export function differencesOf(comparison: Comparison): Difference[] {
  const { event, finding, isOldNews } = comparison;
  const isEdited = (topic: Topic) => TOPICS[topic].some((field) => event.editedFields?.includes(field));
  const isRebooked = isOtherDeparture(finding, event);
  const party = isRebooked ? undefined : withParty(comparison);
  const booked = {
    ...comparison.booked,
    seat: party?.seat ?? comparison.booked.seat,
    costAmount: party?.total ?? comparison.booked.costAmount,
  };
  const startMoves = !agrees("start", booked, event);
  const isTimeDoubted = hasDoubt(finding, "time") && hasTime(event.startAt);
  const startStays = startMoves && (isEdited("start") || isTimeDoubted);
  const datesMove = [startOf, endOf].some(
    (end) => end(booked)?.at.slice(0, 10) !== end(event)?.at.slice(0, 10),
  );

  const lapses = (topic: Topic) =>
    (isRebooked && LAPSING.includes(topic)) ||
    (TIMES.includes(topic) && startMoves && isJourney(event) && hasTime(event.startAt)) ||
    (topic === "end" && startMoves && !endsInOrder({ ...event, ...fieldsOf("start", booked) }));

  function isHeldBack(topic: Topic, isGap: boolean): boolean {
    // Times belong together, and the rest of a rebooking means nothing without its start.
    if (isEdited(topic) || (startStays && (isRebooked || TIMES.includes(topic)))) return true;
    if (isOldNews) return !isGap || isRebooked;
    if (isGap) return false;
    // A codeshare has two numbers, and a second price is more often a fee or one traveler's share than a new total.
    if (topic === "number") return !isRebooked;
    if (topic === "cost") return Boolean(event.settled) || !(party?.total || (isStay(event) && datesMove));
    return topic === "reference" || (topic === "end" && isTimeDoubted);
  }

  return (Object.keys(TOPICS) as Topic[]).flatMap((topic) => {
    const [field] = TOPICS[topic];
    const isGap = event[field] === undefined;
    const differs =
      booked[field] === undefined ? !isGap && lapses(topic) : isGap || !agrees(topic, booked, event);
    return differs ? { topic, booked: fieldsOf(topic, booked), isHeldBack: isHeldBack(topic, isGap) } : [];
  });
}

const fieldsOf = (topic: Topic, event: BookedEvent): Partial<BookedEvent> =>
  Object.fromEntries(TOPICS[topic].map((field) => [field, event[field]]));

/** The event with the differences that are not held back. A title that nobody typed follows the route. */
export function withDifferences(event: TripEvent, differences: Difference[]): TripEvent {
  const taken = differences.filter(({ isHeldBack }) => !isHeldBack).map(({ booked }) => booked);
  const after: TripEvent = Object.assign({ ...event }, ...taken);
  return event.title === titleFor(event) ? { ...after, title: titleFor(after) } : after;
}
