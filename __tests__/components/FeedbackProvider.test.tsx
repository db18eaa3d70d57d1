import { AccessibilityInfo } from 'react-native';

import { screen } from '@testing-library/react-native';

import { Button } from '@/components/base/Button';
import { useConfirm } from '@/hooks/useConfirm';
import { useToast } from '@/hooks/useToast';

import {
  advanceTime,
  pressButtonAndWait,
  renderComponent,
} from '../support/app/renderComponent';

const ToastTrigger = options => {
  const showToast = useToast();
  return <Button label="Trigger" onPress={() => showToast(options)} />;
};

const ConfirmTrigger = ({ onAnswer }) => {
  const confirm = useConfirm();
  const options = {
    title: 'Delete Jaguar?',
    message: 'This is permanent.',
    confirmLabel: 'Delete',
  };
  return (
    <Button label="Trigger" onPress={() => confirm(options).then(onAnswer)} />
  );
};

const triggerToast = async options => {
  renderComponent(<ToastTrigger {...options} />);
  await pressButtonAndWait('Trigger');
};

it.each([
  ['Delete', true],
  ['Cancel', false],
  ['Dismiss', false],
])(
  'resolves a confirmation answered by %s with %s',
  async (buttonName, expected) => {
    const onAnswer = jest.fn();
    renderComponent(<ConfirmTrigger onAnswer={onAnswer} />);

    await pressButtonAndWait('Trigger');
    await pressButtonAndWait(buttonName);

    expect(onAnswer.mock.calls).toEqual([[expected]]);
  },
);

it('announces a toast to screen readers', async () => {
  await triggerToast({ message: 'Jaguar saved' });

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Jaguar saved',
  );
});

it('hides a toast after its timeout', async () => {
  await triggerToast({ message: 'Saved' });
  expect(screen.getByText('Saved')).toBeOnTheScreen();

  await advanceTime(3000);

  expect(screen.queryByText('Saved')).not.toBeOnTheScreen();
});

it('calls onUndo from the Undo button', async () => {
  const onUndo = jest.fn();
  await triggerToast({ message: 'Marked sold', onUndo });

  await pressButtonAndWait('Undo');

  expect(onUndo).toHaveBeenCalledTimes(1);
});

it('reports a failed undo', async () => {
  await triggerToast({
    message: 'Marked sold',
    onUndo: jest.fn().mockRejectedValue(new Error('SQLITE_FULL')),
  });

  await pressButtonAndWait('Undo');

  expect(screen.getByText('Couldn’t undo that.')).toBeOnTheScreen();
});
