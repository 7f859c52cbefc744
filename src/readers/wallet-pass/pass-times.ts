import { categoryOf, type EventCategory, isJourney, isStay } from "../../domain/events/category";
import type { Doubt } from "../../domain/intake/finding";
import type { PassField } from "../../domain/tickets/wallet-pass";
import { dateOf, daysBetween, type IsoDate, timeOf } from "../../domain/time/dates";
import { type LocalTime, localTime } from "../local-time";
import { objectOf, textOf } from "../loose-json";
import type { Facts, Subject } from "../stated-finding";
import { timesIn } from "../text/short-text";
import { type Meaning, meaningsIn } from "../text/vocabulary/meanings-in";
import { parseWrittenTime, type WrittenTime } from "../written-time";
import { fieldsMeaning, type Moment, momentIn, passText } from "./pass-fields";
import type { PassSources } from "./pass-subject";

type Times = Pick<Facts, "start" | "startZone" | "end" | "endZone" | "boarding">;

const ROLES: Partial<Record<EventCategory, [start: Meaning[], end: Meaning[]]>> = {
  hotel: [
    ["checkIn", "arrival", "from"],
    ["checkOut", "departure", "to"],
  ],
  car: [["pickUp"], ["dropOff", "inbound"]],
  event: [
    ["start", "from"],
    ["end", "to"],
  ],
};
const JOURNEY_ROLES: [Meaning[], Meaning[]] = [
  ["departure", "from"],
  ["arrival", "to"],
];
const OTHER_ROLES: Meaning[] = ["issued", "aside", "previous", "closing", "duration", "boarding"];

const REMINDER_DOUBT: Doubt = {
  about: "time",
  reason: "The pass states no start. This is when it asks to be shown, which may be earlier.",
};

const LABEL_DOUBT: Doubt = {
  about: "reading",
  reason: "The pass does not clearly label this date as the day of the journey or visit.",
};

const conflict = (a: string, b: string): Doubt => ({
  about: "conflict",
  reason: `The pass gives both ${a} and ${b}.`,
});

/** Space is short on a pass, so a label often holds a second value. */
const bothHalves = <T extends PassField>(field: T): T[] => [
  field,
  { ...field, label: undefined, shows: undefined, value: field.label ?? "" },
];

function printedMoments({ pass, fields }: PassSources, subject: Subject, near: IsoDate) {
  const [startRoles, endRoles] = ROLES[categoryOf(subject)] ?? JOURNEY_ROLES;
  const roles = [...startRoles, ...endRoles, ...OTHER_ROLES, "doors", "checkIn"];
  const unassigned = fields.filter(({ meanings }) => !meanings.some((meaning) => roles.includes(meaning)));
  // On the front, where every word counts, a date needs no label. The back is full of terms and opening hours.
  const general = [
    ...fieldsMeaning(unassigned, ["date", "time"]),
    ...unassigned.filter(({ isOnBack }) => !isOnBack).flatMap(bothHalves),
  ];
  // A journey's two large fields pair each stop with its time, as the label or as the value.
  const [departure = [], arrival = []] = isJourney(subject) ? pass.fields.primary.map(bothHalves) : [];
  const { startZone, endZone } = subject;
  const named = [...fieldsMeaning(fields, startRoles, OTHER_ROLES).flatMap(bothHalves), ...departure];
  const isUnderstood = ({ label }: PassField) => !label || meaningsIn(label).length > 0;
  const clear = [...named, ...general.filter(isUnderstood), ...fieldsMeaning(fields, ["doors"])];
  const validFrom = fieldsMeaning(fieldsMeaning(fields, ["aside"]), ["from", "start"]);
  const start = momentIn(
    [...clear, ...general.filter(({ isOnBack }) => !isOnBack), ...validFrom],
    near,
    startZone,
  );
  if (start.date && !momentIn(clear, near, startZone).date) start.doubts = [...start.doubts, LABEL_DOUBT];
  // An airline's time with no label is as often boarding as departure.
  if (subject.type === "flight") start.time = momentIn(named, near, startZone).time;
  const end = momentIn(
    [...fieldsMeaning(fields, endRoles, OTHER_ROLES).flatMap(bothHalves), ...arrival],
    start.date ?? near,
    endZone,
  );
  // "Check-out 07:00 - 11:00" lasts until 11:00. So does "07:00 - 11:00" alone, unless that is for checking in.
  end.time = end.until ?? end.time ?? (isStay(subject) ? undefined : start.until);
  return {
    start,
    end,
    boarding: momentIn(fieldsMeaning(fields, ["boarding"]), near, startZone),
  };
}

/** The day of travel from the face, the code or the pass's reminder. Any two that agree need no flag. */
function agreedDate(printed: Moment, { codeLeg }: PassSources, reminder: LocalTime | undefined): Moment {
  const coded = codeLeg && { date: dateOf(codeLeg.start), doubts: codeLeg.doubts ?? [] };
  const { date, doubts } = printed.date
    ? printed
    : (coded ?? { date: reminder && dateOf(reminder.wall), doubts: [] });
  if (!date) return { doubts: [] };
  if (coded && coded.date.slice(4) !== date.slice(4)) return { date, doubts: [conflict(date, coded.date)] };
  const isConfirmed =
    (reminder && Math.abs(daysBetween(reminder.wall, date)) <= 1) ||
    (coded?.date === date && coded.doubts.length === 0);
  return {
    date,
    doubts: doubts.filter(
      ({ about }) => !isConfirmed || !["year", "day-month-order", "reading"].includes(about),
    ),
  };
}

/** `relevant` is when the pass asks Wallet to show it, which promises nothing about what happens then. */
export function passTimes(
  sources: PassSources,
  subject: Subject,
  relevant: WrittenTime | undefined,
  near: IsoDate,
): { times: Times; doubts: (Doubt | undefined)[] } | undefined {
  const { pass, tags, codeLeg } = sources;
  const printedTimes = () => timesIn(passText(pass));
  const local = (written: WrittenTime | undefined, zone?: string) =>
    written && localTime(written, zone, { trustsInstant: true, printedTimes });
  const tagged = (moment: string, zone?: string, ...others: unknown[]) =>
    local(
      parseWrittenTime(textOf(tags[`current${moment}Date`], tags[`original${moment}Date`], ...others)),
      zone,
    );
  const taggedStart = tagged(
    "Departure",
    subject.startZone,
    objectOf(tags.eventStartDateInfo).date,
    tags.eventStartDate,
  );
  const taggedEnd = tagged("Arrival", subject.endZone, tags.eventEndDate);
  const reminder = local(relevant, subject.startZone);
  const printed = printedMoments(sources, subject, near);

  const { date, doubts } = taggedStart
    ? { date: dateOf(taggedStart.wall), doubts: [taggedStart.doubt] }
    : agreedDate(printed.start, sources, reminder);
  if (!date) return undefined;
  const [stated, ...others] = [
    taggedStart && timeOf(taggedStart.wall),
    printed.start.time,
    codeLeg && timeOf(codeLeg.start),
  ].flatMap((time) => time ?? []);
  const rival = others.find((time) => time !== stated);
  // A flight's reminder is set for boarding, and an event that prints only its day lasts that day.
  const mayGuess = !stated && subject.type !== "flight" && (isJourney(subject) || !printed.start.date);
  const guess = mayGuess && reminder?.wall.startsWith(`${date}T`) ? reminder : undefined;
  const wallOn = ({ date: day = date, time }: Partial<Moment>) => (time ? `${day}T${time}` : day);
  const startZone = (taggedStart ?? guess ?? printed.start).zone;
  return {
    times: {
      start: guess?.wall ?? wallOn({ time: stated }),
      startZone,
      end: taggedEnd?.wall ?? (printed.end.date || printed.end.time ? wallOn(printed.end) : codeLeg?.end),
      endZone: (taggedEnd ?? printed.end).zone,
      boarding:
        tagged("Boarding", subject.startZone)?.wall ?? (printed.boarding.time && wallOn(printed.boarding)),
    },
    doubts: [
      ...doubts,
      stated && rival ? conflict(stated, rival) : undefined,
      guess && REMINDER_DOUBT,
      guess?.doubt,
    ],
  };
}
