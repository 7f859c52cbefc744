import { useWindowDimensions, View, type ViewProps, type ViewStyle } from "react-native";
import { type Space, space, WIDE_WINDOW } from "./theme";

interface BoxProps extends ViewProps {
  gap?: Space;
  /** Takes the room that is left. */
  grow?: boolean;
  align?: ViewStyle["alignItems"];
}

export function Column({ gap, grow, align, style, ...props }: BoxProps) {
  return (
    <View {...props} style={[{ gap: gap && space[gap], alignItems: align }, grow && { flex: 1 }, style]} />
  );
}

export function Inline({
  align = "center",
  wrap,
  spread,
  style,
  ...props
}: BoxProps & { wrap?: boolean; spread?: boolean }) {
  return (
    <Column
      {...props}
      align={align}
      style={[
        { flexDirection: "row" },
        wrap && { flexWrap: "wrap" },
        spread && { justifyContent: "space-between" },
        style,
      ]}
    />
  );
}

export const useIsWide = (): boolean => useWindowDimensions().width >= WIDE_WINDOW;
