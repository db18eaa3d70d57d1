import { screen, waitFor, type userEvent } from '@testing-library/react-native';

import { listRecords } from '@/services/database/recordQueries';
import { listInstrumentSummaries } from '@/services/repositories/instrumentSummaries';

import type { TestServices } from './createTestServices';
import { renderApp } from './renderApp';

type User = ReturnType<typeof userEvent.setup>;

export const pressButton = async (user: User, name: string | RegExp) =>
  user.press(await screen.findByRole('button', { name, disabled: false }));

export const fillField = async (user: User, label: string, text: string) =>
  user.paste(await screen.findByLabelText(label), text);

/** Presses a button that closes its sheet, and waits until the sheet is gone. */
export const pressSheetButton = async (user: User, name: string) => {
  await pressButton(user, name);
  await waitFor(() =>
    expect(screen.queryAllByLabelText('Dismiss').length).toBe(0),
  );
};

export const chooseType = async (user: User, name: string) => {
  await pressButton(user, /^Type, /);
  await user.press(await screen.findByRole('radio', { name }));
};

export const addLabel = async (
  user: User,
  fieldLabel: string,
  name: string,
) => {
  await pressButton(user, `${fieldLabel}, Optional`);
  await fillField(user, 'Search or add', name);
  await pressSheetButton(user, `Add “${name}”`);
};

export const addPhoto = async (
  user: User,
  source: 'Take photo' | 'Choose from library',
) => {
  await pressButton(user, 'Add photo');
  await pressSheetButton(user, source);
};

/** Waits for Instrument Detail, which follows a successful save. */
export const saveEditor = async (user: User) => {
  await pressButton(user, 'Save');
  await screen.findByRole('button', { name: 'Edit' });
};

/** Starts the app on an empty collection. */
export const openNewEditor = async (services: TestServices) => {
  const { user } = renderApp(services);
  await pressButton(user, 'Add your first instrument');
  return user;
};

/** Leaves the form valid: an Electric Guitar with the model "Test S". */
export const openFilledEditor = async (services: TestServices) => {
  const user = await openNewEditor(services);
  await chooseType(user, 'Electric Guitar');
  await fillField(user, 'Model', 'Test S');
  return user;
};

/** Starts the app and edits the instrument whose model is "Stratocaster". */
export const openExistingEditor = async (services: TestServices) => {
  const { user } = renderApp(services);
  await pressButton(user, /Stratocaster/);
  await pressButton(user, 'Edit');
  await screen.findByLabelText('Model');
  return user;
};

/** Returns the instruments oldest first. */
export const listSavedInstruments = async ({ recordStore }: TestServices) => {
  const records = await listRecords(recordStore, 'instrument');
  return listInstrumentSummaries(
    recordStore,
    records.map(({ id }) => id),
  );
};
