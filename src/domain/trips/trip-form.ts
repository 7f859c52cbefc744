import { type } from "arktype";
import { filled, formRules, NOT_A_DATE, tooLong } from "../form-rules";
import { MAX_NOTE_LENGTH } from "../records/fields";
import { MAX_DESTINATION_LENGTH, type Trip } from "../records/trip";
import { isIsoDate } from "../time/dates";
import { isKnownZone } from "../time/zones";

export const TripForm = type({
  destination: "string",
  startDate: "string",
  endDate: "string",
  homeTimeZone: "string",
  note: "string",
}).narrow(
  formRules(({ destination, startDate, endDate, homeTimeZone, note }) => ({
    destination: filled(destination) ? tooLong(destination, MAX_DESTINATION_LENGTH) : "Enter a destination",
    startDate: !isIsoDate(startDate) && NOT_A_DATE,
    endDate: isIsoDate(endDate)
      ? isIsoDate(startDate) && endDate < startDate && "End date must be on or after the start date"
      : NOT_A_DATE,
    homeTimeZone: !isKnownZone(homeTimeZone) && "Choose a time zone",
    note: tooLong(note, MAX_NOTE_LENGTH),
  })),
);
export type TripForm = typeof TripForm.infer;

export type TripDetails = Pick<Trip, keyof TripForm>;

export const tripForm = (trip: Partial<TripDetails> & Pick<Trip, "homeTimeZone">): TripForm => ({
  destination: trip.destination ?? "",
  startDate: trip.startDate ?? "",
  endDate: trip.endDate ?? "",
  homeTimeZone: trip.homeTimeZone,
  note: trip.note ?? "",
});

export const tripDetails = (form: TripForm): TripDetails => ({
  ...form,
  destination: form.destination.trim(),
  note: filled(form.note),
});
