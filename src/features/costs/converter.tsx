import ArrowUpDown from "lucide-react-native/icons/arrow-up-down";
import { useState } from "react";
import { formatMoney } from "../../domain/money/format-money";
import { moneyInput, moneyOf, moneyProblem, withCurrency } from "../../domain/money/money-input";
import { convert, describeRate, withoutRate } from "../../domain/money/rates";
import { IconButton } from "../../ui/button";
import { Card } from "../../ui/card";
import { MoneyField, pickCurrency } from "../../ui/fields/money-field";
import { SelectField } from "../../ui/fields/select-field";
import { Column, Inline } from "../../ui/layout";
import { presentSheet } from "../../ui/sheets/present";
import { useFormat } from "../../ui/surroundings";
import { Text } from "../../ui/text";
import { RatesNote } from "./rates-note";
import { usePricing } from "./use-costs";
import { useRateRefresh } from "./use-rate-refresh";

function Converter({ suggestions }: { suggestions: (string | undefined)[] }) {
  const format = useFormat();
  const { homeCurrency, rates } = usePricing();
  const refresh = useRateRefresh(true);
  const [target, setTarget] = useState(homeCurrency);
  const [input, setInput] = useState(() => {
    const currency = [...suggestions, "USD"].find((code) => code && code !== homeCurrency) ?? "EUR";
    return moneyInput({ currency }, format.decimalMark());
  });
  const problem = moneyProblem(input);
  const money = moneyOf(input) ?? { amount: "0", currency: input.currency };
  const unit = { amount: "1", currency: money.currency };
  const unitValue = convert(unit, target, rates);

  function swap() {
    setInput(withCurrency(input, target));
    setTarget(money.currency);
  }

  return (
    <>
      <Card aria-live="polite">
        <Column gap="xs">
          <Text variant="display" tabular maxFontSizeMultiplier={1.5}>
            {formatMoney(problem ? undefined : convert(money, target, rates), format.locale)}
          </Text>
          <Text variant="small">
            {unitValue
              ? describeRate(unit, unitValue, input.decimalMark)
              : `No rate for ${withoutRate([money.currency, target], rates).join(" or ")}`}
          </Text>
          <RatesNote refresh={refresh} />
        </Column>
      </Card>
      <MoneyField autoFocus label="Amount" value={input} onChange={setInput} error={problem} />
      <Inline gap="sm" align="flex-end">
        <Column grow>
          <SelectField
            label="Convert to"
            shown={target}
            pick={() => pickCurrency("Convert to")}
            onChange={setTarget}
          />
        </Column>
        <IconButton icon={ArrowUpDown} color="accent" label="Swap currencies" onPress={swap} />
      </Inline>
    </>
  );
}

/** Starts from the first suggestion that is not the home currency. */
export const showConverter = (suggestions: (string | undefined)[]): Promise<unknown> =>
  presentSheet({ title: "Converter" }, () => <Converter suggestions={suggestions} />);
