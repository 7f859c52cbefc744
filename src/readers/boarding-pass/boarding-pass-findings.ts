import type { Doubt, Finding } from "../../domain/intake/finding";
import { airportByCode } from "../../domain/places/airports";
import type { IsoDate } from "../../domain/time/dates";
import { dayOfYear, inferYear, issueDate } from "../infer-year";
import { partyOf } from "../spelling";
import { statedFinding } from "../stated-finding";
import type { BoardingPass } from "./parse-boarding-pass";

// IATA gives railway stations, which airlines sell as connections, codes that start with these letters.
const isLikelyStation = (code: string) => /^[QXZ]/.test(code) && !airportByCode(code);

const stationDoubt = (code: string): Doubt => ({
  about: "place",
  reason: `${code} is no known airport, so this leg was taken for a train.`,
});

export function boardingPassFindings({ traveler, legs, issued }: BoardingPass, today: IsoDate): Finding[] {
  const issuedOn = issued && issueDate(issued, today);
  return legs.flatMap(({ from, to, dayOfYear: day, ...details }) => {
    const departure = day && inferYear(dayOfYear(day), today, issuedOn);
    if (!departure) return [];
    const station = [from, to].find(isLikelyStation);
    return statedFinding(
      {
        ...details,
        type: station ? "train" : "flight",
        start: departure.date,
        origin: { name: from, code: from },
        destination: { name: to, code: to },
        travelers: partyOf(traveler),
      },
      departure.doubt,
      station ? stationDoubt(station) : undefined,
    );
  });
}
