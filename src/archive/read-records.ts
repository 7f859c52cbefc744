import { type } from "arktype";
import { CarriedSettings } from "../domain/backup/contents";
import { parseLink } from "../domain/documents/link";
import { endInstant, startInstant } from "../domain/events/span";
import { Alert } from "../domain/records/alert";
import { Attachment } from "../domain/records/attachment";
import { TripEvent } from "../domain/records/event";
import { Expense } from "../domain/records/expense";
import { PersonalDocument } from "../domain/records/personal-document";
import { Trip } from "../domain/records/trip";
import { alertForm, attachmentForm, eventForm, tripForm, type Written, withoutNulls } from "./written-forms";

/** Checks a record against its schema, and drops the fields that the schema does not know. */
function checker<Checked>(schema: {
  infer: Checked;
  onDeepUndeclaredKey(how: "delete"): (data: unknown) => unknown;
}) {
  const check = schema.onDeepUndeclaredKey("delete");
  return (written: unknown): Checked => {
    const result = check(withoutNulls(written));
    if (result instanceof type.errors) throw new Error(result.summary.replace(/\n/g, "; "));
    return result as Checked;
  };
}

const checkTrip = checker(Trip.merge({ "sortIndex?": "number" }));
const checkEvent = checker(TripEvent);
const checkAlert = checker(Alert);
const checkAttachment = checker(Attachment);

export const readExpense = checker(Expense);
export const readPersonalDocument = checker(PersonalDocument);
export const readSettings = checker(CarriedSettings);

export function readTrip(written: Written, now: string) {
  const trip = checkTrip(tripForm(written, now));
  if (trip.endDate < trip.startDate) throw new Error("it ends before it starts");
  return trip;
}

export function readEvent(written: Written, now: string): TripEvent {
  const event = checkEvent(eventForm(written, now));
  // The offsets get a say, so that new zone rules never make a backup invalid.
  const wasInOrder = Date.parse(String(written.endAt)) >= Date.parse(String(written.startAt));
  const hasOffsets = [written.startAt, written.endAt].every((at) => /T.*[+-]\d\d:\d\d$/.test(String(at)));
  if (endInstant(event) < startInstant(event) && !(hasOffsets && wasInOrder))
    throw new Error("it ends before it starts");
  return event;
}

export function readAlert(written: Written): Alert {
  const alert = checkAlert(alertForm(written));
  if (alert.mode === "offset" && alert.offsetMinutes === undefined)
    throw new Error("it has no offsetMinutes");
  return alert;
}

export function readAttachment(written: Written, now: string): Attachment {
  const attachment = checkAttachment(attachmentForm(written, now));
  const { kind, url = "" } = attachment;
  if (kind === "url") return { ...attachment, url: parseLink(url.trim().replace(/ /g, "%20")) };
  if (!attachment.localPath) throw new Error("it has no localPath");
  return attachment;
}
