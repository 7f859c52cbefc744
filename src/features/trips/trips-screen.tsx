import Luggage from "lucide-react-native/icons/luggage";
import Plus from "lucide-react-native/icons/plus";
import { useMemo, useState } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { routes } from "../../domain/routes";
import { TRIP_STATUSES, type TripStatus, tripStatus } from "../../domain/trips/status";
import { Button } from "../../ui/button";
import { ChoiceChips } from "../../ui/chips";
import { EmptyState } from "../../ui/empty-state";
import { Column } from "../../ui/layout";
import { openFromList } from "../../ui/navigation";
import { ActionBar } from "../../ui/page";
import { useSurroundings } from "../../ui/surroundings";
import { useHeldWhileHidden } from "../../ui/use-held-while-hidden";
import { BackupReminder } from "../backup/backup-reminder";
import { StorageNotices } from "../backup/storage-notices";
import { HomeHeader } from "../gate/home-header";
import { NextCard } from "../gate/next-card";
import { ImportButton, ItineraryButton } from "../intake/import-button";

import { useLibrary } from "../shell/app-context";
import { HomeActions } from "./home-actions";
import { TripList } from "./trip-list";

const FILTERS = (["All", ...TRIP_STATUSES] as const).map((value) => ({ value, label: value }));

export function TripsScreen() {
  const trips = useHeldWhileHidden(useLibrary((library) => library.trips));
  const { today } = useSurroundings();
  const [filter, setFilter] = useState<TripStatus | "All">("All");
  const shown = useMemo(
    () => trips.filter(({ trip }) => filter === "All" || tripStatus(trip, today) === filter),
    [trips, filter, today],
  );
  const canFilter = filter !== "All" || new Set(trips.map(({ trip }) => tripStatus(trip, today))).size > 1;
  return (
    <Column grow style={{ paddingTop: useSafeAreaInsets().top }}>
      <HomeHeader actions={<HomeActions />} />
      <TripList
        trips={shown}
        header={
          <Column gap="md">
            <NextCard />
            <StorageNotices />
            <BackupReminder />
            {canFilter && (
              <ChoiceChips label="Show trips" options={FILTERS} value={filter} onChange={setFilter} />
            )}
          </Column>
        }
        empty={
          trips.length > 0 ? (
            <EmptyState
              icon={Luggage}
              title={`No ${filter.toLowerCase()} trips`}
              message="Choose All to see the others."
            />
          ) : (
            <EmptyState
              icon={Luggage}
              title="No trips yet"
              message="Add one, or import a ticket, a booking or a backup. It all stays on this device."
            >
              <ItineraryButton />
            </EmptyState>
          )
        }
      />
      <ActionBar>
        <ImportButton />
        <Button grow icon={Plus} label="Add trip" onPress={() => openFromList(routes.newTrip)} />
      </ActionBar>
    </Column>
  );
}
