import type { ReactNode } from "react";
import { describeGap, formatTotal } from "../../domain/costs/wording";
import { Card, Divider } from "../../ui/card";
import { Badge } from "../../ui/chips";
import { Column, Inline } from "../../ui/layout";
import { useFormat } from "../../ui/surroundings";
import { Heading, Text } from "../../ui/text";
import { BreakdownChart } from "./breakdown-chart";
import { BudgetMeter } from "./budget-meter";
import type { TripCosts } from "./use-costs";

export function CostSummary({
  record,
  costs,
  pricing,
  total,
  ratesNote,
}: TripCosts & { ratesNote: ReactNode }) {
  const { locale } = useFormat();
  const { budget } = record.trip;
  const gap = describeGap(total);
  return (
    <Card role="region" aria-label="Total">
      <Column gap="xs">
        <Heading variant="label" color="muted">
          Total
        </Heading>
        <Inline wrap gap="sm">
          <Text variant="display" tabular maxFontSizeMultiplier={1.5}>
            {formatTotal(total, locale)}
          </Text>
          {gap ? <Badge tone="warning" label="Incomplete" /> : null}
          {total.usesSamples && <Badge tone="warning" label="Sample rates" />}
        </Inline>
        {gap ? <Text variant="small">{gap}</Text> : null}
        {ratesNote}
      </Column>
      <BreakdownChart costs={costs} pricing={pricing} />
      {budget && (
        <>
          <Divider />
          <BudgetMeter budget={budget} total={total} pricing={pricing} />
        </>
      )}
    </Card>
  );
}
