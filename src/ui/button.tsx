import { ActivityIndicator, StyleSheet } from "react-native";
import { type Glyph, Icon, type IconProps } from "./icon";
import { Tappable, type TappableProps } from "./tappable";
import { Text } from "./text";
import { useIsCramped } from "./text-scale";
import { type ColorName, radius, space, TAP_SIZE, useColors } from "./theme";

const KINDS = {
  primary: { fill: "accent", ink: "onAccent" },
  secondary: { fill: "fill", ink: "ink" },
  danger: { fill: "dangerSoft", ink: "danger" },
  plain: { fill: undefined, ink: "accent" },
} satisfies Record<string, { fill?: ColorName; ink: ColorName }>;

export interface ButtonProps extends TappableProps {
  label: string;
  kind?: keyof typeof KINDS;
  icon?: Glyph;
  busy?: boolean;
  /** Shares a row with its neighbours. */
  grow?: boolean;
}

export function Button({
  label,
  kind = "primary",
  icon,
  busy,
  grow,
  disabled,
  style,
  ...props
}: ButtonProps) {
  const colors = useColors();
  const isCramped = useIsCramped();
  const { fill, ink } = KINDS[kind];
  return (
    <Tappable
      aria-label={label}
      {...props}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[
        styles.button,
        fill ? { backgroundColor: colors[fill] } : styles.plain,
        grow && styles.grow,
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && !(grow && isCramped) && <Icon glyph={icon} color={ink} size={20} />
      )}
      <Text color={ink} strong align="center">
        {label}
      </Text>
    </Tappable>
  );
}

interface IconButtonProps extends TappableProps, Pick<IconProps, "color" | "filled"> {
  icon: Glyph;
  label: string;
}

export function IconButton({ icon, label, color, filled, style, ...props }: IconButtonProps) {
  return (
    <Tappable {...props} aria-label={label} style={[styles.iconButton, style]}>
      <Icon glyph={icon} color={color} filled={filled} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    minHeight: 50,
    maxWidth: "100%",
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.card,
  },
  plain: { minHeight: TAP_SIZE, paddingHorizontal: space.sm },
  grow: { flexGrow: 1 },
  iconButton: {
    width: TAP_SIZE,
    height: TAP_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
  },
});
