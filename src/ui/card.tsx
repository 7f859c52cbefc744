import { Children, Fragment, isValidElement, type ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { Column } from "./layout";
import { Heading, Text } from "./text";
import { makeStyles, radius, space } from "./theme";

export function Card({ style, ...props }: ViewProps) {
  const styles = useStyles();
  return <View {...props} style={[styles.surface, styles.padded, style]} />;
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

/** A card of rows with lines between them. */
export function RowGroup({ children }: { children: ReactNode }) {
  return (
    <View style={useStyles().surface}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}

export function Section({ title, note, children }: { title: string; note?: string; children: ReactNode }) {
  return (
    <Column gap="sm">
      <Heading variant="label" color="muted">
        {title}
      </Heading>
      {children}
      {note ? (
        <Text variant="small" color="muted">
          {note}
        </Text>
      ) : null}
    </Column>
  );
}

const useStyles = makeStyles((colors) => ({
  surface: { backgroundColor: colors.surface, borderRadius: radius.card },
  padded: { padding: space.lg, gap: space.md },
  divider: { height: 1, backgroundColor: colors.line },
}));
