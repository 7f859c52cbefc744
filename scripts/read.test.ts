import { execFile } from "node:child_process";
import { promisify } from "node:util";
import { expect, test } from "vitest";

const read = (...args) => promisify(execFile)("npm", ["run", "-s", "read", "--", ...args]);

test("prints a file's events as JSON", async () => {
  const { stdout } = await read("--today", "2027-05-01", "src/readers/fixtures/flight-in-utc.ics");
  expect(JSON.parse(stdout)).toMatchObject({
    events: [{ type: "flight", number: "TP762", from: "LIS", to: "OSL", start: "2027-05-10T08:00" }],
    barcodes: [],
  });
});

test.concurrent.each([
  [["--today", "10/05/2027", "package.json"], "--today must be a date"],
  [["missing.pdf"], "There is no file at"],
])("refuses %j", async (args, message) => {
  await expect(read(...args)).rejects.toMatchObject({ code: 2, stderr: expect.stringContaining(message) });
});
