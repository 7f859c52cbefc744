import { isJourney } from "../../../domain/events/category";
import { type Draft, linesFrom, nearestDraft } from "../draft";
import { countLeading } from "../lists";
import { CARRIER_RANK, isLabelledReference, LOCATOR, NEAR_LABEL_RANK, type Reference } from "./references";

/** Outranks any label, since an airline takes nothing else at check-in. */
const LOCATOR_RANK = 3;
const AIRLINE_CODE = /^(?!\d{7})\w{5,8}$/;

/** One ticket covers a train and the bus that it connects with. */
const sellerOf = ({ finding }: Draft) =>
  isJourney(finding) && finding.type !== "flight" ? "train" : finding.type;

/** The best-ranked references for a draft's seller. In an agency's itinerary, the hotel's number stands by the hotel. */
function referencesFor(draft: Draft, drafts: Draft[], references: Reference[]): Reference[] {
  const { finding } = draft;
  const own = references.filter(
    ({ line, rank }) =>
      (rank === CARRIER_RANK ? "flight" : sellerOf(nearestDraft(drafts, line) ?? draft)) === sellerOf(draft),
  );
  const eligible = own.length > 0 ? own : references;
  const isLocator = (code: string) =>
    isJourney(finding) && LOCATOR.test(code) && (finding.type === "flight" || /\D/.test(code));
  const rankOf = ({ code, rank }: Reference) => rank + (isLocator(code) ? LOCATOR_RANK : 0);
  const top = eligible.reduce((highest, reference) => Math.max(highest, rankOf(reference)), 0);
  return eligible.filter((reference) => rankOf(reference) === top);
}

/** The booking reference of each draft. The drafts are in the order of the page. */
export function referencesOf(drafts: Draft[], all: Reference[]): Draft["reference"][] {
  const isOnlyCode = all.every(({ code }) => code === all[0]?.code);
  const labelled = all.filter(isLabelledReference);
  // A flight needs its locator, even where only the agency's number has a clear label.
  const lacksLocator =
    drafts.every(({ finding }) => finding.type === "flight") &&
    !labelled.some(({ code }) => AIRLINE_CODE.test(code));
  const strays = all.filter(({ rank }) => rank === NEAR_LABEL_RANK);
  const references = isOnlyCode ? all : lacksLocator && strays.length > 0 ? strays.slice(0, 1) : labelled;
  // A trip with several airlines has several locators, and one of them was not placed.
  const hasStrayLocator = strays.some(({ code }) => LOCATOR.test(code));
  const bySeller = new Map<string, { best: Reference[]; comeFirst: boolean }>();
  return drafts.map((draft) => {
    const best = bySeller.get(sellerOf(draft))?.best ?? referencesFor(draft, drafts, references);
    // Where each leg has its own, they all stand on the same side of their legs as the first does.
    const comeFirst =
      bySeller.get(sellerOf(draft))?.comeFirst ?? (best[0]?.line.index ?? 0) <= draft.firstLine;
    bySeller.set(sellerOf(draft), { best, comeFirst });
    const own = comeFirst
      ? best[countLeading(best, ({ line }) => line.index <= draft.lastLine) - 1]
      : best[countLeading(best, ({ line }) => line.index < draft.firstLine)];
    const reference = own ?? best.at(-1);
    if (!reference) return undefined;
    const isGuess = !isLabelledReference(reference) || (hasStrayLocator && draft.finding.type === "flight");
    return { code: reference.code, isGuess, linesAway: linesFrom(draft, reference.line) };
  });
}
