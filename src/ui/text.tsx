import { createContext, type ReactNode, use } from "react";
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from "react-native";
import { useScaledSize } from "./text-scale";
import { type ColorName, typeScale, useColors } from "./theme";

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typeScale;
  color?: ColorName;
  strong?: boolean;
  /** Figures of equal width, for times and amounts. */
  tabular?: boolean;
  align?: "center" | "right";
}

const LargestScale = createContext<number | undefined>(undefined);
const LARGEST_FITTED_SCALE = 1.3;

/** Text inside grows only a little: it is large already, does not scroll, or would push a code off the screen. */
export function FittedText({ children }: { children: ReactNode }) {
  return <LargestScale value={LARGEST_FITTED_SCALE}>{children}</LargestScale>;
}

export function Text({
  variant = "body",
  color = "ink",
  strong,
  tabular,
  align,
  style,
  ...props
}: TextProps) {
  const colors = useColors();
  const scaling = { maxFontSizeMultiplier: use(LargestScale), ...props };
  const scaledSize = useScaledSize(typeScale[variant], scaling);
  return (
    <NativeText
      {...scaling}
      style={[
        styles.base,
        styles[variant],
        scaledSize,
        { color: colors[color] },
        strong && styles.strong,
        tabular && styles.tabular,
        align && styles[align],
        style,
      ]}
    />
  );
}

export function Heading({ level = 2, ...props }: TextProps & { level?: 1 | 2 | 3 }) {
  return <Text variant="heading" role="heading" aria-level={level} {...props} />;
}

const styles = StyleSheet.create({
  ...typeScale,
  base: { flexShrink: 1, minWidth: 0, maxWidth: "100%" },
  strong: { fontWeight: "600" },
  tabular: { fontVariant: ["tabular-nums"] },
  center: { textAlign: "center" },
  right: { textAlign: "right" },
});
