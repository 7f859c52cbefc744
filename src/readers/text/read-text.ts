// The stages: scan the page for values and labels, group them into legs, stays or an outing, add the fields
// that are printed around each, and settle what is cancelled or told twice. docs/text-reader.md says more.

import { sumBy } from "es-toolkit/math/sumBy";
import { isStay } from "../../domain/events/category";
import { type Doubt, type Finding, withDoubt } from "../../domain/intake/finding";
import type { TextRun } from "../../ports/document-engine";
import { calendarOf, type KnownDates, setOldDatesAside } from "./calendar";
import { chooseDrafts } from "./choose-drafts";
import type { Draft, Reading } from "./draft";
import { referencesOf } from "./fields/assign-references";
import { boardingDetails } from "./fields/boarding-details";
import { withChanges } from "./fields/changes";
import { listedSeats } from "./fields/listed-seats";
import { isLabelledReference, type Reference, referencesIn } from "./fields/references";
import { sectionOf } from "./fields/sections";
import { totalOf } from "./fields/total";
import { travelersIn } from "./fields/travelers";
import { inTravelOrder } from "./in-travel-order";
import { withCapitals } from "./layout/capitals";
import { cleanLines } from "./layout/clean-text";
import { hasLostLineBreaks } from "./layout/lost-breaks";
import { unfoldHalves, unfoldStacks, unfoldTurns } from "./layout/lost-columns";
import { unfoldPanels } from "./layout/panels";
import { chooseLegs } from "./legs/choose-legs";
import type { Leg } from "./legs/leg";
import { cheapest, present } from "./lists";
import type { Line } from "./page";
import { pageText } from "./page-text";
import { withoutRepeats } from "./repeats";
import { scanDocument } from "./tokens/scan-page";
import { topicsOf } from "./topics";

/** Below that of a pass or of markup, which state what the text only shows. */
const CONFIDENCE = 0.75;
const GUESSED_REFERENCE: Doubt = {
  about: "reference",
  reason: "The booking reference has no clear label, so it is a guess.",
};

const RUN_TOGETHER: Doubt = {
  about: "reading",
  reason: "The text has lost its line breaks, so what belongs together is a guess.",
};

interface Layout {
  reading: Reading;
  legs: Leg[];
  score: number;
}

async function layoutOf(texts: string[] | undefined, context: KnownDates): Promise<Layout | undefined> {
  const page = texts && (await scanDocument(texts));
  if (!page) return undefined;
  setOldDatesAside(page, context);
  const reading = { ...page, calendar: calendarOf(page, context), topicAt: topicsOf(page.lines) };
  const legs = await chooseLegs(reading);
  return { reading, legs, score: sumBy(legs, ({ score }) => score) };
}

/** The page read line by line, or with its columns unfolded where that makes better legs. */
async function bestLayout(texts: string[], context: KnownDates): Promise<Layout | undefined> {
  const across =
    (await layoutOf(texts, context)) ??
    (await layoutOf(context.travelDay ? [context.travelDay].concat(texts) : undefined, context));
  if (!across) return undefined;
  const layouts: (Layout | undefined)[] = [across];
  for (const unfold of [unfoldPanels, unfoldHalves, unfoldStacks, unfoldTurns])
    layouts.push(await layoutOf(unfold(across.reading.lines), context));
  return cheapest(present(...layouts), ({ score }) => -score);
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
export async function readText(source: string | TextRun[][], context: KnownDates): Promise<Finding[]> {
  const text = typeof source === "string" ? withCapitals(source) : source.map(pageText).join("\n\n");
  const layout = await bestLayout(cleanLines(text), context);
  if (!layout) return [];
  const { lines } = layout.reading;
  const references = referencesIn(lines);
  const booked = await chooseDrafts(layout.reading, layout.legs, references.some(isLabelledReference));
  const drafts = withFields(booked, lines, references);
  const travelers = travelersIn(layout.reading);
  const isRunTogether = hasLostLineBreaks(text);
  return inTravelOrder(withoutRepeats(withChanges(drafts, lines))).map((draft, index) => {
    const cost = index === 0 ? totalOf(lines) : undefined;
    const finding: Finding = {
      ...draft.finding,
      bookingRef: draft.reference?.code,
      travelers,
      cost,
      confidence: CONFIDENCE,
    };
    return present(
      ...draft.doubts,
      draft.reference?.isGuess && GUESSED_REFERENCE,
      isRunTogether && RUN_TOGETHER,
    ).reduce(withDoubt, withoutUnknowns(finding));
  });
}
