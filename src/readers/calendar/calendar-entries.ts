import { decodeText } from "../../domain/decode-text";
import { Refusal } from "../../domain/refusal";
import { addDays, hasTime } from "../../domain/time/dates";
import { offsetText } from "../../domain/time/zones";
import { withoutMarkup } from "../html/html-text";
import { checkBookingCount, LIMITS, tooLarge } from "../limits";
import { asLine } from "../spelling";
import type { WrittenTime } from "../written-time";
import { calendarComponents } from "./calendar-components";
import { afterDuration, calendarTimeReader } from "./calendar-time";

/** A VEVENT. */
export interface CalendarEntry {
  summary: string;
  location: string;
  description: string;
  start: WrittenTime;
  /** For an all-day entry, its last day. */
  end?: WrittenTime;
  cancelled: boolean;
  /** `latitude;longitude`. */
  geo: string;
  /** The values of its `X-` properties, where some apps keep the whole booking as JSON-LD. */
  extensions: string[];
}

const OPENING_LINE_COUNT = 60;

/** A description gives its facts first, and any length of small print after them. */
export const openingLines = (description: string): string[] =>
  description.split("\n", OPENING_LINE_COUNT).map(asLine);

function lastMoment(start: WrittenTime, end: WrittenTime | undefined): WrittenTime | undefined {
  if (!end || hasTime(end.wall)) return end;
  // An all-day entry ends on the day after its last.
  const lastDay = addDays(end.wall, -1);
  return lastDay > start.wall ? { wall: lastDay } : undefined;
}

export function calendarEntries(bytes: Uint8Array): CalendarEntry[] {
  if (bytes.length > LIMITS.markupBytes) throw tooLarge("This calendar", LIMITS.markupBytes);
  const components = calendarComponents(decodeText(bytes));
  const timeOf = calendarTimeReader(components);
  const cancelsAll = components.some(({ properties }) =>
    /^cancel/i.test(properties.get("method")?.value ?? ""),
  );
  const events = components.filter(({ name }) => name === "vevent");
  checkBookingCount(events.length);
  const entries = events.flatMap(({ properties }) => {
    const text = (name: string) => properties.get(name)?.value.trim() ?? "";
    const start = timeOf(properties.get("dtstart"));
    if (!start) return [];
    return {
      summary: asLine(text("summary")),
      location: asLine(text("location")),
      description: withoutMarkup(text("description") || text("x-alt-desc")),
      start,
      end: lastMoment(start, timeOf(properties.get("dtend")) ?? afterDuration(start, text("duration"))),
      cancelled: cancelsAll || /^cancel/i.test(text("status")),
      geo: text("geo"),
      extensions: [...properties].filter(([name]) => name.startsWith("x-")).map(([, { value }]) => value),
    };
  });
  if (entries.length === 0 && events.length > 0)
    throw new Refusal("The dates in this calendar cannot be read");
  return entries;
}

function timeText({ wall, zone, offset, isUtc }: WrittenTime): string {
  const clock = zone ?? (offset === undefined ? "" : `UTC${isUtc ? "" : offsetText(offset)}`);
  return `${wall.replace("T", " ")} ${clock}`.trim();
}

export const entriesText = (entries: CalendarEntry[]): string =>
  entries
    .map(({ summary, start, end, location, description, cancelled }) =>
      [
        cancelled && "Cancelled",
        summary,
        `${timeText(start)}${end ? ` – ${timeText(end)}` : ""}`,
        location,
        description,
      ]
        .filter(Boolean)
        .join("\n"),
    )
    .join("\n\n");
