import Hourglass from "lucide-react-native/icons/hourglass";
import { View } from "react-native";
import { formatDuration } from "../../domain/format";
import type { IsoDate } from "../../domain/time/dates";
import { Icon } from "../../ui/icon";
import { Inline } from "../../ui/layout";
import { useSurroundings } from "../../ui/surroundings";
import { Heading, Text } from "../../ui/text";
import { space, useColors } from "../../ui/theme";

export function DayHeading({ date }: { date: IsoDate }) {
  const { format, today } = useSurroundings();
  return (
    <Heading style={{ paddingTop: space.md }}>
      {date === today ? `Today, ${format.day(date)}` : format.day(date)}
    </Heading>
  );
}

export function Layover({ ms, place }: { ms: number; place?: string }) {
  return (
    <Inline gap="sm" style={{ paddingHorizontal: space.xl, paddingVertical: space.xs }}>
      <Icon glyph={Hourglass} color="muted" size={16} />
      <Text variant="small" color="muted">
        {formatDuration(ms)} layover{place ? ` in ${place}` : ""}
      </Text>
    </Inline>
  );
}

export function NowMarker() {
  return (
    <Inline gap="sm">
      <Text variant="label" color="accent">
        Now
      </Text>
      <View style={{ flex: 1, height: 2, backgroundColor: useColors().accent }} />
    </Inline>
  );
}
