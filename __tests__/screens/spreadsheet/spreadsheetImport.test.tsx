import { screen } from '@testing-library/react-native';

import { listRecords } from '@/services/database/recordQueries';

import {
  createTestServices,
  type TestServices,
} from '../../support/app/createTestServices';
import { listFilePaths } from '../../support/features/backups';
import { readFixture } from '../../support/features/spreadsheets';
import { openImportFile } from '../../support/flows/navigation';
import {
  pressButton,
  pressRadio,
  pressSwitch,
} from '../../support/flows/userActions';
import { insertInstrument } from '../../support/records/instruments';

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
});

const listInstruments = () => listRecords(services.recordStore, 'instrument');

/** Returns a function that presses a control once it is enabled. */
const openSpreadsheet = (content: string | Uint8Array, name = 'gear.csv') =>
  openImportFile(services, name, content);

it('shows the imported items in the collection', async () => {
  await openSpreadsheet(readFixture('clean.csv'));

  await pressButton('Import 3 items');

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
  await openSpreadsheet(readFixture('ambiguous-values.csv'));

  await pressRadio('Day first, Apr 3, 2021');
  await pressButton('Skip 2 rows and import 1 item');
  await screen.findByText('Imported 1 item');

  expect(await listInstruments()).toMatchObject([
    { model: 'FG800', purchaseDate: '2021-04-03' },
  ]);
});

it('gives the chosen type to rows that have none', async () => {
  await openSpreadsheet('Brand,Model\nFender,Mustang');

  await pressButton(/^No type/);
  await pressRadio('Bass');
  await screen.findByRole('button', { name: 'No type, 1 item, Bass' });
  await pressButton('Import 1 item');
  await screen.findByText('Imported 1 item');

  expect(await listInstruments()).toMatchObject([{ typeId: 'bass' }]);
});

it('lets the user say which column is the model', async () => {
  await openSpreadsheet('Brand,Axe\nFender,Mustang');

  await pressButton(/^Axe/);
  await pressRadio('Model');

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
    await openSpreadsheet(content);

    await pressSwitch('Skip duplicates');
    await pressButton('Import 1 item');
    await screen.findByText('Imported 1 item');

    expect(await listInstruments()).toHaveLength(2);
  });
});

it('reports a failed write and adds nothing', async () => {
  await openSpreadsheet(readFixture('clean.csv'));
  await screen.findByText('3 items');
  services.database.failNextWrite();

  await pressButton('Import 3 items');

  expect(await screen.findByText(/^Couldn’t import/)).toBeOnTheScreen();
  expect(await listInstruments()).toEqual([]);
});

it('says to save a workbook as CSV', async () => {
  await openSpreadsheet(Uint8Array.of(0x50, 0x4b, 3, 4), 'Gear.xlsx');

  expect(await screen.findByText(/save it as CSV/)).toBeOnTheScreen();
});

it('leaves no copy of a rejected file', async () => {
  await openSpreadsheet('%PDF-1.7');

  await pressButton('Choose another file');

  expect(await listFilePaths(services, '')).toEqual([]);
});
