import { type Draft, linesFrom, routeOf } from "../draft";
import { cheapest } from "../lists";
import type { Line } from "../page";
import { labelsOn, mentions } from "../tokens/labels";
import type { Meaning } from "../vocabulary/language";
import { means } from "../vocabulary/lexicon";
import { overlaps } from "../words";

type Heading = "previous" | "replacement";

const MAX_HEADING_WORDS = 8;
/** A status this close to a leg is about that leg alone. */
const STATUS_REACH = 2;
const STATUS_WORDS = 2;

/** The line states it as a fact: not as a condition, and not as part of a name such as New York. */
function states(line: Line, meaning: Meaning): boolean {
  return line.labels.some((label) => {
    if (!means(label, meaning) || line.airports.some((airport) => overlaps(airport, label))) return false;
    const sentence = {
      start: line.text.lastIndexOf(". ", label.start) + 1,
      end: `${line.text}. `.indexOf(". ", label.end),
    };
    return !labelsOn(line, sentence).some((other) => means(other, "conditional"));
  });
}

function headingOn(line: Line): Heading | undefined {
  const opensLine = line.labels.slice(0, 2).some((label) => means(label, "previous", "replacement"));
  if (!(line.words.length <= MAX_HEADING_WORDS || line.text.endsWith(":") || (opensLine && !line.isProse)))
    return undefined;
  const [heading, other] = (["previous", "replacement"] as const).filter((meaning) => states(line, meaning));
  return other ? undefined : heading;
}

/** The drafts under "previous itinerary", and those under "new itinerary". */
function underHeadings(drafts: Draft[], lines: Line[]): Record<Heading, Draft[]> {
  let heading: Heading | undefined;
  const headings = lines.map((line) => {
    heading = headingOn(line) ?? heading;
    return heading;
  });
  const under = (wanted: Heading) =>
    drafts.filter((draft) => headings[draft.leaving?.at(-1)?.line.index ?? draft.firstLine] === wanted);
  const previous = under("previous");
  return { previous: previous.length < drafts.length ? previous : [], replacement: under("replacement") };
}

/** The drafts that the word "cancelled" on a line speaks of: those it names, the one beside it, or all. */
function cancelledBy(line: Line, drafts: Draft[]): Draft[] {
  if (mentions(line, "seat")) return [];
  const numbers = line.services.flatMap((service) => Object.values(service.numbers));
  if (numbers.length > 0) return drafts.filter(({ finding }) => numbers.includes(finding.number ?? ""));
  const reach = line.isProse ? 0 : STATUS_REACH;
  const beside = cheapest(drafts, (draft) =>
    linesFrom(draft, line) <= reach ? linesFrom(draft, line) : Infinity,
  );
  const isHeadline =
    line.index < (drafts[0]?.firstLine ?? 0) && (line.words.length > STATUS_WORDS || !beside);
  if (isHeadline || (drafts.length === 1 && !line.isProse)) return drafts;
  return beside ? [beside] : [];
}

/**
 * Marks what the text cancels. In a rebooking, an old leg is left out where a new one takes its route, and is
 * cancelled where none does.
 */
export function withChanges(drafts: Draft[], lines: Line[]): Draft[] {
  const { previous, replacement } = underHeadings(drafts, lines);
  const cancelled = new Set(previous);
  for (const line of lines.filter((line) => states(line, "cancelled"))) {
    for (const draft of cancelledBy(line, drafts)) cancelled.add(draft);
  }
  for (const draft of replacement) cancelled.delete(draft);
  const routes = new Set(drafts.filter((draft) => !cancelled.has(draft)).map(routeOf));
  return drafts.flatMap((draft) => {
    if (!cancelled.has(draft)) return draft;
    return routes.has(routeOf(draft)) ? [] : { ...draft, finding: { ...draft.finding, cancelled: true } };
  });
}
