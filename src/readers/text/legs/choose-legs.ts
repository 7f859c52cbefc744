import type { Reading } from "../draft";
import { countLeading } from "../lists";
import { positionOf } from "../page";
import { flightCandidates } from "./flight-candidates";
import { groundCandidates } from "./ground-candidates";
import type { Leg } from "./leg";
import { timePairs } from "./scoring";

interface Choice {
  leg: Leg;
  total: number;
  before?: Choice;
}

/** The readings that explain the page best together, with no stretch of it used twice (weighted interval scheduling). */
export function chooseLegs(reading: Reading): Leg[] {
  const pairs = timePairs(reading);
  const candidates = flightCandidates(reading, pairs)
    .concat(groundCandidates(reading, pairs))
    .sort((a, b) => positionOf(a.last) - positionOf(b.last));
  // Each choice is the best for the page up to its leg's end, and better than all before it.
  const choices: Choice[] = [];
  for (const leg of candidates) {
    const before =
      choices[countLeading(choices, (choice) => positionOf(choice.leg.last) < positionOf(leg.first)) - 1];
    const total = leg.score + (before?.total ?? 0);
    if (total > (choices.at(-1)?.total ?? 0)) choices.push({ leg, total, before });
  }
  const legs: Leg[] = [];
  for (let choice = choices.pop(); choice; choice = choice.before) legs.push(choice.leg);
  return legs.reverse();
}
