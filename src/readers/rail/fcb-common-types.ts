// The parts of the Flexible Content Barcode (UIC's uicRailTicketData ASN.1 modules) that are packed alike in
// versions 1.3, 2 and 3. Nothing in the encoding can be skipped, so fields that we never use are listed too.
import {
  ascii,
  type Decoder,
  enumerated,
  extensibleEnumerated,
  extensibleSequence,
  flag,
  integer,
  list,
  octets,
  range,
  sequence,
  utf8,
} from "./packed-encoding";

export const company = range(1, 32000);
export const stationNumber = range(1, 9_999_999);
export const stationTable = enumerated(5);
export const country = range(1, 999);
export const minuteOfDay = range(0, 1440);
export const quarterHours = range(-60, 60);
export const daysSinceIssue = range(-1, 500);
export const passengerType = extensibleEnumerated(8);

/** Many values come as a number or as text, in two optional fields. */
export const numberOrText = <Name extends string, T>(name: Name, number: Decoder<T>) =>
  ({ [`${name}Number?`]: number, [`${name}Text?`]: ascii }) as Record<`${Name}Number?`, Decoder<T>> &
    Record<`${Name}Text?`, Decoder<string>>;

export const carriers = { "carrierNumbers?": list(company), "carrierTexts?": list(ascii) };
export const brands = { "includedBrands?": list(company), "excludedBrands?": list(company) };

export const stations = {
  ...numberOrText("from", stationNumber),
  ...numberOrText("to", stationNumber),
  "fromName?": utf8,
  "toName?": utf8,
};

export const entryAndExit = {
  ...numberOrText("entry", stationNumber),
  ...numberOrText("exit", stationNumber),
};

export const extension = sequence({ id: ascii, data: octets });

export const token = sequence({
  ...numberOrText("provider", integer),
  "specification?": ascii,
  token: octets,
});

export const coordinate = sequence({
  "unit?": enumerated(5),
  "system?": enumerated(2),
  "isSouth?": flag,
  "isWest?": flag,
  longitude: integer,
  latitude: integer,
  "accuracy?": enumerated(5),
});

export const polygon = sequence({
  first: coordinate,
  steps: list(sequence({ east: integer, north: integer })),
});

export const fareZone = extensibleSequence({
  ...numberOrText("carrier", company),
  "stationTable?": stationTable,
  ...entryAndExit,
  "city?": integer,
  "zones?": list(integer),
  "binaryZone?": octets,
  "region?": ascii,
});

export const trainLink = sequence({
  ...numberOrText("train", integer),
  departureDay: daysSinceIssue,
  departureMinute: minuteOfDay,
  "departureOffset?": quarterHours,
  ...stations,
});

export const customerStatus = sequence({
  ...numberOrText("provider", company),
  ...numberOrText("status", integer),
});

const card = extensibleSequence({
  ...numberOrText("issuer", company),
  ...numberOrText("id", integer),
  "name?": utf8,
  "type?": integer,
  ...numberOrText("leadingId", integer),
  ...numberOrText("trailingId", integer),
});

export const tariff = extensibleSequence({
  "passengerCount?": range(1, 200),
  "passengerType?": passengerType,
  "ageBelow?": range(1, 64),
  "ageAbove?": range(1, 128),
  "travelers?": list(range(0, 254)),
  isForResidents: flag,
  "section?": sequence({ "stationTable?": stationTable, ...stations }),
  "series?": sequence({ "carrier?": company, "offer?": range(1, 99), "series?": integer }),
  ...numberOrText("id", integer),
  "description?": utf8,
  "reductionCards?": list(card),
});

export const price = {
  "price?": integer,
  "taxes?": list(sequence({ country, rate: range(0, 999), "amount?": integer, "taxId?": ascii })),
};

export const places = sequence({
  "coach?": ascii,
  "printed?": ascii,
  "description?": utf8,
  "texts?": list(ascii),
  "numbers?": list(range(1, 254)),
});

export const compartment = extensibleSequence({
  "coachType?": range(1, 99),
  "type?": range(1, 99),
  "allocation?": range(1, 99),
  "coachTypeName?": utf8,
  "typeName?": utf8,
  "allocationName?": utf8,
  "deck?": enumerated(3),
});

export const berth = extensibleSequence({
  type: enumerated(6),
  count: range(1, 999),
  "gender?": extensibleEnumerated(5),
});

export const luggage = extensibleSequence({
  "handPieces?": range(0, 99),
  "otherPieces?": range(0, 99),
  "registered?": list(extensibleSequence({ "id?": ascii, "weight?": range(1, 99), "size?": range(1, 300) })),
});
