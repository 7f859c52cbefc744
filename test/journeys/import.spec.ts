import { emailOf } from "../support/booking-files";
import { concert, PACKING_LIST, twoFlights } from "../support/itineraries";
import { aFlight, anEvent, aTrip } from "../support/records";
import { testApp } from "../support/test-app";
import { boardingPassCode, boardingPassPdf, boardingPkpass, FAMILY, screenshotPng } from "../support/tickets";
import { expect, readyForOffline, test } from "./harness";
import { button, chooseFiles, field, fill, heading, openTab, press, reviewed, text } from "./steps";

const OUT = "TP533 BER → LIS";
const BACK = "TP532 LIS → BER";

async function openWith({ page, seed }, events, path = "/") {
  await seed(await testApp({ trips: [aTrip({ id: "lisbon", events })] }));
  await page.goto(path);
}

/** Sends the page a paste or a drop of a text, or of a file with that text. */
const transfer = (target, type, content, fileName = undefined) =>
  target.evaluate(
    (element, [type, content, fileName]) => {
      const data = new DataTransfer();
      if (fileName) data.items.add(new File([content], fileName));
      else data.setData("text/plain", content);
      const options = { bubbles: true, cancelable: true, clipboardData: data, dataTransfer: data };
      element.dispatchEvent(new (type === "paste" ? ClipboardEvent : DragEvent)(type, options));
    },
    [type, content, fileName],
  );

test("an e-mail with a locked PDF and a second traveler's pass become a trip, once", async ({ page }) => {
  const lock = { userPassword: "1984", ownerPassword: "issuer" };
  const pass = { "Emeka.pkpass": boardingPkpass(boardingPassCode(FAMILY[1])) };
  const email = emailOf({
    html: `<pre>${twoFlights()}</pre>`,
    files: { "Ngozi.pdf": await boardingPassPdf({ lock }) },
  });
  await page.goto("/");
  await chooseFiles(page, "Import", { "booking.eml": email, ...pass });
  await page.getByLabel("Password", { exact: true }).fill("1984");
  await press(page, "Unlock");
  await expect(reviewed(page, OUT)).toContainText("14A, 14B");
  await expect(reviewed(page, OUT)).toContainText("€318.40");
  await expect(text(page, "2 new events, 3 documents")).toBeVisible();
  await press(page, "Create");
  await expect(page.getByRole("img", { name: "Has an alert" })).toHaveCount(2);

  await press(page, "Back");
  await chooseFiles(page, "Import", pass);
  await expect(reviewed(page, OUT)).toContainText("Already saved");
  await expect(text(page, "Nothing new to save")).toBeVisible();
  await press(page, "Done");
  await openTab(page, "Documents");
  await expect(text(page, "Emeka.pkpass")).toHaveCount(1);
});

test("a rebooking shows old and new, and the traveler's own seat and title stay", async ({ page, seed }) => {
  const own = { title: "To Ada's", bookingRef: "K7QX2M", seat: "1A", editedFields: ["seat"] };
  await openWith({ page, seed }, [aFlight(own)]);
  await chooseFiles(page, "Import", {
    "change.txt": twoFlights({ leaves: "14:15", lands: "16:55\nSeat 20C" }),
  });
  await expect(reviewed(page, own.title)).toContainText("Mon 10 May, 12:45 → Mon 10 May, 14:15");
  await expect(reviewed(page, own.title)).toContainText("1A stays. The booking says 20C.");
  await press(page, "Update trip");
  await expect(page.getByRole("button", { name: /To Ada's.*14:15.*Seat 1A/ })).toBeVisible();
});

test("a cancellation is offered as a removal", async ({ page, seed }) => {
  await openWith({ page, seed }, [anEvent()]);
  await chooseFiles(page, "Import", { "off.ics": concert("STATUS:CANCELLED") });
  await expect(reviewed(page, "Fado night")).toContainText("will be removed");
  await press(page, "Update trip");
  await expect(heading(page, "Nothing planned yet")).toBeVisible();
});

test("a concert is suggested for the trip around it, and can have its own without a form", async ({
  page,
  seed,
}) => {
  await openWith({ page, seed }, []);
  await chooseFiles(page, "Import", { "fado.ics": concert() });
  await expect(button(page, "Add to trip")).toBeVisible();
  await press(page, "Change trip");
  await press(page, "New trip");
  await press(page, "Create");
  await expect(button(page, "Show ticket")).toBeVisible();
  await expect(heading(page, "Porto")).toBeVisible();
});

test("a photo's code is flagged for its year until the traveler has been through its form", async ({
  page,
}) => {
  await page.goto("/trips/new");
  await press(page, "Create from itinerary");
  await chooseFiles(page, "Photo", { "screenshot.png": await screenshotPng() });
  await expect(reviewed(page, OUT)).toContainText("Check this");
  await press(page, `Edit ${OUT}`);
  await fill(page, { "Departure time": "12:45" });
  await press(page, "Close");
  await press(page, "Keep editing");
  await press(page, "Done");
  await expect(reviewed(page, OUT)).not.toContainText("Check this");
  await press(page, "Create");
  await expect(page.getByRole("button", { name: /TP533.*12:45/ })).toBeVisible();
});

test("a file without a booking says so, and can still be attached", async ({ page, seed }) => {
  await openWith({ page, seed }, []);
  await chooseFiles(page, "Import", { "setup.exe": "MZ" });
  await expect(page.getByRole("dialog", { name: "Nothing was imported" })).toContainText("Allowed types");
  await press(page, "OK");
  await chooseFiles(page, "Import", { "list.txt": PACKING_LIST });
  await expect(text(page, "No booking found")).toBeVisible();
  await press(page, "Attach");
  await expect(page).toHaveURL(/lisbon\/documents/);
  await expect(text(page, "list.txt")).toBeVisible();
});

test("attaching to a trip offers what was found", async ({ page, seed }) => {
  await openWith({ page, seed }, [], "/trips/lisbon/documents");
  await press(page, "Attach");
  await chooseFiles(page, "File", { "booking.txt": twoFlights(), "list.txt": PACKING_LIST });
  await expect(text(page, "2 bookings found")).toBeVisible();
  await press(page, "Review");
  await press(page, `Remove ${BACK}`);
  await expect(text(page, "1 new event")).toBeVisible();
  await press(page, "Add to trip");
  await openTab(page, "Events");
  await expect(button(page, "Show ticket")).toHaveCount(1);
});

test("a paste and a drop share one review, above an editor that keeps its work", async ({ page }) => {
  await page.goto("/trips/new");
  await fill(page, { Destination: "Kyo" });
  await transfer(field(page, "Destination"), "paste", PACKING_LIST);
  await transfer(page.locator("body"), "paste", twoFlights());
  await press(page, `Remove ${BACK}`);
  await transfer(page.locator("body"), "drop", concert(), "fado.ics");
  await expect(text(page, "2 new events, 2 documents")).toBeVisible();
  await press(page, "Create");
  await expect(button(page, "Add event")).toBeVisible();
  await press(page, "Back");
  await expect(field(page, "Destination")).toHaveValue("Kyo");
});

test("a file opened with the installed app is reviewed", async ({ page }) => {
  await page.addInitScript((content) => {
    const files = [{ getFile: async () => new File([content], "fado.ics") }];
    Object.defineProperty(window, "launchQueue", { value: { setConsumer: (consume) => consume({ files }) } });
  }, concert());
  await page.goto("/");
  await expect(reviewed(page, "Fado night")).toBeVisible();
});

test.describe("offline", () => {
  test.use({ serviceWorkers: "allow" });
  test.beforeEach(async ({ page, context }) => {
    await page.goto("/");
    await readyForOffline(page);
    await context.setOffline(true);
    await page.reload();
  });

  /** Posts what the system's share sheet would, as the manifest describes it. */
  const share = (page, shared) =>
    page.evaluate(async ({ content, fileName }) => {
      const { params, ...target } = (await (await fetch("/manifest.webmanifest")).json()).share_target;
      const data = new DataTransfer();
      if (fileName) data.items.add(new File([content], fileName));
      const form = Object.assign(document.createElement("form"), target);
      form.append(
        Object.assign(document.createElement("input"), {
          type: "file",
          name: params.files[0].name,
          files: data.files,
        }),
        Object.assign(document.createElement("textarea"), { name: params.text, value: fileName ?? content }),
      );
      document.body.appendChild(form).submit();
    }, shared);

  test("shared text and a shared file are read and saved, and neither comes twice", async ({ page }) => {
    await share(page, { content: twoFlights() });
    await expect(reviewed(page, BACK)).toContainText("Shared text.txt");
    await press(page, "Create");
    await expect(button(page, "Add event")).toBeVisible();
    await share(page, { content: concert(), fileName: "fado à noite.ics" });
    await expect(reviewed(page, "Fado night")).toContainText("fado à noite.ics");
    await expect(reviewed(page, BACK)).toBeHidden();
  });

  test("a PDF is read, while the AI asks for a connection and offers manual entry", async ({ page }) => {
    await press(page, "Create from itinerary");
    await expect(text(page, "AI import needs a connection")).toBeVisible();
    await chooseFiles(page, "File", { "pass.pdf": await boardingPassPdf() });
    await expect(reviewed(page, OUT)).toContainText("12:45");
    await press(page, "Improve with AI");
    await expect(text(page, "AI import needs a connection")).toBeVisible();
    await press(page, "Enter it manually");
    await expect(field(page, "Destination")).toBeVisible();
  });
});
