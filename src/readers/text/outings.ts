import type { Doubt } from "../../domain/intake/finding";
import { addDays } from "../../domain/time/dates";
import { type Draft, isOfTheTrip, type Reading, wallTime } from "./draft";
import { addressNear, labelledText, linesNear, venueNear } from "./fields/address";
import { titleNear } from "./fields/title";
import { cheapest, present } from "./lists";
import { type DateToken, linesApart, type TimeToken, tokensAround } from "./page";
import { zoneOfPlace } from "./places/zone-of-place";
import { endOfRange } from "./tokens/times";
import { TOPICS } from "./topics";
import type { Meaning } from "./vocabulary/language";
import { means } from "./vocabulary/lexicon";

const TIME_REACH = { count: 4, lines: 5 };
/** In lines of distance. */
const COST = { start: -6, doors: 6, noTime: 10, labelled: -2, prose: 1 };
/** A programme or a newsletter lists more days than a ticket does. */
const MAX_DAYS_MENTIONED = 3;

const timeCost = (time: TimeToken, date: DateToken) =>
  linesApart(time, date) + (time.role === "start" ? COST.start : time.role === "doors" ? COST.doors : 0);

/** The one concert, visit or table that a text confirms. `hasReference` is the best sign that it is no advert. */
export function outingDrafts(reading: Reading, hasReference: boolean): Draft[] {
  const { lines, calendar } = reading;
  const mentions = (...meanings: Meaning[]) =>
    lines.some((line) => line.labels.some((label) => means(label, ...meanings)));
  const times = reading.times.filter(isOfTheTrip);
  const options = reading.dates.filter(isOfTheTrip).map((date) => ({
    date,
    time: cheapest(tokensAround(times, date, TIME_REACH), (time) => timeCost(time, date)),
  }));
  const best = cheapest(
    options,
    ({ date, time }) =>
      (time ? Math.min(timeCost(time, date), TIME_REACH.lines) : COST.noTime) +
      (date.role ? COST.labelled : 0) +
      (date.line.isProse ? COST.prose : 0),
  );
  const kind = best && reading.topicAt(best.date.line, TOPICS);
  if (!best || (kind !== "event" && kind !== "restaurant")) return [];
  const days = new Set(options.map(({ date }) => calendar(date).date)).size;
  const isBooked = hasReference
    ? best.time || (mentions("event") && mentions("admission"))
    : best.time &&
      days === 1 &&
      (kind === "restaurant"
        ? mentions("booking")
        : mentions("admission") && mentions("booking", "seat", "doors"));
  if (!isBooked) return [];

  const near = linesNear(lines, best.date.line);
  const title = titleNear(near, lines, kind);
  const locationText =
    kind === "restaurant" ? title : (labelledText(near, lines, "venue") ?? venueNear(near));
  const address = addressNear(near, lines);
  const { date, doubts } = calendar(best.date);
  const closing = options.find((option) => option.date.role === "end" && calendar(option.date).date >= date);
  const until = times.find(({ role }) => role === "end") ?? (best.time && endOfRange(best.time));
  const zone = zoneOfPlace(address ?? "") ?? zoneOfPlace(locationText ?? "");
  return [
    {
      finding: {
        ...(kind === "restaurant" ? { type: "other", kind } : { type: kind }),
        title,
        locationText: kind === "event" && locationText === title ? undefined : locationText,
        address,
        start: wallTime(date, best.time),
        startZone: zone,
        end:
          until &&
          wallTime(
            closing
              ? calendar(closing.date).date
              : addDays(date, Number(until.minutes < (best.time?.minutes ?? 0))),
            until,
          ),
        endZone: until && zone,
      },
      doubts: present<Doubt>(
        ...doubts,
        days > MAX_DAYS_MENTIONED && {
          about: "reading",
          reason: "The text names several days, and this one is a guess.",
        },
      ),
      firstLine: best.date.line.index,
      lastLine: best.date.line.index,
    },
  ];
}
