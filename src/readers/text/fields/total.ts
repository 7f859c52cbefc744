import type { Money } from "../../../domain/records/fields";
import { cheapest } from "../lists";
import { inSameColumn, type Line } from "../page";
import type { Meaning } from "../vocabulary/language";
import { means } from "../vocabulary/lexicon";

/** In a sentence, "total" speaks only of a price within this many characters. */
const PROSE_REACH = 20;

function amountsLabelled(meaning: Meaning, lines: Line[]): Money[] {
  return lines.flatMap((line) =>
    line.labels
      .filter((label) => means(label, meaning))
      .flatMap((label) => {
        const beside = line.prices.find(
          ({ end }) =>
            end > label.end && (!line.isProse || line.cells.length > 1 || end - label.end < PROSE_REACH),
        );
        const below = line.isCaption ? lines[line.index + 1]?.prices : undefined;
        return (beside ?? below?.find((price) => inSameColumn(price, { ...label, line })))?.money ?? [];
      }),
  );
}

/** What the whole booking cost: the largest total, since the others are its parts, or else its only price. */
export function totalOf(lines: Line[]): Money | undefined {
  const totals = amountsLabelled("total", lines);
  const prices = amountsLabelled("price", lines);
  const largest = cheapest(totals, ({ amount, currency }) =>
    currency === totals[0]?.currency ? -Number(amount) : Infinity,
  );
  const total =
    largest ?? (prices.every(({ amount }) => amount === prices[0]?.amount) ? prices[0] : undefined);
  return total && Number(total.amount) > 0 ? total : undefined;
}
