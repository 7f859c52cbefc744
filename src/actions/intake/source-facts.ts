import { minBy } from "es-toolkit/array/minBy";
import { fold } from "../../domain/fold";
import type { Doubt } from "../../domain/intake/finding";
import type { Place } from "../../domain/records/event";
import type { Money } from "../../domain/records/fields";
import { dateOf, type IsoDate, timeOf } from "../../domain/time/dates";
import { calendarOf } from "../../readers/text/calendar";
import { clockText } from "../../readers/text/draft";
import { cleanLines } from "../../readers/text/layout/clean-text";
import { scanPage } from "../../readers/text/tokens/scan-page";

export type SourceFacts = ReturnType<typeof sourceFacts>;

/** Without the spaces, hyphens and leading zeros in which two spellings of one number differ. */
const squeezed = (text: string) =>
  fold(text)
    .replace(/(?<!\d)0+(?=\d)/g, "")
    .replace(/[\s.-]/g, "");

const swapped = (date: IsoDate) => `${date.slice(0, 4)}-${date.slice(8, 10)}-${date.slice(5, 7)}`;

/** Tells what a text states, however it spells it. A model's answer is held against this. */
export function sourceFacts(text: string, today: IsoDate) {
  const lines = cleanLines(text);
  const page = scanPage(lines);
  const dates = page.dates.map(calendarOf(page, { today }));
  const times = new Set(page.times.map(clockText));
  const numbers = new Set(page.services.flatMap((service) => Object.values(service.numbers)).map(squeezed));
  const airports = page.airports.flatMap((token) => token.airports);
  const [folded, letters] = [fold(text), squeezed(text)];
  const hasWords = (words: string) => letters.includes(squeezed(words));

  function hasCode(code: string): boolean {
    const characters = [...squeezed(code).replace(/[^a-z\d]/g, "")];
    // "LH71" is not stated by "LH717".
    const spelled = new RegExp(`(?<![a-z1-9])${characters.join("[^a-z1-9]{0,4}")}(?![a-z\\d])`);
    return hasWords(code) && spelled.test(folded);
  }

  return {
    /** The guesses that it takes to read the text as this date. Nothing when it cannot be read so. */
    doubtsOfDate(wall: string): Doubt[] | undefined {
      const readings = dates.filter(({ date, doubts }) => {
        const from = doubts.some(({ about }) => about === "year") ? "2027".length : 0;
        const spellings = doubts.some(({ about }) => about === "day-month-order")
          ? [date, swapped(date)]
          : [date];
        return spellings.some((spelling) => spelling.slice(from) === dateOf(wall).slice(from));
      });
      return minBy(readings, ({ doubts }) => doubts.length)?.doubts;
    },
    hasTime: (wall: string) => times.has(timeOf(wall) ?? ""),
    hasNumber: (number: string) => numbers.has(squeezed(number)) || hasCode(number),
    hasCode,
    hasPlace: ({ name, code }: Place) =>
      airports.some((airport) => airport.code === code) || hasWords(name) || Boolean(code && hasCode(code)),
    hasPrice: ({ amount, currency }: Money) =>
      page.prices.some(({ money }) => Number(money.amount) === Number(amount) && money.currency === currency),
    hasAirportIn: (zone: string) => airports.some((airport) => airport.zone === zone),
  };
}
