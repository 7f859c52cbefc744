import { placeLabel } from "../../domain/events/category";
import type { Doubt, Finding } from "../../domain/intake/finding";
import { type IsoDate, twoDigits } from "../../domain/time/dates";
import type { Calendar } from "./calendar";
import { cheapest, countLeading, present } from "./lists";
import type { Line, Page, TimeToken, Token } from "./page";
import type { TopicFinder } from "./topics";

/** A scanned page, with what is known of it as a whole. */
export interface Reading extends Page {
  calendar: Calendar;
  topicAt: TopicFinder;
}

/** A finding before it has its reference, travelers and price, with the lines that it was read from. */
export interface Draft {
  finding: Omit<Finding, "confidence" | "doubts">;
  doubts: Doubt[];
  firstLine: number;
  lastLine: number;
  /** Where a leg's origin and departure are printed, and where its destination and arrival are. */
  leaving?: Token[];
  reaching?: Token[];
  reference?: { code: string; isGuess?: boolean; linesAway: number };
}

export const clockText = ({ minutes }: TimeToken): string =>
  `${twoDigits(Math.floor(minutes / 60))}:${twoDigits(minutes % 60)}`;

export const wallTime = (date: IsoDate, time?: TimeToken): string =>
  time ? `${date}T${clockText(time)}` : date;

export const linesFrom = ({ firstLine, lastLine }: Draft, line: Line): number =>
  Math.max(firstLine - line.index, line.index - lastLine, 0);

/** The same for two drafts that go between the same places. */
export const routeOf = ({ finding }: Draft): string =>
  [finding.type, ...present(finding.origin, finding.destination).map(placeLabel)].join();

/** It may be a day or an hour of the trip, and not of the paperwork. */
export const isOfTheTrip = ({ role }: Token): boolean =>
  role !== "issued" && role !== "aside" && role !== "previous" && role !== "closing" && role !== "duration";

/** The drafts are in the order of the page. */
export function nearestDraft(drafts: Draft[], line: Line): Draft | undefined {
  const above = countLeading(drafts, (draft) => draft.firstLine <= line.index);
  return cheapest(present(drafts[above - 1], drafts[above]), (draft) => linesFrom(draft, line));
}
