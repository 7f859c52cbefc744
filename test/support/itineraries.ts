import { readSources } from "../../src/actions/intake/read-sources";
import { saveReview } from "../../src/actions/intake/save-review";
import { emptyReview, withSources } from "../../src/domain/intake/review";
import { incomingFile } from "./fake-exchange";

/** A confirmation for the flight of `aFlight` and the way back. */
export const twoFlights = ({
  day = "10 May 2027",
  number = "TP533",
  leaves = "12:45",
  lands = "15:25",
} = {}) => `Tagus Air
Booking reference: K7QX2M
Passenger: Ngozi Okafor

Flight ${number}, ${day}
Berlin (BER) ${leaves} - Lisbon (LIS) ${lands}

Flight TP532, 14 May 2027
Lisbon (LIS) 07:25 - Berlin (BER) 11:55

Total: 318.40 EUR
Paid with card 4111 1111 1111 1111
Contact: ngozi@example.com, +49 30 5550 1234
`;

const calendarOf = (...lines) =>
  ["BEGIN:VCALENDAR", "VERSION:2.0", "BEGIN:VEVENT", ...lines, "END:VEVENT", "END:VCALENDAR"].join("\r\n");

export const concert = (...lines) =>
  calendarOf(
    "UID:fado-1",
    "SUMMARY:Fado night",
    "DTSTART;TZID=Europe/Lisbon:20270511T200000",
    "DTEND;TZID=Europe/Lisbon:20270511T220000",
    "LOCATION:Casa da Guitarra\\, Rua Nova 12\\, Porto",
    ...lines,
  );

export const PACKING_LIST = "Pack sun cream, the good shoes and a charger.";

/** The review of `{ name: content }`. */
export async function reviewOf(app, files, { tripId = undefined, ...options } = {}) {
  const incoming = Object.entries(files).map(([name, content]) => incomingFile(name, content));
  return withSources(emptyReview(tripId), await readSources(app, incoming, options));
}

/** Reads the files and confirms their review as it stands. */
export const importFiles = async (app, files, options = {}) =>
  saveReview(app, await reviewOf(app, files, options));
