import type { Airport } from "../../../domain/places/airports";
import { cellAt, cellInColumn } from "../layout/rows";
import { cheapest } from "../lists";
import {
  type AirportToken,
  inSameCell,
  inSameColumn,
  type Line,
  linesApart,
  linesBetween,
  tokensAround,
} from "../page";
import { distinctiveKeys, servesSameCity } from "../places/airport-index";
import { isCapitalised } from "../words";
import { airportMentionsOn, type Mention, STRENGTH } from "./airport-mentions";
import { STRUCK } from "./claim";

const NEARBY = { count: 8, lines: 3 };
const OWN_NAME_REACH = { words: 6, lines: 2 };
const AIRPORT_WORD = /^ (airport|international|intl)\b/i;
const SHORT_WORD = 3;

/** The airport of a city whose own name comes next to the city's, or under it. */
function byOwnName(city: Mention, lines: Line[]): Airport | undefined {
  const cell = cellAt(city.line, city);
  const below = linesBetween(lines, city.line.index + 1, city.line.index + OWN_NAME_REACH.lines);
  const words = [
    city.line.words.filter((word) => word.start >= city.end),
    cell.words.filter((word) => word.end <= city.start).reverse(),
    ...below.map((line) => cellInColumn(line, cell)?.words ?? []),
  ].flatMap((side) => side.slice(0, OWN_NAME_REACH.words));
  return cheapest(city.airports, (airport) => {
    const keys = distinctiveKeys(airport).filter((key) => key.length > SHORT_WORD);
    // "Istanbul Airport" is the one that has no other name.
    if (
      keys.length === 0 &&
      airport === city.airports[0] &&
      AIRPORT_WORD.test(city.line.text.slice(city.end)) &&
      city.airports.every((other) => servesSameCity(airport, other))
    )
      return words.length;
    const at = words.findIndex((word) => keys.includes(word.key) && isCapitalised(word.text));
    return at < 0 ? Infinity : at;
  });
}

const textBetween = (a: AirportToken, b: AirportToken) =>
  a.line.unread.slice(Math.min(a.end, b.end), Math.max(a.start, b.start));

/** No route runs between them, as in "Milan (Bergamo)" and "Newark, NJ/New York, NY (EWR)". */
const areOnePlace = (a: AirportToken, b: AirportToken) =>
  inSameCell(a, b) && !textBetween(a, b).includes(STRUCK) && !/→| to |[a-z]{4}[.;] /i.test(textBetween(a, b));

function pinsDown(other: Mention, mention: Mention): boolean {
  const [airport] = other.airports;
  if (other === mention || !airport || other.airports.length > 1) return false;
  if (mention.airports.includes(airport) && other.isCode) return true;
  if (!mention.airports.includes(airport) && textBetween(mention, other).includes(" - ")) return false;
  const isCloser = other.isCode ? other.strength > 0 : other.start > mention.start && mention.isCity === true;
  return (
    isCloser && areOnePlace(mention, other) && mention.airports.some((own) => servesSameCity(own, airport))
  );
}

/** Settles which airport a name means by a code or a closer name beside it, which it vouches for in turn. */
function narrow(mention: Mention, all: Mention[], lines: Line[]): void {
  const beside = cheapest(tokensAround(all, mention, NEARBY), (other) => {
    if (!pinsDown(other, mention)) return Infinity;
    if (inSameCell(mention, other)) return -1 / (1 + textBetween(mention, other).length);
    return linesApart(mention, other) + Number(!inSameColumn(mention, other));
  });
  const named =
    mention.isCity === true && !(beside && inSameCell(mention, beside)) && byOwnName(mention, lines);
  if (named) {
    mention.airports = [named];
    mention.strength = STRENGTH.certain;
  }
  if (!beside || (named && named !== beside.airports[0])) return;
  mention.airports = beside.airports;
  beside.strength = STRENGTH.certain;
}

/** "Paris Charles de Gaulle (CDG)" is one token. */
function joinRepeats(mentions: Mention[]): AirportToken[] {
  const tokens: AirportToken[] = [];
  for (const mention of mentions) {
    const last = tokens.at(-1);
    if (last && last.airports[0] === mention.airports[0] && areOnePlace(last, mention)) {
      last.end = mention.end;
      last.isCode ||= mention.isCode;
      last.strength = Math.max(last.strength, mention.strength);
      if (mention.airports.length === 1) last.airports = mention.airports;
    } else {
      tokens.push(mention);
    }
  }
  return tokens;
}

/** Airports by code, name or city, in reading order. */
export function findAirports(lines: Line[]): AirportToken[] {
  const all = lines.flatMap(airportMentionsOn);
  for (const mention of all) if (!mention.isCode) narrow(mention, all, lines);
  const mentions = all.filter(({ strength }) => strength > 0);
  const settled = new Set(
    mentions.flatMap(({ airports, strength }) =>
      airports.length === 1 && strength > STRENGTH.faint ? airports : [],
    ),
  );
  for (const mention of mentions) {
    const namedElsewhere = mention.airports.filter((airport) => settled.has(airport));
    if (namedElsewhere.length > 0) mention.airports = namedElsewhere;
  }
  return joinRepeats(mentions);
}
