import { useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { create } from "zustand";
import { Text } from "./text";
import { makeStyles, radius, space } from "./theme";

const LEAST_SHOWN_MS = 2500;
const READING_MS_PER_CHARACTER = 70;
const ABOVE_ACTION_BAR = 88;

const useToast = create<{ shown?: { message: string } }>(() => ({}));

/** Confirms briefly that something worked. Failures go to `showError`, which waits to be read. */
export const toast = (message: string): void => useToast.setState({ shown: { message } });

export function ToastHost() {
  const styles = useStyles();
  const { shown } = useToast();
  useEffect(() => {
    if (!shown) return;
    AccessibilityInfo.announceForAccessibility(shown.message);
    const shownMs = Math.max(LEAST_SHOWN_MS, shown.message.length * READING_MS_PER_CHARACTER);
    const timer = setTimeout(() => useToast.setState({ shown: undefined }), shownMs);
    return () => clearTimeout(timer);
  }, [shown]);
  return (
    <View role="status" style={[styles.dock, { bottom: useSafeAreaInsets().bottom + ABOVE_ACTION_BAR }]}>
      {shown && (
        <View style={styles.toast}>
          <Text color="surface" align="center">
            {shown.message}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  dock: {
    position: "absolute",
    left: space.lg,
    right: space.lg,
    alignItems: "center",
    pointerEvents: "none",
  },
  toast: {
    maxWidth: "100%",
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.ink,
  },
}));
