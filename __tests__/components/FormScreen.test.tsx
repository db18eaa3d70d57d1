import { zodResolver } from '@hookform/resolvers/zod';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { CancelledError } from '@/types/errors';

import {
  pressButtonAndWait,
  renderComponent,
} from '../support/app/renderComponent';

const schema = z.object({ model: z.string().trim().min(1, 'Enter a model') });

const ModelForm = ({ onSave = jest.fn(), onDelete = jest.fn(), onSaved }) => {
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { model: '' },
  });
  return (
    <FormScreen
      title="Instrument"
      form={form}
      onSave={onSave}
      onSaved={onSaved}
      secondaryAction={{
        label: 'Save and add another',
        onSaved: () => form.reset(),
      }}
      deleteAction={{
        label: 'Delete instrument',
        confirmation: {
          title: 'Delete it?',
          message: 'This is permanent.',
          confirmLabel: 'Delete',
        },
        onDelete,
      }}
    >
      <TextField control={form.control} name="model" label="Model" />
    </FormScreen>
  );
};

const typeModel = text =>
  fireEvent.changeText(screen.getByLabelText('Model'), text);

const renderEditedForm = (props = {}) => {
  renderComponent(<ModelForm {...props} />);
  typeModel(' Jaguar ');
};

describe('saving', () => {
  it('passes the parsed values to onSave', async () => {
    const onSave = jest.fn();
    renderEditedForm({ onSave });

    await pressButtonAndWait('Save');

    expect(onSave).toHaveBeenCalledWith({ model: 'Jaguar' });
  });

  it('shows an inline error instead of saving an invalid form', async () => {
    const onSave = jest.fn();
    renderComponent(<ModelForm onSave={onSave} />);

    await pressButtonAndWait('Save');

    expect(screen.getByText('Enter a model')).toBeOnTheScreen();
    expect(onSave).not.toHaveBeenCalled();
  });

  it('ignores Save while a save is pending', async () => {
    const onSave = jest.fn(() => new Promise(jest.fn()));
    renderEditedForm({ onSave });

    await pressButtonAndWait('Save');
    await pressButtonAndWait('Save');

    expect(onSave).toHaveBeenCalledTimes(1);
  });

  it('does not navigate again when the form was closed during the save', async () => {
    let finishSave;
    const onSaved = jest.fn();
    renderEditedForm({
      onSave: () =>
        new Promise(resolve => {
          finishSave = resolve;
        }),
      onSaved,
    });
    await pressButtonAndWait('Save');
    await pressButtonAndWait('Close');
    await pressButtonAndWait('Discard');

    await act(async () => finishSave());

    expect(onSaved).not.toHaveBeenCalled();
  });

  it('reports a failed save and keeps the typed text', async () => {
    renderEditedForm({
      onSave: jest.fn().mockRejectedValue(new Error('SQLITE_FULL')),
    });

    await pressButtonAndWait('Save');

    expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Model')).toHaveDisplayValue('Jaguar');
  });

  it('stays open with no banner after a cancelled save', async () => {
    renderEditedForm({
      onSave: jest.fn().mockRejectedValue(new CancelledError()),
    });

    await pressButtonAndWait('Save');

    expect(screen.queryByText(/Couldn’t save/)).not.toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
  });
});

describe('the discard confirmation', () => {
  it('is skipped when nothing changed', async () => {
    renderComponent(<ModelForm />);

    await pressButtonAndWait('Close');

    expect(screen.getByText('Previous screen')).toBeOnTheScreen();
  });

  it('keeps the form on "Keep editing"', async () => {
    renderEditedForm();

    await pressButtonAndWait('Close');
    await pressButtonAndWait('Keep editing');

    expect(screen.getByLabelText('Model')).toHaveDisplayValue('Jaguar');
  });

  it('leaves the form on "Discard"', async () => {
    renderEditedForm();

    await pressButtonAndWait('Close');
    await pressButtonAndWait('Discard');

    expect(screen.getByText('Previous screen')).toBeOnTheScreen();
  });

  it('is skipped after a save', async () => {
    renderEditedForm();

    await pressButtonAndWait('Save');

    expect(screen.getByText('Previous screen')).toBeOnTheScreen();
  });

  it('is skipped after a delete', async () => {
    renderEditedForm();

    await pressButtonAndWait('Delete instrument');
    await pressButtonAndWait('Delete');

    expect(screen.getByText('Previous screen')).toBeOnTheScreen();
  });

  it('appears for changes made after "Save and add another"', async () => {
    renderEditedForm();
    await pressButtonAndWait('Save and add another');
    typeModel('Mustang');

    await pressButtonAndWait('Close');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});
