import { calendarText } from "../../domain/calendar/calendar-text";
import { inTimeOrder } from "../../domain/events/span";
import { createFormat } from "../../domain/format";
import type { TripEvent } from "../../domain/records/event";
import type { TripRecord } from "../../domain/records/library";
import type { Needs } from "../app-context";
import { sendFile } from "../send-file";

/** Hands one event, or else the whole trip, to the system as an .ics file with its alarms. */
export async function addToCalendar(
  { sharing, clock, device }: Needs<"sharing" | "clock" | "device">,
  { trip, events, alerts }: TripRecord,
  event?: TripEvent,
): Promise<void> {
  const content = event ? { events: [event], alerts } : { trip, events: inTimeOrder(events), alerts };
  const text = calendarText(content, clock.now(), createFormat(device.region()));
  const name = `${event?.title || trip.destination}.ics`;
  await sendFile({ sharing }, name, "text/calendar", new TextEncoder().encode(text));
}
