import type { Doubt } from "../../domain/intake/finding";
import type { PassField, WalletPass } from "../../domain/tickets/wallet-pass";
import { dateOf, type IsoDate, timeOf } from "../../domain/time/dates";
import { LIMITS } from "../limits";
import { localTime } from "../local-time";
import { asLine } from "../spelling";
import { datesIn, hoursIn } from "../text/short-text";
import { type Meaning, meaningsIn } from "../text/vocabulary/meanings-in";
import { parseWrittenTime } from "../written-time";

export interface MeaningfulField extends PassField {
  meanings: Meaning[];
  isOnBack: boolean;
}

export interface Moment {
  date?: IsoDate;
  time?: string;
  /** The end of a range that begins at `time`. */
  until?: string;
  zone?: string;
  doubts: Doubt[];
}

const VAGUE: Meaning[] = ["date", "time", "station"];
// Dashes, dots and notes stand where a gate or a seat is not known yet.
const UNKNOWN_VALUE = /^([-–—.*?_ ]*|n\/a|tb[acd])$/i;
const LABELLED_LINE = /^([^:\d]{2,25}): +(\S.{0,60})\r?$/;
const MAX_LISTED_LINES = 20;

/** The label is what the traveler reads. The key helps where the label is missing or says little. */
function meaningsOf({ key, label = "" }: PassField): Meaning[] {
  const labelled = meaningsIn(label);
  if (labelled.some((meaning) => !VAGUE.includes(meaning))) return labelled;
  return [...labelled, ...meaningsIn(key.replace(/([a-z])([A-Z])/g, "$1 $2").replace(/[_.]/g, " "))];
}

/** A field on the back may be a whole list, with a label and a value on each line. */
const listedIn = ({ value }: PassField): PassField[] =>
  value.split("\n", MAX_LISTED_LINES).flatMap((line) => {
    const [, label, listed] = LABELLED_LINE.exec(line) ?? [];
    return listed ? { key: "", label, value: listed } : [];
  });

export function meaningfulFields({ fields }: WalletPass): MeaningfulField[] {
  const listed = fields.back.flatMap(listedIn);
  const back = new Set([...fields.back, ...listed]);
  return [...Object.values(fields).flat(), ...listed]
    .filter(({ value }) => !UNKNOWN_VALUE.test(value))
    .map((field) => ({
      ...field,
      value: field.value.slice(0, LIMITS.fieldLength),
      meanings: meaningsOf(field),
      isOnBack: back.has(field),
    }));
}

/** Those that mean any of `wanted`, in that order, and none of `unwanted`. */
export const fieldsMeaning = (
  fields: MeaningfulField[],
  wanted: Meaning[],
  unwanted: Meaning[] = [],
): MeaningfulField[] =>
  wanted
    .flatMap((meaning) => fields.filter(({ meanings }) => meanings.includes(meaning)))
    .filter(({ meanings }) => !unwanted.some((meaning) => meanings.includes(meaning)));

export const firstValue = (fields: PassField[], shape = /./): string | undefined =>
  fields.map(({ value }) => asLine(value)).find((value) => shape.test(value));

function momentOf({ value, shows, isUtc }: PassField, near: IsoDate, zone: string | undefined): Moment {
  const written = shows && parseWrittenTime(value);
  if (!written) {
    const [reading] = datesIn(value, near);
    return { date: reading?.date, ...hoursIn(value), doubts: reading?.doubts ?? [] };
  }
  const local = localTime(isUtc ? written : { wall: written.wall }, zone, { trustsInstant: true });
  const time = shows === "date" ? undefined : timeOf(local.wall);
  return { date: dateOf(local.wall), time, zone: local.zone, doubts: local.doubt ? [local.doubt] : [] };
}

/** The first date and the first time in some fields, since passes often give each a field of its own. */
export function momentIn(fields: PassField[], near: IsoDate, zone: string | undefined): Moment {
  const moments = fields.map((field) => momentOf(field, near, zone));
  const timed = moments.find(({ time }) => time);
  const dated = timed?.date ? timed : moments.find(({ date }) => date);
  return {
    date: dated?.date,
    time: timed?.time,
    until: timed?.until,
    zone: timed?.zone ?? zone,
    doubts: dated?.doubts ?? [],
  };
}

export const passText = ({ organization, description, fields }: WalletPass): string =>
  [
    organization,
    description,
    ...Object.values(fields).flatMap((row) =>
      row.map(({ label, value }) => (label ? `${label.replace(/:$/, "")}: ${value}` : value)),
    ),
  ]
    .map((line) => line.slice(0, LIMITS.fieldLength))
    .join("\n");
