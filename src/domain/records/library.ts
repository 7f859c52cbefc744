import { type } from "arktype";
import { Refusal } from "../refusal";
import { Alert } from "./alert";
import { Attachment } from "./attachment";
import { TripEvent } from "./event";
import { Expense } from "./expense";
import { PersonalDocument } from "./personal-document";
import type { RateTable } from "./rate-table";
import type { Settings } from "./settings";
import { Trip } from "./trip";

/** A trip with all that belongs to it. It is stored, replaced and deleted as one. */
export const TripRecord = type({
  trip: Trip,
  events: TripEvent.array(),
  attachments: Attachment.array(),
  alerts: Alert.array(),
  expenses: Expense.array(),
});
export type TripRecord = typeof TripRecord.infer;

/** My documents: what belongs to a person and not to a trip. */
export const Vault = type({ documents: PersonalDocument.array(), attachments: Attachment.array() });
export type Vault = typeof Vault.infer;

/** Stands where a trip's id would, for the vault's attachments. */
export const VAULT_ID = "my-documents";

/** Everything that the traveler has stored. Parts that a commit leaves alone keep their identity. */
export interface Library {
  /** In the traveler's manual order. */
  trips: TripRecord[];
  vault: Vault;
  settings: Settings;
  rates?: RateTable;
  /** When a trip or the vault last changed. The store sets it. */
  changedAt?: string;
}

export const emptyTripRecord = (trip: Trip): TripRecord => ({
  trip,
  events: [],
  attachments: [],
  alerts: [],
  expenses: [],
});

export const findTrip = (library: Library, tripId: string): TripRecord | undefined =>
  library.trips.find((record) => record.trip.id === tripId);

export function requireTrip(library: Library, tripId: string): TripRecord {
  const record = findTrip(library, tripId);
  if (!record) throw new Refusal("This trip no longer exists");
  return record;
}

/** The trip, or the vault, that an attachment's `tripId` names. */
export const requireHolder = (library: Library, holderId: string): TripRecord | Vault =>
  holderId === VAULT_ID ? library.vault : requireTrip(library, holderId);

export function requireEvent(record: TripRecord, eventId: string): TripEvent {
  const event = record.events.find(({ id }) => id === eventId);
  if (!event) throw new Refusal("This event no longer exists");
  return event;
}
