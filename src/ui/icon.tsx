import type { LucideIcon } from "lucide-react-native";
import { memo } from "react";
import { View } from "react-native";
import { type ColorName, useColors } from "./theme";

/** Import each from `lucide-react-native/icons/<name>`: the package's index weighs 2 MB. */
export type Glyph = LucideIcon;

export interface IconProps {
  glyph: Glyph;
  color?: ColorName;
  size?: number;
  filled?: boolean;
}

export const Icon = memo(function Icon({ glyph: Drawing, color = "ink", size = 22, filled }: IconProps) {
  const value = useColors()[color];
  return (
    <View aria-hidden>
      <Drawing color={value} size={size} fill={filled ? value : "none"} />
    </View>
  );
});
