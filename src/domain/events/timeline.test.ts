import { expect, it } from "vitest";
import { aFlight, anEvent, aTrip } from "../../../test/support/records";
import { timeline } from "./timeline";
import { zoneOnTrip } from "./whereabouts";

const outbound = aFlight({ title: "out" });
const home = aFlight({
  title: "home",
  origin: outbound.destination,
  destination: outbound.origin,
  startAt: "2027-05-14T08:00:00+01:00",
  startTimeZone: "Europe/Lisbon",
  endAt: "2027-05-14T12:30:00+02:00",
  endTimeZone: "Europe/Berlin",
});
const hotel = anEvent({ type: "hotel", title: "hotel", startAt: "2027-05-10", endAt: "2027-05-14" });

const outline = (now) =>
  timeline([home, hotel, outbound], now && Date.parse(now))
    .map((item) => item.date ?? (item.kind === "event" ? item.event.title : item.kind))
    .join(" ");

it("checks in after the day's flight, and out before the next", () => {
  expect(outline()).toBe("2027-05-10 out hotel 2027-05-14 stay-end home");
});

it("marks now only while the trip runs, before what is not yet over", () => {
  expect(outline("2027-05-10T12:00Z")).toContain("now out");
  expect(outline("2027-05-12T12:00Z")).toContain("now 2027-05-14 stay-end");
  expect(outline("2027-05-14T03:00Z")).toContain("2027-05-14 now stay-end");
  expect(outline("2027-05-01T12:00Z") + outline("2027-06-01T12:00Z")).not.toContain("now");
});

it("knows where the trip has the traveler", () => {
  const record = aTrip({ events: [outbound, home] });
  const walls = ["2027-05-10T09:00", "2027-05-10T19:00", "2027-05-12", "2027-05-14T18:00"];
  expect(walls.map((wall) => zoneOnTrip(record, wall))).toEqual([
    "Europe/Berlin",
    "Europe/Lisbon",
    "Europe/Lisbon",
    "Europe/Berlin",
  ]);
});

it("starts from the destination, or else from home", () => {
  expect(zoneOnTrip(aTrip({ destination: "Tokyo, Japan" }), "2027-05-10")).toBe("Asia/Tokyo");
  expect(zoneOnTrip(aTrip({ destination: "Grandma" }), "2027-05-10")).toBe("Europe/Berlin");
});
