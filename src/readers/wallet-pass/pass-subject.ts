import { isJourney } from "../../domain/events/category";
import type { Finding } from "../../domain/intake/finding";
import type { JsonObject } from "../../domain/json";
import { airportByCode, airportPlace } from "../../domain/places/airports";
import type { Place } from "../../domain/records/event";
import type { PassField, WalletPass } from "../../domain/tickets/wallet-pass";
import { objectOf, textOf } from "../loose-json";
import { flightNumber, flightNumbersIn, moneyOf, partyOf, seatInCoach, seatInHall } from "../spelling";
import { type Subject, typeOf } from "../stated-finding";
import { airportNamed } from "../text/places/airport-named";
import { flightNumberIn, referenceIn, timesIn } from "../text/short-text";
import { type Meaning, meaningsIn } from "../text/vocabulary/meanings-in";
import { fieldsMeaning, firstValue, type MeaningfulField, passText } from "./pass-fields";

/** The three things that a pass says. Its semantic tags are preferred, then its code, then its fields. */
export interface PassSources {
  pass: WalletPass;
  tags: JsonObject;
  codeLeg?: Finding;
  fields: MeaningfulField[];
}

const TRANSITS = { air: "flight", train: "train", bus: "bus", boat: "ferry", generic: undefined } as const;
const ROUTE_WORDS: Meaning[] = ["from", "to", "departure", "arrival"];
const CODE = /^(?=.*\d|[A-Z]{6}$)[A-Za-z\d][\w-]{3,24}$/;
const SHORT_CODE = /^(?=.*\d|[A-Z]$).{1,12}$/;
const NAME = /^\D{3,80}$/;

function categoryOf({ pass, tags, codeLeg, fields }: PassSources) {
  if (codeLeg) return codeLeg.type;
  const has = (...meanings: Meaning[]) => fieldsMeaning(fields, meanings).length > 0;
  const about = meaningsIn(`${pass.description}, ${pass.organization}`);
  const vehicle = (["flight", "train", "bus", "ferry"] as const).find((it) => has(it) || about.includes(it));
  if (pass.transit) return TRANSITS[pass.transit] ?? vehicle ?? "other";
  if (pass.style === "coupon") return undefined;
  if (
    (has("checkIn") && has("checkOut")) ||
    (has("arrival") && (has("hotel", "lodging") || about.includes("hotel")))
  )
    return "hotel";
  if (has("pickUp") && has("dropOff", "inbound")) return "car";
  if (vehicle && has("from", "departure") && has("to", "arrival")) return vehicle;
  if (pass.style === "storeCard") return undefined;
  if (about.includes("restaurant")) return "restaurant";
  return pass.style === "eventTicket" ||
    tags.eventName ||
    has("event", "doors", "start") ||
    (has("admission") && has("date")) ||
    about.includes("admission")
    ? "event"
    : undefined;
}

/** Either half of a field may hold the stop, while the other has its code, a time or a word such as "From". */
function stopIn(field: PassField | undefined, isAirport: boolean): Place | undefined {
  const { value = "", label = "", shows } = field ?? {};
  const airport = isAirport
    ? (airportByCode(value) ?? airportNamed(value) ?? airportNamed(label))
    : undefined;
  if (airport) return airportPlace(airport);
  const isOnlyRole =
    !label.includes(" ") && meaningsIn(label).some((meaning) => ROUTE_WORDS.includes(meaning));
  const names = [shows ? "" : value, isOnlyRole ? "" : label].filter(
    (text) => text && timesIn(text).length === 0,
  );
  const name = names.find((text) => !/^[A-Z]{2,4}$/.test(text)) ?? names[0];
  return name ? { name } : undefined;
}

function journey({ pass, tags, codeLeg, fields }: PassSources, isFlight: boolean): Partial<Subject> {
  const stop = (tag: string, at: number, meanings: Meaning[], coded?: Place) => {
    const airport = airportByCode(textOf(tags[`${tag}AirportCode`], coded?.code) ?? "");
    if (airport) return airportPlace(airport);
    const name = textOf(tags[`${tag}StationName`]);
    const named = fieldsMeaning(fields, meanings, ["date", "time", "gate", "terminal"]).find(({ value }) =>
      NAME.test(value),
    );
    const large = pass.transit && pass.fields.primary.length === 2 ? pass.fields.primary[at] : undefined;
    return name ? { name } : (stopIn(large, isFlight) ?? stopIn(named, isFlight) ?? coded);
  };
  const printed = firstValue(
    fieldsMeaning(fields, ["flight", "train", "bus", "ferry"], ["date", "time"]),
    /^.{0,16}\d[A-Z]?$/,
  );
  const tagged = flightNumber(textOf(tags.flightCode, tags.flightNumber), textOf(tags.airlineCode));
  return {
    origin: stop("departure", 0, ["from", "departure"], codeLeg?.origin),
    destination: stop("destination", 1, ["to", "arrival"], codeLeg?.destination),
    number: isFlight
      ? (tagged ??
        codeLeg?.number ??
        flightNumber(printed) ??
        flightNumbersIn(pass.description).find((number) => number.endsWith(printed ?? "")) ??
        flightNumberIn(passText(pass)))
      : textOf(tags.vehicleNumber, printed, codeLeg?.number),
    terminal: textOf(
      tags.departureTerminal,
      firstValue(fieldsMeaning(fields, ["terminal"], ["arrival"]), SHORT_CODE),
    ),
    gate: textOf(
      tags.departureGate,
      tags.departurePlatform,
      firstValue(
        fieldsMeaning(fields, ["gate", "platform"], ["arrival", "time"]),
        /^[A-Z]?[ -]?\d{0,3}[A-Za-z]?$/,
      ),
    ),
  };
}

function visit({ pass, tags, fields }: PassSources, isStay: boolean): Partial<Subject> {
  const named = fieldsMeaning(
    fields,
    [isStay ? "hotel" : "event"],
    ["date", "time", "start", "venue", "address"],
  );
  const large = fields.filter(
    ({ key, meanings }) => key === pass.fields.primary[0]?.key && meanings.length === 0,
  );
  return {
    title: textOf(
      tags.eventName,
      firstValue([...named, ...large].filter(({ shows, value }) => !shows && timesIn(value).length === 0)),
      isStay ? pass.organization : pass.description,
      pass.logoText,
    ),
    locationText: textOf(tags.venueName, firstValue(fieldsMeaning(fields, ["venue"]))),
    address: firstValue(fieldsMeaning(fields, ["address"]), /^[^@]+$/),
  };
}

function holder({ pass, tags, codeLeg, fields }: PassSources): Partial<Subject> {
  const field = (meaning: Meaning) => firstValue(fieldsMeaning(fields, [meaning]), SHORT_CODE);
  const { givenName, familyName } = objectOf(tags.passengerName);
  const printedName = firstValue(
    fields.filter(({ meanings }) => meanings.length > 0 && meanings.every((it) => it === "traveler")),
    NAME,
  );
  const travelers = partyOf(
    textOf(
      `${textOf(givenName) ?? ""} ${textOf(familyName) ?? ""}`,
      tags.attendeeName,
      codeLeg?.travelers,
      printedName,
    ),
  );
  const { seatNumber, seatRow, seatSection } = objectOf(tags.seats);
  const seat = seatInHall(
    textOf(seatNumber, field("seat")),
    textOf(seatRow, field("row")),
    textOf(seatSection),
  );
  const { amount, currencyCode } = objectOf(tags.totalPrice);
  const prices = fieldsMeaning(fields, ["total", "price"]).map(({ value, currency }) =>
    moneyOf(value, currency),
  );
  const reference = firstValue(
    fieldsMeaning(fields, ["carrierReference", "reference", "order"], ["date", "issued"]),
    CODE,
  );
  return {
    travelers,
    seat: seatInCoach(seat, textOf(tags.carNumber, field("coach"))) ?? codeLeg?.seat,
    bookingRef:
      textOf(
        tags.confirmationNumber,
        codeLeg?.type === "flight" && codeLeg.bookingRef,
        reference,
        codeLeg?.bookingRef,
      ) ?? referenceIn(passText(pass)),
    cost: moneyOf(textOf(amount), textOf(currencyCode)) ?? prices.find(Boolean) ?? codeLeg?.cost,
  };
}

/** What a pass is for and whose it is. Nothing for a coupon or a membership card. */
export function passSubject(sources: PassSources): Subject | undefined {
  const category = categoryOf(sources);
  if (!category) return undefined;
  const type = typeOf(category);
  const what =
    isJourney(type) || sources.pass.transit
      ? journey(sources, category === "flight")
      : visit(sources, category !== "event");
  return { ...type, ...what, ...holder(sources) };
}
