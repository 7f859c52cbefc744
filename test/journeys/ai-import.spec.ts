import { sampleRates } from "../../dev/providers/sample-rates";
import { processRuntime as runtime } from "../../server/runtime";
import { readSettings } from "../../server/settings";
import { startServer } from "../../server/start-server";
import { twoFlights } from "../support/itineraries";
import { completion, mockProvider, STALL } from "../support/mock-providers";
import { expect, serveBuiltApp, test } from "./harness";
import { button, chooseFiles, field, fill, heading, press, reviewed, text } from "./steps";

const NOTE =
  "Giulia will show you around Rome, see you at 14:30 on 15 September 2027. The door code is 4417.";
const WALK = {
  type: "event",
  title: "Walk around Rome",
  startAt: "2027-09-15T14:30:00",
  startTimeZone: "Europe/Rome",
  confidence: 0.9,
};

async function askAiAbout(page, server, itinerary) {
  await page.goto(`${server.url}/import`);
  await fill(page, { "Itinerary text": itinerary });
  await press(page, "Read text");
  await expect(text(page, "No booking found")).toBeVisible();
  await press(page, "Improve with AI");
}

test("acceptance 11: an itinerary of two flights becomes a trip after the AI draft is reviewed", async ({
  page,
}) => {
  await page.goto("/");
  await press(page, "Create from itinerary");
  await chooseFiles(page, "File", { "itinerary.txt": twoFlights() });
  await press(page, "Improve with AI");
  await expect(field(page, "Text to send")).toHaveValue(
    /TP533.*card \[card\]\nContact: \[e-mail\], \[phone\]$/s,
  );
  await press(page, "Send");
  await expect(text(page, "Sample draft")).toHaveCount(2);
  await press(page, "Edit trip");
  await fill(page, { Destination: "Lisbon in May" });
  await press(page, "Done");
  await press(page, "Create");
  await expect(page.getByRole("button", { name: /TP533.*BER.*12:45.*LIS.*15:25/ })).toBeVisible();
  await expect(page.getByRole("button", { name: /TP532.*LIS.*07:25.*BER.*11:55/ })).toBeVisible();
  await expect(heading(page, "Lisbon in May")).toBeVisible();
  await expect(text(page, "10 May – 14 May 2027")).toBeVisible();
});

test("a model gets only the edited text, can be cancelled and retried, and is not believed", async ({
  page,
}) => {
  const dinner = { ...WALK, title: "Dinner in Rome", startAt: "2027-09-15T20:00" };
  const trip = { destination: "Rome", startDate: "2027-01-07", endDate: "2027-01-07" };
  const model = await mockProvider(STALL);
  const server = await serveBuiltApp({ LLM_BASE_URL: `${model.url}/v1`, LLM_MODEL: "test-model" });
  try {
    await askAiAbout(page, server, NOTE);
    await fill(page, { "Text to send": NOTE.replace(" The door code is 4417.", "") });
    expect(model.requests).toEqual([]);
    await press(page, "Send");
    await expect.poll(() => model.requests.length).toBe(1);
    await press(page, "Cancel");
    await model.requests[0].closed;

    model.answer({ status: 500 });
    await press(page, "Send");
    await expect(text(page, "The AI service is not answering")).toBeVisible();
    model.answer(completion({ trip, events: [WALK, dinner] }));
    await press(page, "Retry");
    await expect(reviewed(page, dinner.title)).toContainText("The time 20:00 is not in the text.");
    await expect(reviewed(page, WALK.title)).not.toContainText("Check this");
    expect(JSON.stringify(model.requests.map(({ body }) => body))).not.toContain("door code");

    await press(page, `Remove ${dinner.title}`);
    await press(page, "Create");
    await expect(page.getByRole("button", { name: /Walk around Rome.*14:30/ })).toBeVisible();
    await expect(text(page, /^15 Sept? 2027$/)).toBeVisible();
    await expect(button(page, "Show ticket")).toHaveCount(1);
  } finally {
    model.close();
    await server.close();
  }
});

test("a server without a model says so before anything is sent", async ({ page }) => {
  const settings = readSettings({ PORT: "0" });
  const server = await startServer({
    settings,
    runtime,
    staticDir: "dist/web",
    providers: { rates: sampleRates(runtime) },
  });
  try {
    await askAiAbout(page, server, NOTE);
    await expect(text(page, "AI import is not set up on this server")).toBeVisible();
    await expect(button(page, "Send")).toBeHidden();
  } finally {
    await server.close();
  }
});
