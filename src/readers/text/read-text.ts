import { isStay } from "../../domain/events/category";
import { type Finding, withDoubt } from "../../domain/intake/finding";
import { Refusal } from "../../domain/refusal";
import type { TextRun } from "../../ports/document-engine";
import { calendarOf, type ReadingContext } from "./calendar";
import type { Reading } from "./draft";
import { boardingDetails } from "./fields/boarding-details";
import { withChanges } from "./fields/changes";
import { listedSeats } from "./fields/listed-seats";
import { referencesIn, referencesOf } from "./fields/references";
import { sectionOf } from "./fields/sections";
import { totalOf } from "./fields/total";
import { travelersIn } from "./fields/travelers";
import { cleanLines } from "./layout/clean-text";
import { unfoldPanels } from "./layout/panels";
import { chooseLegs } from "./legs/choose-legs";
import { legDrafts } from "./legs/leg-drafts";
import { outingDrafts } from "./outings";
import { linesBetween } from "./page";
import { pageText } from "./page-text";
import { withoutRepeats } from "./repeats";
import { stayDrafts } from "./stays";
import { scanPage } from "./tokens/scan-page";
import { topicsOf } from "./topics";

/** In characters. Forty full pages of a PDF come to about half of it. */
export const MAX_TEXT_LENGTH = 1_000_000;

/** Below that of a pass or of markup, which state what the text only shows. */
const CONFIDENCE = 0.75;

function readLegs(texts: string[] | undefined, context: ReadingContext) {
  const page = texts && scanPage(texts);
  if (!page) return undefined;
  const reading: Reading = { ...page, calendar: calendarOf(page, context), topicAt: topicsOf(page.lines) };
  const legs = chooseLegs(reading);
  return { reading, legs, score: legs.reduce((sum, leg) => sum + leg.score, 0) };
}

const withoutUnknowns = <T extends object>(fields: T) =>
  Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined)) as T;

/** The legs, stays and events in a text, or in the pages of a PDF. Throws a Refusal when it is too long. */
export function readText(source: string | TextRun[][], context: ReadingContext): Finding[] {
  const text = typeof source === "string" ? source : source.map(pageText).join("\n\n");
  if (text.length > MAX_TEXT_LENGTH)
    throw new Refusal("This text is too long to read", "The limit is a million characters.");
  const texts = cleanLines(text);
  const across =
    readLegs(texts, context) ??
    readLegs(context.travelDay ? [context.travelDay, ...texts] : undefined, context);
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
  const seatOf = listedSeats(lines);
  const detailed = drafts.map((draft, index) => {
    const section = sectionOf(draft, drafts[index - 1], drafts[index + 1], lines);
    const details = isStay(draft.finding) ? {} : boardingDetails(draft, section, lines);
    const finding = withoutUnknowns({ ...draft.finding, ...details, seat: details.seat ?? seatOf(draft) });
    return { ...draft, finding, reference: codes[index] };
  });
  const travelers = travelersIn(reading);
  return withoutRepeats(withChanges(detailed, lines)).map(({ finding, doubts, reference }, index) =>
    doubts.reduce(
      withDoubt,
      withoutUnknowns<Finding>({
        ...finding,
        bookingRef: reference?.code,
        travelers,
        cost: index === 0 ? totalOf(lines) : undefined,
        confidence: CONFIDENCE,
      }),
    ),
  );
}
