import { createCanvas } from "@napi-rs/canvas";
import { MADE } from "./records";

let made = 0;

export const anExpense = (fields = {}) => ({
  id: `expense-${++made}`,
  tripId: "trip",
  title: "Taxi",
  date: "2027-05-11",
  category: "transport",
  amount: "100.00",
  currency: "USD",
  ...MADE,
  ...fields,
});

/** Like a provider's, it leaves out its base. */
export const aRateTable = (fields = {}) => ({
  base: "EUR",
  rates: { USD: 1.08, GBP: 0.85, JPY: 162, KWD: 0.332 },
  fetchedAt: "2027-01-07T09:00:00Z",
  date: "2027-01-06",
  ...fields,
});

export function receiptPhoto(lines = ["YELLOW CAB", "TOTAL 54.00"], [width, height] = [900, 1200]) {
  const canvas = createCanvas(width, height);
  const context = canvas.getContext("2d");
  context.fillStyle = "#f4efe4";
  context.fillRect(0, 0, width, height);
  context.fillStyle = "black";
  context.font = `${width / 14}px monospace`;
  for (const [index, line] of lines.entries()) context.fillText(line, width / 10, ((index + 1) * height) / 8);
  return new Uint8Array(canvas.toBuffer("image/jpeg"));
}
