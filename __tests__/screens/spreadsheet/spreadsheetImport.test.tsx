import { screen } from '@testing-library/react-native';

import { listRecords } from '@/services/database/recordQueries';

import { listFilePaths } from '../../support/backups';
import {
  createTestServices,
  type TestServices,
} from '../../support/createTestServices';
import { insertInstrument } from '../../support/insertInstrument';
import { renderApp } from '../../support/renderApp';
import { readFixture } from '../../support/spreadsheets';

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
});

const listInstruments = () => listRecords(services.recordStore, 'instrument');

/** Returns a function that presses a control once it is enabled. */
const openSpreadsheet = async (
  content: string | Uint8Array,
  name = 'gear.csv',
) => {
  services.documentPicker.enqueueDocument(name, content);
  const { user } = renderApp(services);
  const pressControl = async (role: string, name: string | RegExp) =>
    user.press(
      await screen.findByRole(role, { name, disabled: false, busy: false }),
    );
  await pressControl('tab', 'Settings');
  await pressControl('button', 'Import');
  await pressControl('button', 'Choose a file');
  return pressControl;
};

it('shows the imported items in the collection', async () => {
  const pressControl = await openSpreadsheet(readFixture('clean.csv'));

  await pressControl('button', 'Import 3 items');

  expect(await screen.findByText('Imported 3 items')).toBeOnTheScreen();
  expect(
    await screen.findByLabelText('Total value, $3,069.99'),
  ).toBeOnTheScreen();
});

it('writes nothing while a question is open', async () => {
  await openSpreadsheet(readFixture('ambiguous-values.csv'));

  expect(
    await screen.findByRole('button', { name: 'Answer 1 question to import' }),
  ).toBeDisabled();
  expect(await listInstruments()).toEqual([]);
});

it('imports the valid rows with the chosen date order', async () => {
  const pressControl = await openSpreadsheet(
    readFixture('ambiguous-values.csv'),
  );

  await pressControl('radio', 'Day first, Apr 3, 2021');
  await pressControl('button', 'Skip 2 rows and import 1 item');
  await screen.findByText('Imported 1 item');

  expect(await listInstruments()).toMatchObject([
    { model: 'FG800', purchaseDate: '2021-04-03' },
  ]);
});

it('gives the chosen type to rows that have none', async () => {
  const pressControl = await openSpreadsheet('Brand,Model\nFender,Mustang');

  await pressControl('button', /^No type/);
  await pressControl('radio', 'Bass');
  await screen.findByRole('button', { name: 'No type, 1 item, Bass' });
  await pressControl('button', 'Import 1 item');
  await screen.findByText('Imported 1 item');

  expect(await listInstruments()).toMatchObject([{ typeId: 'bass' }]);
});

it('lets the user say which column is the model', async () => {
  const pressControl = await openSpreadsheet('Brand,Axe\nFender,Mustang');

  await pressControl('button', /^Axe/);
  await pressControl('radio', 'Model');

  expect(
    await screen.findByRole('button', { name: 'Import 1 item' }),
  ).toBeEnabled();
});

describe('a likely duplicate', () => {
  const content = 'Model,Price\nStratocaster,800';

  beforeEach(() => insertInstrument(services));

  it('is skipped by default', async () => {
    await openSpreadsheet(content);

    expect(
      await screen.findByRole('button', { name: 'Nothing to import' }),
    ).toBeDisabled();
  });

  it('is imported on request', async () => {
    const pressControl = await openSpreadsheet(content);

    await pressControl('switch', 'Skip duplicates');
    await pressControl('button', 'Import 1 item');
    await screen.findByText('Imported 1 item');

    expect(await listInstruments()).toHaveLength(2);
  });
});

it('reports a failed write and adds nothing', async () => {
  const pressControl = await openSpreadsheet(readFixture('clean.csv'));
  await screen.findByText('3 items');
  services.database.failNextWrite();

  await pressControl('button', 'Import 3 items');

  expect(await screen.findByText(/^Couldn’t import/)).toBeOnTheScreen();
  expect(await listInstruments()).toEqual([]);
});

it('says to save a workbook as CSV', async () => {
  await openSpreadsheet(Uint8Array.of(0x50, 0x4b, 3, 4), 'Gear.xlsx');

  expect(await screen.findByText(/save it as CSV/)).toBeOnTheScreen();
});

it('leaves no copy of a rejected file', async () => {
  const pressControl = await openSpreadsheet('%PDF-1.7');

  await pressControl('button', 'Choose another file');

  expect(await listFilePaths(services, '')).toEqual([]);
});
