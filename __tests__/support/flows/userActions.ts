import {
  fireEventAsync,
  screen,
  userEvent,
} from '@testing-library/react-native';

type Name = string | RegExp;

/** Waits until the control is rendered and accepts input. */
const findControl = (role: string, name: Name) =>
  screen.findByRole(role, { name, disabled: false, busy: false });

export const pressButton = async (name: Name) =>
  userEvent.press(await findControl('button', name));

export const longPressButton = async (name: Name) =>
  userEvent.longPress(await findControl('button', name));

export const pressCheckbox = async (name: Name) =>
  userEvent.press(await findControl('checkbox', name));

export const pressRadio = async (name: Name) =>
  userEvent.press(await findControl('radio', name));

export const pressSwitch = async (name: Name) =>
  userEvent.press(await findControl('switch', name));

export const selectTab = async (name: Name) =>
  userEvent.press(await findControl('tab', name));

export const fillField = async (label: string, text: string) =>
  userEvent.paste(await screen.findByLabelText(label), text);

export const fillSearchField = async (text: string) =>
  userEvent.paste(await screen.findByRole('searchbox'), text);

/** Reorders a list through the accessibility action of the row's drag handle. */
export const moveRow = (itemName: string, actionName: 'moveUp' | 'moveDown') =>
  fireEventAsync(
    screen.getByLabelText(`Reorder ${itemName}`),
    'accessibilityAction',
    { nativeEvent: { actionName } },
  );
