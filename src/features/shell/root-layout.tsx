import { Stack } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { keepDocumentsPrepared } from "../../actions/documents/keep-prepared";
import { Column } from "../../ui/layout";
import { SheetHost } from "../../ui/sheets/sheet-host";
import { makeStyles } from "../../ui/theme";
import { ToastHost } from "../../ui/toast";
import { useAlertKeeper } from "../alerts/use-alert-keeper";
import { useApp } from "./app-context";

export function RootLayout() {
  const styles = useStyles();
  const app = useApp();
  useEffect(() => keepDocumentsPrepared(app), [app]);
  useAlertKeeper();
  return (
    <GestureHandlerRootView style={styles.ground}>
      <StatusBar style="auto" />
      <SheetHost>
        <Column grow role="main">
          <Stack screenOptions={{ headerShown: false, contentStyle: styles.ground }} />
        </Column>
      </SheetHost>
      <ToastHost />
    </GestureHandlerRootView>
  );
}

const useStyles = makeStyles((colors) => ({ ground: { flex: 1, backgroundColor: colors.ground } }));
