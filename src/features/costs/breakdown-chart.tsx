import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { COST_CATEGORY_NAMES } from "../../domain/costs/cost";
import { breakdownOf } from "../../domain/costs/totals";
import { formatTotal } from "../../domain/costs/wording";
import { Column, Inline } from "../../ui/layout";
import { useFormat } from "../../ui/surroundings";
import { Text } from "../../ui/text";
import { radius, space, useColors } from "../../ui/theme";
import { CATEGORY_LOOKS } from "./category-look";
import type { TripCosts } from "./use-costs";

/** One bar split by category, over a legend that holds the figures. */
export function BreakdownChart({ costs, pricing }: Pick<TripCosts, "costs" | "pricing">) {
  const colors = useColors();
  const { locale } = useFormat();
  const parts = useMemo(() => breakdownOf(costs, pricing), [costs, pricing]);
  if (parts.length < 2) return null;
  return (
    <Column gap="md">
      <Inline aria-hidden align="stretch" style={styles.bar}>
        {parts
          .filter(({ share }) => share > 0)
          .map(({ category, share }) => (
            <View
              key={category}
              style={[
                styles.slice,
                { flexGrow: share * 100, backgroundColor: colors[CATEGORY_LOOKS[category].color] },
              ]}
            />
          ))}
      </Inline>
      <Column gap="xs" role="list" aria-label="By category">
        {parts.map(({ category, total }) => (
          <Inline key={category} accessible role="listitem" gap="sm">
            <View style={[styles.dot, { backgroundColor: colors[CATEGORY_LOOKS[category].color] }]} />
            <Text variant="small" color="muted" style={styles.name}>
              {COST_CATEGORY_NAMES[category]}
            </Text>
            <Text variant="small" tabular>
              {formatTotal(total, locale)}
            </Text>
          </Inline>
        ))}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { height: 14, gap: 2, borderRadius: space.xs, overflow: "hidden" },
  slice: { minWidth: 3 },
  name: { flexGrow: 1 },
  dot: { width: 8, height: 8, borderRadius: radius.round },
});
