import { readFile } from "node:fs/promises";
import { anExpense, receiptPhoto } from "../support/costs";
import { frankfurterRows, mockProvider } from "../support/mock-providers";
import { aFlight, aTrip } from "../support/records";
import { seedBrowser } from "../support/seed-browser";
import { testApp } from "../support/test-app";
import { expect, readyForOffline, serveBuiltApp, test } from "./harness";
import { button, chooseFiles, field, fill, openTab, pickBySearch, press, text } from "./steps";

const total = (page) => page.getByRole("region", { name: "Total" });
const row = (page, title) => button(page, new RegExp(`^${title}`));
const dollarFlight = aFlight({ title: "Flight out", costAmount: "100.00", costCurrency: "USD" });
const holding = (fields) => testApp({ trips: [aTrip({ id: "trip", ...fields })] });

/** The real server asking a provider on loopback. It stamps rates by the real clock, so the browser keeps that too. */
const withProvider = test.extend({
  now: ({ browserName: _ }, use) => use(Date.now() + 60_000),
  provider: async ({ browserName: _ }, use) => {
    const provider = await mockProvider(frankfurterRows({ EUR: 1, USD: 1.25, JPY: 160 }, "2027-01-06"));
    await use(provider);
    provider.close();
  },
  openTrip: async ({ page, provider }, use) => {
    const server = await serveBuiltApp({ RATES_URL: provider.url, RATES_FALLBACK_URL: "off" });
    await use(async (fields) => {
      await seedBrowser(page, server.url, await holding(fields));
      await page.goto(`${server.url}/trips/trip`);
    });
    await server.close();
  },
});

withProvider.describe(() => {
  withProvider.use({ serviceWorkers: "allow" });

  withProvider(
    "check 8: 100 USD is converted, and shows the same offline with its rates date",
    async ({ page, context, openTrip }) => {
      await openTrip({ events: [dollarFlight] });
      // The header gets its rates before Costs is ever opened.
      await expect(text(page, "€80.00")).toBeVisible();
      await openTab(page, "Costs");
      await expect(row(page, "Flight out")).toContainText("€80.00US$100.00");
      await expect(total(page)).toContainText(/€80\.00Rates of 6 Jan 2027 · updated .*\d\d:\d\d/);

      await readyForOffline(page);
      await context.setOffline(true);
      await page.reload();
      await expect(row(page, "Flight out")).toContainText("€80.00");
      await expect(total(page)).toContainText("rates from 6 Jan 2027");
      // The row, the total and the trip's header.
      await expect(text(page, "€80.00")).toHaveCount(3);

      await press(page, "Converter");
      await fill(page, { Amount: "¥4,000" });
      await expect(text(page, "€25.00")).toBeVisible();
      await press(page, "Swap currencies");
      await expect(text(page, "JP¥640,000")).toBeVisible();
    },
  );
});

withProvider(
  "without rates a foreign cost shows a dash until its charge is entered",
  async ({ page, provider, openTrip }) => {
    provider.answer({ status: 503 });
    await openTrip({ events: [dollarFlight], expenses: [anExpense({ amount: "7.00", currency: "EUR" })] });
    await expect(text(page, "€7.00 (incomplete)")).toBeVisible();
    await openTab(page, "Costs");
    await expect(row(page, "Flight out")).toContainText("—US$100.00");
    await expect(total(page)).toContainText(/€7\.00Incomplete.*Exchange rates are unavailable.*Retry/);

    await row(page, "Flight out").click();
    await press(page, /^Enter amount charged/);
    await fill(page, { "Amount in EUR": "82,40" });
    await press(page, "Save");
    await expect(row(page, "Flight out")).toContainText("Charged€82.40");
    await expect(text(page, "€89.40")).toHaveCount(2);
  },
);

withProvider("an expense with a receipt and a refund are frozen and filed", async ({ page, openTrip }) => {
  await openTrip({ destination: "Tokyo" });
  await openTab(page, "Costs");
  await press(page, "Add expense");
  await expect(button(page, "Currency: JPY")).toBeVisible();
  await fill(page, { Amount: "4,800", Description: "=Sushi", Date: "11 May 2027" });
  await expect(text(page, "Read as JP¥4,800")).toBeVisible();
  await press(page, "Add receipt");
  await chooseFiles(page, "Photo", { "sushi.jpg": receiptPhoto() });
  await press(page, "Save");
  await press(page, "Add expense");
  await fill(page, { Amount: "800", Date: "12 May 2027" });
  await page.getByRole("switch", { name: "Refund" }).click();
  await press(page, "Save");
  await expect(row(page, "Food")).toContainText("Refund-€5.00");
  await expect(total(page)).toContainText("€25.00");

  await press(page, "Report");
  await press(page, /^Freeze all rates/);
  await expect(row(page, "=Sushi")).toContainText("Rate frozen");
  await press(page, "Report");
  const [download] = await Promise.all([page.waitForEvent("download"), press(page, "Spreadsheet (CSV)")]);
  expect(await readFile(await download.path(), "utf8")).toContain(
    "\r\n2027-05-11,'=Sushi,Food,,4800,JPY,0.00625,30.00,Rate frozen,2027-01-06,sushi.jpg\r\n",
  );
  await press(page, "Report");
  await press(page, /^PDF with receipts/);
  const picture = page.frameLocator("#print-frame").locator("img");
  await expect(picture).toHaveJSProperty("naturalHeight", 1200);
});

test("sample rates are labelled, and cannot be frozen", async ({ page, seed }) => {
  await seed(await holding({ events: [dollarFlight] }));
  await page.goto("/trips/trip/costs");
  await expect(total(page)).toContainText("€92.59Sample rates");
  await expect(text(page, "€92.59 (sample)")).toBeVisible();
  await row(page, "Flight out").click();
  await expect(button(page, /^Enter amount charged/)).toBeVisible();
  await expect(button(page, /^Freeze/)).toHaveCount(0);
});

test("a budget follows an expense that is edited and deleted", async ({ page, seed }) => {
  await seed(await holding({ expenses: [anExpense({ amount: "54.00" })] }));
  await page.goto("/trips/trip/costs");
  await press(page, "Budget");
  await fill(page, { Amount: "60" });
  await press(page, "Save");
  await expect(text(page, "€10.00 left")).toBeVisible();

  await row(page, "Taxi").click();
  await press(page, "Edit");
  await field(page, "Amount").clear();
  await press(page, "Save");
  await expect(text(page, "Enter an amount")).toBeVisible();
  await fill(page, { Amount: "64,90" });
  await pickBySearch(page, "Currency", "euro");
  await press(page, "Save");
  await expect(text(page, "€4.90 over")).toBeVisible();

  await row(page, "Taxi").click();
  await press(page, "Delete");
  await press(page.getByRole("dialog", { name: "Delete Taxi?" }), "Delete");
  await expect(text(page, "No costs yet")).toBeVisible();
});
