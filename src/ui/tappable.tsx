import type { Ref } from "react";
import { Pressable, type PressableProps, type StyleProp, type View, type ViewStyle } from "react-native";

export interface TappableProps extends Omit<PressableProps, "style" | "onPress"> {
  style?: StyleProp<ViewStyle>;
  onPress?(): void;
  ref?: Ref<View>;
}

/** Anything that can be pressed. It dims under the finger. */
export function Tappable({ role = "button", style, onPress, ...props }: TappableProps) {
  // In a browser only buttons answer to the space bar by themselves.
  const spaceBar = role !== "button" && {
    onKeyDown(event: { key?: string; preventDefault(): void }) {
      if (event.key !== " " || props.disabled) return;
      event.preventDefault();
      onPress?.();
    },
  };
  return (
    <Pressable
      {...props}
      {...spaceBar}
      role={role}
      onPress={onPress && (() => onPress())}
      style={({ pressed }) => [style, pressed && { opacity: 0.6 }, props.disabled && { opacity: 0.45 }]}
    />
  );
}
