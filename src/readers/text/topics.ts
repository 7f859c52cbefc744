import { sum } from "es-toolkit/math/sum";
import { cheapest } from "./lists";
import type { Line } from "./page";
import { STRENGTH } from "./tokens/airport-mentions";
import { mentions } from "./tokens/labels";
import type { Meaning } from "./vocabulary/language";
import { means } from "./vocabulary/lexicon";

const SIGNS = {
  flight: ["flight", "aviation"],
  train: ["train", "railway", "platform"],
  bus: ["bus"],
  ferry: ["ferry"],
  hotel: ["hotel", "lodging", "nights", "checkOut"],
  car: ["car", "pickUp", "dropOff"],
  restaurant: ["restaurant"],
  event: ["event", "admission", "hall", "doors", "row"],
} satisfies Record<string, Meaning[]>;

type Topic = keyof typeof SIGNS;
export const TOPICS = Object.keys(SIGNS) as Topic[];

/** Which of some topics the text around a line speaks of most. Nothing when it speaks of none. */
export type TopicFinder = <T extends Topic>(line: Line, among: readonly T[]) => T | undefined;

/** What is left of a word's weight one line further on. */
const FADE = 0.8;
/** The share of its weight that a word has anywhere in the document. */
const BACKGROUND = 0.05;
/** Small print mentions everything. */
const PROSE_WEIGHT = 0.3;
/** Trains, buses and hire cars go to airports too. */
const AIRPORT_WEIGHT = 0.4;

function weightOn(line: Line, topic: Topic, countsCodes: boolean): number {
  if (mentions(line, "directions")) return 0;
  const words = line.labels
    .filter((label) => means(label, ...SIGNS[topic]))
    // "Quai de Bercy" and "track your order" are no platforms.
    .filter((label) => !means(label, "platform") || !/^ [a-z]{2}/.test(line.text.slice(label.end)))
    .reduce(
      (total, label) => total + (topic === "flight" && means(label, "station") ? AIRPORT_WEIGHT : 1),
      0,
    );
  const numbers = line.services.filter(({ numbers, isSure }) => isSure && topic in numbers).length;
  const codes =
    topic === "flight" && countsCodes
      ? line.airports.filter((airport) => airport.isCode && airport.strength > STRENGTH.large).length
      : 0;
  return (words + numbers + codes) * (line.isProse ? PROSE_WEIGHT : 1);
}

function spread(weights: number[]): number[] {
  const fading = (list: number[]) => {
    let carried = 0;
    return list.map((weight) => {
      carried = carried * FADE + weight;
      return carried;
    });
  };
  const fromBelow = fading([...weights].reverse()).reverse();
  const background = BACKGROUND * sum(weights);
  return fading(weights).map((fromAbove, index) => fromAbove + (fromBelow[index] ?? 0) + background);
}

export function topicsOf(lines: Line[]): TopicFinder {
  const countOf = (signs: Meaning[]) => lines.filter((line) => mentions(line, ...signs)).length;
  // Stations and ports have codes of three letters too, and most are also some airport's.
  const countsCodes =
    countOf(SIGNS.flight) >= countOf([...SIGNS.train, "bus", "ferry", "coach"]) ||
    lines.some(({ services }) => services.some(({ isSure, numbers }) => isSure && numbers.flight));
  const weights = new Map(
    TOPICS.map((topic) => [topic, spread(lines.map((line) => weightOn(line, topic, countsCodes)))]),
  );
  return (line, among) => cheapest(among, (topic) => -(weights.get(topic)?.[line.index] ?? 0) || Infinity);
}
