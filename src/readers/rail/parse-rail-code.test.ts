import fc from "fast-check";
import { zlibSync } from "fflate";
import { describe, expect, test } from "vitest";
import { dateOf, isIsoDate } from "../../domain/time/dates";
import { describeCode } from "../describe-code";
import { parseRailCode } from "./parse-rail-code";

// One invented ticket, packed by the Python package asn1tools: a couchette, a day return and a customer card.
const FLEXIBLE = {
  "13": "ZioAk4FnhLBhyIwNXcTmVKIAgQC8IAqRAAi034dWDITkwtzI6MTkswMAoSK+KAgAQDpgoAmgSclQN9rvc5FBS1h3jk0sbQQJCEEK7SytxAkMTNRRoE7YxA2bBqBFBSBHzYCQCMyAEAOQAAAAAAAA3ucigRXaWVuBE1lbGsAgIIMFhyrCBqDoegiaytjWCK7SytwGgECCFwKCMbC5MgA=",
  "02": "ZioAk4FnhLBhyIwNXcTmVKIAgQC8IAqRAARab8OrBkJyYW5kdGJyWYGAUJFfFAQAIB0wUAJoEnJUDfa73ORQUtYd45NLG0ECQhBCu0srcQJDEzUUaCO2GIGzYNQIoKQI+bASARmQAgAcgAAAAAAABvc5FAiu0srcCJrK2NYBAQQYLDlWEDUHQ9BE1lbGsEV2llbgNAQEELgUEY2FyZA=",
  "03": "ZhQBJwLPCWDDkRgau4nMqUQBAgF4QBUiAAi034dWDITkwtzI6MTkswMAoSK+KAgAQDpgoATQJOSoG+13ucigpaw7xyaWNoIEhCCFdpZW4gSGJmoo0EdsMQNmwagRQUgR82AkAjMgBAA5AAAAAAAADe5yKBFdpZW4ETWVsawCAggwWHKsIGoOh6CJrK2NYIrtLK3F7AQEELgUEY2FyZA=",
};
const IN_DYNAMIC_ENVELOPE =
  "AVVlWABJwAA4CCRocJnATzMKAJOBZ4SwYciMDV3E5lSiAIEAvCAKkQAEWm/DqwZCcmFuZHRiclmBgFCRXxQEACAdMFACaBJyVA32u9zkUFLWHeOTSxtBAkIQQrtLK3ECQxM1FGgjthiBs2DUCKCkCPmwEgEZkAIAHIAAAAAAAAb3ORQIrtLK3AiaytjWAQEEGCw5VhA1B0PQRNZWxrBFdpZW4vYCAghcCgjGwuTIBBVDJGcegYCDgbm0s4A=";

const parse = (code) => parseRailCode(Buffer.from(code), "2027-05-02");
const digits = (value, count) => String(value).padStart(count, "0");
const record = (name, body) =>
  Buffer.concat([Buffer.from(name + digits(Buffer.from(body).length + 12, 4)), Buffer.from(body)]);

function uicCode(...records) {
  const packed = zlibSync(Buffer.concat(records));
  return Buffer.concat([
    Buffer.from("#UT01118100001"),
    Buffer.alloc(50),
    Buffer.from(digits(packed.length, 4)),
    packed,
  ]);
}

const flexibleCode = (version, bytes = Buffer.from(FLEXIBLE[version], "base64")) =>
  uicCode(record(`U_FLEX${version}`, bytes));

function printedCode(fields) {
  const written = fields.map(
    ([row, column, text]) =>
      `${digits(row, 2)}${digits(column, 2)}01200${digits(Buffer.byteLength(text), 4)}${text}`,
  );
  return uicCode(
    record("U_HEAD01", `1181${"T-4410".padEnd(20)}2012202614300DEEN`),
    record("U_TLAY01", `RCT2${digits(fields.length, 4)}${written.join("")}`),
  );
}

describe("flexible content", () => {
  test.each([
    ...Object.keys(FLEXIBLE).map((version) => [`version ${version}`, flexibleCode(version)]),
    ["the newer envelope", Buffer.from(IN_DYNAMIC_ENVELOPE, "base64")],
  ])("in %s", (_, code) => {
    expect(parse(code)).toMatchObject({
      travelers: ["Zoë Brandt"],
      legs: [
        {
          number: "NJ 467",
          origin: { name: "Zürich HB" },
          start: "2027-05-10T21:40",
          startZone: "Europe/Zurich",
          end: "2027-05-11T07:55",
          endZone: "Europe/Vienna",
          seat: "Coach 305, seat 41, 42",
          bookingRef: "W8N2RD",
          cost: { amount: "159.80", currency: "CHF" },
        },
        { destination: { name: "Melk" }, start: "2027-05-13", cost: { amount: "21.40" } },
        { number: "CJX 5", destination: { name: "Wien" }, start: "2027-05-14T18:05" },
      ],
    });
  });

  test("names its holder and seat", () => {
    expect(describeCode({ format: "aztec", bytes: flexibleCode("03") })).toEqual({
      isTicket: true,
      traveler: "Zoë Brandt",
      seat: "Coach 305, seat 41, 42",
    });
  });

  test("with any byte changed is still a ticket, and gives only real dates", () => {
    fc.assert(
      fc.property(
        fc.constantFrom(...Object.keys(FLEXIBLE)),
        fc.nat(140),
        fc.nat(255),
        (version, at, byte) => {
          const bytes = Buffer.from(FLEXIBLE[version], "base64").fill(byte, at, at + 1);
          expect(
            parse(flexibleCode(version, bytes)).legs.every(({ start }) => isIsoDate(dateOf(start))),
          ).toBe(true);
        },
      ),
    );
  });
});

describe("the printed layout", () => {
  test("of a reservation takes its year from the date of issue", () => {
    const code = printedCode([
      [0, 52, "Brandt, Zoë"],
      [6, 1, "02.01"],
      [6, 7, "22.10"],
      [6, 13, "KRAKÓW GŁÓWNY"],
      [6, 31, "->"],
      [6, 34, "PRAHA HL.N."],
      [6, 52, "03.01 06.55"],
      [7, 1, "  *     *   *                    *"],
      [8, 1, "TRAIN 406   EN   COACH  349   BERTH  51"],
      [13, 52, "PRICE EUR ***59,00"],
    ]);
    expect(parse(code)).toMatchObject({
      travelers: ["Zoë Brandt"],
      legs: [
        {
          origin: { name: "KRAKÓW GŁÓWNY" },
          destination: { name: "PRAHA HL.N." },
          start: "2027-01-02T22:10",
          end: "2027-01-03T06:55",
          number: "EN 406",
          seat: "Coach 349, seat 51",
          bookingRef: "T-4410",
          cost: { amount: "59.00", currency: "EUR" },
          confidence: 0.95,
        },
      ],
    });
  });

  test("of an open ticket gives its first day, and says so", () => {
    const code = printedCode([
      [3, 1, "VALID 04.02.2027 - 07.02.2027"],
      [6, 13, "LINZ"],
      [6, 34, "BRNO"],
    ]);
    expect(parse(code).legs).toMatchObject([
      {
        start: "2027-02-04",
        doubts: [{ reason: "The ticket is valid for 4 days. This is the first of them." }],
      },
    ]);
  });
});

test("a railway's own record gives its first date since the issue, as a guess", () => {
  const head = record("U_HEAD01", `9999${"W8N2RD-2".padEnd(20)}2012202614300DEEN`);
  expect(
    parse(uicCode(head, record("9999XY01", "born 01.02.03 valid04.02.202705.02.2027"))).legs,
  ).toMatchObject([{ start: "2027-02-04", bookingRef: "W8N2RD", doubts: [{ about: "reading" }] }]);
});

test("a French regional ticket", () => {
  const fields = [
    "2200",
    "\n".repeat(256),
    "00T10087",
    "550123987",
    "FRLPDFRGNB".padEnd(66),
    "10052027".padEnd(33),
    "BRANDT".padEnd(19),
    "ZOE".padEnd(19),
  ];
  expect(parse(fields.join(""))).toMatchObject({
    travelers: ["Zoe Brandt"],
    legs: [{ start: "2027-05-10", origin: { code: "FRLPD" }, bookingRef: "550123987" }],
  });
});

test("a small structured code", () => {
  const bits = (value, count) => value.toString(2).padStart(count, "0");
  const letters = (text, count) =>
    [...text.padEnd(count)].map((letter) => bits(letter.charCodeAt(0) - 32, 6)).join("");
  const header = [
    bits(3, 4),
    bits(1088, 14),
    bits(1, 4),
    bits(1, 5),
    bits(0, 21),
    letters("550123987", 14),
    bits(7, 4),
    bits(121, 9),
  ];
  const journey = [
    "001",
    letters("BEBMI", 5),
    letters("NLASC", 5),
    bits(9, 9),
    bits(532, 11),
    letters("09311", 5),
    bits(14, 10),
    letters("62", 3),
  ];
  const code = [...header, ...journey]
    .join("")
    .padEnd(114 * 8, "0")
    .match(/.{8}/g)
    .map((byte) => Number.parseInt(byte, 2));
  expect(parse(code).legs).toMatchObject([
    {
      start: "2027-05-10T08:52",
      startZone: "Europe/Brussels",
      destination: { code: "NLASC" },
      number: "9311",
      seat: "Coach 14, seat 62",
      bookingRef: "550123987",
    },
  ]);
});

test("an element list code", () => {
  const header = ["eRIV", "TQWZLM", "550123987", "1111", " ".repeat(10), "  0100", "7121", "130130"];
  const leg = ["GBSPX", "FRPNO", "9014  ", "0000", "130", "005", "041", "2    BF"];
  expect(parse([...header, ...leg].join("")).legs).toMatchObject([
    {
      start: "2027-05-10",
      startZone: "Europe/London",
      number: "9014",
      seat: "Coach 5, seat 41",
      bookingRef: "TQWZLM",
      confidence: 0.95,
    },
  ]);
});

test("a French e-billet has no year, and says so", () => {
  const first = [
    "i0CV",
    "TQWZLM",
    "550123987",
    "1211",
    "01/01/1990",
    "FRPLY",
    "FRLPD",
    "06607",
    "10/05",
    "0".repeat(19),
  ];
  const second = ["BRANDT".padStart(19), "ZOE".padStart(19), "2PT002", "FRLPD", "FRGNB", "17613"];
  expect(parse([...first, ...second].join(""))).toMatchObject({
    travelers: ["Zoe Brandt"],
    legs: [
      { start: "2027-05-10", number: "6607", doubts: [{ about: "year" }] },
      { destination: { code: "FRGNB" }, number: "17613" },
    ],
  });
});

test("other bytes are no rail ticket", () => {
  fc.assert(
    fc.property(
      fc.oneof(fc.uint8Array({ maxLength: 100, size: "max" }), fc.webUrl()),
      (code) => parse(code) === undefined,
    ),
  );
});
