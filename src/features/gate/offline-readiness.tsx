import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import CircleCheck from "lucide-react-native/icons/circle-check";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { useMemo } from "react";
import { StyleSheet } from "react-native";
import { readinessGaps, readinessOf } from "../../domain/gate/readiness";
import type { TripRecord } from "../../domain/records/library";
import { TONES } from "../../ui/chips";
import { Icon } from "../../ui/icon";
import { Column } from "../../ui/layout";
import { presentSheet } from "../../ui/sheets/present";
import { Tappable } from "../../ui/tappable";
import { Text } from "../../ui/text";
import { radius, space, TAP_SIZE, useColors } from "../../ui/theme";
import { useNow } from "../shell/app-context";
import { ReadinessDetails } from "./readiness-details";

async function showDetails(tripId: string) {
  const route = await presentSheet<string>({ title: "Going offline" }, (close) => (
    <ReadinessDetails tripId={tripId} onOpen={close} />
  ));
  if (route) router.navigate(route);
}

/** One line on whether the rest of a trip works with no connection. Nothing when none of it needs a ticket. */
export function OfflineReadiness({ record }: { record: TripRecord }) {
  const now = useNow();
  const colors = useColors();
  const readiness = useMemo(() => readinessOf(record, now), [record, now]);
  const gaps = readinessGaps(readiness);
  const isReady = gaps.length === 0;
  if (isReady && readiness.tickets.length === 0) return null;
  const { fill, ink } = TONES[isReady ? "success" : "warning"];
  return (
    <Tappable
      onPress={() => showDetails(record.trip.id)}
      style={[styles.line, { backgroundColor: colors[fill] }]}
    >
      <Icon glyph={isReady ? CircleCheck : WifiOff} color={ink} size={20} />
      <Column grow>
        <Text variant="small" strong>
          {isReady ? "Ready to go offline" : "Not ready to go offline"}
        </Text>
        {!isReady && <Text variant="small">{gaps.join(" · ")}</Text>}
      </Column>
      <Icon glyph={ChevronRight} color={ink} size={18} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    minHeight: TAP_SIZE,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.card,
  },
});
