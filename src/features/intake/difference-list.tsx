import { categoryOf, placeLabel } from "../../domain/events/category";
import { endOf, startOf } from "../../domain/events/span";
import { END_NAMES, gateName } from "../../domain/events/wording";
import type { BookedEvent } from "../../domain/intake/booked-event";
import type { Difference, Topic } from "../../domain/intake/differences";
import { formatMoney } from "../../domain/money/format-money";
import { Column, Inline } from "../../ui/layout";
import { useFormat } from "../../ui/surroundings";
import { Text } from "../../ui/text";
import { makeStyles, radius, space } from "../../ui/theme";
import { useTimeWords } from "../events/use-time-words";

/** Each fact of an event, by its name and in words. */
export function useFacts() {
  const format = useFormat();
  const { inFull } = useTimeWords();
  return (event: BookedEvent): Record<Topic, [name: string, value?: string]> => {
    const category = categoryOf(event);
    const { costAmount: amount, costCurrency: currency } = event;
    const end = endOf(event);
    return {
      number: ["Number", event.number],
      start: [END_NAMES[category].start, inFull(startOf(event))],
      end: [END_NAMES[category].end, end && inFull(end)],
      boarding: ["Boarding", event.boardingAt && format.time(event.boardingAt)],
      origin: ["From", event.origin && placeLabel(event.origin)],
      destination: ["To", event.destination && placeLabel(event.destination)],
      terminal: ["Terminal", event.terminal],
      gate: [gateName(category), event.gate],
      seat: ["Seat", event.seat],
      location: ["Location", event.locationText],
      address: ["Address", event.address],
      reference: ["Reference", event.bookingRef],
      cost: ["Cost", amount && currency && formatMoney({ amount, currency }, format.locale)],
    };
  };
}

/** Old and new side by side. What stays as it is still shows what the booking says. */
export function DifferenceList({ before, differences }: { before: BookedEvent; differences: Difference[] }) {
  const styles = useStyles();
  const factsOf = useFacts();
  const stored = factsOf(before);
  return (
    <Column gap="sm" style={styles.list}>
      {differences.map(({ topic, booked, isHeldBack }) => {
        const [name, old] = stored[topic];
        const [, next = "none"] = factsOf({ ...before, ...booked })[topic];
        return (
          <Column key={topic}>
            <Text variant="label" color="muted">
              {old || isHeldBack ? name : `${name} added`}
            </Text>
            {isHeldBack ? (
              <Text tabular>
                <Text strong>{old ? `${old} stays.` : "Stays empty."}</Text> The booking says {next}.
              </Text>
            ) : (
              <Inline wrap>
                {old ? (
                  <Text tabular color="muted">
                    <Text color="muted" style={styles.old}>
                      {old}
                    </Text>
                    {" → "}
                  </Text>
                ) : null}
                <Text tabular strong>
                  {next}
                </Text>
              </Inline>
            )}
          </Column>
        );
      })}
    </Column>
  );
}

const useStyles = makeStyles((colors) => ({
  list: { padding: space.md, borderRadius: radius.control, backgroundColor: colors.ground },
  old: { textDecorationLine: "line-through" },
}));
