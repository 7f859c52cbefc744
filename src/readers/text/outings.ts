import type { Doubt } from "../../domain/intake/finding";
import { addDays } from "../../domain/time/dates";
import { type Draft, isOfTheTrip, type Reading, wallTime } from "./draft";
import { addressNear, labelledText, linesNear, venueNear } from "./fields/address";
import { titleNear } from "./fields/title";
import { cheapest } from "./lists";
import { type DateToken, type Line, linesApart, positionOf, type TimeToken, tokensAround } from "./page";
import { venueZone } from "./places/venue-zone";
import { mentions } from "./tokens/labels";
import { endOfRange } from "./tokens/times";
import { TOPICS } from "./topics";
import type { Meaning } from "./vocabulary/language";

type Kind = "event" | "restaurant";

interface Moment {
  date: DateToken;
  time?: TimeToken;
}

const TIME_REACH = { count: 4, lines: 5 };
/** In lines of distance. */
const COST = { start: -6, doors: 6, noTime: 12, labelled: -2, prose: 1 };
/** A programme or a newsletter lists more days than a ticket does. */
const MAX_DAYS_MENTIONED = 3;
const WHICH_DAY: Doubt = {
  about: "reading",
  reason: "The text names several days, and this one is a guess.",
};

const timeCost = (time: TimeToken, date: DateToken) =>
  linesApart(time, date) +
  (time.role === "start" ? COST.start : 0) +
  (time.role === "doors" ? COST.doors : 0);

const momentCost = ({ date, time }: Moment) =>
  (time ? timeCost(time, date) : COST.noTime) +
  (date.role && date.role !== "end" ? COST.labelled : 0) +
  (date.line.isProse ? COST.prose : 0);

/** An advert has a day and an hour too, so it takes a reference, or one day and the words of a booking. */
function isBooked(
  kind: Kind,
  { time }: Moment,
  lines: Line[],
  signs: { hasReference: boolean; days: number },
): boolean {
  const says = (...meanings: Meaning[]) => lines.some((line) => mentions(line, ...meanings));
  if (!time) return signs.hasReference && says("event", "hall") && says("admission");
  if (kind === "restaurant") return signs.hasReference || (signs.days === 1 && says("booking"));
  if (signs.hasReference)
    return says("admission", "seat", "doors") && says("event", "hall", "venue", "seat", "doors", "booking");
  return signs.days === 1 && says("admission") && says("booking", "seat", "doors");
}

function endOf({ date, time }: Moment, { dates, times, calendar }: Reading): string | undefined {
  const day = calendar(date).date;
  const closing = dates.find(
    (other) =>
      positionOf(other) > positionOf(date) &&
      (other.role === "end" || other.line === date.line) &&
      isOfTheTrip(other) &&
      calendar(other).date > day,
  );
  const until = time && (times.find(({ role }) => role === "end") ?? endOfRange(time));
  if (closing) return wallTime(calendar(closing).date, until);
  return time && until && wallTime(addDays(day, Number(until.minutes < time.minutes)), until);
}

function placeOf(kind: Kind, { date }: Moment, lines: Line[]) {
  const near = linesNear(lines, date.line);
  const title = titleNear(near, lines, kind);
  const locationText =
    kind === "restaurant" ? title : (labelledText(near, lines, "venue") ?? venueNear(near));
  return { title: title ?? locationText, locationText, address: addressNear(near, lines) };
}

/** The one concert, visit or table that a text confirms. */
export function outingDrafts(reading: Reading, hasReference: boolean): Draft[] {
  const { lines, calendar } = reading;
  const times = reading.times.filter(isOfTheTrip);
  const moments = reading.dates.filter(isOfTheTrip).map((date) => ({
    date,
    time: cheapest(tokensAround(times, date, TIME_REACH), (time) => timeCost(time, date)),
  }));
  const moment = cheapest(moments, momentCost);
  const kind = moment && reading.topicAt(moment.date.line, TOPICS);
  if (!moment || (kind !== "event" && kind !== "restaurant")) return [];
  const days = new Set(moments.map(({ date }) => calendar(date).date)).size;
  if (!isBooked(kind, moment, lines, { hasReference, days })) return [];

  const place = placeOf(kind, moment, lines);
  const { zone, doubts: zoneDoubts } = venueZone(place);
  const { date, doubts: dateDoubts } = calendar(moment.date);
  const doubts = [...dateDoubts, ...zoneDoubts];
  const end = endOf(moment, reading);
  const finding: Draft["finding"] = {
    ...(kind === "restaurant" ? { type: "other", kind } : { type: kind }),
    ...place,
    start: wallTime(date, moment.time),
    startZone: zone,
    end,
    endZone: end && zone,
  };
  const { index } = moment.date.line;
  return [
    {
      finding,
      doubts: days > MAX_DAYS_MENTIONED ? [...doubts, WHICH_DAY] : doubts,
      firstLine: index,
      lastLine: index,
    },
  ];
}
