import { createContext, use } from "react";
import { StyleSheet, type TextStyle } from "react-native";

const light = {
  ground: "#F2F3F5",
  surface: "#FFFFFF",
  /** Fills a quiet control. */
  fill: "#E8EAEE",
  line: "#DDE0E6",
  /** The edge of an input. */
  edge: "#868C99",
  ink: "#15171C",
  muted: "#595F6B",
  accent: "#BE123C",
  accentSoft: "#FBE6EB",
  onAccent: "#FFFFFF",
  danger: "#B42309",
  dangerSoft: "#FDE9E4",
  warning: "#7D4E00",
  warningSoft: "#FFF1D1",
  success: "#12683B",
  successSoft: "#DDF4E6",
  /** On a poster or a photo, in both themes. */
  onPicture: "#FFFFFF",
  scrim: "rgba(8, 9, 12, 0.58)",
  flight: "#1659C7",
  train: "#0B7040",
  hotel: "#7137C8",
  event: "#AD2679",
  other: "#595F6B",
  bus: "#8A5600",
  ferry: "#086B85",
  car: "#4652A8",
  restaurant: "#AD450B",
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  ...light,
  ground: "#0D0E11",
  surface: "#1A1C21",
  fill: "#292C34",
  line: "#30333C",
  edge: "#6C727F",
  ink: "#F3F4F6",
  muted: "#A6ACB8",
  accent: "#FF7A92",
  accentSoft: "#3A1720",
  onAccent: "#2A040D",
  danger: "#FF9478",
  dangerSoft: "#3B1A12",
  warning: "#F5C35B",
  warningSoft: "#352A10",
  success: "#69D69A",
  successSoft: "#12301F",
  flight: "#7DB0FF",
  train: "#5FD195",
  hotel: "#BF9CFF",
  event: "#FF8FCF",
  other: "#A6ACB8",
  bus: "#EFBB55",
  ferry: "#5CCBE8",
  car: "#A3AEFF",
  restaurant: "#FFA36B",
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type Space = keyof typeof space;

export const radius = { control: 10, card: 14, sheet: 20, round: 999 } as const;

export const TAP_SIZE = 44;
/** The widest that a column of content grows. */
export const COLUMN_WIDTH = 680;
/** A window this wide keeps the trip list in a pane on the left. */
export const WIDE_WINDOW = 900;
export const LIST_PANE_WIDTH = 400;

/** Centred by its margins, since in a browser a list's header is not a flex box. */
export const column = { width: "100%", maxWidth: COLUMN_WIDTH, marginHorizontal: "auto" } as const;

export const typeScale = {
  /** Airport codes, and a screen's own name. */
  display: { fontSize: 32, lineHeight: 38, fontWeight: "800", letterSpacing: -0.5 },
  title: { fontSize: 22, lineHeight: 28, fontWeight: "700", letterSpacing: -0.2 },
  heading: { fontSize: 17, lineHeight: 22, fontWeight: "600" },
  body: { fontSize: 16, lineHeight: 22 },
  small: { fontSize: 14, lineHeight: 19 },
  /** Small capitals above a value. */
  label: { fontSize: 12, lineHeight: 16, fontWeight: "600", letterSpacing: 0.6, textTransform: "uppercase" },
} satisfies Record<string, TextStyle>;

/** Read once for the whole app: in a browser, each `useColorScheme` subscribes afresh on every render. */
export const IsDark = createContext(false);

export const useColors = (): Colors => (use(IsDark) ? dark : light);

/** Gives a hook for styles that follow the theme. Call it at a module's top level. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(build: (colors: Colors) => Styles) {
  const sheets = { light: StyleSheet.create(build(light)), dark: StyleSheet.create(build(dark)) };
  return (): Styles => (use(IsDark) ? sheets.dark : sheets.light);
}
