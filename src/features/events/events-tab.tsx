import { router } from "expo-router";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import Plus from "lucide-react-native/icons/plus";
import { useMemo, useState } from "react";
import { View } from "react-native";
import { hasUpcomingAlert } from "../../domain/alerts/event-alerts";
import { type TimelineItem, timeline } from "../../domain/events/timeline";
import { isOutsideTrip } from "../../domain/events/whereabouts";
import type { TripRecord } from "../../domain/records/library";
import { routes } from "../../domain/routes";
import { mainTicketId } from "../../domain/tickets/ticket";
import { Button } from "../../ui/button";
import { EmptyState } from "../../ui/empty-state";
import { ActionBar } from "../../ui/page";
import { TabList, tabItem } from "../../ui/tab-list";
import { space } from "../../ui/theme";
import { ItineraryButton } from "../intake/import-button";
import { useNow } from "../shell/app-context";
import { TripNotices } from "../trips/trip-notices";
import { EventCard, StayEndCard } from "./event-card";
import { DayHeading, Layover, NowMarker } from "./timeline-marks";

const USUAL_ITEM_HEIGHT = 130;

function Item({ item, record }: { item: TimelineItem; record: TripRecord }) {
  const now = useNow();
  switch (item.kind) {
    case "day":
      return <DayHeading date={item.date} />;
    case "layover":
      return <Layover ms={item.ms} place={item.place} />;
    case "now":
      return <NowMarker />;
    case "stay-end":
      return <StayEndCard event={item.event} />;
    case "event": {
      const hasAlert = hasUpcomingAlert(record, item.event.id, now);
      return (
        <EventCard
          event={item.event}
          ticketId={mainTicketId(record, item.event)}
          hasAlert={hasAlert}
          isOutsideTrip={isOutsideTrip(item.event, record.trip)}
        />
      );
    }
  }
}

/** Just above the marker for now, unless that is the top anyway. */
function openingIndex(items: TimelineItem[]): number | undefined {
  const index = items.findIndex(({ kind }) => kind === "now") - 1;
  return index > 0 ? index : undefined;
}

export function EventsTab({ record }: { record: TripRecord }) {
  const now = useNow();
  const items = useMemo(() => timeline(record.events, now), [record.events, now]);
  const [initialIndex] = useState(() => openingIndex(items));
  return (
    <>
      <TabList
        contentContainerStyle={{ paddingTop: space.xs }}
        data={items}
        extraData={record}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.kind}
        estimatedItemSize={USUAL_ITEM_HEIGHT}
        initialScrollIndex={initialIndex}
        renderItem={({ item }) => (
          <View style={tabItem}>
            <Item item={item} record={record} />
          </View>
        )}
        ListHeaderComponent={<TripNotices record={record} style={tabItem} />}
        ListFooterComponent={
          <View style={tabItem}>
            <ItineraryButton tripId={record.trip.id} />
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon={CalendarPlus}
            title="Nothing planned yet"
            message="Add a flight, train or hotel, or hand over a booking and let it fill itself in."
          />
        }
      />
      <ActionBar>
        <Button
          grow
          icon={Plus}
          label="Add event"
          onPress={() => router.navigate(routes.newEvent(record.trip.id))}
        />
      </ActionBar>
    </>
  );
}
