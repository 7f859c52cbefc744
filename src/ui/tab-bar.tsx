import { View } from "react-native";
import { Inline } from "./layout";
import { Tappable } from "./tappable";
import { FittedText, Text } from "./text";
import { column, makeStyles } from "./theme";

interface Tab {
  label: string;
  selected: boolean;
  onPress(): void;
}

export function TabBar({ tabs }: { tabs: Tab[] }) {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <Inline role="tablist" style={column}>
        {tabs.map(({ label, selected, onPress }) => (
          <Tappable
            key={label}
            role="tab"
            aria-selected={selected}
            onPress={onPress}
            style={[styles.tab, selected && styles.selected]}
          >
            <FittedText>
              <Text strong color={selected ? "accent" : "muted"} numberOfLines={1}>
                {label}
              </Text>
            </FittedText>
          </Tappable>
        ))}
      </Inline>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: { borderBottomWidth: 1, borderBottomColor: colors.line, backgroundColor: colors.surface },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: "center",
    justifyContent: "center",
    minHeight: 48,
    borderBottomWidth: 3,
    borderBottomColor: "transparent",
  },
  selected: { borderBottomColor: colors.accent },
}));
