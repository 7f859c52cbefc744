import type { ReactNode } from "react";
import { ActivityIndicator, View } from "react-native";
import { type Glyph, Icon } from "./icon";
import { Heading, Text } from "./text";
import { makeStyles, radius, space, useColors } from "./theme";

interface EmptyStateProps {
  icon: Glyph;
  title: string;
  /** What to do next. */
  message?: string;
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <View style={styles.centre}>
      <View style={styles.disc}>
        <Icon glyph={icon} color="accent" size={32} />
      </View>
      <Heading variant="title" align="center">
        {title}
      </Heading>
      {message ? (
        <Text color="muted" align="center">
          {message}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

export function Busy({ label }: { label: string }) {
  return (
    <View style={useStyles().centre}>
      <ActivityIndicator aria-label={label} color={useColors().accent} size="large" />
      <Text color="muted" align="center">
        {label}
      </Text>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  centre: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    alignSelf: "center",
    gap: space.md,
    padding: space.xl,
    width: "100%",
    maxWidth: 420,
  },
  disc: { padding: 20, borderRadius: radius.round, backgroundColor: colors.accentSoft },
}));
