import { mapInTurns } from "../../../domain/intake/in-turns";
import type { Reading } from "../draft";
import { cheapest, countLeading } from "../lists";
import { positionOf } from "../page";
import { flightCandidates } from "./flight-candidates";
import { groundCandidates } from "./ground-candidates";
import { type Leg, shapeOf } from "./leg";
import { timePairs } from "./scoring";

/** The best reading of the page up to the end of a leg. */
interface Choice {
  leg: Leg;
  total: number;
  before?: Choice;
}

/** For a leg that is like the one before it: a document prints them all alike, and one starts where another ends. */
const POINTS = { sameOrder: 1.5, sameLines: 2.5, followsOn: 1, reused: -3 };
const ANY = "";

/** The kinds of leg that this one is of, and what each would gain by following another of its kind. */
function kindsOf(leg: Leg, stop = ""): { kind: string; points: number }[] {
  const { order, lines } = shapeOf(leg);
  // Half legs gain nothing, or every leg would be read as two of them.
  const isWhole = leg.arrives && (leg.service || leg.mode !== "flight");
  const likenesses = isWhole
    ? [
        { kind: order, points: POINTS.sameOrder },
        { kind: lines, points: POINTS.sameLines },
      ]
    : [];
  return [
    { kind: ANY, points: 0 },
    ...likenesses,
    ...likenesses.map(({ kind, points }) => ({
      kind: `${kind} at ${stop}`,
      points: points + POINTS.followsOn,
    })),
  ];
}

const reusesNumber = (leg: Leg, before: Leg) =>
  leg.service &&
  before.arrives &&
  leg.service.numbers[leg.mode] === before.service?.numbers[leg.mode] &&
  leg.from?.name !== before.from?.name;

/** Times that are printed again must not be given to the next leg's number. */
function repeatsUnderOtherNumber(leg: Leg, before: Leg): boolean {
  if (!leg.arrives || !leg.service || !before.service) return false;
  const hasSameTimes =
    leg.departs?.minutes === before.departs?.minutes && leg.arrives.minutes === before.arrives?.minutes;

  return leg.service.numbers[leg.mode] !== before.service.numbers[leg.mode] && hasSameTimes;
}

/** The readings that explain the page best together, with no stretch of it used twice (weighted interval scheduling). */
export async function chooseLegs(reading: Reading): Promise<Leg[]> {
  const pairs = timePairs(reading);
  const candidates = (await flightCandidates(reading, pairs))
    .concat(await groundCandidates(reading, pairs))
    .sort((a, b) => positionOf(a.last) - positionOf(b.last));
  // By the kind of their last leg, the choices that beat all that end earlier.
  const leaders = new Map<string, Choice[]>();
  await mapInTurns(candidates, "candidates", (leg) => {
    const options = kindsOf(leg, leg.from?.name).map(({ kind, points }): Choice => {
      const choices = leaders.get(kind) ?? [];
      const before =
        choices[countLeading(choices, (choice) => positionOf(choice.leg.last) < positionOf(leg.first)) - 1];
      return {
        leg,
        before,
        total:
          leg.score +
          (before
            ? before.total +
              points +
              (reusesNumber(leg, before.leg) || repeatsUnderOtherNumber(leg, before.leg) ? POINTS.reused : 0)
            : 0),
      };
    });
    const choice = cheapest(options, ({ total }) => -total) as Choice;
    for (const { kind } of kindsOf(leg, leg.to?.name)) {
      const choices = leaders.get(kind) ?? [];
      if (choice.total > (choices.at(-1)?.total ?? 0)) choices.push(choice);
      leaders.set(kind, choices);
    }
  });
  const legs: Leg[] = [];
  for (let choice = leaders.get(ANY)?.pop(); choice; choice = choice.before) legs.push(choice.leg);
  return legs.reverse();
}
