import { Stack, useSegments } from "expo-router";
import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";
import { View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { scopeOf } from "../../domain/lock/scope";
import { Column, Inline, useIsWide } from "../../ui/layout";
import { SheetHost } from "../../ui/sheets/sheet-host";
import { LIST_PANE_WIDTH, makeStyles } from "../../ui/theme";
import { ToastHost } from "../../ui/toast";
import { Concealment } from "../lock/concealment";
import { LockGate } from "../lock/lock-gate";
import { useIsLocked } from "../lock/use-lock";
import { TripsScreen } from "../trips/trips-screen";
import { useHousekeeping } from "./use-housekeeping";

const VIEWER = "trips/[tripId]/tickets/[attachmentId]";

/** On a wide window the list stays beside every screen but the full-screen ticket. */
function ListPane() {
  const styles = useStyles();
  const isViewing = useSegments().join("/") === VIEWER;
  if (useIsLocked("trips")) return null;
  return (
    <View role="navigation" aria-label="Trips" style={[styles.listPane, isViewing && styles.hidden]}>
      <TripsScreen />
    </View>
  );
}

const behindLock = ({ route, children }: { route: { name: string }; children: ReactElement }) => (
  <LockGate scope={scopeOf(route.name)}>{children}</LockGate>
);

export function RootLayout() {
  const styles = useStyles();
  useHousekeeping();
  return (
    <GestureHandlerRootView style={styles.ground}>
      <StatusBar style="auto" />
      <SheetHost>
        <Inline grow align="stretch">
          {useIsWide() && <ListPane />}
          <Column grow role="main">
            <Stack
              screenLayout={behindLock}
              screenOptions={{ headerShown: false, contentStyle: styles.ground }}
            >
              <Stack.Screen name="index" />
              <Stack.Screen name={VIEWER} options={{ animation: "none" }} />
            </Stack>
          </Column>
        </Inline>
      </SheetHost>
      <ToastHost />
      <Concealment />
    </GestureHandlerRootView>
  );
}

const useStyles = makeStyles((colors) => ({
  ground: { flex: 1, backgroundColor: colors.ground },
  listPane: { width: LIST_PANE_WIDTH + 1, borderRightWidth: 1, borderRightColor: colors.line },
  hidden: { display: "none" },
}));
