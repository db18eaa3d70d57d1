import { screen } from '@testing-library/react-native';

import { listRecords } from '@/services/database/recordQueries';

import {
  insertOrkneyTuning,
  insertStringSet,
} from '../../support/insertHistory';
import { createServicesWithGuitar, openDetail } from '../../support/openDetail';

const FIVE_NOTES_ERROR = 'Needs 6 notes, one per string. This tuning has 5.';

const enterCustomTuning = async (notes: string[]) => {
  const services = await createServicesWithGuitar();
  const driver = await openDetail(services, 'Strings');
  await driver.pressButton('Add strings');
  await driver.pressButton('Tuning, Standard');
  await driver.pressButton('Custom tuning');
  for (const note of notes) {
    await driver.pressButton(note);
  }
  return { services, ...driver };
};

const openTuningEditor = async () => {
  const services = await createServicesWithGuitar();
  await insertStringSet(services, {
    tuningId: await insertOrkneyTuning(services),
  });
  const driver = await openDetail(services, 'Strings');
  await driver.pressButton(/^Edit Elixir/);
  await driver.pressButton('Edit this tuning');
  return driver;
};

describe('a custom tuning', () => {
  it('acceptance 5: blocks the save with 5 notes on a 6-string guitar', async () => {
    const { services, pressButton } = await enterCustomTuning([
      'C',
      'G',
      'D',
      'G',
      'C',
    ]);

    await pressButton('Save');

    expect(await screen.findByText(FIVE_NOTES_ERROR)).toBeOnTheScreen();
    expect(await listRecords(services.recordStore, 'tuning')).toEqual([]);
  });

  it('is named after its notes by default', async () => {
    const { pressButton } = await enterCustomTuning([
      'C',
      'G',
      'D',
      'F♯',
      'C',
      'D',
    ]);

    await pressButton('Save');

    expect(await screen.findByText('CGDF♯CD · new today')).toBeOnTheScreen();
  });

  it('replaces the note of the selected string', async () => {
    const { pressButton, pressRadio } = await openTuningEditor();

    await pressRadio('String 5 of 6, C');
    await pressRadio('Flats');
    await pressButton('B♭');
    await pressButton('Save');

    expect(
      await screen.findByLabelText('Tuned to C G D G B♭ D'),
    ).toBeOnTheScreen();
  });

  it('cannot lose a note in an edit', async () => {
    const { pressButton } = await openTuningEditor();

    await pressButton('Remove last note');
    await pressButton('Save');

    expect(await screen.findByText(FIVE_NOTES_ERROR)).toBeOnTheScreen();
  });

  it('leaves its string set in place when it is deleted', async () => {
    const { pressButton } = await openTuningEditor();

    await pressButton('Delete tuning');
    await pressButton('Delete');
    await screen.findByText('Edit strings');
    await pressButton('Close');

    expect(
      await screen.findByText('Tuning removed · on for 23 days'),
    ).toBeOnTheScreen();
  });
});
