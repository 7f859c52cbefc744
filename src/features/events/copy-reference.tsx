import Copy from "lucide-react-native/icons/copy";
import { StyleSheet } from "react-native";
import { Icon } from "../../ui/icon";
import { Tappable } from "../../ui/tappable";
import { Text } from "../../ui/text";
import { space, TAP_SIZE } from "../../ui/theme";
import { useCopy } from "../shell/use-copy";

export function CopyReference({ reference }: { reference: string }) {
  const copy = useCopy();
  return (
    <Tappable
      aria-label={`Copy booking reference ${reference}`}
      onPress={() => copy("Booking reference", reference)}
      style={styles.button}
    >
      <Text strong tabular numberOfLines={1}>
        {reference}
      </Text>
      <Icon glyph={Copy} color="muted" size={16} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    flexShrink: 1,
    gap: space.sm,
    minHeight: TAP_SIZE,
    paddingHorizontal: space.sm,
  },
});
