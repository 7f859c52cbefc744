import { tryParse } from "../../domain/try-parse";
import {
  berth,
  brands,
  carriers,
  company,
  compartment,
  coordinate,
  country,
  customerStatus,
  daysSinceIssue,
  entryAndExit,
  extension,
  fareZone,
  luggage,
  minuteOfDay,
  numberOrText,
  passengerType,
  places,
  polygon,
  price,
  quarterHours,
  stationNumber,
  stations,
  stationTable,
  tariff,
  token,
  trainLink,
} from "./fcb-common-types";
import {
  ascii,
  asciiOfSize,
  type Decoder,
  enumerated,
  extensibleChoice,
  extensibleEnumerated,
  extensibleSequence,
  flag,
  integer,
  list,
  octets,
  range,
  unknownRecord,
  unread,
  utf8,
} from "./packed-encoding";

/** 1 stands for version 1.3. */
export type FcbVersion = 1 | 2 | 3;

const DOCUMENT_KIND_COUNT = 12;

/** Fields that only some versions have, none of which we use. */
const when = (applies: boolean, fields: object): object => (applies ? fields : {});

const issue = (version: FcbVersion) =>
  extensibleSequence({
    ...numberOrText("signer", company),
    ...numberOrText("issuer", company),
    year: range(2016, 2269),
    day: range(1, 366),
    ...when(version < 3, { "minute?": minuteOfDay }),
    ...when(version === 3, { minute: minuteOfDay }),
    "issuerName?": utf8,
    isSpecimen: flag,
    isOnSecurePaper: flag,
    isActivated: flag,
    "currency?": asciiOfSize(range(3, 3)),
    "currencyDigits?": range(1, 3),
    "bookingRef?": ascii,
    "extension?": extension,
    ...numberOrText("soldOnTrain", integer),
    "soldOnLine?": integer,
    "soldAt?": coordinate,
  });

const traveler = (version: FcbVersion) =>
  extensibleSequence({
    "firstName?": utf8,
    "secondName?": utf8,
    "lastName?": utf8,
    "idCard?": ascii,
    "passport?": ascii,
    "title?": asciiOfSize(range(1, 3)),
    "gender?": extensibleEnumerated(4),
    "customerText?": ascii,
    "customerNumber?": integer,
    "birthYear?": range(1901, 2155),
    ...when(version === 1, { "birthDayOfYear?": range(0, 370) }),
    ...when(version > 1, { "birthMonth?": range(1, 12), "birthDay?": range(1, 31) }),
    isHolder: flag,
    "passengerType?": passengerType,
    "hasReducedMobility?": flag,
    "residence?": country,
    "passportCountry?": country,
    "idCardCountry?": country,
    "statuses?": list(customerStatus),
  });

function regions(version: FcbVersion) {
  const via: Decoder<unknown> = extensibleSequence({
    "stationTable?": stationTable,
    ...numberOrText("station", stationNumber),
    "alternatives?": list((read) => via(read)),
    "route?": list((read) => via(read)),
    isBorder: flag,
    ...carriers,
    "series?": integer,
    "routeId?": integer,
    ...when(version === 3, brands),
  });
  const line = extensibleSequence({
    ...numberOrText("carrier", company),
    "lines?": list(integer),
    "stationTable?": stationTable,
    ...entryAndExit,
    "city?": stationNumber,
    ...when(version === 1, { "binaryZone?": octets }),
  });
  return list(extensibleChoice({ trainLink, via, fareZone, line, polygon }));
}

const product = (version: FcbVersion) => ({
  ...numberOrText("productOwner", company),
  ...numberOrText("product", range(0, version === 1 ? 32000 : 65535)),
});

const comfort = (version: FcbVersion) => ({
  "travelClass?": extensibleEnumerated(version === 1 ? 8 : 12),
  "serviceLevel?": asciiOfSize(range(1, 2)),
});

const validity = (version: FcbVersion) => ({
  "validFromDay?": range(version === 3 ? -367 : -1, 700),
  "validFromMinute?": minuteOfDay,
  "validFromOffset?": quarterHours,
  "validDays?": range(version === 1 ? 0 : -1, 500),
  "validUntilMinute?": minuteOfDay,
  "validUntilOffset?": quarterHours,
});

const transportModes = (version: FcbVersion) =>
  when(version > 1, { "includedModes?": list(range(0, 31)), "excludedModes?": list(range(0, 31)) });

const reservation = (version: FcbVersion) =>
  extensibleSequence({
    ...numberOrText("train", integer),
    "departureDay?": daysSinceIssue,
    "referenceText?": ascii,
    "referenceNumber?": integer,
    ...product(version),
    "brandNumber?": range(0, 32000),
    "brand?": utf8,
    "brandName?": utf8,
    "service?": enumerated(4),
    "stationTable?": stationTable,
    ...stations,
    departureMinute: minuteOfDay,
    "departureOffset?": quarterHours,
    "daysUnderway?": range(version === 1 ? 0 : -1, 20),
    "arrivalMinute?": minuteOfDay,
    "arrivalOffset?": quarterHours,
    ...carriers,
    ...comfort(version),
    "places?": places,
    "morePlaces?": places,
    "bicyclePlaces?": places,
    "compartment?": compartment,
    "overbookedCount?": range(0, 200),
    "berths?": list(berth),
    "tariffs?": list(tariff),
    "priceType?": enumerated(4),
    ...price,
    "supplementType?": range(0, 9),
    "supplementCount?": range(0, 200),
    "luggage?": luggage,
    "note?": utf8,
    "extension?": extension,
  });

const addOn = (version: FcbVersion) =>
  extensibleSequence({
    ...product(version),
    "otherIssuer?": integer,
    "authorization?": integer,
    "stationTable?": stationTable,
    "regions?": regions(version),
    ...validity(version),
    ...comfort(version),
    ...carriers,
    ...brands,
    "tariffs?": list(tariff),
    "note?": utf8,
    ...transportModes(version),
    "extension?": extension,
  });

function openTicket(version: FcbVersion) {
  const route = { ...stations, "routeText?": utf8, "regions?": regions(version) };
  return extensibleSequence({
    ...numberOrText("reference", integer),
    ...product(version),
    "otherIssuer?": integer,
    "authorization?": integer,
    includesReturn: flag,
    "stationTable?": stationTable,
    ...route,
    "returnRoute?": extensibleSequence(route),
    ...validity(version),
    "activatedDays?": list(range(0, 500)),
    ...comfort(version),
    ...carriers,
    ...brands,
    "tariffs?": list(tariff),
    ...price,
    "note?": utf8,
    "addOns?": list(addOn(version)),
    "luggage?": luggage,
    ...transportModes(version),
    "extension?": extension,
  });
}

/** Passes, cards and vouchers name no journey. Reading stops at the first, keeping what came before it. */
function documents(version: FcbVersion) {
  const ticket = extensibleChoice(
    { reservation: reservation(version), carCarriage: unknownRecord, openTicket: openTicket(version) },
    DOCUMENT_KIND_COUNT,
  );
  const document = extensibleSequence({ "token?": token, ticket });
  let hasStopped = false;
  return list((read) => {
    const next = hasStopped ? undefined : tryParse(() => document(read).ticket);
    hasStopped = !next;
    return next;
  });
}

/** Decodes one UicRailTicketData. */
export const fcbTicket = (version: FcbVersion) =>
  extensibleSequence({
    issue: issue(version),
    "party?": extensibleSequence({
      "travelers?": list(traveler(version)),
      "language?": asciiOfSize(range(2, 2)),
      "groupName?": utf8,
    }),
    "documents?": documents(version),
    "control?": unread,
    "extensions?": unread,
  });
