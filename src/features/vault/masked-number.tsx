import { useFocusEffect } from "expo-router";
import Copy from "lucide-react-native/icons/copy";
import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import { useCallback, useState } from "react";
import { StyleSheet } from "react-native";
import { IconButton } from "../../ui/button";
import { Icon } from "../../ui/icon";
import { Inline } from "../../ui/layout";
import { Tappable } from "../../ui/tappable";
import { Text } from "../../ui/text";
import { TAP_SIZE } from "../../ui/theme";
import { useApp } from "../shell/app-context";
import { useCopy } from "../shell/use-copy";

const MASK = "•••• ••••";

/** The first tap shows it and the next copies it. Leaving the screen or the app masks it again. */
export function MaskedNumber({ number }: { number: string }) {
  const { device } = useApp();
  const copy = useCopy();
  const [isShown, setShown] = useState(false);
  useFocusEffect(
    useCallback(() => {
      const unsubscribe = device.onForegroundChange(() => setShown(false));
      return () => {
        unsubscribe();
        setShown(false);
      };
    }, [device]),
  );
  return (
    <Inline>
      <Tappable
        aria-label={isShown ? `Copy number ${number}` : "Show number"}
        onPress={() => (isShown ? copy("Number", number) : setShown(true))}
        style={styles.number}
      >
        <Text variant="label" color="muted">
          Number
        </Text>
        <Inline gap="sm">
          <Text variant="title" tabular style={styles.figures}>
            {isShown ? number : MASK}
          </Text>
          <Icon glyph={isShown ? Copy : Eye} color="accent" size={20} />
        </Inline>
      </Tappable>
      {isShown && (
        <IconButton icon={EyeOff} color="muted" label="Hide number" onPress={() => setShown(false)} />
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({ number: { flex: 1, minHeight: TAP_SIZE }, figures: { letterSpacing: 1 } });
