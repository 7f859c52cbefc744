import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import GripHorizontal from "lucide-react-native/icons/grip-horizontal";
import { memo } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { useReorderableDrag } from "react-native-reorderable-list";
import { moveTrip } from "../../actions/trips/arrange-trips";
import { routes } from "../../domain/routes";
import type { TripRow } from "../../domain/trips/trip-rows";
import { IconButton } from "../../ui/button";
import { type Glyph, Icon } from "../../ui/icon";
import { Inline } from "../../ui/layout";
import { openFromList } from "../../ui/navigation";
import { useFormat } from "../../ui/surroundings";
import { Tappable } from "../../ui/tappable";
import { FittedText, Text } from "../../ui/text";
import { makeStyles, radius, space, TAP_SIZE } from "../../ui/theme";
import { useApp } from "../shell/app-context";
import { FavoriteStar } from "./favorite-star";
import { useIsOpenTrip } from "./open-trip";
import { StatusChip } from "./status-chip";
import { TripCover } from "./trip-cover";
import { showTripMenu } from "./trip-menu";

/** Keyboards and screen readers reorder through the menu instead. */
function DragHandle() {
  return (
    <View
      aria-hidden
      testID="drag-handle"
      onStartShouldSetResponder={() => true}
      onResponderGrant={useReorderableDrag()}
      style={useStyles().handle}
    >
      <Icon glyph={GripHorizontal} color="onPicture" />
    </View>
  );
}

export const TripCard = memo(function TripCard({ record, aboveId, belowId }: Omit<TripRow, "key">) {
  const app = useApp();
  const styles = useStyles();
  const { trip } = record;
  const isOpen = useIsOpenTrip(trip.id);
  const move = (label: string, icon: Glyph, targetId?: string) =>
    targetId !== undefined && { label, icon, run: () => moveTrip(app, trip.id, targetId) };
  const openMenu = () =>
    showTripMenu(app, record, [move("Move up", ArrowUp, aboveId), move("Move down", ArrowDown, belowId)]);
  return (
    <View style={styles.card}>
      <TripCover record={record} />
      {isOpen && <View style={styles.openMark} />}
      <Tappable
        aria-current={isOpen ? "page" : undefined}
        onPress={() => openFromList(routes.trip(trip.id))}
        onLongPress={openMenu}
        style={styles.face}
      >
        <FittedText>
          <Text variant="title" color="onPicture" numberOfLines={3} style={styles.destination}>
            {trip.destination}
          </Text>
        </FittedText>
        <Inline wrap gap="sm">
          <StatusChip trip={trip} />
          <Text variant="small" color="onPicture" strong>
            {useFormat().dateRange(trip.startDate, trip.endDate)}
          </Text>
        </Inline>
      </Tappable>
      <Inline style={styles.corner}>
        <FavoriteStar trip={trip} />
        <IconButton
          icon={Ellipsis}
          label={`More for ${trip.destination}`}
          color="onPicture"
          onPress={openMenu}
        />
      </Inline>
      {(aboveId ?? belowId) !== undefined && <DragHandle />}
    </View>
  );
});

const useStyles = makeStyles((colors) => ({
  card: {
    marginBottom: space.md,
    borderRadius: radius.card,
    overflow: "hidden",
    backgroundColor: "black",
    userSelect: "none",
  },
  face: {
    minHeight: 116,
    justifyContent: "space-between",
    gap: space.md,
    padding: space.lg,
    paddingRight: TAP_SIZE + space.xs,
    borderRadius: radius.card,
    outlineOffset: -3,
  },
  openMark: {
    ...StyleSheet.absoluteFill,
    borderWidth: 3,
    borderColor: colors.ink,
    borderRadius: radius.card,
    boxShadow: `inset 0 0 0 2px ${colors.ground}`,
  },
  destination: { paddingRight: TAP_SIZE },
  corner: { position: "absolute", top: space.sm, right: space.xs },
  handle: {
    position: "absolute",
    right: space.xs,
    bottom: space.xs,
    width: TAP_SIZE,
    height: TAP_SIZE,
    alignItems: "center",
    justifyContent: "center",
    // A browser would otherwise scroll the list under the finger.
    ...Platform.select<object>({ web: { touchAction: "none", cursor: "grab" } }),
  },
}));
