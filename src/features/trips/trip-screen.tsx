import { Tabs } from "expo-router/js-tabs";
import type { TripRecord } from "../../domain/records/library";
import { Column } from "../../ui/layout";
import { TabBar } from "../../ui/tab-bar";
import { useColors } from "../../ui/theme";
import { TripHeader } from "./trip-header";

const TAB_LABELS: Record<string, string> = { index: "Events", documents: "Documents", costs: "Costs" };

export function TripScreen({ record }: { record: TripRecord }) {
  const sceneStyle = { backgroundColor: useColors().ground };
  return (
    <Column grow>
      <TripHeader record={record} />
      <Tabs
        backBehavior="none"
        screenOptions={{ headerShown: false, tabBarPosition: "top", sceneStyle }}
        tabBar={({ state, navigation }) => (
          <TabBar
            tabs={state.routes.map(({ name }, index) => ({
              label: TAB_LABELS[name] ?? name,
              selected: index === state.index,
              onPress: () => navigation.navigate(name, { tripId: record.trip.id }),
            }))}
          />
        )}
      >
        {Object.keys(TAB_LABELS).map((name) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
    </Column>
  );
}
