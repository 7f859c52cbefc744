import { StyleSheet, View } from "react-native";
import { type Glyph, Icon } from "./icon";
import { Inline } from "./layout";
import { Tappable, type TappableProps } from "./tappable";
import { Text } from "./text";
import { type ColorName, radius, space, TAP_SIZE, useColors } from "./theme";

export const TONES = {
  neutral: { fill: "fill", ink: "muted" },
  accent: { fill: "accentSoft", ink: "accent" },
  success: { fill: "successSoft", ink: "success" },
  warning: { fill: "warningSoft", ink: "warning" },
  danger: { fill: "dangerSoft", ink: "danger" },
} satisfies Record<string, { fill: ColorName; ink: ColorName }>;
export type Tone = keyof typeof TONES;

/** A status that cannot be pressed. */
export function Badge({ label, tone = "neutral", icon }: { label: string; tone?: Tone; icon?: Glyph }) {
  const { fill, ink } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: useColors()[fill] }]}>
      {icon && <Icon glyph={icon} color={ink} size={14} />}
      <Text variant="small" color={ink} strong>
        {label}
      </Text>
    </View>
  );
}

interface ChipProps extends TappableProps {
  label: string;
  icon?: Glyph;
  selected?: boolean;
}

export function Chip({ label, icon, selected, style, ...props }: ChipProps) {
  const ink = selected ? "surface" : "ink";
  return (
    <Tappable
      {...props}
      style={[styles.chip, { backgroundColor: useColors()[selected ? "ink" : "fill"] }, style]}
    >
      {icon && <Icon glyph={icon} color={ink} size={18} />}
      <Text variant="small" color={ink} strong>
        {label}
      </Text>
    </Tappable>
  );
}

interface ChoiceChipsProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string; icon?: Glyph }[];
  value: Value | undefined;
  onChange(value: Value): void;
  /** Puts each icon above its label, and fills the row. */
  tiles?: boolean;
}

export function ChoiceChips<Value>({ label, options, value, onChange, tiles }: ChoiceChipsProps<Value>) {
  return (
    <Inline wrap gap="sm" role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          aria-checked={option.value === value}
          selected={option.value === value}
          label={option.label}
          icon={option.icon}
          style={tiles && styles.tile}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Inline>
  );
}

const pill = {
  flexDirection: "row",
  alignItems: "center",
  justifyContent: "center",
  maxWidth: "100%",
} as const;

const styles = StyleSheet.create({
  badge: { ...pill, gap: space.xs, paddingHorizontal: space.sm, paddingVertical: 2, borderRadius: 6 },
  tile: {
    flexDirection: "column",
    flexGrow: 1,
    gap: space.xs,
    paddingHorizontal: space.xs,
    paddingVertical: 10,
  },
  chip: {
    ...pill,
    gap: 6,
    minHeight: TAP_SIZE,
    minWidth: TAP_SIZE,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
  },
});
