import { formatTotal } from "../../domain/costs/wording";
import type { TripRecord } from "../../domain/records/library";
import { useFormat } from "../../ui/surroundings";
import { Text } from "../../ui/text";
import { useCosts } from "./use-costs";

export function HeaderTotal({ record }: { record: TripRecord }) {
  const { locale } = useFormat();
  const { total } = useCosts(record);
  const caveats = [total.missingRates.length > 0 && "incomplete", total.usesSamples && "sample"].filter(
    Boolean,
  );
  return (
    <Text color="onPicture" strong tabular>
      {formatTotal(total, locale)}
      {caveats.length > 0 && <Text variant="small" color="onPicture">{` (${caveats.join(", ")})`}</Text>}
    </Text>
  );
}
