import { expect } from "./harness";

// Screens beneath the current one stay in the page, hidden.
export const text = (page, words) => page.getByText(words, { exact: true }).filter({ visible: true });

export const button = (page, name) => page.getByRole("button", { name, exact: true });

export const press = (page, name) => button(page, name).click();

export const field = (page, name) =>
  page.getByRole("textbox", { name, exact: true }).or(page.getByRole("searchbox", { name, exact: true }));

export const heading = (page, name) => page.getByRole("heading", { name, exact: true });

export const openTab = (page, name) => page.getByRole("tab", { name }).click();

/** Fills text fields by their labels. */
export async function fill(page, values) {
  for (const [label, value] of Object.entries(values)) await field(page, label).fill(value);
}

/** Opens a searchable field, and takes the best match for `query`. */
export async function pickBySearch(page, label, query) {
  await press(page, new RegExp(`^${label}(:|$)`));
  await page.getByRole("dialog").locator("input").fill(query);
  await page.keyboard.press("Enter");
  await expect(page.getByRole("dialog", { name: label })).toBeHidden();
}

/** Presses a button that opens the file picker, and chooses `{ name: content }` in it. */
export async function chooseFiles(page, buttonName, files) {
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), press(page, buttonName)]);
  await chooser.setFiles(
    Object.entries(files).map(([name, content]) => ({ name, mimeType: "", buffer: Buffer.from(content) })),
  );
}

/** From the trip list. Ends on the new trip. */
export async function addTrip(page, destination = "Lisbon", start = "10 May 2027", end = "14 May 2027") {
  await press(page, "Add trip");
  await fill(page, { Destination: destination, "Start date": start, "End date": end });
  await press(page, "Save");
  await expect(heading(page, destination)).toBeVisible();
}

/** From a trip. Leaves the editor open, for more fields and "Save". */
export async function enterFlight(page, { from = "BER", to = "LIS", ...fields } = {}) {
  await press(page, "Add event");
  await pickBySearch(page, "From", from);
  await pickBySearch(page, "To", to);
  await fill(page, {
    "Departure time": "12:45",
    "Arrival time": "15:25",
    "Flight number": "TP533",
    ...fields,
  });
}

/** An item's card in the review of an import. */
export const reviewed = (page, title) => page.getByRole("group", { name: title, exact: true });
