import { type ReactElement, startTransition, useMemo, useOptimistic } from "react";
import { StyleSheet } from "react-native";
import ReorderableList, {
  type ReorderableListReorderEvent,
  reorderItems,
} from "react-native-reorderable-list";
import { moveTrip } from "../../actions/trips/arrange-trips";
import type { TripRecord } from "../../domain/records/library";
import { dropOf, type ListRow, listRows } from "../../domain/trips/trip-rows";
import { attempt } from "../../ui/sheets/dialogs";
import { Heading } from "../../ui/text";
import { column, space } from "../../ui/theme";
import { useApp } from "../shell/app-context";
import { OpenTripProvider } from "./open-trip";
import { TripCard } from "./trip-card";

const keyOf = (row: ListRow) => row.key;

const renderRow = ({ item }: { item: ListRow }) =>
  "heading" in item ? (
    <Heading style={styles.heading}>{item.heading}</Heading>
  ) : (
    <TripCard record={item.record} aboveId={item.aboveId} belowId={item.belowId} />
  );

interface TripListProps {
  trips: TripRecord[];
  header: ReactElement;
  empty: ReactElement;
}

export function TripList({ trips, header, empty }: TripListProps) {
  const app = useApp();
  // A dropped card must stay where it fell while the new order is saved.
  const [shown, showAtOnce] = useOptimistic(trips);
  const rows = useMemo(() => listRows(shown), [shown]);

  function reorder({ from, to }: ReorderableListReorderEvent) {
    const drop = dropOf(rows, from, to);
    startTransition(async () => {
      showAtOnce(
        drop ? reorderItems(shown, shown.indexOf(drop.moved), shown.indexOf(drop.target)) : [...shown],
      );
      if (drop) await attempt(() => moveTrip(app, drop.moved.trip.id, drop.target.trip.id));
    });
  }

  return (
    <OpenTripProvider>
      <ReorderableList
        data={rows}
        keyExtractor={keyOf}
        renderItem={renderRow}
        onReorder={reorder}
        ListHeaderComponent={header}
        ListEmptyComponent={empty}
        contentContainerStyle={styles.content}
        initialNumToRender={7}
        maxToRenderPerBatch={4}
        windowSize={5}
      />
    </OpenTripProvider>
  );
}

const styles = StyleSheet.create({
  content: { ...column, flexGrow: 1, paddingHorizontal: space.lg },
  heading: { paddingVertical: space.md },
});
