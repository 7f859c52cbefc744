import { Platform } from "react-native";
import { lazy } from "../../domain/lazy";
import { CURRENCIES } from "../../domain/money/currencies";
import { formatMoney } from "../../domain/money/format-money";
import { type MoneyInput, readMoneyInput, withCurrency } from "../../domain/money/money-input";
import { nameSearch } from "../../domain/places/name-search";
import { pickBySearch } from "../sheets/search-sheet";
import { useFormat } from "../surroundings";
import { type FieldProps, FieldRow } from "./field-frame";
import { SelectField } from "./select-field";
import { TextField, type TextFieldProps } from "./text-field";

// iOS's numeric pad has no minus for a refund. Android's has, and the other name would give it letters.
const AMOUNT_KEYS = Platform.OS === "android" ? "numeric" : "numbers-and-punctuation";
const COMMON_CURRENCIES = ["EUR", "USD", "GBP", "JPY", "CHF", "CAD", "AUD"];

const searchCurrencies = lazy(() =>
  nameSearch(CURRENCIES, {
    names: ({ code, name }) => [code, name],
    weight: ({ code }) => Number(COMMON_CURRENCIES.includes(code)),
  }),
);

export const pickCurrency = (title: string): Promise<string | undefined> =>
  pickBySearch({
    title,
    label: "Code or name",
    find: searchCurrencies(),
    describe: ({ code, name }) => ({ key: code, title: name, value: code }),
  }).then((currency) => currency?.code);

interface MoneyFieldProps
  extends FieldProps<MoneyInput>,
    Pick<TextFieldProps, "autoFocus" | "onSubmitEditing"> {
  /** Leaves out the choice of currency. */
  fixedCurrency?: boolean;
}

/** An amount with its currency. A currency typed with the amount, as in `€12`, wins over the chosen one. */
export function MoneyField({ value, onChange, fixedCurrency, ...field }: MoneyFieldProps) {
  const { locale } = useFormat();
  const reading = readMoneyInput(value);
  const money = reading && "amount" in reading ? reading : undefined;
  return (
    <FieldRow>
      <TextField
        {...field}
        hint={money?.byLocale ? `Read as ${formatMoney(money, locale)}` : field.hint}
        value={value.text}
        onChange={(text) => onChange({ ...value, text })}
        keyboardType={AMOUNT_KEYS}
        autoCorrect={false}
      />
      {!fixedCurrency && (
        <SelectField
          label="Currency"
          shown={money?.currency ?? value.currency}
          pick={() => pickCurrency("Currency")}
          onChange={(currency) => onChange(withCurrency(value, currency))}
        />
      )}
    </FieldRow>
  );
}
