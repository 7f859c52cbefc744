import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Inline } from "../../ui/layout";
import { Heading } from "../../ui/text";
import { column, space } from "../../ui/theme";

/** Its height does not depend on `actions`, which the first paint lacks. */
export function HomeHeader({ actions }: { actions?: ReactNode }) {
  return (
    <Inline spread style={styles.header}>
      <Heading level={1} variant="display" maxFontSizeMultiplier={1.5}>
        Trips
      </Heading>
      <Inline>{actions}</Inline>
    </Inline>
  );
}

const styles = StyleSheet.create({
  header: { ...column, height: 60, paddingLeft: space.lg, paddingRight: space.xs },
});
