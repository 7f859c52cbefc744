import { emailOf } from "../booking-files";
import { boardingPassCode, boardingPkpass, screenshotPng, ticketPdf } from "../tickets";

const NAME = "LINDQVIST/MAREN";
const REFERENCE = "R4TZ8Q";

const row = (cells) => `<tr>${cells.map((cell) => `<td>${cell}</td>`).join("")}</tr>`;

const flightTable = (flights) =>
  `<table>${[["Flight", "From", "Departs", "To", "Arrives"], ...flights].map(row).join("")}</table>`;

const FLIGHTS = [
  ["LH 181", "Berlin (BER)", "Mon 10 May 2027, 10:45", "Frankfurt (FRA)", "Mon 10 May 2027, 11:55"],
  ["LH 716", "Frankfurt (FRA)", "Mon 10 May 2027, 14:05", "Tokyo Haneda (HND)", "Tue 11 May 2027, 09:50"],
  ["UA 130", "Tokyo Haneda (HND)", "Sat 15 May 2027, 17:15", "Newark (EWR)", "Sat 15 May 2027, 17:05"],
  ["UA 962", "Newark (EWR)", "Tue 18 May 2027, 17:50", "Berlin (BER)", "Wed 19 May 2027, 07:55"],
];

export const flightConfirmation = () =>
  emailOf({
    subject: `Your flights are booked (${REFERENCE})`,
    html: `<h1>Meridian Business Travel</h1><p>Dear Ms Lindqvist,</p><p>your flights are confirmed.</p>
      <p>Booking reference: <b>${REFERENCE}</b><br>Passenger: Maren Lindqvist</p>${flightTable(FLIGHTS)}
      <p>Fare: EUR 3,412.00<br>Taxes and fees: EUR 468.60<br>Total: EUR 3,880.60</p>
      <p>Changes are free until 3 May 2027, 23:59. Our desk is open Mon–Fri 08:00–18:00.</p>`,
  });

export const tokyoHotel = () =>
  ticketPdf([
    {
      lines: [
        "Hotel Kawasemi Ginza",
        "4-7-2 Ginza, Chuo-ku, Tokyo 104-0061, Japan",
        "Confirmation number: 88213407",
        "Guest: Maren Lindqvist",
        "Check-in: Tuesday, 11 May 2027, from 15:00",
        "Check-out: Saturday, 15 May 2027, until 11:00",
        "Superior double room, 4 nights, breakfast included",
        "Total: JPY 148,000",
        "Free cancellation until 8 May 2027, 18:00.",
      ],
    },
  ]);

export const newYorkHotel = () =>
  emailOf({
    subject: "Your reservation at The Alder House",
    html: `<h1>The Alder House</h1><p>212 West 27th Street, New York, NY 10001</p>
      <p>Confirmation #: 5520917</p><table>${row(["Check-in", "Check-out"])}
      ${row(["Sat, May 15, 2027<br>4:00 PM", "Tue, May 18, 2027<br>11:00 AM"])}</table>
      <p>1 king room, 3 nights</p><p>Total for stay: $1,047.35 USD</p>`,
  });

export const rebooking = () =>
  emailOf({
    subject: `Your flight has changed (${REFERENCE})`,
    html: `<p>Dear Ms Lindqvist,</p><p>we have moved you to another flight.</p>
      <p>Booking reference: ${REFERENCE}</p><h2>New flight</h2>${flightTable([
        ["LH 179", "Berlin (BER)", "Mon 10 May 2027, 09:45", "Frankfurt (FRA)", "Mon 10 May 2027, 10:55"],
      ])}<h2>Previous flight</h2>${flightTable(FLIGHTS.slice(0, 1))}`,
  });

const passCode = (leg) => boardingPassCode({ name: NAME, ref: REFERENCE, carrier: "LH", ...leg });

export const CODES = {
  toFrankfurt: passCode({ from: "BER", to: "FRA", flight: "0179", seat: "004C" }),
  toTokyo: passCode({ from: "FRA", to: "HND", flight: "0716", seat: "011K" }),
  toNewark: passCode({ from: "HND", to: "EWR", carrier: "UA", flight: "0130", day: "135", seat: "007A" }),
};

const walletPass = (code, [from, to], { gate, boarding, departs, seat }) =>
  boardingPkpass(code, {
    serialNumber: from,
    organizationName: "Meridian",
    logoText: "Meridian",
    backgroundColor: "rgb(16, 38, 84)",
    relevantDate: `2027-05-10T${boarding}:00+02:00`,
    boardingPass: {
      transitType: "PKTransitTypeAir",
      headerFields: [{ key: "gate", label: "Gate", value: gate }],
      primaryFields: [
        { key: "origin", label: "From", value: from },
        { key: "destination", label: "To", value: to },
      ],
      auxiliaryFields: [
        { key: "boarding", label: "Boarding", value: boarding },
        { key: "departs", label: "Departs", value: departs },
        { key: "seat", label: "Seat", value: seat },
        { key: "class", label: "Class", value: "Business" },
      ],
    },
  });

export const outboundPasses = () => ({
  "LH179.pkpass": walletPass(CODES.toFrankfurt, ["BER", "FRA"], {
    gate: "B14",
    boarding: "09:15",
    departs: "09:45",
    seat: "4C",
  }),
  "LH716.pkpass": walletPass(CODES.toTokyo, ["FRA", "HND"], {
    gate: "Z52",
    boarding: "13:25",
    departs: "14:05",
    seat: "11K",
  }),
});

export const newarkScreenshot = () => screenshotPng(CODES.toNewark);

export const confirmations = async () => ({
  "Flights.eml": flightConfirmation(),
  "Hotel Kawasemi.pdf": await tokyoHotel(),
  "Alder House.eml": newYorkHotel(),
});
