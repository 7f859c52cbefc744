import { readdirSync, readFileSync } from "node:fs";
import fc from "fast-check";
import { expect, test } from "vitest";
import { isFlagged } from "../../domain/intake/finding";
import { dateOf, isIsoDate } from "../../domain/time/dates";
import { isKnownZone } from "../../domain/time/zones";
import { readText } from "./read-text";

const folder = new URL("fixtures/", import.meta.url);
const contentsOf = (name) => readFileSync(new URL(name, folder), "utf8");
const names = readdirSync(folder).filter((name) => name.endsWith(".txt"));
const read = (text) => readText(text, { today: "2027-03-01" });
const factsIn = async (text) =>
  (await read(text)).map(({ confidence: _, doubts, ...facts }) => ({
    ...facts,
    doubts: doubts?.map(({ about }) => about),
  }));

test.each(names)("%s reads the same as it is, as Windows saves it, and quoted in a reply", async (name) => {
  const text = contentsOf(name);
  const expected = JSON.parse(contentsOf(name.replace(".txt", ".expected.json")));
  expect(await factsIn(text)).toEqual(expected);
  expect(await factsIn(`\ufeff${text.replaceAll("\n", "\r\n").replaceAll(" ", "\u00a0")}`)).toEqual(expected);
  expect(await factsIn(text.replace(/^/gm, "> > "))).toEqual(expected);
});

test("texts spliced together anywhere give only well-formed findings", async () => {
  const piece = fc
    .tuple(fc.constantFrom(...names.map(contentsOf)), fc.nat(300), fc.nat(600))
    .map(([text, start, length]) => text.slice(start, start + length));
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.oneof(piece, piece, fc.string({ unit: "binary" })), { maxLength: 5 }),
      async (pieces) => {
        for (const finding of await read(pieces.join(""))) {
          const { start, end = start, startZone = "UTC", doubts } = finding;
          for (const at of [start, end]) {
            expect(isIsoDate(dateOf(at))).toBe(true);
            expect(at.slice(10)).toMatch(/^(T([01]\d|2[0-3]):[0-5]\d)?$/);
          }
          expect(isKnownZone(startZone)).toBe(true);
          expect(isFlagged(finding)).toBe(doubts !== undefined);
        }
      },
    ),
    { numRuns: 150 },
  );
});
