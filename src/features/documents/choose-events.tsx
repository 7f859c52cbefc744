import { useState } from "react";
import { FlatList, StyleSheet } from "react-native";
import { categoryOf } from "../../domain/events/category";
import { inTimeOrder } from "../../domain/events/span";
import type { TripEvent } from "../../domain/records/event";
import { Button } from "../../ui/button";
import { Divider, RowGroup } from "../../ui/card";
import { EventIcon } from "../../ui/event-icon";
import { CheckRow } from "../../ui/row";
import { presentSheet } from "../../ui/sheets/present";
import { useFormat } from "../../ui/surroundings";
import { space } from "../../ui/theme";

interface ChecklistProps {
  events: TripEvent[];
  initial: string[];
  onDone(eventIds: string[]): void;
}

const ROWS_THAT_FIT = 6;

const isLong = (events: TripEvent[]) => events.length > ROWS_THAT_FIT;

function EventChecklist({ events, initial, onDone }: ChecklistProps) {
  const format = useFormat();
  const [chosen, setChosen] = useState(initial);
  const rowOf = (event: TripEvent) => (
    <CheckRow
      key={event.id}
      title={event.title}
      subtitle={format.dayAndTime(event.startAt)}
      leading={<EventIcon category={categoryOf(event)} />}
      value={chosen.includes(event.id)}
      onChange={(isOn) => setChosen(isOn ? [...chosen, event.id] : chosen.filter((id) => id !== event.id))}
    />
  );
  return (
    <>
      {isLong(events) ? (
        <FlatList data={events} ItemSeparatorComponent={Divider} renderItem={({ item }) => rowOf(item)} />
      ) : (
        <RowGroup>{events.map(rowOf)}</RowGroup>
      )}
      <Button label="Save" style={isLong(events) && styles.save} onPress={() => onDone(chosen)} />
    </>
  );
}

/** Asks which events a document is the ticket for. */
export function chooseEvents(events: TripEvent[], attachmentId: string): Promise<string[] | undefined> {
  const linked = events.filter(({ ticketIds }) => ticketIds.includes(attachmentId)).map(({ id }) => id);
  return presentSheet({ title: "Link to events", tall: isLong(events) }, (close) => (
    <EventChecklist events={inTimeOrder(events)} initial={linked} onDone={close} />
  ));
}

const styles = StyleSheet.create({ save: { margin: space.lg } });
