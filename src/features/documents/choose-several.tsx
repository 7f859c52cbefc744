import { type ReactNode, useState } from "react";
import { FlatList, StyleSheet } from "react-native";
import { Button } from "../../ui/button";
import { Divider, RowGroup } from "../../ui/card";
import { presentSheet } from "../../ui/sheets/present";
import { space } from "../../ui/theme";

export interface Tick {
  value: boolean;
  onChange(isOn: boolean): void;
}

interface Choices<Item> {
  items: Item[];
  initial: string[];
  doneLabel: string;
  ItemRow(props: Tick & { item: Item }): ReactNode;
}

export const ROWS_THAT_FIT = 6;

/** The props of the CheckRow for one id of a chosen list. */
export const tickOf = (id: string, chosen: string[], onChange: (ids: string[]) => void): Tick => ({
  value: chosen.includes(id),
  onChange: (isOn) => onChange(isOn ? [...chosen, id] : chosen.filter((other) => other !== id)),
});

function Checklist<Item extends { id: string }>({
  items,
  initial,
  doneLabel,
  ItemRow,
  onDone,
}: Choices<Item> & { onDone(ids: string[]): void }) {
  const [chosen, setChosen] = useState(initial);
  const isLong = items.length > ROWS_THAT_FIT;
  const rowOf = (item: Item) => <ItemRow key={item.id} item={item} {...tickOf(item.id, chosen, setChosen)} />;
  return (
    <>
      {isLong ? (
        <FlatList data={items} ItemSeparatorComponent={Divider} renderItem={({ item }) => rowOf(item)} />
      ) : (
        <RowGroup>{items.map(rowOf)}</RowGroup>
      )}
      <Button label={doneLabel} style={isLong && styles.done} onPress={() => onDone(chosen)} />
    </>
  );
}

/** Resolves to the ticked ids, or to nothing when the sheet is dismissed. */
export function chooseSeveral<Item extends { id: string }>(title: string, choices: Choices<Item>) {
  return presentSheet<string[]>({ title, tall: choices.items.length > ROWS_THAT_FIT }, (close) => (
    <Checklist {...choices} onDone={close} />
  ));
}

const styles = StyleSheet.create({ done: { margin: space.lg } });
