// The stages: scan the page for values and labels, group them into legs, stays or an outing, add the fields
// that are printed around each, and settle what is cancelled or told twice. docs/text-reader.md says more.

import { isStay } from "../../domain/events/category";
import { type Finding, withDoubt } from "../../domain/intake/finding";
import type { TextRun } from "../../ports/document-engine";
import { calendarOf, type ReadingContext } from "./calendar";
import type { Draft, Reading } from "./draft";
import { boardingDetails } from "./fields/boarding-details";
import { withChanges } from "./fields/changes";
import { listedSeats } from "./fields/listed-seats";
import { type Reference, referencesIn, referencesOf } from "./fields/references";
import { sectionOf } from "./fields/sections";
import { totalOf } from "./fields/total";
import { travelersIn } from "./fields/travelers";
import { inTravelOrder } from "./in-travel-order";
import { cleanLines } from "./layout/clean-text";
import { unfoldPanels } from "./layout/panels";
import { chooseLegs } from "./legs/choose-legs";
import type { Leg } from "./legs/leg";
import { legDrafts } from "./legs/leg-drafts";
import { cheapest, present } from "./lists";
import { outingDrafts } from "./outings";
import { type Line, linesBetween } from "./page";
import { pageText } from "./page-text";
import { withoutRepeats } from "./repeats";
import { stayDrafts } from "./stays/stay-drafts";
import { scanDocument } from "./tokens/scan-page";
import { topicsOf } from "./topics";

/** Below that of a pass or of markup, which state what the text only shows. */
const CONFIDENCE = 0.75;

interface Layout {
  reading: Reading;
  legs: Leg[];
  score: number;
}

async function layoutOf(texts: string[] | undefined, context: ReadingContext): Promise<Layout | undefined> {
  const page = texts && (await scanDocument(texts));
  if (!page) return undefined;
  const reading = { ...page, calendar: calendarOf(page, context), topicAt: topicsOf(page.lines) };
  const legs = await chooseLegs(reading);
  return { reading, legs, score: legs.reduce((sum, leg) => sum + leg.score, 0) };
}

/** The page read line by line, or panel by panel where that makes better legs. */
async function bestLayout(texts: string[], context: ReadingContext): Promise<Layout | undefined> {
  const across =
    (await layoutOf(texts, context)) ??
    (await layoutOf(context.travelDay ? [context.travelDay].concat(texts) : undefined, context));
  const unfolded = across && (await layoutOf(unfoldPanels(across.reading.lines), context));
  return cheapest(present(across, unfolded), ({ score }) => -score);
}

/** In the order of the page. */
function draftsOf({ reading, legs }: Layout, references: Reference[]): Draft[] {
  const journeys = legDrafts(legs, reading);
  const sure = journeys.filter(({ doubts }) => doubts.every(({ about }) => about !== "reading"));
  const taken = new Set(sure.flatMap((leg) => linesBetween(reading.lines, leg.firstLine, leg.lastLine)));
  const stays = stayDrafts(reading, taken);
  const outings = sure.length + stays.length === 0 ? outingDrafts(reading, references.length > 0) : [];
  return outings.length > 0 ? outings : [...journeys, ...stays].sort((a, b) => a.firstLine - b.firstLine);
}

const withoutUnknowns = <T extends object>(fields: T) =>
  Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined)) as T;

function withFields(drafts: Draft[], lines: Line[], references: Reference[]): Draft[] {
  const assigned = referencesOf(drafts, references);
  const listedSeatOf = listedSeats(lines);
  return drafts.map((draft, index) => {
    const section = sectionOf(draft, drafts[index - 1], drafts[index + 1], lines);
    const details = isStay(draft.finding) ? {} : boardingDetails(draft, section, lines);
    const finding = withoutUnknowns({
      ...draft.finding,
      ...details,
      seat: details.seat ?? listedSeatOf(draft),
    });
    return { ...draft, finding, reference: assigned[index] };
  });
}

/** The legs, stays and events in a text, or in the pages of a PDF. Rejects with a Refusal past a limit. */
export async function readText(source: string | TextRun[][], context: ReadingContext): Promise<Finding[]> {
  const text = typeof source === "string" ? source : source.map(pageText).join("\n\n");
  const layout = await bestLayout(cleanLines(text), context);
  if (!layout) return [];
  const { lines } = layout.reading;
  const references = referencesIn(lines);
  const drafts = withFields(draftsOf(layout, references), lines, references);
  const travelers = travelersIn(layout.reading);
  return inTravelOrder(withoutRepeats(withChanges(drafts, lines))).map((draft, index) => {
    const cost = index === 0 ? totalOf(lines) : undefined;
    const finding: Finding = {
      ...draft.finding,
      bookingRef: draft.reference?.code,
      travelers,
      cost,
      confidence: CONFIDENCE,
    };
    return draft.doubts.reduce(withDoubt, withoutUnknowns(finding));
  });
}
