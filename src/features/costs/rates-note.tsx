import type { Format } from "../../domain/format";
import { ratesDate } from "../../domain/money/rates";
import type { RateTable } from "../../domain/records/rate-table";
import { detailOf, reasonOf } from "../../domain/refusal";
import { stampAt } from "../../domain/time/zones";
import { Banner } from "../../ui/banner";
import { useSurroundings } from "../../ui/surroundings";
import { Text } from "../../ui/text";
import { usePricing } from "./use-costs";
import type { RateRefresh } from "./use-rate-refresh";

function describeRates(
  rates: RateTable | undefined,
  refresh: RateRefresh,
  format: Format,
  zone: string,
): string {
  const { isOnline, isBusy, failure } = refresh;
  if (!rates) {
    if (!isOnline) return "Offline · rates will load with the next connection";
    return isBusy ? "Getting rates…" : "No rates yet";
  }
  const day = format.date(ratesDate(rates));
  if (!isOnline || failure)
    return `${isOnline ? "Not updated" : "Offline"} · ${rates.sample ? "sample " : ""}rates from ${day}`;
  const fetched = format.dayAndTime(stampAt(Date.parse(rates.fetchedAt), zone));
  return `${rates.sample ? "Made-up sample rates" : `Rates of ${day}`} · updated ${fetched}`;
}

/** How old the rates are, and why when they could not be refreshed. */
export function RatesNote({ refresh }: { refresh: RateRefresh }) {
  const { format, timeZone } = useSurroundings();
  const { rates } = usePricing();
  const { isOnline, failure, retry } = refresh;
  return (
    <>
      <Text variant="small" color="muted">
        {describeRates(rates, refresh, format, timeZone)}
      </Text>
      {isOnline && failure ? (
        <Banner
          tone="warning"
          title={reasonOf(failure)}
          detail={detailOf(failure)}
          action={{ label: "Retry", onPress: retry }}
        />
      ) : null}
    </>
  );
}
