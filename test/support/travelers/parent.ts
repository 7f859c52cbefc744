import { emailOf } from "../booking-files";
import { aCode, boardingPassCode, FAMILY, ticketPdf } from "../tickets";

const REFERENCE = "W9HK3D";
const ADVERT = aCode("qr", "https://example.com/lounge");

const OUT = {
  leg: { from: "FRA", to: "PUJ", flight: "2226", day: "198" },
  lines: ["Flight DE 2226    Sat 17 Jul 2027", "Frankfurt (FRA) 11:40 - Punta Cana (PUJ) 15:45", "Gate: B44"],
};
const BACK = {
  leg: { from: "PUJ", to: "FRA", flight: "2227", day: "212" },
  lines: ["Flight DE 2227    Sat 31 Jul 2027", "Punta Cana (PUJ) 18:05 - Frankfurt (FRA) 09:20 +1"],
};

const codesOf = ({ leg }) =>
  FAMILY.map((traveler) =>
    boardingPassCode({ format: "pdf417", carrier: "DE", ref: REFERENCE, ...leg, ...traveler }),
  );

export const CODES = { out: codesOf(OUT), back: codesOf(BACK) };

export const holidayConfirmation = () =>
  emailOf({
    subject: "Your holiday is confirmed",
    html: `<h1>Sunward Holidays</h1><p>Booking reference: ${REFERENCE}</p>
      <p>Passengers: Ngozi Okafor, Emeka Okafor, Ada Okafor, Chidi Okafor</p>
      <h2>Outbound</h2><p>${OUT.lines.slice(0, 2).join("<br>")}</p>
      <h2>Your hotel</h2><p>Hotel Playa Almendra<br>Avenida Alemania 40, Punta Cana, Dominican Republic<br>
      Check-in: 17 Jul 2027, 15:00<br>Check-out: 31 Jul 2027, 12:00</p>
      <h2>Return</h2><p>${BACK.lines.join("<br>")}</p><p>Total price: €7,296.00</p>`,
  });

/** Eight pages, traveler by traveler, each with an advert's code above the pass's own. */
export const familyPasses = () =>
  ticketPdf(
    FAMILY.flatMap(({ name, seat }, at) =>
      [OUT, BACK].map((flight) => ({
        lines: [
          "Boarding pass",
          `Passenger: ${name}`,
          ...flight.lines,
          `Seat: ${seat.slice(1)}`,
          `Booking reference: ${REFERENCE}`,
        ],
        codes: [ADVERT, { ...codesOf(flight)[at], width: 260 }],
      })),
    ),
  );
