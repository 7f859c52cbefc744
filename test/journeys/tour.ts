import { readFile } from "node:fs/promises";
import { twoFlights } from "../support/itineraries";
import { expect } from "./harness";
import { button, chooseFiles, field, fill, heading, openTab, press, text } from "./steps";

/** Each walk starts on the trip list of `crowdedApp`, and calls `look(name)` at every screen and sheet. */
export function walks(page, look) {
  const dialog = page.getByRole("dialog");
  const code = page.getByRole("main").getByRole("img", { name: "Ticket code" });
  const back = () => press(page, "Back");

  async function screen(name, opener, landmark) {
    await button(page, opener).first().click();
    await expect(landmark.first()).toBeVisible();
    await look(name);
  }

  async function sheet(name, ...openers) {
    for (const opener of openers) await button(page, opener).last().click();
    await expect(dialog).toBeVisible();
    await look(name);
    await press(page, "Close");
    await expect(dialog).toBeHidden();
  }

  return {
    async trips() {
      await look("home");
      await screen("trip", /^Lisbon/, button(page, "Add event"));
      await sheet("readiness", /ready to go offline/i);
      await sheet("trip-menu", "Trip actions");
      await sheet("export", "Trip actions", "Export");
      await sheet("repeat", "Trip actions", "Repeat on new dates");
      await sheet("delete-trip", "Trip actions", "Delete");
      await openTab(page, "Documents");
      await expect(button(page, "More for pass.pkpass")).toBeAttached();
      await look("documents");
      await sheet("document-menu", "More for pass.pkpass");
      await sheet("link-events", "More for pass.pkpass", "Link to events");
      await sheet("attach", /^Attach/);
      await back();
      await screen("empty-trip", /^Donau/, text(page, "Nothing planned yet"));
      await back();
      await press(page, "Add trip");
      await screen("trip-editor", "Save", page.getByRole("alert"));
    },

    async events() {
      await page.goto("/trips/trip/events/hotel");
      await expect(button(page, "Edit")).toBeVisible();
      await look("hotel");
      await sheet("driver", "Show to driver");
      await page.goto("/trips/trip/events/flight");
      await expect(button(page, "Edit")).toBeVisible();
      await look("flight");
      await screen("alert-editor", "Add alert", button(page, "Save"));
      await back();
      await press(page, "Edit");
      await screen("event-editor", "More details", field(page, "Notes"));
      await sheet("zone-picker", /^Departure time zone/);
      await back();
      await screen("code", "Show ticket", code);
      await expect(code).toBeInViewport({ ratio: 0.99 });
      await sheet("bearer", "Edit name and seat");
      await screen("original", "Original", page.getByRole("img", { name: /^Page 1/ }));
      await press(page, "Next ticket");
      await screen("pass", "Next ticket", text(page, "Tagus Air"));
      await screen("pass-details", "Pass details", text(page, "One cabin bag"));
    },

    async costs() {
      await press(page, /^Lisbon/);
      await openTab(page, "Costs");
      await expect(page.getByRole("region", { name: "Total" })).toContainText(/rates/i);
      await look("costs");
      await sheet("converter", "Converter");
      await sheet("budget", "Budget");
      await sheet("report", "Report");
      await screen("expense-editor", "Add expense", button(page, "Save"));
    },

    async importing() {
      await page.goto("/import");
      await expect(button(page, "Read text")).toBeVisible();
      await look("import");
      await chooseFiles(page, "File", { "itinerary.txt": twoFlights() });
      await expect(button(page, "Improve with AI")).toBeVisible();
      await look("review");
      await screen("ai-consent", "Improve with AI", field(page, "Text to send"));
    },

    async elsewhere() {
      await press(page, "Search");
      await fill(page, { "Search for": "Donau" });
      await expect(page.getByRole("main").getByRole("button", { name: /Donau/ }).first()).toBeVisible();
      await look("search");
      await back();
      await screen("my-documents", "My documents", button(page, "Add document"));
      await screen("my-document", /Passport.*Ngozi/i, button(page, /^Edit/));
      await screen("document-editor", /^Edit/, button(page, "Save"));
      await page.goto("/settings");
      await expect(heading(page, "Settings")).toBeVisible();
      await look("settings");
      await sheet("currency-picker", /^Home currency/);
      await sheet("default-alert", /^Default/);
      await sheet("delete-all", "Delete all data");
      const [backup] = await Promise.all([page.waitForEvent("download"), press(page, /^Back up everything/)]);
      await chooseFiles(page, "Restore from a backup", { "backup.zip": await readFile(await backup.path()) });
      await page.getByRole("radio", { name: "Keep both" }).first().click();
      await look("already-here");
      await screen("imported", "Continue", button(page, "Done"));
    },
  };
}
