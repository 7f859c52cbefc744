import { StyleSheet } from "react-native";
import type { Fact } from "../../domain/events/facts";
import { Column } from "../../ui/layout";
import { Text, type TextProps } from "../../ui/text";
import { space } from "../../ui/theme";

interface FactLook extends Pick<TextProps, "variant" | "align" | "selectable"> {
  /** A Wallet pass's own, in place of the theme's. */
  colours?: { label: string; foreground: string };
}

export function FactText({ label, value, align, colours, ...text }: Fact & FactLook) {
  return (
    <Column style={styles.fact}>
      {label ? (
        <Text variant="label" color="muted" align={align} style={colours && { color: colours.label }}>
          {label}
        </Text>
      ) : null}
      <Text variant="title" {...text} align={align} tabular style={colours && { color: colours.foreground }}>
        {value}
      </Text>
    </Column>
  );
}

/** Values under small capital labels, as on a boarding pass. */
export function FactGrid({ facts, stacked, ...look }: { facts: Fact[]; stacked?: boolean } & FactLook) {
  if (facts.length === 0) return null;
  return (
    <Column style={stacked ? styles.stack : styles.grid}>
      {facts.map((fact, place) => (
        // biome-ignore lint/suspicious/noArrayIndexKey: a pass may repeat a field, and facts hold no state
        <FactText key={place} {...fact} {...look} />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.lg },
  grid: { flexDirection: "row", flexWrap: "wrap", flexShrink: 1, columnGap: space.xl, rowGap: space.sm },
  fact: { flexShrink: 1, maxWidth: "100%" },
});
