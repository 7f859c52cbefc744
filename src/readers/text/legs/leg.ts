import type { Airport } from "../../../domain/places/airports";
import {
  type Mode,
  type PlaceToken,
  positionOf,
  type ServiceToken,
  type TimeToken,
  type Token,
} from "../page";

export interface Stop {
  token: PlaceToken;
  name: string;
  airport?: Airport;
  /** The text may as well mean another airport. */
  isGuess?: boolean;
}

export interface Times {
  departs?: TimeToken;
  arrives?: TimeToken;
}

/** A stretch of the page. */
export interface Extent {
  first: Token;
  last: Token;
}

/** One way to read some tokens as a leg. No other leg may share its extent. */
export interface Leg extends Times, Extent {
  mode: Mode;
  service?: ServiceToken;
  from?: Stop;
  to?: Stop;
  /** Above zero when it is likelier a leg than not. */
  score: number;
}

export function extentOf(anchor: Token, ...others: (Token | undefined)[]): Extent {
  const extent = { first: anchor, last: anchor };
  for (const token of others) {
    if (token && positionOf(token) < positionOf(extent.first)) extent.first = token;
    if (token && positionOf(token) > positionOf(extent.last)) extent.last = token;
  }
  return extent;
}

const PARTS = ["service", "from", "departs", "to", "arrives"] as const;

/** How a leg is printed: the order of its parts, and that order with the line of each. */
export function shapeOf(leg: Leg): { order: string; lines: string } {
  const parts = PARTS.flatMap((name) => {
    const part = leg[name];
    return part ? { name, token: "token" in part ? part.token : part } : [];
  }).sort((a, b) => positionOf(a.token) - positionOf(b.token));
  return {
    order: parts.map(({ name }) => name).join(),
    lines: parts.map(({ name, token }) => name + (token.line.index - leg.first.line.index)).join(),
  };
}
