import { formatMoney } from "../../domain/money/format-money";
import type { Settlement } from "../../domain/records/fields";
import { Banner } from "../../ui/banner";
import { useFormat } from "../../ui/surroundings";

/** Stands under a settled cost whose amount is being changed. */
export function UnsettledWarning({ settled }: { settled: Settlement }) {
  const { locale } = useFormat();
  return (
    <Banner
      tone="warning"
      title={`It was settled at ${formatMoney(settled, locale)}`}
      detail="With a new amount, it follows the daily rate until you settle it again."
    />
  );
}
