import { useState } from 'react';

import { fireEvent, screen } from '@testing-library/react-native';

import { ActionSheet } from '@/components/sheets/ActionSheet';
import { OptionSheet } from '@/components/sheets/OptionSheet';
import { PromptSheet } from '@/components/sheets/PromptSheet';
import { DuplicateNameError } from '@/types/errors';

import {
  finishAnimations,
  pressButtonAndWait,
  renderComponent,
} from '../support/app/renderComponent';

const renderOpenSheet = (Sheet, props) => {
  const Host = () => {
    const [visible, setVisible] = useState(true);
    return (
      <Sheet
        visible={visible}
        title="Sheet title"
        onClose={() => setVisible(false)}
        {...props}
      />
    );
  };
  renderComponent(<Host />);
};

describe('ActionSheet', () => {
  it('runs the chosen action only after it has closed', async () => {
    const onPress = jest.fn();
    renderOpenSheet(ActionSheet, {
      actions: [{ label: 'Take photo', onPress }],
    });

    fireEvent.press(screen.getByRole('button', { name: 'Take photo' }));
    expect(onPress).not.toHaveBeenCalled();

    await finishAnimations();
    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it('closes from the backdrop without running an action', async () => {
    const onPress = jest.fn();
    renderOpenSheet(ActionSheet, {
      actions: [{ label: 'Take photo', onPress }],
    });

    await pressButtonAndWait('Dismiss');

    expect(screen.queryByText('Sheet title')).not.toBeOnTheScreen();
    expect(onPress).not.toHaveBeenCalled();
  });
});

describe('OptionSheet', () => {
  const brandProps = {
    options: [
      { value: 'fender', label: 'Fender' },
      { value: 'hofner', label: 'Höfner' },
    ],
    selectedValues: [],
    suggestions: ['Fender', 'Gibson'],
    onSelect: jest.fn(),
    onAdd: jest.fn(),
  };
  const typeQuery = text =>
    fireEvent.changeText(screen.getByRole('searchbox'), text);

  it('filters options regardless of case and accents', () => {
    renderOpenSheet(OptionSheet, brandProps);

    typeQuery('HOF');

    expect(screen.getByRole('radio')).toHaveAccessibleName('Höfner');
  });

  it('adds the trimmed search text', async () => {
    const onAdd = jest.fn();
    renderOpenSheet(OptionSheet, { ...brandProps, onAdd });

    typeQuery(' Novo ');
    await pressButtonAndWait('Add “Novo”');

    expect(onAdd).toHaveBeenCalledWith('Novo');
  });

  it('offers a suggestion once, in its own spelling', () => {
    renderOpenSheet(OptionSheet, brandProps);

    typeQuery('gibson');

    expect(screen.getByText(/^Add/)).toHaveTextContent('Add “Gibson”');
  });

  it('does not offer to add an existing name', () => {
    renderOpenSheet(OptionSheet, brandProps);

    typeQuery('fender');

    expect(screen.queryByText(/^Add/)).not.toBeOnTheScreen();
  });

  it('stays open after a choice when multiple is set', async () => {
    renderOpenSheet(OptionSheet, { ...brandProps, multiple: true });

    fireEvent.press(screen.getByRole('checkbox', { name: 'Fender' }));
    await finishAnimations();

    expect(screen.getByText('Sheet title')).toBeOnTheScreen();
  });
});

describe('PromptSheet', () => {
  it('submits the trimmed name', async () => {
    const onSubmit = jest.fn();
    renderOpenSheet(PromptSheet, { initialValue: ' Studio ', onSubmit });

    await pressButtonAndWait('Save');

    expect(onSubmit).toHaveBeenCalledWith('Studio');
  });

  it('rejects a blank name', async () => {
    renderOpenSheet(PromptSheet, { initialValue: '  ', onSubmit: jest.fn() });

    await pressButtonAndWait('Save');

    expect(screen.getByText('Enter a name')).toBeOnTheScreen();
  });

  it('shows a duplicate name inline', async () => {
    const onSubmit = jest
      .fn()
      .mockRejectedValue(new DuplicateNameError('location', 'Studio'));
    renderOpenSheet(PromptSheet, { initialValue: 'Studio', onSubmit });

    await pressButtonAndWait('Save');

    expect(screen.getByText('“Studio” already exists')).toBeOnTheScreen();
  });
});
