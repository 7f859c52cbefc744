import { useDeferredValue, useMemo, useState } from "react";
import { FlatList, StyleSheet } from "react-native";
import { Divider } from "../card";
import { TextField } from "../fields/text-field";
import { Column } from "../layout";
import { Row, type RowProps } from "../row";
import { Text } from "../text";
import { space } from "../theme";
import { presentSheet } from "./present";

interface Search<Choice> {
  title: string;
  /** Names the search field. */
  label: string;
  find(query: string): Choice[];
  describe(choice: Choice): Pick<RowProps, "title" | "subtitle" | "value" | "leading"> & { key: string };
}

function SearchList<Choice>({ search, onPick }: { search: Search<Choice>; onPick(choice: Choice): void }) {
  const [query, setQuery] = useState("");
  const settledQuery = useDeferredValue(query);
  const choices = useMemo(() => search.find(settledQuery), [search, settledQuery]);
  function pickBest() {
    const [best] = search.find(query);
    if (best) onPick(best);
  }
  return (
    <Column grow>
      <Column style={styles.padded}>
        <TextField
          autoFocus
          label={search.label}
          value={query}
          onChange={setQuery}
          onSubmitEditing={pickBest}
          autoCorrect={false}
          autoCapitalize="none"
          inputMode="search"
          maxLength={80}
        />
      </Column>
      <FlatList
        data={choices}
        keyboardShouldPersistTaps="handled"
        keyExtractor={(choice) => search.describe(choice).key}
        ItemSeparatorComponent={Divider}
        renderItem={({ item }) => {
          const { key: _key, ...row } = search.describe(item);
          return <Row {...row} mark={null} onPress={() => onPick(item)} />;
        }}
        ListEmptyComponent={
          <Text color="muted" style={styles.padded}>
            {settledQuery.trim() ? `Nothing matches “${settledQuery.trim()}”.` : "Start typing to search."}
          </Text>
        }
      />
    </Column>
  );
}

export const pickBySearch = <Choice,>(search: Search<Choice>): Promise<Choice | undefined> =>
  presentSheet({ title: search.title, tall: true }, (close) => <SearchList search={search} onPick={close} />);

const styles = StyleSheet.create({ padded: { paddingHorizontal: space.lg, paddingVertical: space.sm } });
