import type { Doubt } from "../../../domain/intake/finding";
import { addDays } from "../../../domain/time/dates";
import { type Draft, isOfTheTrip, type Reading, wallTime } from "../draft";
import { addressNear, labelledText, linesNear, venueNear } from "../fields/address";
import { titleNear } from "../fields/title";
import { cheapest, present } from "../lists";
import {
  type DateToken,
  type Line,
  linesApart,
  linesBetween,
  positionOf,
  type TimeToken,
  tokensAround,
} from "../page";
import { venueZone } from "../places/venue-zone";
import { endOfRange, isRange, MAX_TIME_GAP } from "../tokens/times";
import { type Kind, type Moment, outingKind } from "./outing-kind";

const TIME_REACH = { count: 4, lines: 5 };
/** In lines of distance. */
const COST = { start: -6, doors: 6, noTime: 12, labelled: -2, prose: 1 };
/** A programme or a newsletter lists more days than a ticket does. */
const MAX_DAYS_MENTIONED = 3;
const MAX_ITEMS = 6;
const ITEM_LINES = 4;
const PRICE_REACH = 3;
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

function endOf({ date, time }: Moment, { dates, times, calendar }: Reading): string | undefined {
  const day = calendar(date).date;
  const closing = dates.find(
    (other) =>
      positionOf(other) > positionOf(date) &&
      (other.role === "end" || other.line === date.line) &&
      isOfTheTrip(other) &&
      (calendar(other).date > day || (time && isRange(time, other))),
  );
  const until = time && (times.find(({ role }) => role === "end") ?? endOfRange(time));
  const beside = closing?.line.times.find(
    ({ start }) => start >= closing.end && start - closing.end <= MAX_TIME_GAP,
  );
  if (closing) return wallTime(calendar(closing).date, until ?? (beside === time ? undefined : beside));
  return time && until && wallTime(addDays(day, Number(until.minutes < time.minutes)), until);
}

/** An order lists its items alike, each with its price. An advert under it has none. */
function itemsLike(main: Moment, moments: Moment[], lines: Line[]): Moment[] {
  const shapeOf = ({ date, time }: Moment) =>
    time && [date.role, date.start, Boolean(date.weekdays), time.line.index - date.line.index].join();
  const isPriced = ({ date: { line } }: Moment) =>
    linesBetween(lines, line.index, line.index + PRICE_REACH).some(({ prices }) => prices.length > 0);
  const items = moments.filter(
    (moment) => moment.time && shapeOf(moment) === shapeOf(main) && isPriced(moment),
  );
  return items.includes(main) && items.length <= MAX_ITEMS ? items : [main];
}

/** `near` are the lines that may name it and its place. */
function draftOf(kind: Kind, moment: Moment, near: Line[], reading: Reading): Draft {
  const { lines, calendar } = reading;
  const title = titleNear(near, lines, kind);
  const locationText =
    kind === "restaurant" ? title : (labelledText(near, lines, "venue") ?? venueNear(near));
  const place = { title: title ?? locationText, locationText, address: addressNear(near, lines) };
  const { zone, doubts: zoneDoubts } = venueZone(place);
  const { date, doubts: dateDoubts } = calendar(moment.date);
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
  return { finding, doubts: [...dateDoubts, ...zoneDoubts], firstLine: index, lastLine: index };
}

/** The concert, visit or table that a text confirms, or the few that one order lists. */
export function outingDrafts(reading: Reading, hasReference: boolean): Draft[] {
  const { lines, calendar } = reading;
  const times = reading.times.filter(isOfTheTrip);
  const moments = reading.dates.filter(isOfTheTrip).map((date) => ({
    date,
    time: cheapest(tokensAround(times, date, TIME_REACH), (time) => timeCost(time, date)),
  }));
  const main = cheapest(moments, momentCost);
  const days = new Set(moments.map(({ date }) => calendar(date).date)).size;
  const booked = main && outingKind(main, reading, { hasReference, days });
  if (!main || !booked) return [];

  const items = itemsLike(main, moments, lines);
  return items.map((item) => {
    const { line } = item.date;
    // In a list, what stands below an item's date belongs to the next.
    const near = linesNear(lines, line).filter(({ index }) => items.length === 1 || index <= line.index);
    const draft = draftOf(booked.kind, item, item === items[0] ? near : near.slice(0, ITEM_LINES), reading);
    const isGuess = item !== main || days > MAX_DAYS_MENTIONED;
    return { ...draft, doubts: present(...draft.doubts, booked.doubt ?? (isGuess && WHICH_DAY)) };
  });
}
