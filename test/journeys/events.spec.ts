import { addDays } from "../../src/domain/time/dates";
import { hugeTrips } from "../support/libraries";
import { anEvent, aTrip } from "../support/records";
import { testApp } from "../support/test-app";
import { expect, test } from "./harness";
import { button, enterFlight, field, fill, heading, openTab, pickBySearch, press, text } from "./steps";

async function openTrip({ page, seed }, fields = {}) {
  await seed(await testApp({ trips: [aTrip({ id: "trip", ...fields })] }));
  await page.goto("/trips/trip");
}

const choose = (page, name) => page.getByRole("radio", { name, exact: true }).click();

test("airports set the zones of a flight, and the train after it starts where it landed", async ({
  page,
  seed,
  context,
}) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await openTrip({ page, seed }, { destination: "New York", startDate: "2027-11-09", endDate: "2027-11-12" });
  await enterFlight(page, {
    from: "haneda",
    to: "newark",
    "Departure time": "1953",
    "Arrival time": "6:59 pm",
    "Flight number": "ua 130",
    "Booking reference": "K7QX2M",
  });
  await press(page, "Save");
  await expect(text(page, "13 h 06 min")).toBeVisible();
  await press(page, "Add event");
  await choose(page, "Train");
  await fill(page, { From: "Newark Airport", To: "Penn Station", "Departure time": "19:30" });
  await expect(button(page, "Departure time zone: New York (UTC-05:00)")).toBeVisible();
  await press(page, "Save");
  await expect(page.getByRole("button", { name: /^(UA130|Train)/ })).toContainText(["HND", "Penn Station"]);
  await expect(text(page, "31 min layover in New York")).toBeVisible();
  await press(page, "Copy booking reference K7QX2M");
  await expect(text(page, "Booking reference copied")).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe("K7QX2M");
});

test("a skipped time is refused, a repeated one asks which, and a date outside the trip warns", async ({
  page,
  seed,
}) => {
  await openTrip({ page, seed });
  await press(page, "Add event");
  await choose(page, "Event");
  await fill(page, { Title: "Night owl", "Start date": "28 March 2027", "Start time": "2:30" });
  await pickBySearch(page, "Start time zone", "munich");

  await press(page, "Save");
  await expect(page.getByRole("alert")).toContainText("02:30 does not exist in Berlin");
  await fill(page, { "Start date": "31 October 2027" });
  await expect(page.getByRole("alert")).toContainText("02:30 comes twice in Berlin");
  await choose(page, "After the clocks go back");
  await expect(text(page, "This event is outside the trip dates")).toBeVisible();
  await press(page, "Save");
  await expect(page.getByRole("button", { name: /^Night owl/ })).toContainText("Outside the trip dates");
});

test("an event with no time is all day, keeps its cost when reopened, and can be deleted", async ({
  page,
  seed,
}) => {
  await openTrip({ page, seed });
  await press(page, "Add event");
  await choose(page, "Event");
  await press(page, "More details");
  await fill(page, { Title: "Oceanário", Cost: "4,90" });
  await press(page, "Save");
  await press(page, "Oceanário All day");
  await press(page, "Edit");
  await press(page, "More details");
  await expect(field(page, "Cost")).toHaveValue("4.90");
  await press(page, "Save");
  await expect(text(page, "€4.90")).toBeVisible();
  await press(page, "Event actions");
  await press(page, "Delete");
  await expect(heading(page, "Delete Oceanário?")).toBeVisible();
  await press(page, "Delete");
  await expect(heading(page, "Nothing planned yet")).toBeVisible();
});

test("a trip of 500 events draws few of them, also while hidden, and shows an edit", async ({
  page,
  seed,
}) => {
  await openTrip({ page, seed }, { events: hugeTrips("2027-04-09")[1].events });
  await openTab(page, "Costs");
  await expect(button(page, "Add expense")).toBeVisible();
  await openTab(page, "Events");
  await press(page, /^LH100/);
  await press(page, "Edit");
  await fill(page, { "Booking reference": "K7QX2M" });
  await press(page, "Save");
  await expect(heading(page, "LH100")).toBeVisible();
  expect(await page.getByText("Tokyo time").count()).toBeLessThan(20);
  await press(page, "Back");
  await expect(button(page, "Add event")).toBeVisible();
  await expect(button(page, "Copy booking reference K7QX2M")).toBeInViewport();
});

test.describe("seen from New York", () => {
  test.use({ timezoneId: "America/New_York", locale: "en-US", now: "2027-06-09T00:00:00Z" });
  test("a long timeline opens at now, in Bangkok's days and the device's 12 hours", async ({
    page,
    seed,
  }) => {
    const events = Array.from({ length: 60 }, (_, day) =>
      anEvent({
        title: `Lesson ${day}`,
        startAt: `${addDays("2027-05-10", day)}T09:00:00+07:00`,
        startTimeZone: "Asia/Bangkok",
      }),
    );
    await openTrip({ page, seed }, { endDate: "2027-07-10", events });
    await expect(text(page, "Now")).toBeInViewport();
    await expect(heading(page, "Wed, Jun 9")).toBeInViewport();
    await expect(button(page, /^Lesson 30 9:00\sAM Bangkok time/)).toBeInViewport();
  });
});
