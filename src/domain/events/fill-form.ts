import { dequal } from "dequal";
import { pick } from "es-toolkit/object/pick";
import { isSameName } from "../intake/same-name";
import { type EventForm, endInput, type PlaceInput } from "./event-form";

const isEmpty = (value: EventForm[keyof EventForm]): boolean => {
  if (typeof value !== "object" || Array.isArray(value)) return value === "";
  if ("time" in value) return value.time === "";
  return "text" in value ? value.text === "" : !(value.name || value.code);
};

const placeFits = (typed: PlaceInput, booked: PlaceInput) =>
  isEmpty(typed) || (typed.code ? typed.code === booked.code : isSameName(typed.name, booked.name));

function endFits(...forms: Pick<EventForm, "start" | "end">[]): boolean {
  const [typed, booked] = forms.map((form) => endInput(form)?.date);
  return !typed || !booked || typed === booked;
}

/**
 * What a ticket adds to a form: the empty fields, from the first of its bookings that fits what was entered.
 * `defaults` is how a new event's form began. Its type and date are suggestions, which count as empty.
 */
export function filledFrom(form: EventForm, bookings: EventForm[], defaults?: EventForm): Partial<EventForm> {
  const isDefault = (name: keyof EventForm) => dequal(form[name], defaults?.[name]);
  const booking = bookings.find(
    ({ type, start, end, origin, destination }) =>
      (isDefault("type") || form.type === type) &&
      (isDefault("start") || form.start.date === start.date) &&
      endFits(form, { start, end }) &&
      placeFits(form.origin, origin) &&
      placeFits(form.destination, destination),
  );
  if (!booking) return {};
  const open = (Object.keys(form) as (keyof EventForm)[]).filter(
    (name) => name !== "ticketIds" && (isDefault(name) || isEmpty(form[name])),
  );
  const tells = (name: keyof EventForm) =>
    name === "start" || name === "end"
      ? Boolean(booking[name].date || booking[name].time) || isDefault(name)
      : !isEmpty(booking[name]);
  return pick(
    booking,
    open.filter((name) => tells(name) && !dequal(form[name], booking[name])),
  );
}
