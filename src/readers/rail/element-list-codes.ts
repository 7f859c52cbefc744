// Codes with text fields of fixed width, used on French, Channel and Benelux trains.
import { latin1toString } from "@exodus/bytes/single-byte.js";
import { type IsoDate, makeDate } from "../../domain/time/dates";
import { dayOfYear, inferYear, issueDate } from "../infer-year";
import { partyOf, seatInCoach, withoutLeadingZeros } from "../spelling";
import { type RailTicket, railLeg } from "./rail-ticket";

// The reference, then the last digit of the year and the day of issue.
const ERA_HEADER = /^e...([A-Z\d]{6}).{29}(\d)(\d{3}).{6}/;
// Stations, train, day of the year, coach and seat.
const ERA_LEG = /([A-Z]{5})([A-Z]{5})([\d ]{6}).{4}(\d{3})(.{3})(.{3})/g;
// The reference, a leg, its day and month, the family and given names, and a connecting leg.
const FRENCH_TICKET = /^i[01]CV([A-Z\d]{6}).{23}(.{15})(\d\d)\/(\d\d).{19}(.{19})(.{19}).{6}(.*)/;
const FRENCH_LEG = /^([A-Z]{5})([A-Z]{5})(.{5})/;

// After a signature: the ticket's number, its stations, and the day, month and year of travel.
const FRENCH_REGIONAL =
  /^2200[\s\S]{256}00T1\d{4}(\d{9})([A-Z]{5})([A-Z]{5}).{56}(\d\d)(\d\d)(\d{4}).{25}(.{19})(.{19})/;

/** The Element List Barcode of the EU's railway agency (TAP TSI B.12). */
export function readElementList(code: Uint8Array, today: IsoDate): RailTicket | undefined {
  const text = latin1toString(code);
  const [header, bookingRef, yearDigit, issueDay] = ERA_HEADER.exec(text) ?? [];
  if (!header) return undefined;
  const issuedOn = issueDate({ lastDigitOfYear: Number(yearDigit), dayOfYear: Number(issueDay) }, today);
  const legs = [...text.slice(header.length).matchAll(ERA_LEG)].flatMap(
    ([, from, to, train = "", day, coach, seat]) => {
      const start = inferYear(dayOfYear(Number(day)), today, issuedOn);
      if (!start) return [];
      const details = {
        number: withoutLeadingZeros(train.trim()),
        seat: seatInCoach(seat?.trim(), coach?.trim()),
        bookingRef,
      };
      return railLeg({ code: from }, { code: to }, { start: start.date, ...details }, start.doubt);
    },
  );
  return legs.length > 0 ? { legs } : undefined;
}

export function readFrenchRegional(code: Uint8Array): RailTicket | undefined {
  const [, bookingRef, from, to, day, month, year, family, given] =
    FRENCH_REGIONAL.exec(latin1toString(code)) ?? [];
  const start = makeDate(Number(year), Number(month), Number(day));
  if (!start) return undefined;
  return {
    travelers: partyOf(`${given} ${family}`),
    legs: [railLeg({ code: from }, { code: to }, { start, bookingRef })],
  };
}

/** The long-distance e-billet. */
export function readFrenchTicket(code: Uint8Array, today: IsoDate): RailTicket | undefined {
  const [, bookingRef, first = "", day, month, family, given, connection = ""] =
    FRENCH_TICKET.exec(latin1toString(code)) ?? [];
  const start = inferYear((year) => makeDate(year, Number(month), Number(day)), today);
  if (!start) return undefined;

  const legs = [first, connection].flatMap((leg) => {
    const [, from, to, train] = FRENCH_LEG.exec(leg) ?? [];
    if (!train) return [];
    return railLeg(
      { code: from },
      { code: to },
      { start: start.date, number: withoutLeadingZeros(train.trim()), bookingRef },
      start.doubt,
    );
  });
  return { travelers: partyOf(`${given} ${family}`), legs };
}
