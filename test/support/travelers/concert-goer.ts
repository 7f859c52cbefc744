import { aCode, ticketPdf } from "../tickets";

export const CODE = aCode("qr", "7731902466185520");

export const concertTicket = () =>
  ticketPdf([
    {
      lines: [
        "Your ticket",
        "The Paper Lanterns - Northern Lights Tour",
        "Venue: Halle am Kanal, Uferstrasse 8, 20457 Hamburg",
        "Friday, 12 March 2027",
        "Doors: 18:30    Start: 20:00",
        "Block C, Row 12, Seat 7",
        "Order number: 40918827",
        "Price: EUR 64.50",
        "Ordered on 5 January 2027. No readmission.",
      ],
      codes: [{ ...CODE, width: 120 }],
    },
  ]);
