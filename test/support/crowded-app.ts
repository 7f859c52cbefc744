import { aTripWithAlerts } from "./alerts";
import { anExpense } from "./costs";
import { aPassport } from "./personal-documents";
import { aFlight, anEvent, aTrip } from "./records";
import { appWithTrip, attachTickets } from "./ticketed-trip";
import { boardingPassCode, boardingPassPdf, boardingPkpass, FAMILY } from "./tickets";

export const LONG_GERMAN = "Donaudampfschifffahrtsgesellschaft Garmisch-Partenkirchen";
export const LONG_JAPANESE = "東京・京都・大阪をめぐる家族旅行と箱根温泉の週末";

const events = () => [
  aFlight({
    id: "flight",
    bookingRef: "K7QX2M",
    terminal: "1",
    gate: "B12",
    costAmount: "1249.80",
    costCurrency: "EUR",
  }),
  anEvent({
    type: "train",
    title: "Alfa Pendular 135",
    origin: { name: "Lisboa Oriente" },
    destination: { name: "Porto Campanhã" },
    startAt: "2027-05-10T17:09:00+01:00",
    endAt: "2027-05-11T00:05:00+01:00",
    endTimeZone: "Europe/Lisbon",
  }),
  anEvent({
    id: "hotel",
    type: "hotel",
    title: LONG_GERMAN,
    address: "東京都千代田区丸の内一丁目九番一号 東京ステーションホテル",
    bookingRef: "4821.337.905-HOTEL-DIRECT",
    notes: "Ask for the quiet side.",
    startAt: "2027-05-11T15:00:00+01:00",
    endAt: "2027-05-14T11:00:00+01:00",
    endTimeZone: "Europe/Lisbon",
  }),
  anEvent({ title: LONG_JAPANESE }),
];

/** Something of everything, under long names. Its first trip begins on 10 May 2027. */
export async function crowdedApp() {
  const trips = [
    aTrip({ id: "german", destination: LONG_GERMAN, startDate: "2027-12-27", endDate: "2028-01-06" }),
    aTrip({ id: "japanese", destination: LONG_JAPANESE, startDate: "2026-04-01", endDate: "2026-04-12" }),
  ];
  const planned = events();
  const app = await appWithTrip(planned, { trips });
  await attachTickets(app, {
    "Bordkarten_Familienurlaub_Buchungsbestätigung.pdf": await boardingPassPdf({
      travelers: FAMILY.slice(0, 2),
    }),
    "pass.pkpass": boardingPkpass(boardingPassCode(FAMILY[2])),
  });
  await app.store.commit(({ trips: [first], vault, settings }) => {
    settings.homeCurrency = "EUR";
    first.trip.budget = { amount: "2500.00", currency: "EUR" };
    first.alerts.push(...aTripWithAlerts(planned[0], 60).alerts);
    first.expenses.push(
      anExpense(),
      anExpense({ title: LONG_GERMAN, category: "food", amount: "128000", currency: "JPY" }),
    );
    vault.documents.push(aPassport());
  });
  return app;
}
