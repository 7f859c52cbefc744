import type { Doubt } from "../../../domain/intake/finding";
import { present } from "../lists";
import { linesBetween, type Page, type ServiceToken, type TimeToken, tokensAround } from "../page";
import type { Leg } from "./leg";

const NUMBER_REACH = { count: 2, lines: 2 };
const OTHER_NUMBER: Doubt = {
  about: "number",
  reason:
    "Another flight number is printed beside this one, so it may be misread or a flight may be missing.",
};
const NO_TIME: Doubt = {
  about: "time",
  reason: "No time was found for this leg, though the others have theirs.",
};
const OTHER_TIME: Doubt = {
  about: "time",
  reason: "Several times are printed together, so which is the departure is a guess.",
};

/** A number or a time that stands among a leg's own, and that nothing accounts for, may be the right one. */
export function leftoverDoubts(legs: Leg[], { services, lines }: Page): (leg: Leg) => Doubt[] {
  const flown = new Set(legs.map(({ departs, service }) => departs && service?.numbers.flight));
  const kept = new Set(legs.flatMap(({ departs, arrives }) => [departs?.minutes, arrives?.minutes]));
  const hasTimedLeg = legs.some(({ departs }) => departs);
  const isOtherNumber = ({ isSure, numbers }: ServiceToken) =>
    isSure && numbers.flight && !flown.has(numbers.flight);
  return ({ mode, service, departs, first, last }) => {
    if (!departs) return present(hasTimedLeg && NO_TIME);
    const isOtherTime = ({ role, notation, minutes }: TimeToken) =>
      !role && notation === departs.notation && !kept.has(minutes);
    const isLabelled =
      departs.role === "departure" && (!departs.isRoleFromAbove || departs.line.cells.length > 1);
    const ownLines =
      mode === "flight" ? linesBetween(lines, first.line.index, last.line.index) : [departs.line];
    return present(
      mode === "flight" &&
        service &&
        tokensAround(services, service, NUMBER_REACH).some(isOtherNumber) &&
        OTHER_NUMBER,
      !isLabelled && ownLines.some(({ times }) => times.some(isOtherTime)) && OTHER_TIME,
    );
  };
}
