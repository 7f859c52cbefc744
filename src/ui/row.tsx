import ChevronRight from "lucide-react-native/icons/chevron-right";
import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import type { ReactNode } from "react";
import { View } from "react-native";
import { type Glyph, Icon } from "./icon";
import { Column, Inline } from "./layout";
import { Tappable, type TappableProps } from "./tappable";
import { Text } from "./text";
import { useIsCramped } from "./text-scale";
import { type ColorName, makeStyles, radius, space } from "./theme";

export interface RowProps
  extends Pick<
    TappableProps,
    "onPress" | "onLongPress" | "role" | "aria-checked" | "aria-label" | "disabled"
  > {
  title: string;
  subtitle?: string;
  icon?: Glyph;
  /** In place of an icon, such as a thumbnail. */
  leading?: ReactNode;
  /** At the end, or under the title in large text. */
  value?: ReactNode;
  color?: ColorName;
  /** Shown at the end, in place of a pressable row's chevron. */
  mark?: ReactNode;
  /** A control of its own beside the row. */
  action?: ReactNode;
}

export function Row({ title, subtitle, icon, leading, value, color, mark, action, ...press }: RowProps) {
  const styles = useStyles();
  const Body = press.onPress ? Tappable : View;
  const chevron = press.onPress && !action && <Icon glyph={ChevronRight} color="muted" size={18} />;
  const isCramped = useIsCramped();
  const shownValue =
    typeof value === "string" ? (
      <Text color="muted" align={isCramped ? undefined : "right"} tabular>
        {value}
      </Text>
    ) : (
      value
    );
  return (
    <Inline>
      <Body {...press} style={[styles.row, Boolean(action) && styles.beforeAction]}>
        {leading ?? (icon && <Icon glyph={icon} color={color ?? "muted"} />)}
        <Column grow>
          <Text color={color}>{title}</Text>
          {subtitle ? (
            <Text variant="small" color="muted">
              {subtitle}
            </Text>
          ) : null}
          {isCramped && shownValue}
        </Column>
        {!isCramped && shownValue ? <View style={styles.value}>{shownValue}</View> : null}
        {mark === undefined ? chevron : mark}
      </Body>
      {action ? <View style={styles.action}>{action}</View> : null}
    </Inline>
  );
}

interface ToggleRowProps extends Omit<RowProps, "value" | "onPress" | "mark"> {
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch, which makes it one large target. */
export function SwitchRow({ value, onChange, ...row }: ToggleRowProps) {
  const styles = useStyles();
  const track = (
    <View style={[styles.track, value && styles.trackOn]}>
      <View style={styles.knob} />
    </View>
  );
  return <Row {...row} role="switch" aria-checked={value} onPress={() => onChange(!value)} mark={track} />;
}

export function CheckRow({ value, onChange, role = "checkbox", ...row }: ToggleRowProps) {
  const tick = <Icon glyph={value ? CircleCheck : Circle} color={value ? "accent" : "edge"} />;
  return <Row {...row} role={role} aria-checked={value} onPress={() => onChange(!value)} mark={tick} />;
}

const useStyles = makeStyles((colors) => ({
  row: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    minHeight: 52,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
    borderRadius: radius.card,
  },
  beforeAction: { paddingRight: space.xs },
  action: { paddingRight: space.xs },
  value: { maxWidth: "50%", alignItems: "flex-end" },
  track: { width: 48, padding: 2, borderRadius: radius.round, backgroundColor: colors.edge },
  trackOn: { alignItems: "flex-end", backgroundColor: colors.accent },
  knob: { width: 24, height: 24, borderRadius: radius.round, backgroundColor: colors.surface },
}));
