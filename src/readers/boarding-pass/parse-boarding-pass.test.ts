import fc from "fast-check";
import { expect, test } from "vitest";
import { bcbpOf, bytesOf } from "../../../test/support/booking-files";
import { describeCode } from "../describe-code";
import { parseBoardingPass } from "./parse-boarding-pass";

const parse = (code) => parseBoardingPass(bytesOf(code));

test("reads every leg, past the tail of the first", () => {
  const second = {
    ref: "ZZ91AB",
    from: "FRA",
    to: "LIS",
    carrier: "TP",
    flight: "0579",
    day: "131",
    seat: "007A",
  };
  expect(parse(bcbpOf({ name: "OKAFOR/NGOZI MRS", issued: "7129", legs: [{}, second] }))).toEqual({
    traveler: "Ngozi Okafor",
    issued: { lastDigitOfYear: 7, dayOfYear: 129 },
    legs: [
      { bookingRef: "K7QX2M", from: "HND", to: "FRA", number: "LH717", dayOfYear: 130, seat: "34K" },
      { bookingRef: "ZZ91AB", from: "FRA", to: "LIS", number: "TP579", dayOfYear: 131, seat: "7A" },
    ],
  });
});

test("takes unpadded numbers, a word for the seat and a trimmed end", () => {
  const code = bcbpOf({ legs: [{ carrier: "U2", flight: "  81", day: " 9 ", seat: "INF " }] }).slice(0, 52);
  expect(parse(code).legs).toEqual([
    { bookingRef: "K7QX2M", from: "HND", to: "FRA", number: "U281", dayOfYear: 9 },
  ]);
});

test("describes a boarding pass, and no advert, as a ticket", () => {
  expect(describeCode({ format: "aztec", bytes: bytesOf(bcbpOf()) })).toEqual({
    isTicket: true,
    traveler: "Ngozi Okafor",
    seat: "34K",
    legs: [{ from: "HND", to: "FRA", number: "LH717", seat: "34K" }],
  });
  expect(describeCode({ format: "qr", bytes: bytesOf("https://example.com/app") })).toEqual({
    isTicket: false,
  });
});

test("gives back the legs that were encoded", () => {
  const airport = fc.stringMatching(/^[A-Z]{3}$/);
  const leg = fc.record({
    from: airport,
    to: airport,
    flight: fc.integer({ min: 1, max: 9999 }),
    day: fc.integer({ min: 1, max: 366 }),
  });
  fc.assert(
    fc.property(fc.array(leg, { minLength: 1, maxLength: 4 }), (legs) => {
      const padded = legs.map((it) => ({
        ...it,
        flight: `${it.flight}`.padStart(4, "0"),
        day: `${it.day}`.padStart(3, "0"),
      }));
      expect(parse(bcbpOf({ issued: "7001", legs: padded })).legs).toMatchObject(
        legs.map(({ from, to, flight, day }) => ({ from, to, number: `LH${flight}`, dayOfYear: day })),
      );
    }),
  );
});

test("a cut or corrupted code gives nothing, or well-formed legs", () => {
  const code = bytesOf(bcbpOf({ issued: "7129", legs: [{}, {}] }));
  fc.assert(
    fc.property(fc.nat(code.length), fc.uint8Array(), (cut, junk) => {
      for (const leg of parse(new Uint8Array([...code.slice(0, cut), ...junk]))?.legs ?? []) {
        expect(leg.from + leg.to).toMatch(/^[A-Z]{6}$/);
        expect(leg.dayOfYear ?? 1).toBeLessThanOrEqual(366);
      }
    }),
  );
});
