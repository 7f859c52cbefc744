import Copy from "lucide-react-native/icons/copy";
import Hash from "lucide-react-native/icons/hash";
import MapPin from "lucide-react-native/icons/map-pin";
import Wallet from "lucide-react-native/icons/wallet";
import { CATEGORY_NAMES, categoryOf, isJourney } from "../../domain/events/category";
import { boardingFacts, type Fact } from "../../domain/events/facts";
import { endOf, startOf } from "../../domain/events/span";
import { END_NAMES } from "../../domain/events/wording";
import { formatMoney } from "../../domain/money/format-money";
import type { Place, TripEvent } from "../../domain/records/event";
import type { ZonedTime } from "../../domain/time/dates";
import { Card, RowGroup } from "../../ui/card";
import { EventIcon } from "../../ui/event-icon";
import { Icon } from "../../ui/icon";
import { Column, Inline } from "../../ui/layout";
import { Row } from "../../ui/row";
import { useFormat } from "../../ui/surroundings";
import { Text } from "../../ui/text";
import { space } from "../../ui/theme";
import { useCopy } from "../shell/use-copy";
import { JourneyLine } from "./journey-line";
import { useTimeWords } from "./use-time-words";

export function Labelled({ label, value, large }: Fact & { large?: boolean }) {
  return (
    <Column style={{ maxWidth: "100%" }}>
      <Text variant="label" color="muted">
        {label}
      </Text>
      <Text variant={large ? "title" : "heading"} tabular>
        {value}
      </Text>
    </Column>
  );
}

function StartAndEnd({ event }: { event: TripEvent }) {
  const words = useTimeWords();
  const names = END_NAMES[categoryOf(event)];
  const end = endOf(event);
  const whenAndWhere = (time: ZonedTime, place?: Place) =>
    [words.inFull(time, event), place?.name].filter(Boolean).join("\n");
  return (
    <>
      <Labelled label={names.start} value={whenAndWhere(startOf(event), event.origin)} />
      {end && <Labelled label={names.end} value={whenAndWhere(end, event.destination)} />}
    </>
  );
}

export function EventSummary({ event }: { event: TripEvent }) {
  const format = useFormat();
  const copy = useCopy();
  const { bookingRef, costAmount: amount, costCurrency: currency } = event;
  const category = categoryOf(event);
  const facts = boardingFacts(event, format);
  const [place, address] = [event.locationText, event.address].filter(Boolean);
  const copyMark = <Icon glyph={Copy} color="muted" size={18} />;
  return (
    <RowGroup>
      <Card>
        <Inline gap="md">
          <EventIcon category={category} />
          <Text strong>{isJourney(event) ? format.longDate(event.startAt) : CATEGORY_NAMES[category]}</Text>
        </Inline>
        {isJourney(event) ? <JourneyLine event={event} /> : <StartAndEnd event={event} />}
      </Card>
      {facts.length > 0 && (
        <Inline wrap align="flex-start" style={{ columnGap: space.xl, rowGap: space.sm, padding: space.lg }}>
          {facts.map((fact) => (
            <Labelled key={fact.label} {...fact} large />
          ))}
        </Inline>
      )}
      {bookingRef ? (
        <Row
          icon={Hash}
          title={bookingRef}
          subtitle="Booking reference"
          aria-label={`Copy booking reference ${bookingRef}`}
          mark={copyMark}
          onPress={() => copy("Booking reference", bookingRef)}
        />
      ) : null}
      {place ? (
        <Row
          icon={MapPin}
          title={place}
          subtitle={address}
          mark={copyMark}
          onPress={() => copy("Address", address ?? place)}
        />
      ) : null}
      {amount && currency ? (
        <Row icon={Wallet} title={formatMoney({ amount, currency }, format.locale)} subtitle="Cost" />
      ) : null}
    </RowGroup>
  );
}
