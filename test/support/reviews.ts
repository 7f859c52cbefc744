import { produce } from "immer";
import { applyPlan } from "../../src/domain/intake/apply-plan";
import { changesAnything, planReview } from "../../src/domain/intake/plan";
import { emptyReview, withSources } from "../../src/domain/intake/review";
import { airportByCode, airportPlace } from "../../src/domain/places/airports";
import { defaultSettings } from "../../src/domain/records/settings";
import { townIn } from "../../src/readers/text/places/zone-of-place";

/** A Finding, such as `flight("BER-LIS", "05-10T12:45", "05-10T15:25")` in 2027. */
export function flight(route, start, end = undefined, fields = {}) {
  const [from, to] = route.split("-").map(airportByCode);
  return {
    type: "flight",
    origin: airportPlace(from),
    destination: airportPlace(to),
    start: `2027-${start}`,
    startZone: from.zone,
    end: end && `2027-${end}`,
    endZone: to.zone,
    confidence: 0.9,
    ...fields,
  };
}

/** A review of findings that came without files. `choices` are made for each of its items. */
export function reviewing(findings, choices = {}) {
  const bookings = findings.map((finding) => ({ finding, tickets: [] }));
  const review = withSources(emptyReview(), [{ id: "source", text: "", problems: [], files: [], bookings }]);
  return { ...review, items: review.items.map((item) => ({ ...item, ...choices })) };
}

export const plansOf = (review, trips = []) =>
  planReview(review, { trips, today: "2027-01-07", homeZone: "Europe/Berlin", townIn });

/** The trips once the review is confirmed. */
export const confirmed = (review, trips = []) =>
  produce({ trips, settings: defaultSettings() }, (library) => {
    for (const plan of plansOf(review, trips).filter(changesAnything))
      applyPlan(library, plan, new Map(), Date.parse("2027-01-07T09:00:00Z"));
  }).trips;
