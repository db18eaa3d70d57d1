import { listAddableNames } from '@/components/sheets/addableNames';

const BRANDS = ['Gibson', 'Mesa/Boogie', 'Yanagisawa', 'Electro-Harmonix'];

it('suggests no name that matches only inside a word', () => {
  expect(listAddableNames('gi', BRANDS, [])).toEqual(['Gibson', 'gi']);
});

it.each([
  ['boog', 'Mesa/Boogie'],
  ['electro h', 'Electro-Harmonix'],
])('treats punctuation as a word boundary for "%s"', (query, expected) => {
  expect(listAddableNames(query, BRANDS, [])).toEqual([expected, query]);
});

it('offers suggestions before typing while no name exists', () => {
  expect(listAddableNames('', ['Gibson'], [])).toEqual(['Gibson']);
});

it('offers nothing before typing once a name exists', () => {
  expect(listAddableNames('', BRANDS, ['Vox'])).toEqual([]);
});
