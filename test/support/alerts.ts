import { beforeStart } from "../../src/domain/alerts/alert-time";
import { putAlert } from "../../src/domain/alerts/event-alerts";
import { aFlight, aTrip } from "./records";

let made = 0;

export const aTokyoFlight = (fields = {}) =>
  aFlight({
    title: "LH717 HND → FRA",
    number: "LH717",
    origin: { name: "Tokyo", code: "HND" },
    destination: { name: "Frankfurt", code: "FRA" },
    startAt: "2027-05-10T08:00:00+09:00",
    startTimeZone: "Asia/Tokyo",
    endAt: "2027-05-10T15:30:00+02:00",
    endTimeZone: "Europe/Berlin",
    ...fields,
  });

/** A trip of one event, with an alert for each timing. A number is minutes before the start. */
export function aTripWithAlerts(event, ...timings) {
  const record = aTrip({ events: [event] });
  for (const timing of timings) {
    const chosen = typeof timing === "number" ? beforeStart(event, timing) : timing;
    putAlert(record, event, { ...chosen, id: `alert-${++made}`, state: "scheduled" }, 0);
  }
  return record;
}
