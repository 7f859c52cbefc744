import { useNavigation } from "expo-router";
import { Tabs } from "expo-router/js-tabs";
import { StackActions, useNavigationState, useRoute } from "expo-router/react-navigation";
import type { ReactNode } from "react";
import { Platform } from "react-native";
import type { TripRecord } from "../../domain/records/library";
import { Column } from "../../ui/layout";
import { TabBar } from "../../ui/tab-bar";
import { useColors } from "../../ui/theme";
import { TripHeader } from "./trip-header";

const TAB_LABELS: Record<string, string> = { index: "Events", documents: "Documents", costs: "Costs" };

// A browser would otherwise let the keyboard into the tabs behind. Their lists must keep a layout.
const HIDDEN = Platform.select<object>({ web: { visibility: "hidden" } });

function HiddenBehind({ tabKey, children }: { tabKey: string; children: ReactNode }) {
  const isInFront = useNavigationState(({ routes, index }) => routes[index]?.key === tabKey);
  return (
    <Column grow style={!isInFront && HIDDEN}>
      {children}
    </Column>
  );
}

const hideBehind = ({ route, children }: { route: { key: string }; children: ReactNode }) => (
  <HiddenBehind tabKey={route.key}>{children}</HiddenBehind>
);

/** The router takes a move from one trip to another for a change of tab, which would keep the old header. */
function useTripSwap(shownId: string) {
  const stack = useNavigation();
  const { name } = useRoute();
  return (tab?: { name: string; params?: { tripId?: string } }) => {
    const tripId = tab?.params?.tripId;
    if (tripId && tripId !== shownId)
      stack.dispatch(StackActions.replace(name, { tripId, screen: tab.name, params: { tripId } }));
  };
}

export function TripScreen({ record }: { record: TripRecord }) {
  const swapTrip = useTripSwap(record.trip.id);
  const sceneStyle = { backgroundColor: useColors().ground };
  return (
    <Column grow>
      <TripHeader record={record} />
      <Tabs
        backBehavior="none"
        screenLayout={hideBehind}
        screenListeners={{ state: ({ data: { state } }) => swapTrip(state.routes[state.index]) }}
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
