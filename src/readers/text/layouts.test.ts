import fc from "fast-check";
import { expect, test } from "vitest";
import { readText } from "./read-text";

const LEGS = [
  {
    number: "KL1596",
    from: ["FCO", "Rome"],
    to: ["AMS", "Amsterdam"],
    start: "2027-05-10T06:30",
    end: "2027-05-10T09:10",
  },
  {
    number: "KL641",
    from: ["AMS", "Amsterdam"],
    to: ["JFK", "New York"],
    start: "2027-05-10T13:20",
    end: "2027-05-10T15:25",
  },
  {
    number: "DL182",
    from: ["JFK", "New York"],
    to: ["FCO", "Rome"],
    start: "2027-05-24T17:30",
    end: "2027-05-25T08:05",
  },
];

const layout = fc.record({
  order: fc.constantFrom(
    "Flight Date Departure Arrival From To",
    "Date Flight From To Departure Arrival",
    "Date Departure From Arrival To Flight",
    "Date From Departure To Arrival Flight",
    "Date Departure From Flight Arrival To",
    "From To Date Departure Arrival Flight",
    "From To Departure Arrival Flight Date",
    "Flight From To Departure Arrival Date",
  ),
  separators: fc.array(fc.constantFrom("\n", "\t", "   "), { minLength: 6, maxLength: 6 }),
  isLabelled: fc.boolean(),
  date: fc.constantFrom("# May 2027", "May #, 2027", "#.05.2027", "2027-05-#", "#MAY27"),
  place: fc.constantFrom("city (code)", "code", "code city", "city code"),
  between: fc.constantFrom("\n", "\n\n", "\nBaggage 1 x 23 kg\n"),
  header: fc.constantFrom(
    "",
    "Your trip from Rome to New York on 10 May 2027",
    "Your flight KL1596 is confirmed",
    "Booked on 20 Feb 2027 14:02",
  ),
  footer: fc.constantFrom(
    "",
    "Contact us Mon-Fri 08:00 - 18:00\nExample Travel Ltd, London, Dublin",
    "Changes are possible until 3 May 2027 23:59",
  ),
});

function printed({ order, separators, isLabelled, date, place, between, header, footer }) {
  const placeText = ([code, city]) => place.replace("code", code).replace("city", city);
  const legs = LEGS.map(({ number, from, to, start, end }) => {
    const values = {
      Flight: number,
      Date: date.replace("#", start.slice(8, 10)),
      Departure: start.slice(11),
      Arrival: end.slice(11),
      From: placeText(from),
      To: placeText(to),
    };
    return order
      .split(" ")
      .map((field, at) => `${isLabelled ? `${field}: ` : ""}${values[field]}${separators[at]}`)
      .join("")
      .trimEnd();
  });
  return [header, "Your itinerary", legs.join(between), footer].join("\n");
}

test("the same flights are read from any order of fields, any separators and any small print", async () => {
  await fc.assert(
    fc.asyncProperty(layout.map(printed), async (text) => {
      expect(await readText(text, { today: "2027-03-01" })).toMatchObject(
        LEGS.map(({ from, to, ...leg }) => ({
          ...leg,
          origin: { code: from[0] },
          destination: { code: to[0] },
        })),
      );
    }),
    { numRuns: 200 },
  );
});

const run = (text, x, y, width = text.length * 5) => ({ text, x, y, width, height: 10 });

test("two tickets side by side on a PDF page are read apart, whatever order their words were drawn in", async () => {
  const ticket = (x, lines) => lines.map((text, row) => run(text, x, 100 + row * 14));
  const page = [
    ...ticket(40, ["Flight LX1583", "3 May 2027", "Vienna 19:40", "Zurich 21:00"]),
    ...ticket(320, ["Flight LX1574", "7 May 2027", "Zurich 07:05", "Vienna 08:25"]),
  ];
  expect(await readText([page.reverse()], { today: "2027-03-01" })).toMatchObject([
    { number: "LX1583", start: "2027-05-03T19:40", end: "2027-05-03T21:00", origin: { code: "VIE" } },
    { number: "LX1574", start: "2027-05-07T07:05", end: "2027-05-07T08:25", origin: { code: "ZRH" } },
  ]);
});
