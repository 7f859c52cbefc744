import otherParser from "node-ical";
import { attachDocuments } from "../../src/actions/documents/attach-documents";
import { routes } from "../../src/domain/routes";
import { aTokyoFlight, aTripWithAlerts } from "../support/alerts";
import { incomingFile } from "../support/fake-exchange";
import { testApp } from "../support/test-app";
import { expect, test as journey, readyForOffline } from "./harness";
import { addTrip, button, enterFlight, fill, heading, pickBySearch, press, text } from "./steps";

const SIX_IN_TOKYO = Date.parse("2027-05-09T21:00:00Z");
const MINUTE = 60_000;

const eventRoute = ({ trip, events }) => routes.event(trip.id, events[0].id);
const alertRow = (page, title) => button(page, new RegExp(`^${title}`));

/** The keys in one of the browser's IndexedDB stores. */
const storedKeys = (page, database, store) =>
  page.evaluate(
    ([database, store]) =>
      new Promise((resolve) => {
        indexedDB.open(database).onsuccess = ({ target }) => {
          target.result.transaction(store).objectStore(store).getAllKeys().onsuccess = (read) =>
            resolve(read.target.result);
        };
      }),
    [database, store],
  );

const expectArmed = (page, count) =>
  expect.poll(() => storedKeys(page, "armed-notifications", "armed")).toHaveLength(count);

async function appWithTicket(record, ...otherTrips) {
  const app = await testApp({ trips: [record, ...otherTrips] });
  const ticket = incomingFile("pass.txt", "Boarding group 4");
  await attachDocuments(app, { holderId: record.trip.id, eventId: record.events[0].id }, [ticket]);
  return app;
}

const test = journey.extend({
  /** Every notification that any tab has shown, with the clock's reading. */
  shown: async ({ context }, use) => {
    const shown = [];
    await context.exposeFunction("noteShown", (notification) => shown.push(notification));
    await context.addInitScript(() => {
      const { showNotification } = globalThis.ServiceWorkerRegistration?.prototype ?? {};
      if (!showNotification) return;
      ServiceWorkerRegistration.prototype.showNotification = async function (title, options) {
        await showNotification.call(this, title, options);
        await noteShown({ title, body: options.body, path: options.data.path, at: Date.now() });
      };
    });
    await use(shown);
  },
  /** Opens the first trip's first event. */
  open: ({ page, seed }, use) =>
    use(async (app) => {
      await seed(app);
      await page.goto(eventRoute(app.store.library().trips[0]));
      await expect(heading(page, "Alerts")).toBeVisible();
    }),
});

const flightWith = (...offsets) => testApp({ trips: [aTripWithAlerts(aTokyoFlight(), ...offsets)] });

test.describe("with the app installed", () => {
  test.use({ permissions: ["notifications"], serviceWorkers: "allow" });

  test("check 5: an alert for a Tokyo flight, set in Berlin, fires at 06:00 in Tokyo", async ({
    page,
    shown,
    open,
  }) => {
    await open(await flightWith());
    await press(page, "Add alert");
    await fill(page, { "Minutes before departure": "120" });
    await expect(page.getByRole("group", { name: "At the event" })).toHaveText(/06:00TokyoMon,? 10 May/);
    await expect(page.getByRole("group", { name: "On this device" })).toHaveText(/23:00BerlinSun,? 9 May/);
    await press(page, "Save");
    await expectArmed(page, 1);
    await readyForOffline(page);

    await page.clock.pauseAt(SIX_IN_TOKYO - 3000);
    await expect.poll(() => page.clock.runFor(1000).then(() => shown.length), { intervals: [500] }).toBe(1);
    expect(shown[0]).toMatchObject({
      title: "LH717 HND → FRA",
      body: expect.stringContaining("08:00 Tokyo time"),
    });
    expect(new Date(shown[0].at).toISOString()).toContain("2027-05-09T21:00");
  });

  test("two tabs that slept through an alert show it once, and a tap opens the ticket", async ({
    page,
    context,
    shown,
    open,
  }) => {
    await open(await appWithTicket(aTripWithAlerts(aTokyoFlight(), 120, 60)));
    await readyForOffline(page);
    const second = await context.newPage();
    await second.goto(page.url());
    await expect(heading(second, "Alerts")).toBeVisible();
    await expectArmed(second, 2);

    await context.clock.setSystemTime(SIX_IN_TOKYO + 10 * MINUTE);
    await expect.poll(() => context.clock.fastForward(MINUTE).then(() => shown.length)).toBe(1);
    await second.close();
    await context.serviceWorkers()[0].evaluate(async () => {
      const [notification] = await registration.getNotifications();
      dispatchEvent(new NotificationEvent("notificationclick", { notification }));
    });
    await expect(text(page, "Boarding group 4")).toBeVisible();

    // With no tab open, the worker opens the notification's address.
    await page.goto(shown[0].path);
    await expect(text(page, "Boarding group 4")).toBeVisible();
    expect(shown).toHaveLength(1);
  });

  test("check 12: deleting a trip removes its files, and its alerts never fire", async ({
    page,
    shown,
    open,
  }) => {
    const doomed = aTripWithAlerts(aTokyoFlight(), 120, 90);
    await open(
      await appWithTicket(doomed, aTripWithAlerts(aTokyoFlight({ title: "Another trip's flight" }), 60)),
    );
    await readyForOffline(page);
    await expectArmed(page, 3);
    const storedFiles = () => storedKeys(page, "travel-document-organizer", "files");
    expect(await storedFiles()).not.toEqual([]);

    await press(page, "Back");
    await press(page, "Trip actions");
    await press(page, "Delete");
    await press(page.getByRole("dialog", { name: "Delete Lisbon?" }), "Delete");
    await expect.poll(storedFiles).toEqual([]);
    await expectArmed(page, 1);

    await page.clock.setSystemTime(SIX_IN_TOKYO + 60 * MINUTE);
    await expect
      .poll(() => page.clock.fastForward(MINUTE).then(() => shown.map(({ title }) => title)))
      .toEqual(["Another trip's flight"]);
  });
});

test("check 6: with permission denied an alert is blocked, until it is granted", async ({
  page,
  context,
  open,
  baseURL,
}) => {
  // Granting none denies all.
  await context.grantPermissions([], { origin: baseURL });
  await open(await flightWith());
  await press(page, "Add alert");
  await expect(text(page, "Notifications are off")).toBeVisible();
  await press(page, "Save");
  await expect(alertRow(page, "2 hours before departure")).toContainText("Blocked");
  await expectArmed(page, 0);
  await press(page, "Open settings");
  await expect(page.getByRole("dialog")).toContainText("open this site’s settings");

  await context.grantPermissions(["notifications"], { origin: baseURL });
  await expectArmed(page, 1);
  await press(page, "Done");
  await expect(alertRow(page, "2 hours before departure")).not.toContainText("Blocked");
  await expect(text(page, "Notifications are off")).toBeHidden();
});

test.describe("editing", () => {
  test.use({ permissions: ["notifications"] });

  test("a new flight gets the default alert from Settings", async ({ page }) => {
    await page.goto(routes.settings);
    await press(page, /^Default alert offset/);
    await fill(page, { "Minutes before the start": "90" });
    await press(page, "Save");
    await press(page, "Back");
    await addTrip(page);
    await enterFlight(page);
    await expect(page.getByRole("switch", { name: "Alert 1 hour 30 minutes before" })).toBeChecked();
    await press(page, "Save");
    await expectArmed(page, 1);
    await page.getByRole("img", { name: /alert/i }).click();
    await expect(alertRow(page, "1 hour 30 minutes before")).toContainText("11:15 Berlin time");
  });

  test("an absolute time is refused when past or skipped, and chosen when repeated", async ({
    page,
    open,
  }) => {
    await open(await flightWith());
    await press(page, "Add alert");
    await page.getByRole("radio", { name: "At a set time" }).click();
    await pickBySearch(page, "Alert time zone", "Berlin");
    for (const [date, problem] of [
      ["6 Jan 2027", "Alert time has passed"],
      ["28 Mar 2027", "does not exist in Berlin"],
      ["31 Oct 2027", "comes twice in Berlin"],
    ]) {
      await fill(page, { "Alert date": date, "Alert time": "02:30" });
      await press(page, "Save");
      await expect(page.getByRole("alert")).toContainText(problem);
    }
    await page.getByRole("radio", { name: "After the clocks go back" }).click();
    await expect(page.getByRole("group", { name: "At the event" })).toContainText("10:30");
    await press(page, "Save");
    await expectArmed(page, 1);

    await alertRow(page, "At a set time").click();
    await press(page, "Delete alert");
    await expect(button(page, "Add alert")).toBeVisible();
    await expectArmed(page, 0);
  });

  test("a preset adds the tenth alert with one tap, and the calendar gets them all", async ({
    page,
    open,
  }) => {
    await open(await flightWith(1, 2, 3, 4, 5, 6, 7, 8, 9));
    await press(page, /^Check-in opens/);
    await expect(text(page, "An event can have at most 10 alerts.")).toBeVisible();
    await expect(button(page, "Add alert")).toBeHidden();

    const [download] = await Promise.all([page.waitForEvent("download"), press(page, "Add to calendar")]);
    const entry = Object.values(otherParser.sync.parseFile(await download.path())).find(
      ({ type }) => type === "VEVENT",
    );
    expect(download.suggestedFilename()).toMatch(/^LH717.*\.ics$/);
    expect([entry.start.toISOString(), entry.alarms.length]).toEqual(["2027-05-09T23:00:00.000Z", 10]);
  });

  test("moving an event earlier is saved, and names the alert it outran", async ({ page, open }) => {
    await open(await flightWith(120, 1440));
    await press(page, "Edit");
    await fill(page, { "Departure date": "8 Jan 2027" });
    await press(page, "Save");
    await expect(page.getByRole("dialog")).toContainText(
      "“24 hours before” for LH717 HND → FRA is now in the past",
    );
    await press(page, "OK");
    await expect(alertRow(page, "24 hours before")).toContainText("Cancelled");
    await expect(alertRow(page, "2 hours before")).toContainText("8 Jan, 06:00 Tokyo time");
    await expectArmed(page, 1);
  });
});
