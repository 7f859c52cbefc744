import { readdirSync, readFileSync } from "node:fs";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { bytesOf, pkpassOf } from "../../test/support/booking-files";
import { isFlagged } from "../domain/intake/finding";
import { dateOf, isIsoDate } from "../domain/time/dates";
import { isKnownZone } from "../domain/time/zones";
import { readDocument } from "./read-document";

const folder = new URL("fixtures/", import.meta.url);
const contentsOf = (name) => readFileSync(new URL(name, folder), "utf8");
const names = readdirSync(folder).filter((name) => !name.endsWith(".expected.json"));

const read = (name, text) =>
  readDocument(
    name.endsWith(".pass.json")
      ? { name: "a.pkpass", bytes: pkpassOf(text) }
      : { name, bytes: bytesOf(text) },
    { today: "2027-05-01" },
  );

describe.each(names)("%s", (name) => {
  const text = contentsOf(name);

  test.each([
    ["as it is", text],
    ["as Windows saves it", `\ufeff${text.replace(/\n/g, "\r\n")}`],
  ])("is read %s", async (_, saved) => {
    const { findings, problems } = await read(name, saved);
    expect(problems).toEqual([]);
    expect(
      findings.map(({ doubts = [], ...facts }) => ({ ...facts, doubts: doubts.map(({ about }) => about) })),
    ).toMatchObject(JSON.parse(contentsOf(name.replace(/\..*/, ".expected.json"))));
  });

  test("gives only well-formed findings when it is damaged", async () => {
    const damage = fc.tuple(
      fc.nat(text.length),
      fc.nat(12),
      fc.stringMatching(/^[\d"{}[\]:;,<>TZ\n-]{0,4}$/),
    );
    await fc.assert(
      fc.asyncProperty(fc.array(damage, { maxLength: 3 }), async (edits) => {
        const damaged = edits.reduce(
          (so, [at, cut, added]) => so.slice(0, at) + added + so.slice(at + cut),
          text,
        );
        const { findings, problems } = await read(name, damaged);
        expect(problems.join()).not.toContain("cannot be read (");
        for (const finding of findings) {
          const { start, end = start, startZone = "UTC", doubts } = finding;
          expect([start, end].every((at) => isIsoDate(dateOf(at)) && /^.{10}(T\d\d:\d\d)?$/.test(at))).toBe(
            true,
          );
          expect(isKnownZone(startZone)).toBe(true);
          expect(isFlagged(finding)).toBe(doubts !== undefined);
        }
      }),
      { numRuns: 25 },
    );
  });
});
