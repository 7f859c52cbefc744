// Lays out what is rendered with Yoga, as a phone does. A browser's flexbox forgives what Yoga does not.
import { screen } from "@testing-library/react-native";
import { Dimensions, StyleSheet } from "react-native";
import { loadYoga } from "yoga-layout/load";

const LENGTHS = /^((min|max)?([wW]idth|[hH]eight)|flex(Grow|Shrink|Basis)?)$/;
const SPACING = /^(margin|padding)(.*)$/;
const EDGES = ["top", "right", "bottom", "left"];
const GUTTERS = { gap: "all", rowGap: "row", columnGap: "column" };
const KEYWORDS = {
  flexDirection: "FLEX_DIRECTION",
  flexWrap: "WRAP",
  justifyContent: "JUSTIFY",
  alignItems: "ALIGN",
  alignSelf: "ALIGN",
  alignContent: "ALIGN",
  overflow: "OVERFLOW",
  display: "DISPLAY",
};
/** What a ScrollView adds by itself, and its mock does not. */
const SCROLLS = { flexGrow: 1, flexShrink: 1, overflow: "scroll" };
/** No font is loaded, so every text is one short line. */
const ANY_TEXT = { width: 60, height: 22 };

function applyStyle(yoga, node, style) {
  const set = (name, ...values) => node[`set${name[0].toUpperCase()}${name.slice(1)}`](...values);
  const constant = (kind, word) => yoga[`${kind}_${word.replace("-", "_").toUpperCase()}`];
  for (const [name, value] of Object.entries(StyleSheet.flatten(style) ?? {})) {
    const [, spacing, edge] = SPACING.exec(name) ?? [];
    if (value === undefined) continue;
    if (LENGTHS.test(name)) set(name, value);
    else if (spacing) set(spacing, constant("EDGE", edge || "all"), value);
    else if (EDGES.includes(name)) set("position", constant("EDGE", name), value);
    else if (name in GUTTERS) set("gap", constant("GUTTER", GUTTERS[name]), value);
    else if (name in KEYWORDS) set(name, constant(KEYWORDS[name], value));
    else if (name === "position") set("positionType", constant("POSITION_TYPE", value));
  }
}

/** Every native view, with the size that it would have. */
export async function laidOutViews() {
  const yoga = await loadYoga();
  const config = yoga.Config.create();
  // React Native keeps all of Yoga's old departures from CSS.
  config.setErrata(yoga.ERRATA_ALL);
  const views = [];
  function build({ type, props, children }) {
    const node = yoga.Node.create(config);
    views.push({ type, props, node });
    applyStyle(yoga, node, [type === "RCTScrollView" && SCROLLS, props.style]);
    if (type.startsWith("Text")) node.setMeasureFunc(() => ANY_TEXT);
    else for (const child of children ?? []) node.insertChild(build(child), node.getChildCount());
    return node;
  }
  const { width, height } = Dimensions.get("window");
  build(screen.toJSON()).calculateLayout(width, height);
  return views.map(({ node, ...view }) => ({ ...view, ...node.getComputedLayout() }));
}
