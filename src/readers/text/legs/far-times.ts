import type { Page } from "../page";
import type { Role } from "../vocabulary/language";
import type { Leg } from "./leg";

/** A text with one flight may print its times far from its number. They count, as a guess, if no others are labelled so. */
export function withFarTimes(legs: Leg[], { times }: Page): Leg[] {
  const onlyTimeOf = (role: Role) => {
    const [time, ...others] = times.filter((other) => other.role === role);
    return others.every(({ minutes }) => minutes === time?.minutes) ? time : undefined;
  };
  const departs = onlyTimeOf("departure");
  const numbers = new Set(legs.map(({ service }) => service?.numbers.flight));
  if (!departs || numbers.size !== 1 || legs.some((leg) => leg.departs)) return legs;
  return legs.map((leg) => ({ ...leg, departs, arrives: onlyTimeOf("arrival"), score: 0 }));
}
