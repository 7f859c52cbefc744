import { useState } from "react";
import { moneyInput, moneyOf, requiredMoneyProblem } from "../../domain/money/money-input";
import type { Money } from "../../domain/records/fields";
import { Button } from "../../ui/button";
import { MoneyField } from "../../ui/fields/money-field";
import { Inline } from "../../ui/layout";
import { attempt } from "../../ui/sheets/dialogs";
import { presentSheet } from "../../ui/sheets/present";
import { useFormat } from "../../ui/surroundings";
import { Text } from "../../ui/text";

interface MoneyQuestion {
  title: string;
  message: string;
  label: string;
  initial: { amount?: string; currency: string };
  fixedCurrency?: boolean;
  /** What is wrong with the amount, if anything. */
  check(money: Money): string | false;
  save(money: Money): Promise<void>;
  remove?(): Promise<void>;
}

function MoneyPrompt({ question, onDone }: { question: MoneyQuestion; onDone(): void }) {
  const { message, label, initial, fixedCurrency, check, save, remove } = question;
  const format = useFormat();
  const [input, setInput] = useState(() => moneyInput(initial, format.decimalMark()));
  const [wasSubmitted, setSubmitted] = useState(false);
  const money = moneyOf(input);
  const problem = money ? check(money) : requiredMoneyProblem(input);
  function submit() {
    setSubmitted(true);
    if (money && !problem) void attempt(() => save(money).then(onDone));
  }
  return (
    <>
      <Text>{message}</Text>
      <MoneyField
        autoFocus
        label={label}
        fixedCurrency={fixedCurrency}
        value={input}
        onChange={setInput}
        onSubmitEditing={submit}
        error={(wasSubmitted && problem) || undefined}
      />
      <Inline wrap gap="sm">
        {remove && (
          <Button grow kind="danger" label="Remove" onPress={() => attempt(() => remove().then(onDone))} />
        )}
        <Button grow label="Save" onPress={submit} />
      </Inline>
    </>
  );
}

/** The sheet stays open, with what was typed, until saving has worked. */
export const askMoney = (question: MoneyQuestion): Promise<unknown> =>
  presentSheet({ title: question.title, sticky: true }, (close) => (
    <MoneyPrompt question={question} onDone={close} />
  ));
