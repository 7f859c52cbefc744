import ChevronRight from "lucide-react-native/icons/chevron-right";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Info from "lucide-react-native/icons/info";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { StyleSheet } from "react-native";
import { TONES, type Tone } from "./chips";
import { type Glyph, Icon } from "./icon";
import { Column, Inline } from "./layout";
import { Tappable } from "./tappable";
import { Text } from "./text";
import { radius, space, TAP_SIZE, useColors } from "./theme";

const GLYPHS: Record<Tone, Glyph> = {
  neutral: Info,
  accent: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

interface BannerProps {
  title: string;
  detail?: string;
  tone?: Tone;
  icon?: Glyph;
  action?: { label: string; onPress(): void };
}

export function Banner({ title, detail, tone = "neutral", icon = GLYPHS[tone], action }: BannerProps) {
  const { fill, ink } = TONES[tone];
  return (
    <Inline
      align="flex-start"
      gap="md"
      role={tone === "danger" ? "alert" : "status"}
      style={[styles.banner, { backgroundColor: useColors()[fill] }]}
    >
      <Icon glyph={icon} color={ink} size={20} />
      <Column grow>
        <Text variant="small" strong>
          {title}
        </Text>
        {detail ? <Text variant="small">{detail}</Text> : null}
        {action && (
          <Tappable onPress={action.onPress} style={styles.action}>
            <Text variant="small" color={ink} strong>
              {action.label}
            </Text>
            <Icon glyph={ChevronRight} color={ink} size={16} />
          </Tappable>
        )}
      </Column>
    </Inline>
  );
}

const styles = StyleSheet.create({
  banner: { padding: space.md, borderRadius: radius.card },
  action: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: TAP_SIZE,
    marginTop: -space.xs,
    marginBottom: -space.md,
  },
});
