import { View } from "react-native";
import { budgetUse } from "../../domain/costs/totals";
import { formatMoney } from "../../domain/money/format-money";
import type { Money } from "../../domain/records/fields";
import { Column, Inline } from "../../ui/layout";
import { useFormat } from "../../ui/surroundings";
import { Text } from "../../ui/text";
import { makeStyles, radius } from "../../ui/theme";
import type { TripCosts } from "./use-costs";

export function BudgetMeter({
  budget,
  total,
  pricing,
}: { budget: Money } & Pick<TripCosts, "total" | "pricing">) {
  const styles = useStyles();
  const { locale } = useFormat();
  const use = budgetUse(budget, total, pricing);
  return (
    <Column gap="sm">
      <Inline wrap spread gap="xs">
        <Text variant="small" color="muted">{`Budget ${formatMoney(budget, locale)}`}</Text>
        <Text variant="small" strong tabular color={use?.isOver ? "danger" : "ink"}>
          {use ? `${formatMoney(use.gap, locale)} ${use.isOver ? "over" : "left"}` : "No rate"}
        </Text>
      </Inline>
      <View aria-hidden style={styles.track}>
        <View style={[styles.used, use?.isOver && styles.over, { width: `${(use?.used ?? 0) * 100}%` }]} />
      </View>
    </Column>
  );
}

const useStyles = makeStyles((colors) => ({
  track: { borderRadius: radius.round, backgroundColor: colors.fill },
  used: { height: 6, borderRadius: radius.round, backgroundColor: colors.ink },
  over: { backgroundColor: colors.danger },
}));
