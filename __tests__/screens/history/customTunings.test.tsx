import { screen } from '@testing-library/react-native';

import { listRecords } from '@/services/database/recordQueries';

import { openDetail } from '../../support/flows/navigation';
import { pressButton, pressRadio } from '../../support/flows/userActions';
import {
  insertOrkneyTuning,
  insertStringSet,
} from '../../support/records/history';
import { createServicesWithGuitar } from '../../support/records/instruments';

const FIVE_NOTES_ERROR = 'Needs 6 notes, one per string. This tuning has 5.';

const enterCustomTuning = async (notes: string[]) => {
  const services = await createServicesWithGuitar();
  await openDetail(services, 'Strings');
  await pressButton('Add strings');
  await pressButton('Tuning, Standard');
  await pressButton('Custom tuning');
  for (const note of notes) {
    await pressButton(note);
  }
  return services;
};

const openTuningEditor = async () => {
  const services = await createServicesWithGuitar();
  await insertStringSet(services, {
    tuningId: await insertOrkneyTuning(services),
  });
  await openDetail(services, 'Strings');
  await pressButton(/^Edit Elixir/);
  await pressButton('Edit this tuning');
};

describe('a custom tuning', () => {
  it('acceptance 5: blocks the save with 5 notes on a 6-string guitar', async () => {
    const services = await enterCustomTuning(['C', 'G', 'D', 'G', 'C']);

    await pressButton('Save');

    expect(await screen.findByText(FIVE_NOTES_ERROR)).toBeOnTheScreen();
    expect(await listRecords(services.recordStore, 'tuning')).toEqual([]);
  });

  it('is named after its notes by default', async () => {
    await enterCustomTuning(['C', 'G', 'D', 'F♯', 'C', 'D']);

    await pressButton('Save');

    expect(await screen.findByText('CGDF♯CD · new today')).toBeOnTheScreen();
  });

  it('replaces the note of the selected string', async () => {
    await openTuningEditor();

    await pressRadio('String 5 of 6, C');
    await pressRadio('Flats');
    await pressButton('B♭');
    await pressButton('Save');

    expect(
      await screen.findByLabelText('Tuned to C G D G B♭ D'),
    ).toBeOnTheScreen();
  });

  it('cannot lose a note in an edit', async () => {
    await openTuningEditor();

    await pressButton('Remove last note');
    await pressButton('Save');

    expect(await screen.findByText(FIVE_NOTES_ERROR)).toBeOnTheScreen();
  });

  it('leaves its string set in place when it is deleted', async () => {
    await openTuningEditor();

    await pressButton('Delete tuning');
    await pressButton('Delete');
    await screen.findByText('Edit strings');
    await pressButton('Close');

    expect(
      await screen.findByText('Tuning removed · on for 23 days'),
    ).toBeOnTheScreen();
  });
});
