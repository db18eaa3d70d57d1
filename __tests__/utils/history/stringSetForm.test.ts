import { BUILT_IN_TUNINGS } from '@/utils/builtInTunings';
import {
  createStringSetFormSchema,
  toStringSetFormValues,
  type StringSetFormValues,
} from '@/utils/history/stringSetForm';

const parseForm = (overrides: Partial<StringSetFormValues>) =>
  createStringSetFormSchema(BUILT_IN_TUNINGS).safeParse({
    brand: '',
    gauge: '',
    stringCount: 6,
    installedDate: '2027-01-15',
    tuningId: null,
    customTuning: { name: '', notes: [] },
    ...overrides,
  });

describe('the string set form', () => {
  it.each([0, 5, 7])(
    'rejects a custom tuning of %i notes for 6 strings',
    noteCount => {
      const { error } = parseForm({
        customTuning: { name: '', notes: Array(noteCount).fill('E') },
      });

      expect(error?.issues).toMatchObject([
        { path: ['customTuning', 'notes'] },
      ]);
    },
  );

  it('rejects a saved tuning for another string count', () => {
    const { error } = parseForm({ tuningId: 'bass-4-standard' });

    expect(error?.issues).toMatchObject([
      {
        path: ['tuningId'],
        message: 'Needs 6 notes, one per string. This tuning has 4.',
      },
    ]);
  });

  it('rejects a tuning that no longer exists', () => {
    const { error } = parseForm({ tuningId: 'deleted' });

    expect(error?.issues).toMatchObject([{ message: 'Choose a tuning' }]);
  });

  it('ignores unfinished custom notes once a saved tuning is selected', () => {
    const { data } = parseForm({
      tuningId: 'guitar-6-open-g',
      customTuning: { name: '', notes: ['C'] },
    });

    expect(data?.tuning).toBe('guitar-6-open-g');
  });
});

it.each([
  ['guitar-6-drop-d', 'guitar-6-drop-d'],
  ['deleted', 'guitar-6-standard'],
])('follows a set tuned to %s with a new one in %s', (tuningId, expected) => {
  const activeSet = {
    id: 'set',
    instrumentId: 'guitar',
    brand: '',
    gauge: '',
    stringCount: 6,
    tuningId,
    installedDate: '2026-12-23',
    createdAt: 0,
  };

  const values = toStringSetFormValues(
    {
      instrumentId: 'guitar',
      layout: { count: 6, family: 'guitar' },
      tunings: BUILT_IN_TUNINGS,
      activeSet,
      editedSet: null,
    },
    '2027-01-15',
  );

  expect(values.tuningId).toBe(expected);
});
