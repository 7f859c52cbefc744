import { expect, it } from "vitest";
import { aTrip } from "../../../test/support/records";
import { tripStatus } from "./status";
import { TripForm, tripForm } from "./trip-form";
import { dropOf, listRows } from "./trip-rows";

it("is ongoing from its first day through its last", () => {
  const days = ["2027-05-09", "2027-05-10", "2027-05-14", "2027-05-15"];
  expect(days.map((today) => tripStatus(aTrip().trip, today))).toEqual([
    "Upcoming",
    "Ongoing",
    "Ongoing",
    "Past",
  ]);
});

it("takes a destination of 1 to 80 characters", () => {
  const accepts = (destination) => TripForm.allows(tripForm(aTrip({ destination }).trip));
  expect([" ", "x", "x".repeat(80), "x".repeat(81)].map(accepts)).toEqual([false, true, true, false]);
});

it("stops a drag at the edge of its section", () => {
  const [first, second, third] = [aTrip({ isFavorite: true }), aTrip(), aTrip()];
  const rows = listRows([first, second, third]);
  expect(dropOf(rows, 5, 0)).toEqual({ moved: third, target: first });
  expect(dropOf(rows, 1, 4)).toBeUndefined();
});
