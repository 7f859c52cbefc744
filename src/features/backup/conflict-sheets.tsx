import { useState } from "react";
import { SectionList, StyleSheet } from "react-native";
import type { Choice, Conflict } from "../../domain/backup/conflicts";
import type { Contents } from "../../domain/backup/contents";
import { Button } from "../../ui/button";
import { RowGroup } from "../../ui/card";
import { Inline } from "../../ui/layout";
import { CheckRow } from "../../ui/row";
import { confirm } from "../../ui/sheets/dialogs";
import { presentSheet } from "../../ui/sheets/present";
import { Heading, Text } from "../../ui/text";
import { space } from "../../ui/theme";
import { namesOf } from "./names-of";

const CHOICES: { choice: Choice; title: string; subtitle: string }[] = [
  { choice: "skip", title: "Skip", subtitle: "Leave what is here as it is" },
  { choice: "keep-both", title: "Keep both", subtitle: "Add the file's version as a copy" },
  {
    choice: "replace",
    title: "Replace",
    subtitle: "Use the file's version. You see first what would be lost",
  },
];

function ChoiceForm({ message, onChoose }: { message: string; onChoose(choice: Choice): void }) {
  const [chosen, setChosen] = useState<Choice>("skip");
  return (
    <>
      <Text>{message}</Text>
      <RowGroup>
        {CHOICES.map(({ choice, ...wording }) => (
          <CheckRow
            key={choice}
            {...wording}
            role="radio"
            value={choice === chosen}
            onChange={() => setChosen(choice)}
          />
        ))}
      </RowGroup>
      <Button label="Continue" onPress={() => onChoose(chosen)} />
    </>
  );
}

function LossList({ conflicts, onAnswer }: { conflicts: Conflict[]; onAnswer(replace: boolean): void }) {
  return (
    <>
      <SectionList
        tabIndex={0}
        contentContainerStyle={styles.list}
        stickySectionHeadersEnabled={false}
        sections={conflicts.map(({ key, title, losses }) => ({ key, title, data: losses }))}
        renderSectionHeader={({ section }) => <Heading level={3}>{section.title}</Heading>}
        renderItem={({ item }) => <Text>• {item.label}</Text>}
      />
      <Inline wrap gap="sm" style={styles.answers}>
        <Button grow kind="secondary" label="Back" onPress={() => onAnswer(false)} />
        <Button grow kind="danger" label="Replace" onPress={() => onAnswer(true)} />
      </Inline>
    </>
  );
}

const LINES_IN_SHORT_SHEET = 10;

export async function confirmReplacing(conflicts: Conflict[]): Promise<boolean | undefined> {
  const losing = conflicts.filter(({ losses }) => losses.length > 0);
  const answers = { confirmLabel: "Replace", cancelLabel: "Back" };
  if (losing.length === 0)
    return confirm({
      ...answers,
      title: "Nothing would be lost",
      message: "The file holds all that is here.",
    });
  const title = "This would be lost";
  const lists = losing.map((conflict) => [
    conflict.title,
    ...conflict.losses.map(({ label }) => `• ${label}`),
  ]);
  if (lists.flat().length > LINES_IN_SHORT_SHEET)
    return presentSheet<boolean>({ title, tall: true }, (close) => (
      <LossList conflicts={losing} onAnswer={close} />
    ));
  return confirm({
    ...answers,
    title,
    message: lists.map((lines) => lines.join("\n")).join("\n\n"),
    destructive: true,
  });
}

/** Resolves to nothing when the traveler calls the import off. */
export async function askAboutConflicts(
  conflicts: Conflict[],
  archive: Contents,
): Promise<Choice | undefined> {
  const hasMore = archive.trips.length + archive.vault.documents.length > conflicts.length;
  const trips = conflicts.filter(({ kind }) => kind === "trip").map(({ title }) => title);
  // The titles in My documents are not shown before its lock has been passed.
  const names = namesOf(trips.length < conflicts.length ? [...trips, "some of My documents"] : trips);
  const message = `You already have ${names}.${hasMore ? " The rest of the file is imported either way." : ""}`;
  return presentSheet<Choice>({ title: "Already on this device" }, (close) => (
    <ChoiceForm message={message} onChoose={close} />
  ));
}

const styles = StyleSheet.create({
  list: { gap: space.sm, paddingHorizontal: space.lg },
  answers: { padding: space.lg },
});
