import { router } from "expo-router";
import Bell from "lucide-react-native/icons/bell";
import QrCode from "lucide-react-native/icons/qr-code";
import { memo } from "react";
import { View } from "react-native";
import { CATEGORY_NAMES, categoryOf, defaultTitle, isJourney } from "../../domain/events/category";
import type { EventDetails } from "../../domain/events/event-form";
import { boardingFacts, factInWords } from "../../domain/events/facts";
import { endOf } from "../../domain/events/span";
import { END_NAMES } from "../../domain/events/wording";
import { joinFacts } from "../../domain/join-facts";
import type { TripEvent } from "../../domain/records/event";
import { routes } from "../../domain/routes";
import { Button } from "../../ui/button";
import { RowGroup } from "../../ui/card";
import { Badge } from "../../ui/chips";
import { EventIcon } from "../../ui/event-icon";
import { Icon } from "../../ui/icon";
import { Column, Inline } from "../../ui/layout";
import { Row } from "../../ui/row";
import { useFormat } from "../../ui/surroundings";
import { Tappable } from "../../ui/tappable";
import { Text } from "../../ui/text";
import { radius, space } from "../../ui/theme";
import { CopyReference } from "./copy-reference";
import { JourneyLine } from "./journey-line";
import { useTimeWords } from "./use-time-words";

const open = (event: TripEvent) => router.navigate(routes.event(event.tripId, event.id));

/** A journey's route is printed large, so a title that only repeats it gives way to the number. */
export const shortTitle = (event: Omit<EventDetails, "ticketIds">): string =>
  isJourney(event) && event.title === defaultTitle(event)
    ? (event.number ?? CATEGORY_NAMES[categoryOf(event)])
    : event.title;

interface EventCardProps {
  event: TripEvent;
  ticketId?: string;
  hasAlert: boolean;
  isOutsideTrip: boolean;
}

export const EventCard = memo(function EventCard({
  event,
  ticketId,
  hasAlert,
  isOutsideTrip,
}: EventCardProps) {
  const words = useTimeWords();
  const format = useFormat();

  const place = event.locationText === event.title ? event.address : (event.locationText ?? event.address);
  const details = joinFacts(place, ...boardingFacts(event, format).map(factInWords));
  return (
    <RowGroup>
      <Tappable
        onPress={() => open(event)}
        style={{ gap: space.sm, padding: space.lg, borderRadius: radius.card }}
      >
        <Inline gap="md">
          <EventIcon category={categoryOf(event)} />
          <Column grow>
            <Text variant="heading" numberOfLines={3}>
              {shortTitle(event)}
            </Text>
            {!isJourney(event) && <Text tabular>{words.withinDay(event)}</Text>}
          </Column>
          {hasAlert && (
            <View role="img" aria-label="Has an alert">
              <Icon glyph={Bell} color="muted" size={18} />
            </View>
          )}
        </Inline>
        {isJourney(event) && <JourneyLine event={event} />}
        {details ? (
          <Text variant="small" color="muted" numberOfLines={2}>
            {details}
          </Text>
        ) : null}
        {isOutsideTrip && (
          <Inline>
            <Badge tone="warning" label="Outside the trip dates" />
          </Inline>
        )}
      </Tappable>
      {ticketId || event.bookingRef ? (
        <Inline wrap spread style={{ paddingHorizontal: space.sm }}>
          {event.bookingRef ? <CopyReference reference={event.bookingRef} /> : <View />}
          {ticketId ? (
            <Button
              kind="plain"
              icon={QrCode}
              label="Show ticket"
              onPress={() => router.navigate(routes.ticket(event.tripId, ticketId, event.id))}
            />
          ) : null}
        </Inline>
      ) : null}
    </RowGroup>
  );
});

export function StayEndCard({ event }: { event: TripEvent }) {
  const words = useTimeWords();
  const category = categoryOf(event);
  const end = endOf(event);
  return (
    end && (
      <RowGroup>
        <Row
          leading={<EventIcon category={category} />}
          title={words.clock(END_NAMES[category].end, end, event)}
          subtitle={event.title}
          mark={null}
          onPress={() => open(event)}
        />
      </RowGroup>
    )
  );
}
