import { lazy } from "./lazy";
import { dateOf, type IsoDate, MINUTE_MS, timeOf, twoDigits, wallMs } from "./time/dates";
import type { DateHabits } from "./time/typed";

interface Conventions {
  locale: string;
  uses24HourClock: boolean;
}

export type Format = ReturnType<typeof createFormat>;

/** Dates and times in the device's locale. They are printed as the wall time given, so no zone is involved. */
export function createFormat({ locale, uses24HourClock }: Conventions) {
  function printer(options: Intl.DateTimeFormatOptions): (at: string) => string {
    let format: Intl.DateTimeFormat | undefined;
    return (at) => {
      // Tickets are printed in the Gregorian calendar and Latin digits everywhere.
      format ??= new Intl.DateTimeFormat(`${locale.split("-u-")[0]}-u-ca-gregory-nu-latn`, {
        ...options,
        timeZone: "UTC",
      });
      return format.format(wallMs(at));
    };
  }
  const date = printer({ day: "numeric", month: "short", year: "numeric" });
  const dayMonth = printer({ day: "numeric", month: "short" });
  const day = printer({ weekday: "short", day: "numeric", month: "short" });
  const numeric = printer({ day: "numeric", month: "numeric", year: "numeric" });
  // Not hour12, with which older engines, Hermes among them, may count the hours from 0 to 11.
  const twelveHour = printer({ hour: "numeric", minute: "2-digit", hourCycle: "h12" });
  const monthSpellings = [printer({ month: "long" }), dayMonth];

  function order(): DateHabits["order"] {
    const sample = [...numeric("2033-11-22")];
    // Each part is found by changing it, since Hermes on iOS keeps to the locale's own digits.
    const placeOf = (changed: IsoDate) => [...numeric(changed)].findIndex((sign, at) => sign !== sample[at]);
    const month = placeOf("2033-12-22");
    if (placeOf("2034-11-22") < month) return "ymd";
    return placeOf("2033-11-23") < month ? "dmy" : "mdy";
  }

  function time(at: string): string | undefined {
    const clock = timeOf(at);
    return clock && !uses24HourClock ? twelveHour(at) : clock;
  }

  return {
    locale,
    /** "10 May 2027". */
    date,
    /** "10 May". */
    dayMonth,
    /** "Mon 10 May". */
    day,
    /** "Monday 10 May 2027". */
    longDate: printer({ weekday: "long", day: "numeric", month: "long", year: "numeric" }),
    /** Nothing for a bare date. */
    time,
    /** "Mon 10 May, 08:00". */
    dayAndTime: (at: string): string => [day(at), time(at)].filter(Boolean).join(", "),
    dateRange(start: IsoDate, end: IsoDate): string {
      if (dateOf(start) === dateOf(end)) return date(start);
      if (start.slice(0, 4) !== end.slice(0, 4)) return `${date(start)} – ${date(end)}`;
      return order() === "ymd" ? `${date(start)} – ${dayMonth(end)}` : `${dayMonth(start)} – ${date(end)}`;
    },
    decimalMark: (): "." | "," => ((1.5).toLocaleString(locale).includes(",") ? "," : "."),
    dateHabits: lazy(
      (): DateHabits => ({
        order: order(),
        monthNames: Array.from({ length: 12 }, (_, index) =>
          monthSpellings.flatMap(
            (print) => print(`2033-${twoDigits(index + 1)}-22`).match(/[^\d\s.,/-]{3,}/g) ?? [],
          ),
        ),
      }),
    ),
  };
}

/** "45 min", "13 h 06 min", "3 d 4 h". */
export function formatDuration(ms: number): string {
  const minutes = Math.round(ms / MINUTE_MS);
  const hours = Math.floor(minutes / 60);
  if (hours === 0) return `${minutes} min`;
  if (hours >= 48) return `${Math.floor(hours / 24)} d${hours % 24 ? ` ${hours % 24} h` : ""}`;
  return minutes % 60 ? `${hours} h ${twoDigits(minutes % 60)} min` : `${hours} h`;
}
