import { StyleSheet, View } from "react-native";
import { type Cost, isRefund } from "../../domain/costs/cost";
import { homeValue, type Pricing } from "../../domain/costs/pricing";
import { describeSettlement } from "../../domain/costs/wording";
import { categoryOf } from "../../domain/events/category";
import { joinFacts } from "../../domain/join-facts";
import { formatMoney } from "../../domain/money/format-money";
import { RowGroup } from "../../ui/card";
import { CATEGORY_GLYPHS } from "../../ui/event-icon";
import { Icon } from "../../ui/icon";
import { Row } from "../../ui/row";
import { useFormat } from "../../ui/surroundings";
import { Text } from "../../ui/text";
import { radius, space, useColors } from "../../ui/theme";
import { useApp } from "../shell/app-context";
import { CATEGORY_LOOKS } from "./category-look";
import { showCostMenu } from "./cost-menu";

function CostIcon({ cost: { category, event } }: { cost: Cost }) {
  const { glyph, color } = CATEGORY_LOOKS[category];
  return (
    <View style={[styles.disc, { backgroundColor: useColors()[color] }]}>
      <Icon glyph={event ? CATEGORY_GLYPHS[categoryOf(event)] : glyph} color="surface" size={20} />
    </View>
  );
}

export function CostRow({ cost, pricing }: { cost: Cost; pricing: Pricing }) {
  const app = useApp();
  const format = useFormat();
  const { locale } = format;
  const facts = [
    format.dayMonth(cost.date),
    isRefund(cost) && "Refund",
    describeSettlement(cost, pricing.homeCurrency, locale),
    cost.receiptId && "Receipt",
  ];
  return (
    <RowGroup>
      <Row
        title={cost.title}
        subtitle={joinFacts(...facts)}
        leading={<CostIcon cost={cost} />}
        onPress={() => showCostMenu(app, cost, pricing, format)}
        mark={null}
        value={
          <>
            <Text strong tabular color={isRefund(cost) ? "success" : "ink"}>
              {formatMoney(homeValue(cost, pricing), locale)}
            </Text>
            {cost.currency !== pricing.homeCurrency && (
              <Text variant="small" color="muted" tabular>
                {formatMoney(cost, locale)}
              </Text>
            )}
          </>
        }
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  disc: { padding: space.sm, borderRadius: radius.round },
});
