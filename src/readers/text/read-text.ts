import { isStay } from "../../domain/events/category";
import { type Finding, withDoubt } from "../../domain/intake/finding";
import { Refusal } from "../../domain/refusal";
import type { TextRun } from "../../ports/document-engine";
import { calendarOf, type ReadingContext } from "./calendar";
import type { Draft, Reading } from "./draft";
import { boardingDetails } from "./fields/boarding-details";
import { withChanges } from "./fields/changes";
import { referencesIn, referencesOf } from "./fields/references";
import { totalOf } from "./fields/total";
import { travelersIn } from "./fields/travelers";
import { cleanLines } from "./layout/clean-text";
import { unfoldPanels } from "./layout/panels";
import { chooseLegs } from "./legs/choose-legs";
import { legDrafts } from "./legs/leg-drafts";
import { outingDrafts } from "./outings";
import { type Line, linesBetween } from "./page";
import { pageText } from "./page-text";
import { withoutRepeats } from "./repeats";
import { stayDrafts } from "./stays";
import { scanPage } from "./tokens/scan-page";
import { topicsOf } from "./topics";

/** In characters. Forty full pages of a PDF come to about half of it. */
export const MAX_TEXT_LENGTH = 1_000_000;

/** Below that of a pass or of markup, which state what the text only shows. */
const CONFIDENCE = 0.75;
/** How far above and below a leg its seat, gate and boarding time are looked for. */
const SECTION_LINES = { above: 1, below: 12, alone: 30 };

function readLegs(texts: string[] | undefined, context: ReadingContext) {
  const page = texts && scanPage(texts);
  if (!page) return undefined;
  const reading: Reading = { ...page, calendar: calendarOf(page, context), topicAt: topicsOf(page.lines) };
  const legs = chooseLegs(reading);
  return { reading, legs, score: legs.reduce((sum, leg) => sum + leg.score, 0) };
}

function sectionOf(drafts: Draft[], index: number, lines: Line[]): Line[] {
  const [before, draft, next] = [drafts[index - 1], drafts[index] as Draft, drafts[index + 1]];
  if (drafts.length === 1)
    return linesBetween(lines, draft.firstLine - SECTION_LINES.alone, draft.lastLine + SECTION_LINES.alone);
  const first = Math.max(
    draft.firstLine - SECTION_LINES.above,
    Math.min(draft.firstLine, (before?.lastLine ?? -1) + 1),
  );
  const last = Math.min(
    draft.lastLine + SECTION_LINES.below,
    Math.max(draft.lastLine, (next?.firstLine ?? Infinity) - 1),
  );
  return linesBetween(lines, first, last);
}

const withoutUnknowns = <T extends object>(fields: T) =>
  Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined)) as T;

/** The legs, stays and events in a text, or in the pages of a PDF. Throws a Refusal when it is too long. */
export function readText(source: string | TextRun[][], context: ReadingContext): Finding[] {
  const text = typeof source === "string" ? source : source.map(pageText).join("\n\n");
  if (text.length > MAX_TEXT_LENGTH)
    throw new Refusal("This text is too long to read", "The limit is a million characters.");
  const across = readLegs(cleanLines(text), context);
  if (!across) return [];
  const unfolded = readLegs(unfoldPanels(across.reading.lines), context);
  const { reading, legs } = unfolded && unfolded.score > across.score ? unfolded : across;
  const { lines } = reading;

  const journeys = legDrafts(legs, reading);
  const taken = new Set(journeys.flatMap((leg) => linesBetween(lines, leg.firstLine, leg.lastLine)));
  const booked = [...journeys, ...stayDrafts(reading, (line) => !taken.has(line))].sort(
    (a, b) => a.firstLine - b.firstLine,
  );
  const references = referencesIn(lines);
  const drafts = booked.length > 0 ? booked : outingDrafts(reading, references.length > 0);
  const codes = referencesOf(drafts, references);
  const detailed = drafts.map((draft, index) => {
    const details = isStay(draft.finding)
      ? {}
      : boardingDetails(draft, sectionOf(drafts, index, lines), lines);
    return { ...draft, finding: withoutUnknowns({ ...draft.finding, ...details, bookingRef: codes[index] }) };
  });
  const travelers = travelersIn(reading);
  return withoutRepeats(withChanges(detailed, lines)).map(({ finding, doubts }, index) =>
    doubts.reduce(
      withDoubt,
      withoutUnknowns<Finding>({
        ...finding,
        travelers,
        cost: index === 0 ? totalOf(lines) : undefined,
        confidence: CONFIDENCE,
      }),
    ),
  );
}
