import { createContext, use } from "react";
import { type TextProps, type TextStyle, useWindowDimensions } from "react-native";

/** How much the app itself must enlarge its text. A phone does that for it; a browser only tells the size. */
export const OwnTextScale = createContext(1);

/** The traveler's text size, where 1 is the usual one. */
export const useFontScale = (): number => useWindowDimensions().fontScale * use(OwnTextScale);

/** `size` enlarged by a phone's rules. Nothing when it stays as it is. */
export function useScaledSize(
  size: { fontSize: number; lineHeight?: number },
  { allowFontScaling, maxFontSizeMultiplier }: Pick<TextProps, "allowFontScaling" | "maxFontSizeMultiplier">,
): TextStyle | undefined {
  const scale = Math.min(use(OwnTextScale), maxFontSizeMultiplier || Number.POSITIVE_INFINITY);
  if (scale === 1 || allowFontScaling === false) return undefined;
  return { fontSize: size.fontSize * scale, lineHeight: size.lineHeight && size.lineHeight * scale };
}

const LEAST_WIDTH_FOR_COLUMNS = 330;

/** True when the text is so large for the window that what stood side by side must stack. */
export const useIsCramped = (): boolean =>
  useWindowDimensions().width / useFontScale() < LEAST_WIDTH_FOR_COLUMNS;
