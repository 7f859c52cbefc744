import { textOf } from "../layout/rows";
import type { DurationToken, Line, TimeToken, Token } from "../page";
import { means } from "../vocabulary/lexicon";
import { LETTERS, type Span } from "../words";
import { claim, inLineOrder } from "./claim";
import { isLabelled, labelOn, mentions } from "./labels";

export const DAY_MINUTES = 24 * 60;
/** Room for ", at " between a date and its time. */
export const MAX_TIME_GAP = 8;

const WORD_END = `(?![${LETTERS}])`;
const HALF_DAY = `(?:\\s{0,3}([AaPp])\\.? ?[Mm](?:${WORD_END}|(?=[ECMP][SD]?T))\\.?|([AaPp])\\b)`;
const HOURS = "(?:hours?|hrs?|h|std|stunden?|horas?|heures?|tim|t|u|uur|godz|hod|時間)";
const MINUTES = "(?:minutes?|minuten|minutos|mins?|mn|m|分)";

const DURATION = new RegExp(`(?<![\\d:.])(\\d\\d?) ?${HOURS}[.,]? ?(\\d\\d?) ?${MINUTES}${WORD_END}`, "gi");
const ZONE_OFFSET = /(?:GMT|UTC) ?[+-] ?\d\d?(?::?\d\d)?|(?<=\d:\d\d:\d\d) ?[+-]\d\d:?\d\d(?!:)/g;
const HOURS_AND_MINUTES = new RegExp(
  `(?<!\\d|\\d[:.,])(\\d\\d?)(:|\\.| ?[hH] ?|u)(\\d\\d)(?::\\d\\d)?(?!\\d|[.,:]\\d| ?(?:%|kg|cm|km))` +
    `${HALF_DAY}?(?: ?(?:h|hs|hrs?)${WORD_END})?`,
  "g",
);
const WHOLE_HOUR = new RegExp(
  `(?<![\\d${LETTERS}]|\\d[:.,])(\\d\\d?) ?(?:([ap])\\.?m\\.?|(uhr|uur)|h)(?![\\d${LETTERS}])`,
  "gi",
);
const IN_JAPANESE = /(午前|午後)?(\d\d?)時(?!間)(?:(\d\d?)分)?/g;
const NOON = /\b(?:12 )?(?:noon|midday)\b/gi;
/** 0855, #0640 and 600P. */
const BARE = /(?<![^\s#*/-])#?(\d\d?)(\d\d)(?:([APN])M?| ?hrs?)?(?![^\s+#*¥/-])/gi;
const TERSE_DATE = /\d ?[A-Z]{3}(?![A-Z])/;
const BARE_PAIR = /(?<!\S|\d{4} )[0-2]\d[0-5]\d(?:\s{1,20}| ?- ?)[0-2]\d[0-5]\d(?!\S| \d)/;
/** Two figures with a dash or a flight number between them are no prices. */
const DOTTED_PAIR = /\d\.\d\d\s{0,20}(?:[-→]|[A-Z][A-Z\d] ?\d{2,4})\s{0,20}\d\d?\.\d\d/;
const DAYS_LATER = /^ {0,2}[([]? ?(?:[+¥#] ?|J\+)([12])(?![\d:]| \d{3})/;
const RANGE_LINK = /^(?: [Uu]hr)? ?(?:-|→|to|until|and|bis|à|a|alle|às|tot|till?|do) ?$/;
const NOTATIONS: Record<string, TimeToken["notation"]> = { ":": "colon", ".": "dot" };

function clockTime(hours: number, minutes: number, notation: TimeToken["notation"], half?: string) {
  const isTwelveHour = half !== undefined && hours <= 12;
  const hour = isTwelveHour ? (hours % 12) + (/a/i.test(half) ? 0 : 12) : hours;
  return hour < 24 && minutes < 60 ? { minutes: hour * 60 + minutes, notation } : undefined;
}

/** Japanese puts the half of the day first, and a range may give it only once: "7:30 - 9:00 PM". */
function impliedHalf({ text }: Line, { start, end }: Span, hours: number): string | undefined {
  if (/午後 ?$/.test(text.slice(0, start))) return "p";
  const closing = /^ ?(?:-|to) ?(\d\d?)(?::\d\d)? ?p\.?m\b/i.exec(text.slice(end));
  return closing && text.charAt(start) !== "0" && hours <= Number(closing[1]) % 12 ? "p" : undefined;
}

/** "2h 35m". Without its last letter it is how the French write a time, and only a label can tell. */
export const claimDurations = (line: Line): DurationToken[] =>
  claim(line, DURATION, ([hours, minutes]) => ({ minutes: Number(hours) * 60 + Number(minutes) }));

/** Where a text writes its times with colons, "12.50" is a price unless a label says otherwise. */
export function claimTimes(line: Line, usesColons: boolean): TimeToken[] {
  const isAnnounced = (span: Span) =>
    isLabelled(line, span, "departure", "arrival", "boarding", "closing", "time", "checkIn", "checkOut") &&
    !isLabelled(line, span, "flight", "train");
  const followsDate = (span: Span) => line.dates.some((date) => date.end < span.start);
  const isTerse = line.dates.some(
    (date) => TERSE_DATE.test(textOf(line, date)) || BARE_PAIR.test(line.unread),
  );
  // In German, "12:30 am Montag" is not half past midnight.
  const endsInWord = ({ end }: Span) =>
    line.labels.some((label) => label.end === end && textOf(line, label) === "am");
  claim(line, ZONE_OFFSET, () => ({}));
  const times: TimeToken[] = [
    ...claim(line, HOURS_AND_MINUTES, ([hours, mark = "", minutes, ...halves], span) => {
      const half = endsInWord(span)
        ? undefined
        : (halves.find(Boolean) ?? impliedHalf(line, span, Number(hours)));
      const hasClockWord =
        isLabelled(line, span, "clock") ||
        means(labelOn(line, { start: span.end, end: span.end + 2 }), "clock");
      if (
        mark === "." &&
        usesColons &&
        !DOTTED_PAIR.test(line.text) &&
        !half &&
        !hasClockWord &&
        !isAnnounced(span)
      )
        return undefined;
      return clockTime(Number(hours), Number(minutes), half ? "colon" : (NOTATIONS[mark] ?? "letter"), half);
    }),
    ...claim(line, WHOLE_HOUR, ([hours, half, clockWord], span) =>
      (half && !endsInWord(span)) ||
      clockWord ||
      (!half && (isAnnounced(span) || isLabelled(line, span, "clock") || followsDate(span)))
        ? clockTime(Number(hours), 0, half || clockWord ? "colon" : "letter", half)
        : undefined,
    ),
    ...claim(line, IN_JAPANESE, ([half, hours, minutes = "0"]) =>
      clockTime(Number(hours), Number(minutes), "colon", half && (half === "午前" ? "a" : "p")),
    ),
    ...claim(line, NOON, () => clockTime(12, 0, "colon")),
    ...claim(line, BARE, ([hours = "", minutes, half], span) => {
      const gap = /\b(?:[A-Z]{2}|[A-Z]\d|\d[A-Z])(-| {0,12})$/.exec(line.text.slice(0, span.start))?.[1];
      const isFlightNumber = gap !== undefined && (gap.length <= 2 || !followsDate(span));
      const isMarked =
        /hrs?$|m$/i.test(textOf(line, span)) || (half && mentions(line, "departure", "arrival"));
      const isExpected = isMarked || (isTerse && !isFlightNumber) || isAnnounced(span);
      return isExpected && (half || hours.length === 2)
        ? clockTime(Number(hours), Number(minutes), "bare", half)
        : undefined;
    }),
  ];
  return inLineOrder(times).map((time) => {
    const days = DAYS_LATER.exec(line.text.slice(time.end))?.[1];
    return days ? { ...time, daysLater: Number(days) } : time;
  });
}

export const isRange = (opening: Token, closing: Token): boolean =>
  opening.line === closing.line && RANGE_LINK.test(opening.line.text.slice(opening.end, closing.start));

/** The "11:00" of "07:00 - 11:00". */
export function endOfRange(time: TimeToken): TimeToken | undefined {
  const { times } = time.line;
  const next = times[times.indexOf(time) + 1];
  return next && isRange(time, next) ? next : undefined;
}
