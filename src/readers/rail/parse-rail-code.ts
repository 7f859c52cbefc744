import type { IsoDate } from "../../domain/time/dates";
import { tryParse } from "../../domain/try-parse";
import { LIMITS } from "../limits";
import { readElementList, readFrenchRegional, readFrenchTicket } from "./element-list-codes";
import type { RailTicket } from "./rail-ticket";
import { readSmallStructured } from "./small-structured-code";
import { readUic918, readUicDynamic } from "./uic-envelopes";

const FORMATS = [
  readUic918,
  readUicDynamic,
  readSmallStructured,
  readElementList,
  readFrenchRegional,
  readFrenchTicket,
];

/** Nothing when the bytes are in no rail format that we know. Signatures are not checked. */
export function parseRailCode(code: Uint8Array, today: IsoDate): RailTicket | undefined {
  if (code.length > LIMITS.codeBytes) return undefined;
  return FORMATS.map((readFormat) => tryParse(() => readFormat(code, today))).find(Boolean);
}
