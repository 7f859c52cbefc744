import { expect, test } from "vitest";
import { aFlight, anAttachment, anEvent, aTrip } from "../../../test/support/records";
import { readinessGaps, readinessOf } from "./readiness";

const attachments = [anAttachment({ id: "pdf" }), anAttachment({ id: "link", kind: "url" })];
const gaps = (contents, now = "2027-05-01") =>
  readinessGaps(readinessOf(aTrip({ attachments, ...contents }), Date.parse(now)));

const UNREADY = {
  events: [aFlight(), aFlight(), anEvent({ ticketIds: ["link"] })],
  alerts: ["blocked", "scheduled"].map((state) => ({ state, fireAtUtc: "2027-05-10T08:00:00Z" })),
};

test("journeys with no ticket, links and blocked alerts keep a trip from being ready", () => {
  expect(gaps(UNREADY)).toEqual(["2 journeys with no ticket", "1 ticket is only a link", "1 blocked alert"]);
});

test("what is over no longer counts", () => {
  expect(gaps(UNREADY, "2027-05-13")).toEqual([]);
});

test("a saved copy beside a link, or a ticket held in another app, is enough", () => {
  const events = [aFlight({ ticketIds: ["link", "pdf"] }), aFlight({ ticketElsewhere: true }), anEvent()];
  expect(gaps({ events })).toEqual([]);
});

test("a file that cannot be shown is no ticket to travel with", () => {
  const withBroken = [...attachments, anAttachment({ id: "broken", unreadable: true })];
  const events = [aFlight({ ticketIds: ["broken"] }), aFlight({ ticketIds: ["broken", "pdf"] })];
  expect(gaps({ attachments: withBroken, events })).toEqual(["1 ticket cannot be shown"]);
});

test("a confirmation serves a flight until check-in opens, and a calendar entry is no ticket", () => {
  const trip = {
    attachments: ["email", "calendar"].map((kind) => anAttachment({ id: kind, kind })),
    events: [
      aFlight({ ticketIds: ["email"] }),
      ...["train", "event"].map((type) => anEvent({ type, ticketIds: ["calendar"] })),
    ],
  };
  expect(gaps(trip)).toEqual(["1 journey with no ticket"]);
  expect(gaps(trip, "2027-05-09T18:00Z")).toEqual([
    "1 journey with no ticket",
    "1 flight with no boarding pass",
  ]);
});
