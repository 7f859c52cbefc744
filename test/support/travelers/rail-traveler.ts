import { aCode, ticketPdf } from "../tickets";

/** The day in June, the train, and where and when it leaves and arrives. Each group is one order. */
const ORDERS = [
  [
    [5, "EC 171", "Berlin Hbf", "07:16", "Dresden Hbf", "09:07"],
    [5, "EC 379", "Dresden Hbf", "13:10", "Praha hl.n.", "15:35"],
    [7, "RJ 73", "Praha hl.n.", "08:44", "Brno hl.n.", "11:19"],
    [7, "RJ 75", "Brno hl.n.", "15:22", "Wien Hbf", "16:49"],
  ],
  [
    [10, "RJ 553", "Wien Hbf", "07:58", "Graz Hbf", "10:33"],
    [10, "EC 151", "Graz Hbf", "10:45", "Maribor", "11:38"],
    [10, "IC 503", "Maribor", "12:50", "Ljubljana", "14:52"],
    [12, "EC 212", "Ljubljana", "09:22", "Villach Hbf", "10:58"],
  ],
  [
    [12, "RJ 131", "Villach Hbf", "11:14", "Venezia Santa Lucia", "14:05"],
    [14, "FR 9411", "Venezia Santa Lucia", "09:26", "Bologna Centrale", "10:59"],
    [14, "FR 9535", "Bologna Centrale", "15:27", "Firenze Santa Maria Novella", "16:04"],
    [16, "NJ 294", "Firenze Santa Maria Novella", "22:10", "München Hbf", "09:22"],
  ],
  [
    [20, "EC 196", "München Hbf", "08:55", "Zürich HB", "12:27"],
    [20, "IC 820", "Zürich HB", "13:02", "Bern", "13:58"],
    [20, "IC 1072", "Bern", "17:04", "Basel SBB", "18:01"],
    [22, "TER 96214", "Basel SBB", "09:21", "Strasbourg", "10:39"],
  ],
  [
    [24, "TGV 9576", "Strasbourg", "08:19", "Paris Est", "10:05"],
    [26, "ES 9423", "Paris Nord", "09:55", "Bruxelles-Midi", "11:17"],
    [26, "ICE 15", "Bruxelles-Midi", "12:25", "Köln Hbf", "14:15"],
    [26, "ICE 951", "Köln Hbf", "14:48", "Berlin Hbf", "19:06"],
  ],
].map((order) =>
  order.map(([day, train, from, leaves, to, arrives]) => ({
    ...{ day, train, from, leaves, to, arrives },
    arrivalDay: arrives < leaves ? day + 1 : day,
    // Signed and packed in the railway's own way, so only the page tells which train it is for.
    code: aCode(
      "aztec",
      [...Buffer.from(`\x01${train}`), ...Array(160).keys()].map((byte) => byte ^ 0xa5),
    ),
  })),
);

export const LEGS = ORDERS.flat();

const pageOf = ({ day, arrivalDay, train, from, leaves, to, arrives, code }, order) => ({
  lines: [
    "Railhopper e-ticket",
    `Booking reference: RH${4471 + order}X`,
    "Passenger: Tomas Vesely",
    `Train ${train}, 2nd class`,
    `Departure: ${from}, ${day} June 2027, ${leaves}`,
    `Arrival: ${to}, ${arrivalDay} June 2027, ${arrives}`,
    `Coach ${day}, seat ${leaves.slice(3)}`,
  ],
  codes: [code],
});

/** Five PDFs, with a page and a code for each of their four trains. */
export const railOrders = () =>
  Promise.all(
    ORDERS.map(async (legs, order) => ({
      [`Order ${order + 1}.pdf`]: await ticketPdf(legs.map((leg) => pageOf(leg, order))),
    })),
  );
