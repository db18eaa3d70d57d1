import { getDuplicateDate } from '@/utils/shows/showForm';
import {
  listUnusedNames,
  songFormSchema,
  toSongFormValues,
} from '@/utils/shows/songForm';

const parseSong = fields =>
  songFormSchema.safeParse(
    toSongFormValues({ songTitle: 'Low Tide', instrumentId: 'sg', ...fields }),
  );

it.each([
  ['2027-02-28', '2027-03-01'],
  ['2027-01-15', '2027-01-16'],
  ['2026-06-01', '2027-01-15'],
])('dates the duplicate of a show on %s as %s', (date, expected) => {
  expect(getDuplicateDate(date, '2027-01-15')).toBe(expected);
});

it('drops blank amp and effect rows', () => {
  const { data } = parseSong({
    ampSettings: [{ key: ' ', value: '' }],
    effects: [{ name: '', settings: ' ' }],
  });

  expect(data).toMatchObject({ ampSettings: [], effects: [] });
});

it.each([
  [{ songTitle: ' ' }, 'Enter the song title'],
  [{ instrumentId: null }, 'Choose an instrument'],
  [{ ampSettings: [{ key: 'Gain', value: '' }] }, 'Enter a value'],
  [{ ampSettings: [{ key: '', value: '7' }] }, 'Name the setting'],
  [{ effects: [{ name: '', settings: '380 ms' }] }, 'Name the effect'],
])('rejects %j with "%s"', (fields, expected) => {
  expect(parseSong(fields).error.issues).toMatchObject([{ message: expected }]);
});

it.each([
  [-1, false],
  [12, true],
  [13, false],
])('validates capo %i as %s', (capo, expected) => {
  expect(parseSong({ capo }).success).toBe(expected);
});

it('does not suggest a name that is in use in another case', () => {
  expect(listUnusedNames(['Gain', 'Bass'], ['gain '])).toEqual(['Bass']);
});
