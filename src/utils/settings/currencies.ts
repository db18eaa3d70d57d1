import { data as isoCurrencies } from 'currency-codes';

/** ISO 4217 codes that nobody prices an instrument in. */
const EXCLUDED_CODES = new Set(
  Object.values({
    funds: ['BOV', 'CHE', 'CHW', 'CLF', 'COU', 'MXV', 'USN', 'UYI', 'UYW'],
    unitsOfAccount: ['XBA', 'XBB', 'XBC', 'XBD', 'XDR', 'XSU', 'XUA'],
    metals: ['XAG', 'XAU', 'XPD', 'XPT'],
    reserved: ['XTS', 'XXX'],
  }).flat(),
);

export type Currency = { code: string; name: string; countries: string[] };

/** Returns the currencies of `leadingCodes`, in that order, and then the others by code. */
export const listCurrencies = (leadingCodes: string[]): Currency[] => {
  const currencies = isoCurrencies
    .filter(({ code }) => !EXCLUDED_CODES.has(code))
    .map(({ code, currency, countries }) => ({
      code,
      name: currency.trim(),
      countries: countries.map(country => country.replace(' (The)', '')),
    }));
  const getRank = ({ code }: Currency) =>
    leadingCodes.includes(code)
      ? leadingCodes.indexOf(code)
      : leadingCodes.length;
  return currencies.sort((first, second) => getRank(first) - getRank(second));
};
