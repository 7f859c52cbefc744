import { clamp } from "es-toolkit/math/clamp";
import { boardingFacts } from "../events/facts";
import type { Format } from "../format";
import { html } from "../print/html";
import { printablePage } from "../print/printable-page";
import type { TripRecord } from "../records/library";
import { type CodeDrawing, pathOf } from "../tickets/barcode";
import { type ItineraryEntry, itineraryOf } from "./itinerary";

export interface PrintedCode {
  /** Absent for a ticket that is linked to no event. */
  eventId?: string;
  drawing: CodeDrawing;
  caption: string;
}

/** Modules large enough for an inkjet, within what fits a column and a gate's scanner window. */
const MILLIMETRES = { module: 0.6, square: 38, longStrip: 110, widest: 150 };

const STYLES = html`
  header { padding-bottom: 4mm; border-bottom: 2pt solid var(--accent); }
  header p { font-size: 12pt; }
  .entry { display: flex; gap: 4mm; padding: 3mm 0; border-top: 0.5pt solid var(--line); }
  .entry > div { flex: 1; }
  .time { width: 21mm; font-size: 12pt; font-weight: 700; font-variant-numeric: tabular-nums; }
  h3 { font-size: 12pt; }
  .row { display: flex; flex-wrap: wrap; gap: 3mm 9mm; margin-top: 2mm; }
  .row:empty { display: none; }
  .row b { display: block; font-size: 12pt; }
  .note { margin-top: 2mm; white-space: pre-wrap; }
  figure svg, figure img { display: block; width: 100%; }
  figcaption { font-size: 8pt; text-align: center; }
`;

function codeFigure({ drawing, caption }: PrintedCode) {
  const { width, height } = drawing;
  const least = width > 2 * height ? MILLIMETRES.longStrip : MILLIMETRES.square;
  // A crop's modules are not counted, so it gets the room that a dense code needs.
  const wanted = drawing.kind === "vector" ? width * MILLIMETRES.module : MILLIMETRES.square * 1.6;
  const picture =
    drawing.kind === "vector"
      ? html`<svg viewBox="0 0 ${width} ${height}" shape-rendering="crispEdges"><path d="${pathOf(drawing)}"/></svg>`
      : html`<img alt="" src="data:image/png;base64,${drawing.pngBase64}">`;
  return html`<figure style="width: ${clamp(wanted, least, MILLIMETRES.widest)}mm">${picture}<figcaption>${caption}</figcaption></figure>`;
}

/** A trip on paper, with all that is needed at a gate when the phone is dead. */
export function itineraryPage(record: TripRecord, codes: PrintedCode[], format: Format): string {
  const { destination, startDate, endDate, note } = record.trip;
  const figuresFor = (id?: string) => codes.filter(({ eventId }) => eventId === id).map(codeFigure);

  function booking({ event }: ItineraryEntry) {
    const facts = [{ label: "Reference", value: event.bookingRef }, ...boardingFacts(event, format)];
    return html`<div class="row">${facts.map(({ label, value }) => value && html`<p><span class="label">${label}</span><b>${value}</b></p>`)}</div>
      ${event.notes && html`<p class="note muted">${event.notes}</p>`}
      <div class="row">${figuresFor(event.id)}</div>`;
  }

  const entryBlock = (entry: ItineraryEntry) =>
    html`<section class="entry together"><p class="time">${entry.time}</p>
      <div><h3>${entry.title}</h3>${entry.lines.map((line) => html`<p>${line}</p>`)}${!entry.isStayEnd && booking(entry)}</div>
    </section>`;

  const unlinked = figuresFor(undefined);
  return printablePage({
    title: `${destination} itinerary`,
    styles: STYLES,
    body: [
      html`<header><h1>${destination}</h1><p class="muted">${format.dateRange(startDate, endDate)}</p></header>`,
      note && html`<p class="note">${note}</p>`,
      itineraryOf(record, format).map(
        ({ heading, entries }) => html`<h2>${heading}</h2>${entries.map(entryBlock)}`,
      ),
      unlinked.length > 0 && html`<h2>Other tickets</h2><div class="row">${unlinked}</div>`,
    ],
  });
}
