import Paperclip from "lucide-react-native/icons/paperclip";
import Users from "lucide-react-native/icons/users";
import { categoryOf, isJourney } from "../../domain/events/category";
import { END_NAMES } from "../../domain/events/wording";
import type { Topic } from "../../domain/intake/differences";
import type { Step } from "../../domain/intake/plan-steps";
import { hasTime } from "../../domain/time/dates";
import { type Glyph, Icon } from "../../ui/icon";
import { Inline } from "../../ui/layout";
import { Text } from "../../ui/text";
import { space } from "../../ui/theme";
import { Labelled } from "../events/event-summary";
import { JourneyLine } from "../events/journey-line";
import { useTimeWords } from "../events/use-time-words";
import { useFacts } from "./difference-list";

const BRIEF_TOPICS: Topic[] = ["boarding", "terminal", "gate", "seat", "reference", "cost"];

function Aside({ icon, names }: { icon: Glyph; names: string[] }) {
  if (names.length === 0) return null;
  return (
    <Inline gap="sm">
      <Icon glyph={icon} color="muted" size={16} />
      <Text variant="small" color="muted" numberOfLines={3}>
        {names.join(", ")}
      </Text>
    </Inline>
  );
}

/** The event as it will be saved. */
export function ItemSummary({ step: { item, after, differences, newTickets } }: { step: Step }) {
  const words = useTimeWords();
  const facts = useFacts()(after);
  const brief = BRIEF_TOPICS.filter((topic) => !differences.some((difference) => difference.topic === topic))
    .map((topic) => facts[topic])
    .flatMap(([label, value]) => (value ? { label, value } : []));
  const place = [after.locationText, after.address].filter((text) => text && text !== after.title).join("\n");
  return (
    <>
      {isJourney(after) ? (
        <JourneyLine event={after} />
      ) : (
        <Text variant="heading" tabular>
          {words.withinDay(after)}
        </Text>
      )}
      {isJourney(after) && !hasTime(after.startAt) && (
        <Text variant="small" color="muted">
          {END_NAMES[categoryOf(after)].start} time not stated
        </Text>
      )}
      {place ? <Text color="muted">{place}</Text> : null}
      {brief.length > 0 && (
        <Inline wrap align="flex-start" style={{ columnGap: space.xl, rowGap: space.sm }}>
          {brief.map((fact) => (
            <Labelled key={fact.label} {...fact} />
          ))}
        </Inline>
      )}
      <Aside icon={Users} names={item.finding.travelers ?? []} />
      <Aside icon={Paperclip} names={newTickets.map(({ name }) => name)} />
    </>
  );
}
