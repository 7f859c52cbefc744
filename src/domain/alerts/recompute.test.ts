import { describe, expect, it } from "vitest";
import { aTokyoFlight, aTripWithAlerts } from "../../../test/support/alerts";
import { anEvent } from "../../../test/support/records";
import { alertState, atTime } from "./alert-time";
import { addDefaultAlert } from "./event-alerts";
import { recomputeAlerts, restoreAlerts } from "./recompute";

const NOW = Date.parse("2027-05-08T00:00:00Z");
const EVENING = atTime({ at: "2027-05-09T18:00:00+02:00", zone: "Europe/Berlin" });

const edit = (record, changes, now = NOW) =>
  recomputeAlerts(record, Object.assign(record.events[0], changes), now);
const times = (record) => record.alerts.map(({ fireAtUtc }) => fireAtUtc.slice(0, 16));

describe("editing an event", () => {
  it("moves offset alerts with its time and zone, and leaves absolute ones", () => {
    const record = aTripWithAlerts(aTokyoFlight(), 120, EVENING);
    expect(times(record)).toEqual(["2027-05-09T21:00", "2027-05-09T16:00"]);
    const outcome = edit(record, { startAt: "2027-05-10T10:00:00+07:00", startTimeZone: "Asia/Bangkok" });
    expect(times(record)).toEqual(["2027-05-10T01:00", "2027-05-09T16:00"]);
    expect(record.alerts.map(({ timeZone }) => timeZone)).toEqual(["Asia/Bangkok", "Europe/Berlin"]);
    expect(outcome).toEqual({ passed: [] });
  });

  it("counts real hours across a change of the clocks", () => {
    const record = aTripWithAlerts(aTokyoFlight(), 180);
    edit(record, { startAt: "2027-10-31T04:00:00+01:00", startTimeZone: "Europe/Berlin" });
    expect(times(record)).toEqual(["2027-10-31T00:00"]);
  });

  it("says which alert it moved into the past, and revives it when moved back", () => {
    const record = aTripWithAlerts(aTokyoFlight(), 1440, 120);
    const { passed, notice } = edit(record, { startAt: "2027-05-09T08:00:00+09:00" });
    expect(passed).toHaveLength(1);
    expect(notice).toBe(
      "The alert “24 hours before” for LH717 HND → FRA is now in the past and will not fire.",
    );
    expect(record.alerts.map((alert) => alertState(alert, NOW))).toEqual(["cancelled", "scheduled"]);
    edit(record, { startAt: "2027-05-10T08:00:00+09:00" });
    expect(record.alerts[0].state).toBe("scheduled");
  });

  it("schedules a fired alert again for a delayed flight", () => {
    const record = aTripWithAlerts(aTokyoFlight(), 120);
    const atTheGate = Date.parse("2027-05-09T22:00:00Z");
    expect(alertState(record.alerts[0], atTheGate)).toBe("fired");
    expect(edit(record, { startAt: "2027-05-10T08:30:00+09:00" }, atTheGate).notice).toBeUndefined();
    edit(record, { startAt: "2027-05-10T14:00:00+09:00" }, atTheGate);
    expect(alertState(record.alerts[0], atTheGate)).toBe("scheduled");
  });

  it("fixes offset alerts at their time of day when it becomes all-day", () => {
    const record = aTripWithAlerts(aTokyoFlight(), 120);
    expect(edit(record, { startAt: "2027-05-12" }).notice).toMatch(/“2 hours before”.*now has a fixed time/);
    expect(record.alerts[0]).toMatchObject({ mode: "absolute", absoluteAt: "2027-05-12T06:00:00+09:00" });
    expect(record.alerts[0]).not.toHaveProperty("offsetMinutes");
  });

  it("moves a check-out alert with the end of the stay, and keeps it when the end is removed", () => {
    const hotel = anEvent({ type: "hotel", endAt: "2027-05-14T11:00:00+01:00" });
    const record = aTripWithAlerts(hotel, {
      mode: "offset",
      offsetMinutes: 60,
      beforeEnd: true,
      timeZone: "Europe/Lisbon",
    });
    edit(record, { endAt: "2027-05-15T11:00:00+01:00" });
    edit(record, { endAt: undefined });
    expect(record.alerts[0]).toMatchObject({ mode: "absolute", absoluteAt: "2027-05-15T10:00:00+01:00" });
  });
});

it.each([
  ["a timed event", "2027-05-10T08:00:00+09:00", ["2027-05-09T21:00"]],
  ["an all-day event", "2027-05-10", []],
  ["an event within the offset", "2027-05-08T10:00:00+09:00", []],
])("gives %s its default alert, if it can have one", (_, startAt, expected) => {
  const record = aTripWithAlerts(aTokyoFlight({ startAt }));
  addDefaultAlert(record, record.events[0], 120, NOW);
  expect(times(record)).toEqual(expected);
});

it("restores imported alerts from their events, scheduling only future ones", () => {
  const record = aTripWithAlerts(aTokyoFlight(), 120, 7 * 1440);
  for (const alert of record.alerts)
    Object.assign(alert, { state: "blocked", notificationId: "theirs", fireAtUtc: "2030-01-01T00:00:00Z" });
  restoreAlerts(record, NOW);
  expect(times(record)).toEqual(["2027-05-09T21:00", "2027-05-02T23:00"]);
  expect(record.alerts.map(({ state }) => state)).toEqual(["scheduled", "fired"]);
  expect(record.alerts[0]).not.toHaveProperty("notificationId");
});
