import { afterEach, describe, expect, test, vi } from "vitest";
import { nodeEngine } from "../../engine/node";
import { bcbpOf, bytesOf, emailOf, zipOf } from "../../test/support/booking-files";
import {
  boardingPassCode,
  boardingPassPdf,
  boardingPkpass,
  FAMILY,
  screenshotPng,
} from "../../test/support/tickets";
import { Cancelled } from "../domain/task";
import { LIMITS } from "./limits";
import { readDocument } from "./read-document";

const engine = nodeEngine();
const read = (name, content, options = {}) =>
  readDocument({ name, bytes: bytesOf(content) }, { engine, today: "2027-05-01", ...options });

const flightMarkup = (flight) =>
  JSON.stringify({
    "@type": "FlightReservation",
    reservationNumber: "K7QX2M",
    reservationFor: {
      flightNumber: "TP533",
      departureAirport: { iataCode: "BER" },
      departureTime: "2027-05-10T12:45:00+02:00",
      arrivalAirport: { iataCode: "LIS" },
      arrivalTime: "2027-05-10T15:25:00+01:00",
      ...flight,
    },
  });

afterEach(() => vi.useRealTimers());

test("an e-mail, its PDF for two travelers and its pass make one flight", async () => {
  const email = emailOf({
    html: `<script type="application/ld+json">${flightMarkup()}</script><p>See you on board.</p>`,
    files: {
      "passes.pdf": await boardingPassPdf({ travelers: FAMILY.slice(0, 2) }),
      wallet: boardingPkpass(),
      "logo.gif": "GIF89a\0",
    },
  });
  const { findings, barcodes, innerFiles, text, problems } = await read("booking.eml", email);
  expect(findings).toMatchObject([
    {
      number: "TP533",
      origin: { name: "Berlin", code: "BER" },
      start: "2027-05-10T12:45",
      startZone: "Europe/Berlin",
      end: "2027-05-10T15:25",
      endZone: "Europe/Lisbon",
      travelers: ["Ngozi Okafor", "Emeka Okafor"],
      seat: "14A, 14B",
      gate: "B12",
      confidence: 0.95,
    },
  ]);
  expect(barcodes).toHaveLength(2);
  expect(innerFiles).toMatchObject([
    { name: "passes.pdf", hasCode: true, findingIndexes: [0] },
    { name: "wallet.pkpass", hasCode: true, findingIndexes: [0] },
  ]);
  expect(text).toMatch(/See you on board.*Flight TP533.*One cabin bag/s);
  expect(problems).toEqual([]);
});

test("each ticket in a zip is tied to its own flight, and a damaged one costs only itself", async () => {
  const back = boardingPassCode({ from: "LIS", to: "BER", flight: "0534", day: "134" });
  const zip = zipOf({
    "torn.pdf": "%PDF-1.7 and no more",
    "trip/out.pkpass": boardingPkpass(),
    "trip/back.png": await screenshotPng(back),
  });
  const { findings, innerFiles, problems } = await read("tickets.zip", zip);
  expect(
    innerFiles.map(({ name, findingIndexes }) => [name, ...findingIndexes.map((at) => findings[at].number)]),
  ).toEqual([
    ["out.pkpass", "TP533"],
    ["back.png", "TP534"],
  ]);
  expect(problems).toEqual(["torn.pdf: This PDF cannot be opened."]);
});

test("a locked PDF asks for its password, and is read with it", async () => {
  const pdf = await boardingPassPdf({ lock: { userPassword: "1990" } });
  expect(await read("a.pdf", pdf)).toMatchObject({ isLocked: true, findings: [] });
  expect(await read("a.pdf", pdf, { password: "1990" })).toMatchObject({
    isLocked: false,
    findings: [{ number: "TP533" }],
  });
});

describe("a boarding pass's year", () => {
  test.each([
    [
      "follows its date of issue over New Year",
      { issued: "6365", legs: [{ day: "001" }] },
      "2027-01-01",
      undefined,
    ],
    ["can be years ago", { issued: "4060", legs: [{ day: "060" }] }, "2024-02-29", undefined],
    ["is otherwise the nearest, and flagged", { legs: [{ day: "360" }] }, "2026-12-26", "year"],
  ])("%s", async (_, pass, start, doubt) => {
    const [finding] = (await read("code.txt", bcbpOf(pass))).findings;
    expect([finding.start, finding.doubts?.[0].about]).toEqual([start, doubt]);
  });
});

describe("what is implausible is flagged with its reason", () => {
  test.each([
    [{ departureTime: "2027-05-10T23:00", arrivalTime: "2027-05-10T01:40" }, "2027-05-11T01:40", "next day"],
    [{ arrivalTime: "2027-05-10T12:15" }, "2027-05-10T12:15", "unlikely for a direct flight"],
    [{ arrivalTime: "2027-05-08T15:25" }, undefined, "end was left out"],
    [
      { departureTime: "2027-03-28T02:30", arrivalTime: "2027-03-28T06:00" },
      "2027-03-28T06:00",
      "skip 02:30",
    ],
    [{ departureTime: "2027-05-10T10:45Z" }, "2027-05-10T15:25", "read as 12:45, but could be 10:45"],
  ])("%o", async (flight, end, reason) => {
    const [finding] = (await read("a.json", flightMarkup(flight))).findings;
    expect(finding.end).toBe(end);
    expect(finding).toMatchObject({ confidence: 0.4, doubts: [{ reason: expect.stringContaining(reason) }] });
  });
});

describe("limits", () => {
  const nested = (depth) => (depth === 0 ? bcbpOf() : zipOf({ inner: nested(depth - 1) }));

  test("files are unwrapped only so deep", async () => {
    expect((await read("a.zip", nested(LIMITS.nesting))).findings).toHaveLength(1);
    expect(await read("a.zip", nested(LIMITS.nesting + 1))).toMatchObject({
      findings: [],
      problems: [expect.stringContaining("5 deep")],
    });
  });

  test.each([
    [
      "a.zip",
      zipOf(Object.fromEntries(Array.from({ length: 101 }, (_, at) => [`${at}.txt`, "x"]))),
      "100 files",
    ],
    ["a.json", `[${Array(501).fill(flightMarkup())}]`, "500 bookings"],
    ["a.html", `<p>${"x".repeat(LIMITS.markupBytes)}`, "2 MB"],
    ["a.txt", "", "empty"],
    ["a.exe", "MZ", "isn't allowed"],
  ])("%s is refused in words (%#)", async (name, content, words) => {
    expect(await read(name, content)).toMatchObject({
      findings: [],
      problems: [expect.stringContaining(words)],
    });
  });

  const stuckZip = zipOf({ "a.txt": bcbpOf(), "b.pdf": "%PDF-1.7" });
  const hangs = (onOpen) => ({ openPdf: () => new Promise(() => onOpen()) });

  test("when time is up, what was read is kept", async () => {
    vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout"], shouldAdvanceTime: true });
    const reading = read("a.zip", stuckZip, {
      engine: hangs(() => vi.advanceTimersByTime(LIMITS.seconds * 1000)),
    });
    expect(await reading).toMatchObject({
      findings: [{ number: "LH717" }],
      problems: ["Reading was stopped after 90 seconds."],
    });
  });

  test("cancelling does not wait for the engine", async () => {
    const task = new AbortController();
    await expect(
      read("a.zip", stuckZip, { engine: hangs(() => task.abort()), signal: task.signal }),
    ).rejects.toThrow(Cancelled);
  });
});
