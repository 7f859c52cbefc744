import { useState } from "react";
import { Refusal, reasonOf } from "../../domain/refusal";
import { Button } from "../button";
import { RowGroup } from "../card";
import { TextField, type TextFieldProps } from "../fields/text-field";
import type { Glyph } from "../icon";
import { Inline } from "../layout";
import { Row } from "../row";
import { Text } from "../text";
import { presentSheet } from "./present";

interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

export async function confirm({
  title,
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  destructive,
}: Question): Promise<boolean> {
  const answer = await presentSheet<boolean>({ title }, (close) => (
    <>
      <Text>{message}</Text>
      <Inline wrap gap="sm">
        <Button grow kind="secondary" label={cancelLabel} onPress={close} />
        <Button
          grow
          kind={destructive ? "danger" : "primary"}
          label={confirmLabel}
          onPress={() => close(true)}
        />
      </Inline>
    </>
  ));
  return answer === true;
}

export const confirmDelete = (name: string, message = "This cannot be undone."): Promise<boolean> =>
  confirm({ title: `Delete ${name}?`, message, confirmLabel: "Delete", destructive: true });

export async function showMessage(title: string, detail?: string): Promise<void> {
  await presentSheet({ title }, (close) => (
    <>
      {detail ? <Text selectable>{detail}</Text> : null}
      <Button kind="secondary" label="OK" onPress={close} />
    </>
  ));
}

export const showError = (error: unknown): Promise<void> =>
  error instanceof Refusal
    ? showMessage(error.message, error.detail)
    : showMessage("That did not work", reasonOf(error));

/** Runs what a press asked for, and shows its failure. Resolves to nothing when it failed. */
export async function attempt<Result>(work: () => Result | Promise<Result>): Promise<Result | undefined> {
  try {
    return await work();
  } catch (error) {
    void showError(error);
    return undefined;
  }
}

export interface MenuItem {
  label: string;
  detail?: string;
  icon: Glyph;
  destructive?: boolean;
  run(): unknown;
}

/** Shows a menu, and runs the chosen item once it has closed. False entries are left out. */
export async function showMenu(title: string, items: (MenuItem | false | undefined)[]): Promise<void> {
  const chosen = await presentSheet<MenuItem>({ title }, (close) => (
    <RowGroup>
      {items.map(
        (item) =>
          item && (
            <Row
              key={item.label}
              title={item.label}
              subtitle={item.detail}
              icon={item.icon}
              color={item.destructive ? "danger" : undefined}
              mark={null}
              onPress={() => close(item)}
            />
          ),
      )}
    </RowGroup>
  ));
  if (chosen) await attempt(chosen.run);
}

interface TextQuestion extends Omit<Question, "message" | "cancelLabel"> {
  message?: string;
  initial?: string;
  field: Omit<TextFieldProps, "value" | "onChange">;
  /** What is wrong with the text, if anything. */
  check?(text: string): string | false | undefined;
}

function TextPrompt({ question, onDone }: { question: TextQuestion; onDone(text: string): void }) {
  const [text, setText] = useState(question.initial ?? "");
  const [error, setError] = useState(question.field.error);
  function submit() {
    const problem = question.check?.(text);
    if (problem) setError(problem);
    else onDone(text);
  }
  return (
    <>
      {question.message ? <Text>{question.message}</Text> : null}
      <TextField
        autoFocus
        {...question.field}
        value={text}
        onChange={setText}
        error={error}
        onSubmitEditing={submit}
      />
      <Button
        kind={question.destructive ? "danger" : "primary"}
        label={question.confirmLabel}
        onPress={submit}
      />
    </>
  );
}

export const askText = (question: TextQuestion): Promise<string | undefined> =>
  presentSheet({ title: question.title, sticky: true }, (close) => (
    <TextPrompt question={question} onDone={close} />
  ));
