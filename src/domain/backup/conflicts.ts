import { upperFirst } from "es-toolkit/string/upperFirst";
import type { Attachment } from "../records/attachment";
import type { TripRecord, Vault } from "../records/library";
import type { PersonalDocument } from "../records/personal-document";
import type { Contents } from "./contents";

export type Choice = "skip" | "keep-both" | "replace";

export interface Loss {
  label: string;
  /** Tells this state of the thing from any other, so that consent to lose it covers no later edit. */
  state: string;
}

/** Something that is both here and in the archive. */
export interface Conflict {
  key: string;
  kind: "trip" | "document" | "settings";
  title: string;
  /** What replacing it would cost. */
  losses: Loss[];
}

/** Something that the traveler made, without the fields that the app keeps up by itself. */
type Item = [key: string, name: string, value: unknown];

const inKeyOrder = (_key: string, value: unknown) =>
  value && typeof value === "object" && !Array.isArray(value)
    ? Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)))
    : value;

const attachmentItem = ({ id, fileName, url, sizeBytes }: Attachment): Item => [
  `attachment:${id}`,
  `the ${url ? "link" : "file"} “${fileName}”`,
  { fileName, url, sizeBytes },
];

function tripItems({ trip, events, attachments, alerts, expenses }: TripRecord): Item[] {
  const titles = new Map(events.map(({ id, title }) => [id, title]));
  return [
    ...attachments.map(attachmentItem),
    ...events.flatMap(({ costAmount, costCurrency, settled, createdAt, updatedAt, ...event }): Item[] => [
      [`event:${event.id}`, `the event “${event.title}”`, event],
      [
        `cost:${event.id}`,
        `the cost of “${event.title}”`,
        costAmount && { costAmount, costCurrency, settled },
      ],
    ]),
    ...expenses.map(
      ({ createdAt, updatedAt, ...expense }): Item => [
        `expense:${expense.id}`,
        `the expense “${expense.title}”`,
        expense,
      ],
    ),
    ...alerts.map(
      ({ id, eventId, offsetMinutes, beforeEnd, absoluteAt }): Item => [
        `alert:${id}`,
        `an alert for “${titles.get(eventId)}”`,
        { offsetMinutes, beforeEnd, absoluteAt },
      ],
    ),
    ["destination", "the destination", trip.destination],
    ["dates", "the dates", [trip.startDate, trip.endDate]],
    ["zone", "the home time zone", trip.homeTimeZone],
    ["note", "the note", trip.note],
    ["cover", "the cover", trip.coverAttachmentId],
    ["budget", "the budget", trip.budget],
    ["favorite", "the star", trip.isFavorite],
  ];
}

const documentItems = (
  { createdAt, updatedAt, scanIds, ...details }: PersonalDocument,
  vault: Vault,
): Item[] => [
  ...vault.attachments.filter(({ id }) => scanIds.includes(id)).map(attachmentItem),
  ["details", "its details", details],
];

function lossesOf(here: Item[], arriving: Item[]): Loss[] {
  const arrivingValues = new Map(arriving.map(([key, , value]) => [key, value]));
  return here.flatMap(([key, name, value]) => {
    const replacement = arrivingValues.get(key);
    const state = JSON.stringify([key, value], inKeyOrder);
    if (!value || state === JSON.stringify([key, replacement], inKeyOrder)) return [];
    return {
      state,
      label: replacement ? `Changes to ${name}` : upperFirst(name),
    };
  });
}

export function findConflicts(library: Contents, arriving: Contents): Conflict[] {
  const trips = new Map(arriving.trips.map((record) => [record.trip.id, record]));
  const documents = new Map(arriving.vault.documents.map((document) => [document.id, document]));
  return [
    ...library.trips.flatMap((here): Conflict[] => {
      const twin = trips.get(here.trip.id);
      if (!twin) return [];
      const losses = lossesOf(tripItems(here), tripItems(twin));
      return [{ key: `trip:${here.trip.id}`, kind: "trip", title: here.trip.destination, losses }];
    }),
    ...library.vault.documents.flatMap((here): Conflict[] => {
      const twin = documents.get(here.id);
      if (!twin) return [];
      const losses = lossesOf(documentItems(here, library.vault), documentItems(twin, arriving.vault));
      return [{ key: `document:${here.id}`, kind: "document", title: here.title, losses }];
    }),
  ];
}

/** Settings are no reason to ask, but replacing takes a backup's too. */
export function settingsConflict(library: Contents, arriving: Contents): Conflict {
  const itemsOf = (settings: Contents["settings"]): Item[] => [
    ["currency", "the home currency", [settings?.homeCurrency]],
    ["offset", "the default alert", [settings?.defaultOffsetMinutes]],
  ];
  const losses = lossesOf(itemsOf(library.settings), itemsOf({ ...library.settings, ...arriving.settings }));
  return { key: "settings", kind: "settings", title: "Settings", losses };
}

/** A conflict whose replacing would now cost more than the traveler was shown. */
export function beyondConsent(conflicts: Conflict[], shown: Conflict[]): Conflict | undefined {
  const statesOf = ({ key, losses }: Conflict) => losses.map(({ state }) => `${key} ${state}`);
  const accepted = new Set(shown.flatMap(statesOf));
  return conflicts.find((conflict) => statesOf(conflict).some((state) => !accepted.has(state)));
}
