const trip = (tripId: string) => `/trips/${encodeURIComponent(tripId)}`;
const event = (tripId: string, eventId: string) => `${trip(tripId)}/events/${encodeURIComponent(eventId)}`;

/** The app's addresses. Notifications carry them too, so they live below the screens. */
export const routes = {
  home: "/",
  settings: "/settings",
  search: "/search",
  import: "/import",
  nextTicket: "/next",
  myDocuments: "/documents",
  myDocument: (documentId: string) => `/documents/${encodeURIComponent(documentId)}`,
  newTrip: "/trips/new",
  trip,
  editTrip: (tripId: string) => `${trip(tripId)}/edit`,
  tripDocuments: (tripId: string) => `${trip(tripId)}/documents`,
  tripCosts: (tripId: string) => `${trip(tripId)}/costs`,
  newEvent: (tripId: string) => `${trip(tripId)}/events/new`,
  event,
  editEvent: (tripId: string, eventId: string) => `${event(tripId, eventId)}/edit`,
  /** With an event, swiping goes through its tickets first. */
  ticket: (tripId: string, attachmentId: string, eventId?: string) =>
    `${trip(tripId)}/tickets/${encodeURIComponent(attachmentId)}${eventId ? `?eventId=${encodeURIComponent(eventId)}` : ""}`,
};
