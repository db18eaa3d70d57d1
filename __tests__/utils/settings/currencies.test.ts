import { listCurrencies } from '@/utils/settings/currencies';

const listCodes = (leadingCodes: string[] = []) =>
  listCurrencies(leadingCodes).map(currency => currency.code);

it.each(['USN', 'CHW', 'XDR', 'XAU', 'XTS', 'XXX'])(
  'omits %s, which is not a circulating currency',
  code => {
    expect(listCodes()).not.toContain(code);
  },
);

it('keeps the circulating currencies whose codes start with X', () => {
  expect(listCodes().filter(code => code.startsWith('X'))).toEqual([
    'XAF',
    'XCD',
    'XOF',
    'XPF',
  ]);
});

it('lists each leading code once, before the others', () => {
  expect(listCodes(['SEK', 'USD', 'SEK']).slice(0, 4)).toEqual([
    'SEK',
    'USD',
    'AED',
    'AFN',
  ]);
});
