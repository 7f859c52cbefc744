import { router, useIsFocused } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import Wallet from "lucide-react-native/icons/wallet";
import { useMemo } from "react";
import { View } from "react-native";
import { costRoutes } from "../../domain/costs/cost-routes";
import { hasUseForRates } from "../../domain/costs/rate-needs";
import type { TripRecord } from "../../domain/records/library";
import { Button } from "../../ui/button";
import { EmptyState } from "../../ui/empty-state";
import { Column } from "../../ui/layout";
import { ActionBar } from "../../ui/page";
import { useSurroundings } from "../../ui/surroundings";
import { TabList, tabItem } from "../../ui/tab-list";
import { CostRow } from "./cost-row";
import { CostSummary } from "./cost-summary";
import { CostTools } from "./cost-tools";
import { RatesNote } from "./rates-note";
import { type TripCosts, useCosts } from "./use-costs";
import { useRateRefresh } from "./use-rate-refresh";

const USUAL_ROW_HEIGHT = 69;

function Overview(tripCosts: TripCosts) {
  const { record, costs, pricing } = tripCosts;
  const { homeCurrency, rates } = pricing;
  const { today } = useSurroundings();
  const usesRates = useMemo(() => hasUseForRates(record, homeCurrency, today), [record, homeCurrency, today]);
  const refresh = useRateRefresh(useIsFocused() && (usesRates || rates !== undefined));
  return (
    <Column gap="sm" style={tabItem}>
      {(costs.length > 0 || record.trip.budget) && (
        <CostSummary {...tripCosts} ratesNote={usesRates && <RatesNote refresh={refresh} />} />
      )}
      <CostTools {...tripCosts} />
    </Column>
  );
}

export function CostsTab({ record }: { record: TripRecord }) {
  const tripCosts = useCosts(record);
  const { costs, pricing } = tripCosts;
  const newestFirst = useMemo(() => [...costs].reverse(), [costs]);
  return (
    <>
      <TabList
        data={newestFirst}
        extraData={pricing}
        keyExtractor={({ id }) => id}
        estimatedItemSize={USUAL_ROW_HEIGHT}
        renderItem={({ item }) => (
          <View style={tabItem}>
            <CostRow cost={item} pricing={pricing} />
          </View>
        )}
        ListHeaderComponent={<Overview {...tripCosts} />}
        ListEmptyComponent={
          <EmptyState
            icon={Wallet}
            title="No costs yet"
            message="Add a taxi or a dinner here, in any currency. Costs entered on events show up too."
          />
        }
      />
      <ActionBar>
        <Button
          grow
          icon={Plus}
          label="Add expense"
          onPress={() => router.navigate(costRoutes.newExpense(record.trip.id))}
        />
      </ActionBar>
    </>
  );
}
