import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useWindowDimensions } from "react-native";
import { categoryOf, placeLabel } from "../../domain/events/category";
import { type Format, formatDuration } from "../../domain/format";
import type { GateCard, ShownCard } from "../../domain/gate/glance";
import { joinFacts } from "../../domain/join-facts";
import { gateFacts } from "../../domain/tickets/facts";
import { DAY_MS, hasTime, type Instant, MINUTE_MS } from "../../domain/time/dates";
import { EventIcon } from "../../ui/event-icon";
import { Icon } from "../../ui/icon";
import { Column, Inline, useIsWide } from "../../ui/layout";
import { Tappable, type TappableProps } from "../../ui/tappable";
import { FittedText, Text } from "../../ui/text";
import { COLUMN_WIDTH, LIST_PANE_WIDTH, makeStyles, radius, space } from "../../ui/theme";
import { CodePicture } from "../tickets/code-picture";
import { FactGrid } from "../tickets/fact-grid";

/** Keeps the whole code above the fold on a small phone. */
const CODE_SHARE_OF_HEIGHT = 0.42;
const COUNTS_DAYS_FROM = 2 * DAY_MS;

interface NextCardViewProps
  extends ShownCard,
    Pick<TappableProps, "onPress" | "onPressIn" | "onPressOut" | "onLayout"> {
  now: Instant;
  format: Format;
}

function statusOf({ event, start }: GateCard, now: Instant): string {
  const wait = Math.ceil((start - now) / MINUTE_MS) * MINUTE_MS;
  if (!hasTime(event.startAt)) return "Next";
  if (wait <= 0) return "Now";
  return `Next · in ${wait < COUNTS_DAYS_FROM ? formatDuration(wait) : `${Math.round(wait / DAY_MS)} days`}`;
}

/** Drawn by the first paint too, so it uses no context, router or zone data. */
export function NextCardView({ card, drawing, now, format, ...press }: NextCardViewProps) {
  const styles = useStyles();
  const window = useWindowDimensions();
  const listWidth = useIsWide() ? LIST_PANE_WIDTH : Math.min(window.width, COLUMN_WIDTH);
  const { event, traveler, codeCount } = card;
  const { origin, destination } = event;
  const journey = origin && destination && `${placeLabel(origin)} → ${placeLabel(destination)}`;
  const occasion = [
    format.day(event.startAt),
    journey ? event.number : (event.address ?? event.locationText),
  ];
  const bearer = [codeCount > 1 && `1 of ${codeCount}`, traveler];
  return (
    <Tappable {...press} style={styles.card}>
      <Inline gap="md" style={styles.text}>
        <FittedText>
          <Column grow>
            <Text variant="label" color="accent">
              {statusOf(card, now)}
            </Text>
            <Text variant={origin?.code && destination?.code ? "display" : "title"} numberOfLines={3}>
              {journey ?? event.title}
            </Text>
            <Text variant="small" color="muted" numberOfLines={2}>
              {joinFacts(...occasion.filter((part) => part !== event.title))}
            </Text>
          </Column>
        </FittedText>
        <EventIcon category={categoryOf(event)} size={40} />
      </Inline>
      {drawing && (
        <CodePicture
          drawing={drawing}
          maxWidth={listWidth - 2 * (space.lg + space.sm)}
          maxHeight={window.height * CODE_SHARE_OF_HEIGHT}
        />
      )}
      <Column gap="md" style={styles.text}>
        <FactGrid facts={gateFacts(event, card.seat, format)} />
        {card.hasTicket && (
          <Inline gap="xs">
            <Text variant="small" color="muted" numberOfLines={2} style={styles.bearer}>
              {joinFacts(...bearer)}
            </Text>
            <Text variant="small" color="accent" strong>
              {codeCount > 1 ? "Open tickets" : "Open ticket"}
            </Text>
            <Icon glyph={ChevronRight} color="accent" size={16} />
          </Inline>
        )}
      </Column>
    </Tappable>
  );
}

const useStyles = makeStyles((colors) => ({
  card: {
    gap: space.sm,
    paddingVertical: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  text: { paddingHorizontal: space.lg },
  bearer: { flexGrow: 1 },
}));
