import { monthNamed } from "../vocabulary/calendar-names";
import { english } from "../vocabulary/languages/english";

const GLUED_DAY_AND_HOUR = /\b([A-Z][a-z]{2,8}) (\d{2,4})(:\d\d ?[AP]M)/g;
/** Each matches the end of a value or a word that something else follows with no space between. */
const GLUED_ENDS = [
  // 07:2509:05 and 3 May 202709:05
  /(?:(?<![:+-])\d\d:\d\d|[a-z,] 20\d\d|\d[./]\d\d[./]20\d\d|\d ?[AP]M)(?=\d\d?:\d\d)/g,
  // 10:25 AMHeathrow, 3 May 2027Friday and UA924Class
  /(?:\d ?[AP]M|[ ./]20\d\d|\b[A-Z][A-Z\d] ?\d{2,4})(?=[A-Z][a-zà-ÿ]{2,}(?![a-z]*\d))/g,
  // referenceK7QX2M and Fri14May27
  /[a-z]{4}(?=[A-Z][A-Z\d]{5}\b)|\b(?:Mon|Tue|Wed|Thu|Fri|Sat|Sun)(?=\d\d? ?[A-Z][a-z]{2})/g,
  // EconomyUA 15 and Boeing 767UA 15
  /(?:[a-z]{4}|[a-z] A?[37]\d\d)(?=[A-Z]{2} ?\d{2,4}\b)/g,
];

/** In "May 36:00 PM", a day that the line has already named decides. */
const withDayAndHourApart = (line: string) =>
  line.replace(GLUED_DAY_AND_HOUR, (glued, month: string, digits: string, minutes: string, at: number) => {
    const before = line.slice(0, at);
    if (!monthNamed(month, [english]) || /\d\S{0,2} $/.test(before)) return glued;
    const splits = [1, 2]
      .map((length) => ({ day: digits.slice(0, length), hour: digits.slice(length) }))
      .filter(({ day, hour }) => Number(day) <= 31 && /^(0?[1-9]|1[0-2])$/.test(hour));
    const named: string[] = before.match(/\d+/g) ?? [];
    const split = splits.length === 1 ? splits[0] : splits.find(({ day }) => named.includes(day));
    return split ? `${month} ${split.day} ${split.hour}${minutes}` : glued;
  });

/** Copying a web page, or a mailer's plain version of one, runs its elements together. This parts them. */
export const unglue = (line: string): string =>
  GLUED_ENDS.reduce((parted, end) => parted.replace(end, "$&  "), withDayAndHourApart(line));
