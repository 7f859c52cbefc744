export const MADE = { createdAt: "2027-01-01T00:00:00.000Z", updatedAt: "2027-01-01T00:00:00.000Z" };

let made = 0;
const nextId = (kind) => `${kind}-${++made}`;

export const anEvent = (fields = {}) => ({
  id: nextId("event"),
  tripId: "trip",
  type: "event",
  title: "Fado night",
  startAt: "2027-05-11T20:00:00+01:00",
  startTimeZone: "Europe/Lisbon",
  ticketIds: [],
  ...MADE,
  ...fields,
});

export const aFlight = (fields = {}) =>
  anEvent({
    type: "flight",
    title: "TP533 BER → LIS",
    number: "TP533",
    origin: { name: "Berlin", code: "BER" },
    destination: { name: "Lisbon", code: "LIS" },
    startAt: "2027-05-10T12:45:00+02:00",
    startTimeZone: "Europe/Berlin",
    endAt: "2027-05-10T15:25:00+01:00",
    endTimeZone: "Europe/Lisbon",
    ...fields,
  });

export const anAttachment = (fields = {}) => ({
  id: nextId("attachment"),
  tripId: "trip",
  kind: "pdf",
  fileName: "ticket.pdf",
  mimeType: "application/pdf",
  addedAt: MADE.createdAt,
  ...fields,
});

/** A TripRecord. Its events, attachments and expenses are given its id. */
export function aTrip({ events = [], attachments = [], alerts = [], expenses = [], ...fields } = {}) {
  const trip = {
    id: nextId("trip"),
    destination: "Lisbon",
    startDate: "2027-05-10",
    endDate: "2027-05-14",
    homeTimeZone: "Europe/Berlin",
    isFavorite: false,
    ...MADE,
    ...fields,
  };
  const owned = (records) => records.map((record) => ({ ...record, tripId: trip.id }));
  return { trip, events: owned(events), attachments: owned(attachments), alerts, expenses: owned(expenses) };
}
