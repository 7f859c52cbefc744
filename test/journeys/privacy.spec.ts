import { emailOf } from "../support/booking-files";
import { twoFlights } from "../support/itineraries";
import { boardingPassPdf } from "../support/tickets";
import { expect, test } from "./harness";
import { addTrip, chooseFiles, enterFlight, field, fill, openTab, press, text } from "./steps";

test.use({ serviceWorkers: "allow" });

const TRACKERS = '<img src="/opened/K7QX2M.png"><link rel="stylesheet" href="/K7QX2M.css">';
const PRIVATE = /Lisbon|Okafor|K7QX2M|TP533|318[.,]40|ngozi|4111 ?1111/i;

test("in a full use, nothing about the trip leaves the device but the confirmed text", async ({
  page,
  context,
  server,
}) => {
  const requests = [];
  const sockets = [];
  context.on("request", (request) => requests.push(request));
  page.on("websocket", (socket) => sockets.push(socket.url()));

  await page.goto("/");
  await addTrip(page);
  await enterFlight(page, { "Booking reference": "K7QX2M" });
  await press(page, "More details");
  await fill(page, { Cost: "318.40 USD" });
  await press(page, "Save");
  await openTab(page, "Costs");
  await expect.poll(() => requests.map((request) => request.url())).toContain(`${server.url}/api/rates`);
  await openTab(page, "Documents");
  await press(page, "Attach");
  await chooseFiles(page, "File", { "Okafor.pdf": await boardingPassPdf() });
  await expect(text(page, "1 booking found")).toBeVisible();

  await openTab(page, "Events");
  await press(page, "Create from itinerary");
  await chooseFiles(page, "File", {
    "Lisbon.eml": emailOf({ html: `${TRACKERS}<pre>${twoFlights()}</pre>` }),
  });
  await press(page, "Improve with AI");
  const confirmed = await field(page, "Text to send").inputValue();
  expect(requests.filter((request) => request.method() !== "GET")).toEqual([]);
  await press(page, "Send");
  await press(page, "Update trip");

  await press(page, "Trip actions");
  await press(page, "Export");
  await Promise.all([page.waitForEvent("download"), press(page, "Export")]);

  const sent = requests.filter((request) => !/^(blob|data):/.test(request.url()));
  const addresses = sent.map((request) => new URL(request.url()));
  expect(sockets).toEqual([]);
  expect(addresses.filter(({ origin, search }) => origin !== server.url || search)).toEqual([]);
  expect(addresses.filter(({ pathname }) => pathname.startsWith("/trips"))).toEqual([]);
  expect(JSON.stringify(sent.map((request) => [request.url(), request.headers()]))).not.toMatch(PRIVATE);
  expect(sent.flatMap((request) => request.postData() ?? [])).toEqual([JSON.stringify({ text: confirmed })]);
  expect(confirmed).not.toMatch(/4111|ngozi@|5550/);
});
