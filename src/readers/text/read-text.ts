import type { Finding } from "../../domain/intake/finding";
import { airportByCode, airportPlace } from "../../domain/places/airports";
import type { IsoDate } from "../../domain/time/dates";
import type { TextRun } from "../../ports/document-engine";
import { pageText } from "./page-text";

export const MAX_TEXT_LENGTH = 1_000_000;

const FLIGHT_LINE = /\b([A-Z]{2}) ?(\d{1,4}) ([A-Z]{3})[ -]([A-Z]{3}) (\d{4}-\d\d-\d\d) (\d\d:\d\d)/g;

export function readText(
  source: string | TextRun[][],
  _context: { today: IsoDate; sentOn?: IsoDate },
): Finding[] {
  const text = typeof source === "string" ? source : source.map(pageText).join("\n");
  return [...text.matchAll(FLIGHT_LINE)].flatMap(
    ([, airline, digits, from = "", to = "", date, time]): Finding[] => {
      const [origin, destination] = [from, to].map(airportByCode);
      if (!origin || !destination) return [];
      return [
        {
          type: "flight",
          number: `${airline}${Number(digits)}`,
          start: `${date}T${time}`,
          startZone: origin.zone,
          origin: airportPlace(origin),
          destination: airportPlace(destination),
          confidence: 0.8,
        },
      ];
    },
  );
}
