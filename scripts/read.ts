// Prints a file's bookings and codes as JSON: `npm run -s read -- --today 2027-05-01 ticket.pdf`.
import { readFile, stat } from "node:fs/promises";
import { basename, resolve } from "node:path";
import { parseArgs } from "node:util";
import { toBase64 } from "@exodus/bytes/base64.js";
import { checkFileSize } from "../src/domain/documents/limits";

import type { Finding } from "../src/domain/intake/finding";
import { lazy } from "../src/domain/lazy";
import { reasonOf } from "../src/domain/refusal";
import { dateOf, isIsoDate, isoInstant } from "../src/domain/time/dates";
import { type ReadingOptions, readDocument } from "../src/readers/read-document";

const USAGE = "Usage: npm run -s read -- [--today YYYY-MM-DD] [--password PDF_PASSWORD] FILE";

// pdf.js and the barcode decoder take longer to load than any other file takes to read.
const loadEngine = lazy(async () => (await import("../engine/node")).nodeEngine());
const engine: ReadingOptions["engine"] = {
  openPdf: async (bytes, password) => (await loadEngine()).openPdf(bytes, password),
  scanImage: async (bytes) => (await loadEngine()).scanImage(bytes),
};

// A flight to a city with several airports has no code.
const stopOf = (type: Finding["type"], stop: Finding["origin"]) =>
  type === "flight" ? stop?.code : stop?.name;

const printable = ({ origin, destination, ...finding }: Finding) => ({
  ...finding,
  from: stopOf(finding.type, origin),
  to: stopOf(finding.type, destination),
});

async function main() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      today: { type: "string", default: dateOf(isoInstant(Date.now())) },
      password: { type: "string" },
    },
  });
  const [written, ...others] = positionals;
  if (!written || others.length > 0) throw new Error("Name exactly one file");
  if (!isIsoDate(values.today))
    throw new Error(`--today must be a date such as 2027-05-01, not "${values.today}"`);
  // npm runs scripts from the project's root, wherever it was called from.
  const path = resolve(process.env.INIT_CWD ?? "", written);
  const entry = await stat(path).catch(() => undefined);
  if (!entry?.isFile()) throw new Error(`There is no file at ${path}`);
  checkFileSize(entry.size);

  const file = { name: basename(path), bytes: new Uint8Array(await readFile(path)) };
  const { findings, barcodes, problems } = await readDocument(file, { engine, ...values });
  const report = {
    events: findings.filter(({ cancelled }) => !cancelled).map(printable),
    cancellations: findings.filter(({ cancelled }) => cancelled).map(printable),
    barcodes: barcodes.map(({ format, bytes }) => ({ format, base64: toBase64(bytes) })),
    problems,
  };
  console.log(JSON.stringify(report, null, 2));
}

main().catch((error) => {
  console.error(`${reasonOf(error)}\n${USAGE}`);
  process.exitCode = 2;
});
