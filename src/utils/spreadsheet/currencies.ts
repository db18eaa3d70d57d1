import { codes as listCurrencyCodes } from 'currency-codes';

/** The ISO 4217 codes that each symbol can stand for. */
const CODES_BY_SYMBOL = new Map(
  Object.entries({
    $: 'USD CAD AUD NZD MXN SGD HKD TWD ARS CLP COP UYU BRL',
    US$: 'USD',
    C$: 'CAD',
    CA$: 'CAD',
    A$: 'AUD',
    AU$: 'AUD',
    NZ$: 'NZD',
    HK$: 'HKD',
    MX$: 'MXN',
    S$: 'SGD',
    R$: 'BRL',
    '€': 'EUR',
    EURO: 'EUR',
    EUROS: 'EUR',
    '£': 'GBP',
    '¥': 'JPY CNY',
    '￥': 'JPY CNY',
    円: 'JPY',
    '₹': 'INR',
    '₩': 'KRW',
    '₽': 'RUB',
    '₺': 'TRY',
    '₪': 'ILS',
    '₫': 'VND',
    '฿': 'THB',
    '₴': 'UAH',
    '₦': 'NGN',
    '₱': 'PHP',
    RS: 'INR PKR LKR NPR',
    KR: 'SEK NOK DKK ISK',
    FR: 'CHF',
    ZŁ: 'PLN',
    KČ: 'CZK',
    FT: 'HUF',
    DM: 'DEM',
  }),
);
const ISO_CODES = new Set(listCurrencyCodes());
const WORD_OR_SYMBOL = /[a-z]{0,2}\$|[a-zÀ-ž]+\.?|[^\s -~]/gi;

/** Separates currency symbols and codes, in uppercase, from the rest of `text`. */
export const extractCurrencies = (
  text: string,
): { currencies: string[]; remainder: string } => {
  const currencies: string[] = [];
  const remainder = text.replace(WORD_OR_SYMBOL, token => {
    const currency = token.replace('.', '').toUpperCase();
    if (!CODES_BY_SYMBOL.has(currency) && !ISO_CODES.has(currency)) {
      return token;
    }
    currencies.push(currency);
    return ' ';
  });
  return { currencies, remainder: remainder.trim() };
};

/** Returns the currencies in `texts` that cannot be `currencyCode`. */
export const findForeignCurrencies = (
  texts: string[],
  currencyCode: string,
): string[] => {
  // Without their digits, the cells of a column reduce to a few distinct texts.
  const patterns = new Set(texts.map(text => text.replace(/[\d.,]+/g, ' ')));
  const currencies = new Set(
    [...patterns].flatMap(pattern => extractCurrencies(pattern).currencies),
  );
  return [...currencies].filter(
    currency =>
      !(CODES_BY_SYMBOL.get(currency) ?? currency).includes(currencyCode),
  );
};
