import { act, fireEvent, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import { DateField } from '@/components/form/DateField';
import { FormScreen } from '@/components/form/FormScreen';
import { PickerField } from '@/components/form/PickerField';
import { RatingField } from '@/components/form/RatingField';
import { SelectField } from '@/components/form/SelectField';
import { StepperField } from '@/components/form/StepperField';
import { SuggestionField } from '@/components/form/SuggestionField';
import { TimeField } from '@/components/form/TimeField';
import { ServicesContext } from '@/store/ServicesContext';

import {
  finishAnimations,
  pressButtonAndWait,
  renderComponent,
} from '../support/app/renderComponent';

const renderField = (Field, initialValue, fieldProps = {}) => {
  const onSave = jest.fn();
  const DatePicker = jest.fn().mockReturnValue(null);
  const services = {
    DatePicker,
    clock: { now: () => new Date(2027, 0, 8).getTime() },
  };
  const Form = () => {
    const form = useForm({ defaultValues: { value: initialValue } });
    return (
      <FormScreen title="Form" form={form} onSave={onSave}>
        <Field
          control={form.control}
          name="value"
          label="Field"
          {...fieldProps}
        />
      </FormScreen>
    );
  };
  renderComponent(
    <ServicesContext value={services}>
      <Form />
    </ServicesContext>,
  );

  return {
    getPickerProps: () => DatePicker.mock.lastCall[0],
    submitValue: async () => {
      await finishAnimations();
      await pressButtonAndWait('Save');
      return onSave.mock.lastCall[0].value;
    },
  };
};

describe('DateField', () => {
  it('stores the local calendar date of the picked instant', async () => {
    const { getPickerProps, submitValue } = renderField(DateField, null);

    await pressButtonAndWait('Field, Choose');
    act(() => getPickerProps().onConfirm(new Date(2019, 2, 14, 23, 30)));

    expect(await submitValue()).toBe('2019-03-14');
  });

  it('opens at minimumDate when today is earlier', async () => {
    const { getPickerProps } = renderField(DateField, null, {
      minimumDate: '2027-02-01',
    });

    await pressButtonAndWait('Field, Choose');

    expect(getPickerProps().initialValue).toEqual(new Date(2027, 1, 1));
  });

  it('clears to null', async () => {
    const { submitValue } = renderField(DateField, '2019-03-14', {
      clearable: true,
    });

    await pressButtonAndWait('Clear field');

    expect(await submitValue()).toBeNull();
  });
});

it('stores a picked time as HH:mm', async () => {
  const { getPickerProps, submitValue } = renderField(TimeField, '20:00');

  await pressButtonAndWait(/^Field, 8:00/);
  act(() => getPickerProps().onConfirm(new Date(2027, 0, 8, 21, 5)));

  expect(await submitValue()).toBe('21:05');
});

it('keeps the type of a numeric picker value', async () => {
  const options = [
    { value: null, label: 'Not set' },
    { value: 1, label: 'High' },
  ];
  const { submitValue } = renderField(PickerField, null, { options });

  await pressButtonAndWait('Field, Not set');
  fireEvent(screen.getByLabelText('Field picker'), 'valueChange', '1', 1);
  await pressButtonAndWait('Done');

  expect(await submitValue()).toBe(1);
});

it('stores the option chosen in a select sheet', async () => {
  const { submitValue } = renderField(SelectField, null, {
    options: [{ value: 'drop-d', label: 'Drop D' }],
  });

  await pressButtonAndWait('Field, Choose');
  fireEvent.press(screen.getByRole('radio', { name: 'Drop D' }));

  expect(await submitValue()).toBe('drop-d');
});

it('clears a rating when its star is pressed again', async () => {
  const { submitValue } = renderField(RatingField, 4);

  fireEvent.press(screen.getByRole('radio', { name: '4 stars' }));

  expect(await submitValue()).toBe(0);
});

it('stops a stepper at max', async () => {
  const { submitValue } = renderField(StepperField, 11, { min: 0, max: 12 });

  await pressButtonAndWait('Increase field');
  await pressButtonAndWait('Increase field');

  expect(await submitValue()).toBe(12);
});

it('completes typed text from a suggestion', async () => {
  const { submitValue } = renderField(SuggestionField, 'ern', {
    suggestions: ['Elixir', 'Ernie Ball'],
  });

  await pressButtonAndWait('Ernie Ball');

  expect(await submitValue()).toBe('Ernie Ball');
});
