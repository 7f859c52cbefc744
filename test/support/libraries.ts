import { addDays } from "../../src/domain/time/dates";
import { stampsOf } from "../../src/domain/time/zones";
import { aFlight, anAttachment, anEvent, aTrip } from "./records";

const CITIES = [
  ["Lisbon", "LIS", "Europe/Lisbon", "EUR"],
  ["東京", "HND", "Asia/Tokyo", "JPY"],
  ["New York", "EWR", "America/New_York", "USD"],
  ["Zürich", "ZRH", "Europe/Zurich", "CHF"],
  ["São Paulo", "GRU", "America/Sao_Paulo", "USD"],
  ["Kraków", "KRK", "Europe/Warsaw", "PLN"],
  ["Edinburgh", "EDI", "Europe/London", "GBP"],
];
const OUTINGS = [
  "Museum visit",
  "Client workshop",
  "Harbour tour",
  "Jazz concert",
  "Team dinner",
  "Market walk",
];
const EVENTS_A_DAY = 2;

function eventOf([city, code, zone, currency], startDate, tripIndex, index) {
  const date = addDays(startDate, Math.floor(index / EVENTS_A_DAY));
  const common = {
    bookingRef: `R${(tripIndex * 1009 + index + 60_466_176).toString(36).toUpperCase()}`,
    costAmount: String(20 + index),
    costCurrency: currency,
  };
  if (index % 5 > 0) {
    const title = `${OUTINGS[(tripIndex + index) % OUTINGS.length]} in ${city}`;
    return anEvent({
      ...common,
      title,
      startAt: stampsOf(`${date}T${index % 2 ? 22 : 15}:00`, zone)[0],
      startTimeZone: zone,
    });
  }
  return aFlight({
    ...common,
    title: `LH${100 + index} BER → ${code}`,
    number: `LH${100 + index}`,
    destination: { name: city, code },
    startAt: stampsOf(`${date}T06:00`, "Europe/Berlin")[0],
    endAt: stampsOf(`${date}T20:00`, zone)[0],
    endTimeZone: zone,
  });
}

function tripOf(tripIndex, startDate, eventCount, attachmentCount) {
  const city = CITIES[tripIndex % CITIES.length];
  const events = Array.from({ length: eventCount }, (_, index) => eventOf(city, startDate, tripIndex, index));
  const attachments = events.slice(0, attachmentCount).map((event, index) => {
    const attachment = anAttachment({
      fileName: `ticket-${event.bookingRef}.pdf`,
      localPath: `files/batch${tripIndex}/${index}.pdf`,
      sizeBytes: 90_000,
      prepared: true,
    });
    event.ticketIds.push(attachment.id);
    return attachment;
  });
  const alerts = events
    .filter(({ type }) => type === "flight")
    .map(({ id, startAt, startTimeZone: timeZone }) => {
      const fireAtUtc = new Date(Date.parse(startAt) - 7_200_000).toISOString();
      return {
        id: `alert-${id}`,
        eventId: id,
        mode: "offset",
        offsetMinutes: 120,
        timeZone,
        fireAtUtc,
        state: "scheduled",
      };
    });
  const endDate = addDays(startDate, Math.ceil(eventCount / EVENTS_A_DAY));
  return aTrip({
    destination: `${city[0]} ${tripIndex + 1}`,
    startDate,
    endDate,
    events,
    attachments,
    alerts,
  });
}

/** One trip a week, ten events and five attachments each. The first five lie ahead. Records only, no files. */
const tripsAround = (today, count) =>
  Array.from({ length: count }, (_, index) => tripOf(index, addDays(today, 38 - index * 7), 10, 5));

export const usualTrips = (today) => tripsAround(today, 30);

/** 1,000 trips, of which the second has 500 events. */
export function hugeTrips(today) {
  const trips = tripsAround(today, 1000);
  trips[1] = tripOf(1, trips[1].trip.startDate, 500, 5);
  return trips;
}
