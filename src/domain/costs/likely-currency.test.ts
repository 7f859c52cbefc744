import { expect, it } from "vitest";
import { anExpense } from "../../../test/support/costs";
import { aFlight, anEvent, aTrip } from "../../../test/support/records";
import { likelyCurrency } from "./likely-currency";

const arrival = (day, endTimeZone) =>
  aFlight({ startAt: `2027-05-${day}T01:00:00+02:00`, endAt: `2027-05-${day}T23:00:00+09:00`, endTimeZone });
const tour = aTrip({
  events: [arrival(10, "Asia/Tokyo"), arrival(13, "Asia/Seoul"), arrival(14, "Europe/Berlin")],
});

it.each([
  ["2027-01-07", "JPY"],
  ["2027-05-10", "JPY"],
  ["2027-05-13", "KRW"],
  ["2027-05-14", "KRW"],
])("follows the traveler: on %s it is %s", (today, currency) =>
  expect(likelyCurrency(tour, today)).toBe(currency),
);

it.each([
  [{ destination: "Zürich" }, "CHF"],
  [{ destination: "Sales kick-off" }, undefined],
  [{ events: [anEvent({ startTimeZone: "Asia/Calcutta" })] }, "INR"],
  [{ events: [anEvent({ startTimeZone: "Europe/Copenhagen" })] }, "DKK"],
  [{ expenses: [anExpense(), anExpense({ currency: "GBP", date: "2027-05-01" })] }, "GBP"],
])("starts from the last expense, or else the country: %#", (fields, currency) => {
  expect(likelyCurrency(aTrip(fields), "2027-01-07")).toBe(currency);
});

it("leaves the last expense's currency behind with its country", () => {
  const record = { ...tour, expenses: [anExpense({ currency: "USD", date: "2027-05-11" })] };
  expect(["2027-05-12", "2027-05-13"].map((today) => likelyCurrency(record, today))).toEqual(["USD", "KRW"]);
});
