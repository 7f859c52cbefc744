import { uniq } from "es-toolkit/array/uniq";
import type { Money } from "../records/fields";
import type { Library, TripRecord } from "../records/library";
import type { IsoDate } from "../time/dates";
import { costsOf } from "./cost";
import { localCurrency } from "./likely-currency";
import { paidFor } from "./pricing";

/** What only a rate can turn into the home currency, each under a key that changes when it does. */
function foreignAmounts(record: TripRecord, homeCurrency: string): { key: string; currency: string }[] {
  const entry = (id: string, money?: Money) =>
    money && money.currency !== homeCurrency
      ? [{ key: `${id} ${money.amount} ${money.currency}`, currency: money.currency }]
      : [];
  return [
    ...entry(record.trip.id, record.trip.budget),
    ...costsOf(record, homeCurrency).flatMap((cost) => entry(cost.id, paidFor(cost, homeCurrency))),
  ];
}

const currenciesOf = (amounts: { currency: string }[]) => uniq(amounts.map(({ currency }) => currency));

export const foreignCurrencies = (trips: TripRecord[], homeCurrency: string): string[] =>
  currenciesOf(trips.flatMap((record) => foreignAmounts(record, homeCurrency)));

/** The currencies of the foreign amounts that a commit added or changed. A new home currency or server renews all. */
export function newlyForeign(before: Library, { trips, settings }: Library): string[] {
  const { homeCurrency, backendUrl } = settings;
  if (homeCurrency !== before.settings.homeCurrency || backendUrl !== before.settings.backendUrl) {
    return foreignCurrencies(trips, homeCurrency);
  }
  const earlier = new Map(before.trips.map((record) => [record.trip.id, record]));
  return currenciesOf(
    trips.flatMap((record) => {
      const old = earlier.get(record.trip.id);
      if (old === record) return [];
      const known = new Set(old && foreignAmounts(old, homeCurrency).map(({ key }) => key));
      return foreignAmounts(record, homeCurrency).filter(({ key }) => !known.has(key));
    }),
  );
}

/** A trip abroad has one before its first foreign cost, since the converter must work there offline. */
export const hasUseForRates = (record: TripRecord, homeCurrency: string, today: IsoDate): boolean =>
  foreignAmounts(record, homeCurrency).length > 0 ||
  (localCurrency(record, today) ?? homeCurrency) !== homeCurrency;
