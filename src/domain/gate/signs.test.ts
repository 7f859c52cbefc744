import { expect, test } from "vitest";
import { aFlight, anEvent } from "../../../test/support/records";
import { signFontSize, signsOf } from "./signs";

const texts = (event) => signsOf(event).map(({ text }) => text);

test("a driver is shown where to go first, then the booking", () => {
  expect(texts(anEvent({ locationText: "Casa Azul", address: "Rua Nova 8", bookingRef: "H-42" }))).toEqual([
    "Rua Nova 8",
    "H-42",
  ]);
  expect(texts(aFlight({ terminal: "1" }))).toEqual(["Berlin Airport (BER)\nTerminal 1"]);
  expect(texts(anEvent({ bookingRef: "H-42" }))).toEqual(["H-42"]);
  expect(texts(anEvent())).toEqual(["Fado night"]);
});

test("type shrinks for a long word, but not for a Japanese address, which breaks anywhere", () => {
  expect(signFontSize("Kurfürstendamm 8", 358)).toBeLessThan(signFontSize("Rua Nova 8", 358));
  expect(signFontSize("東京都台東区浅草二丁目三番一号", 358)).toBeGreaterThan(60);
});
