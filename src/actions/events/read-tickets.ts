import { type EventForm, eventForm } from "../../domain/events/event-form";
import { zoneOnTrip } from "../../domain/events/whereabouts";
import { bookedEvent, bookingOf } from "../../domain/intake/booked-event";
import { isSameEvent } from "../../domain/intake/match-events";
import type { Attachment } from "../../domain/records/attachment";
import type { TripRecord } from "../../domain/records/library";
import type { Attacher } from "../documents/stage-attachment";
import { readAttached } from "../intake/read-sources";

interface Editing {
  record: TripRecord;
  eventId?: string;
  money: Parameters<typeof eventForm>[1];
}

/** The bookings in tickets that were just attached in an event's editor, less those that are other events. */
export async function readTickets(
  app: Attacher,
  attached: Attachment[],
  { record, eventId, money }: Editing,
): Promise<EventForm[]> {
  const others = record.events.filter(({ id }) => id !== eventId).map(bookingOf);
  // Nobody asked for this reading, so its failure is not worth an interruption.
  const sources = await readAttached(app, attached).catch(() => []);
  return sources
    .flatMap(({ bookings }) => bookings.map(({ finding }) => finding))
    .filter((finding) => !finding.cancelled && !others.some((other) => isSameEvent(finding, other)))
    .map((finding) => bookedEvent(finding, finding.startZone ?? zoneOnTrip(record, finding.start)))
    .map((booked) => eventForm(booked, money));
}
