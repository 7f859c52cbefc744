import countryToCurrency from "country-to-currency";

const CURRENCY_OF: Record<string, string> = countryToCurrency;

/** By ISO 3166 code. */
export const currencyOfCountry = (country = ""): string | undefined => CURRENCY_OF[country];
