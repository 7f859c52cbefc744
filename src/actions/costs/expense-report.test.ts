import { parse } from "csv-parse/sync";
import fc from "fast-check";
import { DomUtils, parseDocument } from "htmlparser2";
import { expect, it } from "vitest";
import { nodeEngine } from "../../../engine/node";
import { anExpense, aRateTable, receiptPhoto } from "../../../test/support/costs";
import { fakeDevice } from "../../../test/support/fake-device";
import { incomingFile } from "../../../test/support/fake-exchange";
import { aFlight, aTrip } from "../../../test/support/records";
import { testApp } from "../../../test/support/test-app";
import { longPdf } from "../../../test/support/tickets";
import { attachDocuments } from "../documents/attach-documents";
import { printReport, shareReportCsv } from "./expense-report";
import { createExpense } from "./save-expense";

const realEngine = nodeEngine();

async function setUp(contents, { locale = "en-GB", rates = aRateTable(), engine = realEngine } = {}) {
  const app = await testApp({
    trips: [aTrip({ id: "trip", ...contents })],
    device: fakeDevice({ locale }),
    engine,
  });
  await app.store.commit((library) => Object.assign(library, { rates }));
  return app;
}

async function csvOf(contents, options) {
  const app = await setUp(contents, options);
  await shareReportCsv(app, "trip");
  return Buffer.from(app.sharing.sent.files[0].bytes).toString();
}

const descriptionCell = async (title, locale = "en-GB", delimiter = ",") =>
  parse(await csvOf({ expenses: [anExpense({ title })] }, { locale }), {
    bom: true,
    columns: true,
    delimiter,
  })[0].Description;

const addReceipt = (app, name, content) =>
  createExpense(app, "trip", anExpense(), { receipt: incomingFile(name, content) });

function lastPage({ sharing }) {
  const [body] = DomUtils.getElementsByTagName("body", parseDocument(sharing.sent.pages.at(-1).html));
  return { text: DomUtils.textContent(body), pictures: DomUtils.getElementsByTagName("img", body) };
}

it.each([
  ["en-US", "2027-05-11,Café 東京,Transport,,-1150.32,USD,0.92592593,-1065.11,Daily rate,2027-01-06,"],
  ["de-DE", "2027-05-11;Café 東京;Transport;;-1150,32;USD;0,92592593;-1065,11;Daily rate;2027-01-06;"],
  ["de-CH", "2027-05-11;Café 東京;Transport;;-1150.32;USD;0.92592593;-1065.11;Daily rate;2027-01-06;"],
])("writes CSV as Excel reads it in %s", async (locale, line) => {
  const csv = await csvOf({ expenses: [anExpense({ title: "Café 東京", amount: "-1150.32" })] }, { locale });
  expect(csv.split("\r\n")).toEqual([expect.stringMatching(/^\uFEFFDate.*Amount in EUR/), line, ""]);
});

it.each(["=1+1", "+49 30 1234", "-2+3", "@SUM(A1)", "\t=1+1", "＝1"])(
  "disarms the formula %j",
  async (title) => {
    expect(await descriptionCell(title)).toBe(`'${title.trim()}`);
  },
);

it.each(["004512", "12E345", "4111111111111111", "3-4", "MAR1", "May 10, 2027", "$5", "true", "#N/A"])(
  "keeps %j as text",
  async (title) => {
    expect(await descriptionCell(title)).toBe(`\t${title}`);
  },
);

it("keeps any description in its one cell, and never starts it as a formula", async () => {
  const titles = fc.string({ unit: fc.constantFrom(...'=+-@,;"\r\n\t 1aé') });
  await fc.assert(
    fc.asyncProperty(titles, fc.constantFrom(["en-GB", ","], ["fr-FR", ";"]), async (title, dialect) => {
      const cell = await descriptionCell(title, ...dialect);
      expect(cell.replace(/^['\t]/, "")).toBe(title.trim());
      expect(cell).not.toMatch(/^\s*[=+\-@]/);
    }),
  );
});

it("says in both reports where a rate is a sample or missing", async () => {
  const contents = { expenses: [anExpense(), anExpense({ currency: "MNT" })] };
  const options = { rates: aRateTable({ sample: true }) };
  expect(parse(await csvOf(contents, options), { columns: true })).toMatchObject([
    { "Amount in EUR": "92.59", Basis: "Sample rate" },
    { "Amount in EUR": "", Basis: "No rate" },
  ]);
  const app = await setUp(contents, options);
  await printReport(app, "trip", "receipts");
  expect(lastPage(app).text).toMatch(/Total \(incomplete\)€92\.59.*Sample rates.*No rate for MNT/s);
});

it("prints photos, every PDF page and text, and names a receipt that it cannot print", async () => {
  const app = await setUp({ destination: "<img src=x>" });
  await addReceipt(app, "taxi.jpg", receiptPhoto());
  await addReceipt(app, "hotel.pdf", await longPdf(3));
  await addReceipt(app, "ride.txt", "Fare <b>12.00</b>");
  await addReceipt(app, "lost.jpg", receiptPhoto());
  await app.files.remove(app.store.library().trips[0].attachments[3].localPath);
  expect(await printReport(app, "trip", "receipts")).toEqual(["lost.jpg"]);
  const { text, pictures } = lastPage(app);
  expect(pictures.map(({ attribs }) => attribs.alt)).toEqual([
    "taxi.jpg",
    "hotel.pdf",
    "hotel.pdf",
    "hotel.pdf",
  ]);
  expect(text).toMatch(/<img src=x>.*R2, page 3 of 3.*Fare <b>12\.00<\/b>.*lost\.jpg is not shown/s);
}, 60_000);

it("encloses tickets only when asked", async () => {
  const app = await setUp({ events: [aFlight({ id: "flight", costAmount: "80", costCurrency: "EUR" })] });
  await attachDocuments(app, { holderId: "trip", eventId: "flight" }, [
    incomingFile("ticket.txt", "Seat 4A"),
  ]);
  await printReport(app, "trip", "receipts");
  expect(lastPage(app).text).not.toContain("Seat 4A");
  await printReport(app, "trip", "receipts-and-tickets");
  expect(lastPage(app).text).toContain("Seat 4A");
});

it("refuses more pages than a report can hold, and still prints the costs alone", async () => {
  const blank = async () => [];
  const pdf = {
    pages: Array(201).fill({ width: 1, height: 1 }),
    text: blank,
    codes: blank,
    close: blank,
    render: async () => Uint8Array.of(1),
  };
  const app = await setUp({}, { engine: { openPdf: async () => pdf, toJpeg: pdf.render } });
  await addReceipt(app, "book.pdf", await longPdf(1));
  await expect(printReport(app, "trip", "receipts")).rejects.toThrow("200 pages");
  await printReport(app, "trip", "nothing");
  expect(lastPage(app).text).toContain("€92.59");
});
