import { lazy } from "../../../domain/lazy";
import { flightNumber, singleSpaced } from "../../spelling";
import { cellAt, cellInColumn, textOf } from "../layout/rows";
import { type Line, MODES, type Mode, type ServiceToken } from "../page";
import { PhraseIndex } from "../phrase-index";
import { AIRLINES } from "../vocabulary/airlines";
import { TRAIN_KINDS } from "../vocabulary/brands";
import type { Meaning } from "../vocabulary/language";
import { type Label, means } from "../vocabulary/lexicon";
import { entriesOf, isCapitalised, keysOf, type Span } from "../words";
import { claim, inLineOrder, STRUCK } from "./claim";
import { isSmallWord, labelsLeadingTo, labelsOn } from "./labels";

type Carrier = { airline: string } | "train";

const NUMBER_END = "(?![\\dA-Za-z]|[.,:/-]\\d)";
/** The airline and the number may each have a column, before that of the date. */
const COLUMN_GAP = ` {4,12}(?=\\d{2,4} +(?:[A-Z] +)?${STRUCK})`;
/** A booking class may stand between the number and its date, as in a reservation system's "AA 100Y 12MAY". */
const CODE_AND_NUMBER = new RegExp(
  `(?<![A-Za-z\\d])([A-Z][A-Z\\d]|\\d[A-Z])\\)?( {0,3}|\\t| ?- ?|${COLUMN_GAP})(\\d{1,4})(?:[A-Z](?= +${STRUCK}))?${NUMBER_END}`,
  "g",
);
const NUMBER = new RegExp(`(?<![A-Za-z\\d]|\\d[.,:])(?:[A-Z]{1,3} ?)?\\d{1,6}${NUMBER_END}`, "g");
/** Aircraft, a reservation's status, and carbon dioxide. */
const LOOKALIKE = /^(A3[0-8]\d|A22\d|B7[0-8]\d|E1[79]\d|E29\d|Q400|(HK|HL|KK|SS|DK|HX|UN|RR)\d|CO2)$/;
/** easyJet prints these on its passes too, and airports show them. */
const ICAO_STYLE = /^(EZY|EJU|EZS)/;
/** "Flight 2 of 4" counts the legs. */
const OUT_OF = /^ (of|von|de|sur|di) \d/;
const OTHER_NUMBERS: Meaning[] = [
  "reference",
  "carrierReference",
  "otherNumber",
  "gate",
  "seat",
  "terminal",
  "platform",
  "coach",
];

const carriers = lazy(() => {
  const index = new PhraseIndex<Carrier>();
  for (const kind of entriesOf(TRAIN_KINDS)) index.add(keysOf(kind), "train");
  for (const [airline, names] of Object.entries(AIRLINES)) {
    for (const name of entriesOf(names)) index.add(keysOf(name), { airline });
  }
  return index;
});

/** The airlines that a line names. */
export const airlinesIn = (line: Line): (Span & { airline: string })[] =>
  carriers()
    .find(line.text, line.words)
    .flatMap(({ start, end, values: [carrier] }) => {
      // ANA is an airline, and Ana a traveler.
      const isName = /^(?![A-Z][a-z]{2}$).*([A-Z]|[^ -~])/.test(line.text.slice(start, end));
      const isOtherName =
        /^ (States|Kingdom|Arab|Express)/i.test(line.text.slice(end)) || line.text.charAt(start - 1) === "/";
      return typeof carrier === "object" && isName && !isOtherName ? { start, end, ...carrier } : [];
    });

const trainKindsIn = (line: Line): Span[] =>
  carriers()
    .find(line.text, line.words)
    .filter(({ values }) => values.includes("train"));

const modeOf = (label?: Label) => MODES.find((mode) => means(label, mode));

/** The label before a number or, when the number fills its cell, above it. */
function labelOf(line: Line, span: Span, above?: Line): Label | undefined {
  const before = labelsLeadingTo(line, span).find((label) => !isSmallWord(label));
  const cell = cellAt(line, span);
  const heading =
    above &&
    /^#? ?$/.test(line.text.slice(cell.start, span.start)) &&
    cell.end === span.end &&
    cellInColumn(above, cell);
  if (before || !heading || heading.words.length > 3 || /\d/.test(textOf(above, heading))) return before;
  return labelsOn(above, heading).find((label) => !isSmallWord(label));
}

const isCodeshare = (line: Line, span: Span) =>
  line.labels.some((label) => means(label, "operatedBy") && label.end <= span.start) &&
  line.times.length === 0 &&
  !means(labelOf(line, span), "flight");

/** In "LH400 / UA8841", the second is a codeshare, or a later leg that is set out further down. */
const continuesList = ({ line, start }: ServiceToken, before?: ServiceToken) =>
  before && /^ ?[/,+&(] ?$/.test(line.text.slice(before.end, start));

/** In capitals, small words look like airlines: "UP TO 50", "HALLS 1 ET 2". */
const isWordOfPhrase = (line: Line, { start, end }: Span) =>
  line.labels.some((label) => label.start === start && (isSmallWord(label) || means(label, "from", "to"))) &&
  /[A-Z\d] $/.test(line.unread.slice(0, start)) &&
  (line.dates.length === 0 || /^ [A-Z]{4}/.test(line.unread.slice(end))) &&
  !airlinesIn(line).some((airline) => airline.end === start - 1);

/** LH 717, which may also be a train: IC 148. */
const claimCoded = (line: Line, above?: Line): ServiceToken[] =>
  claim(line, CODE_AND_NUMBER, ([code = "", gap, digits = ""], span) => {
    const label = labelOf(line, span, above);
    const mode = modeOf(label);
    const flight = flightNumber(digits, code);
    const isKnown = code in AIRLINES;
    if (!flight || (mode && mode !== "flight") || means(labelOf(line, span), ...OTHER_NUMBERS))
      return undefined;
    if (mode) return { numbers: { flight }, isSure: true };
    // "B12" is likelier a gate than flight 2 of an airline that we do not know.
    const isPlainlyWritten = !/-|\t/.test(gap ?? "") && (!/\d/.test(code) || /^\d{3}/.test(digits));
    if ((!gap && LOOKALIKE.test(code + digits)) || (!isKnown && !isPlainlyWritten)) return undefined;
    if (gap && isWordOfPhrase(line, span)) return undefined;
    const isTrainToo = trainKindsIn(line).some((kind) => kind.start === span.start);
    const numbers = isTrainToo ? { flight, train: `${code} ${digits}` } : { flight };
    return { numbers, isSure: isKnown || isTrainToo };
  });

/** TGV 6687, Delta 1234, Bus 830. */
function claimWorded(line: Line, above?: Line): ServiceToken[] {
  const names = lazy(() => ({ trains: trainKindsIn(line), airlines: airlinesIn(line) }));
  return claim(line, NUMBER, (_, span) => {
    const written = textOf(line, span);
    const digits = written.replace(/\D/g, "");
    const digitsAt = span.end - digits.length;
    const leadsToDigits = (name: Span) =>
      name.end <= digitsAt && /^\s{0,12}(?:# ?|[nN][°or]\.? ?)?$/.test(line.text.slice(name.end, digitsAt));
    const service = (mode: Mode, number: string | undefined, start = span.start) =>
      number ? { start, numbers: { [mode]: number }, isSure: true } : undefined;
    const mode = line.text.charAt(span.end) === "便" ? "flight" : modeOf(labelOf(line, span, above));
    const kind = names().trains.find(leadsToDigits);
    if (kind && mode !== "bus" && mode !== "flight") {
      const isLoneLetter = kind.end - kind.start === 1;
      if (isLoneLetter && !(isCapitalised(textOf(line, kind)) && digitsAt - kind.end <= 1)) return undefined;
      return service("train", singleSpaced(line.text.slice(kind.start, span.end)), kind.start);
    }
    const carrier = names().airlines.find(leadsToDigits);
    const isCount =
      written.length === 1 && !(carrier?.end === span.start - 1 && cellAt(line, span).end === span.end);
    if (isCount || OUT_OF.test(line.text.slice(span.end))) return undefined;
    if (carrier)
      return service(
        "flight",
        flightNumber(ICAO_STYLE.test(written) ? written : digits, carrier.airline),
        carrier.start,
      );
    return mode && service(mode, mode === "flight" ? flightNumber(written, line.airline) : written);
  });
}

export const claimServices = (line: Line, above?: Line): ServiceToken[] =>
  inLineOrder([...claimCoded(line, above), ...claimWorded(line, above)])
    .filter((service, index, all) => !continuesList(service, all[index - 1]))
    .map((service) => (isCodeshare(line, service) ? { ...service, isSure: false } : service));
