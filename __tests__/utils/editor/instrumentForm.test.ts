import { EMPTY_DRAFT } from '@/utils/editor/instrumentDraft';
import {
  createInstrumentFormSchema,
  toInstrumentFormValues,
} from '@/utils/editor/instrumentForm';

const schema = createInstrumentFormSchema('2027-01-15', '.');
const validValues = toInstrumentFormValues(
  { ...EMPTY_DRAFT, typeId: 'amp', model: 'AC30' },
  '.',
);

it.each([0, 5])('accepts a rating of %s', rating => {
  expect(schema.parse({ ...validValues, rating })).toMatchObject({ rating });
});

it.each([-1, 3.5, 6])('rejects a rating of %s', rating => {
  const { error } = schema.safeParse({ ...validValues, rating });

  expect(error?.issues).toMatchObject([{ path: ['rating'] }]);
});

it('rejects notes of more than 20,000 characters', () => {
  const { error } = schema.safeParse({
    ...validValues,
    notes: 'x'.repeat(20_001),
  });

  expect(error?.issues).toMatchObject([{ path: ['notes'] }]);
});
