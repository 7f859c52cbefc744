import { aFlight, aTrip } from "../support/records";
import { testApp } from "../support/test-app";
import { boardingPassPdf } from "../support/tickets";
import { expect, test } from "./harness";
import { button, chooseFiles, field, fill, press, text } from "./steps";

test("a ticket added in the event editor fills its empty fields", async ({ page, seed }) => {
  await seed(await testApp({ trips: [aTrip({ id: "trip" })] }));
  await page.goto("/trips/trip/events/new");
  await fill(page, { "Booking reference": "MY0WN1" });
  await press(page, "Add ticket");
  await chooseFiles(page, "File", { "pass.pdf": await boardingPassPdf() });
  await expect(field(page, "Flight number")).toHaveValue("TP533");
  await press(page, "Save");
  await expect(button(page, /TP533.*BER.*12:45.*LIS.*15:25/)).toBeVisible();
  await expect(text(page, "MY0WN1")).toBeVisible();
});

test("the event editor warns before a settled cost changes", async ({ page, seed }) => {
  const settled = { amount: "82.40", currency: "EUR", by: "charge" };
  const events = [aFlight({ id: "flight", costAmount: "100.00", costCurrency: "USD", settled })];
  await seed(await testApp({ trips: [aTrip({ id: "trip", events })] }));
  await page.goto("/trips/trip/events/flight/edit");
  await press(page, "More details");
  await expect(text(page, "It was settled at €82.40")).toBeHidden();
  await fill(page, { Cost: "120" });
  await expect(text(page, "It was settled at €82.40")).toBeVisible();
});
