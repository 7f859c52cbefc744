import { Stack } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { Column } from "../../ui/layout";
import { SheetHost } from "../../ui/sheets/sheet-host";
import { makeStyles } from "../../ui/theme";
import { ToastHost } from "../../ui/toast";

export function RootLayout() {
  const styles = useStyles();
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
