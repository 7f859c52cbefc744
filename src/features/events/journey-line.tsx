import ArrowRight from "lucide-react-native/icons/arrow-right";
import { durationMs, endOf, startOf, type Timed } from "../../domain/events/span";
import { zoneLabel } from "../../domain/events/zone-label";
import { formatDuration } from "../../domain/format";
import type { Place, TripEvent } from "../../domain/records/event";
import { daysBetween, type ZonedTime } from "../../domain/time/dates";
import { showSameTime } from "../../domain/time/zones";
import { Icon } from "../../ui/icon";
import { Column, Inline } from "../../ui/layout";
import { useSurroundings } from "../../ui/surroundings";
import { FittedText, Text } from "../../ui/text";
import { space } from "../../ui/theme";

const WIDEST_DURATION = 80;
const ROOM_FOR_DAYS_LATER = 6;

interface EndProps {
  place?: Place;
  time?: ZonedTime;
  showsZone: boolean;
  daysLater?: number;
  align?: "right";
}

/** "AM" and its kin are set small, so that two times fit side by side on a narrow phone. */
function Clock({ text }: { text: string }) {
  const [, before, figures = text, after] = /^(\D*)(\d.*\d)(\D*)$/.exec(text) ?? [];
  const small = (words?: string) => (words ? <Text variant="label">{words}</Text> : null);
  return (
    <>
      {small(before)}
      {figures}
      {small(after)}
    </>
  );
}

function End({ place, time, showsZone, daysLater, align }: EndProps) {
  const { format } = useSurroundings();
  const inwards = align ? "marginLeft" : "marginRight";
  const clock = time && format.time(time.at);
  return (
    <Column grow gap="xs" style={{ justifyContent: "space-between" }}>
      {place && (
        <Column style={{ [inwards]: space.xs }}>
          <Text align={align} variant={place.code ? "display" : "heading"} numberOfLines={3}>
            {place.code ?? place.name}
          </Text>
          {place.code && place.code !== place.name ? (
            <Text align={align} variant="small" color="muted" numberOfLines={1}>
              {place.name}
            </Text>
          ) : null}
        </Column>
      )}
      {clock ? (
        <Column style={{ [inwards]: -ROOM_FOR_DAYS_LATER }}>
          <Text align={align} variant="title" tabular>
            <Clock text={clock} />
            {daysLater ? (
              <Text variant="label" color="accent">
                {daysLater > 0 ? ` +${daysLater}` : ` −${-daysLater}`}
              </Text>
            ) : null}
          </Text>
          {showsZone && (
            <Text align={align} variant="small" color="muted" numberOfLines={1}>
              {zoneLabel(time.zone, { origin: place })}
            </Text>
          )}
        </Column>
      ) : null}
    </Column>
  );
}

/** A journey as a boarding pass prints it. */
export function JourneyLine({ event }: { event: Timed & Pick<TripEvent, "origin" | "destination"> }) {
  const { timeZone } = useSurroundings();
  const [start, end] = [startOf(event), endOf(event)];
  const duration = durationMs(event);
  const showsZone = [start, end].some((time) => time && !showSameTime(time, timeZone));
  return (
    <FittedText>
      <Inline align="stretch">
        <End place={event.origin} time={start} showsZone={showsZone} />
        {(end || event.destination) && (
          <Column
            align="center"
            style={{ maxWidth: WIDEST_DURATION, paddingTop: event.origin?.code ? space.sm : 0 }}
          >
            <Icon glyph={ArrowRight} color="muted" />
            {duration ? (
              <Text variant="small" color="muted" tabular>
                {formatDuration(duration)}
              </Text>
            ) : null}
          </Column>
        )}
        <End
          place={event.destination}
          time={end}
          showsZone={showsZone}
          daysLater={end && daysBetween(start.at, end.at)}
          align="right"
        />
      </Inline>
    </FittedText>
  );
}
