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
