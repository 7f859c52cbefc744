import Search from "lucide-react-native/icons/search";
import SearchX from "lucide-react-native/icons/search-x";
import { memo, useDeferredValue, useMemo, useState } from "react";
import { SectionList, StyleSheet } from "react-native";
import { needlesOf } from "../../domain/search/matching";
import { type Hit, MAX_HITS_OF_A_KIND } from "../../domain/search/search-trips";
import type { VaultHit } from "../../domain/vault/search-vault";
import { Divider } from "../../ui/card";
import { EmptyState } from "../../ui/empty-state";
import { TextField } from "../../ui/fields/text-field";
import { Column } from "../../ui/layout";
import { Page } from "../../ui/page";
import { Heading, Text } from "../../ui/text";
import { space } from "../../ui/theme";
import { HitRow } from "./hit-row";
import { UnlockToSearch } from "./unlock-to-search";
import { useSearch } from "./use-search";
import { useVaultSearch } from "./use-vault-search";

const MAX_QUERY_LENGTH = 200;

const Results = memo(function Results({ query }: { query: string }) {
  const needles = useMemo(() => needlesOf(query), [query]);
  const { hits, isReadingFiles } = useSearch(needles);
  const personalHits = useVaultSearch(needles);
  if (needles.length === 0) {
    return (
      <EmptyState
        icon={Search}
        title="Find anything"
        message="Places, flights, booking references, notes, file names and the words inside your tickets."
      />
    );
  }
  const sections: { key: string; data: (Hit | VaultHit)[] }[] = [
    { key: "My documents", data: personalHits },
    { key: "Trips", data: hits.trip },
    { key: "Events", data: hits.event },
    { key: "Documents", data: hits.document },
    { key: "Expenses", data: hits.expense },
  ].filter(({ data }) => data.length > 0);
  if (sections.length === 0 && !isReadingFiles)
    return <EmptyState icon={SearchX} title="Nothing found" message="Try fewer or shorter words." />;
  return (
    <SectionList
      sections={sections}
      keyExtractor={(hit) => ("trip" in hit ? `${hit.trip.id} ${hit.id}` : hit.id)}
      renderItem={({ item }) => <HitRow hit={item} needles={needles} />}
      renderSectionHeader={({ section: { key, data } }) => (
        <Heading variant="label" color="muted" style={styles.heading}>
          {data.length < MAX_HITS_OF_A_KIND ? key : `${key}: the nearest ${data.length}`}
        </Heading>
      )}
      ListFooterComponent={
        isReadingFiles ? (
          <Text role="status" color="muted" style={styles.heading}>
            Looking inside your tickets…
          </Text>
        ) : null
      }
      ItemSeparatorComponent={Divider}
      stickySectionHeadersEnabled={false}
      keyboardShouldPersistTaps="handled"
      windowSize={3}
    />
  );
});

export function SearchScreen() {
  const [query, setQuery] = useState("");
  return (
    <Page title="Search" scroll={false}>
      <Column style={styles.field}>
        <TextField
          autoFocus
          label="Search for"
          value={query}
          onChange={setQuery}
          inputMode="search"
          autoCorrect={false}
          autoCapitalize="none"
          maxLength={MAX_QUERY_LENGTH}
        />
        <UnlockToSearch />
      </Column>
      <Results query={useDeferredValue(query)} />
    </Page>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  heading: { paddingHorizontal: space.lg, paddingTop: space.lg },
});
