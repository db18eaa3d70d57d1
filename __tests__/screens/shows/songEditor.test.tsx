import { act, screen } from '@testing-library/react-native';

import { createRecord } from '@/services/database/recordWrites';
import { listSetlistPresets } from '@/services/repositories/songQueries';

import { pressButton } from '../../support/collection';
import { insertInstrument } from '../../support/insertInstrument';
import {
  expectSetlist,
  moveRowUp,
  pressRadio,
  renderShow,
} from '../../support/showActions';

const startNewSong = async (user, songTitle) => {
  await pressButton(user, 'Add song');
  await pressButton(user, 'New song');
  await user.paste(await screen.findByLabelText('Song title'), songTitle);
};

const chooseInstrument = async (user, model) => {
  await pressButton(user, /^Instrument, /);
  await pressRadio(user, new RegExp(`^${model}`));
  await screen.findByLabelText(`Instrument, ${model}`);
};

/** Opens the editor on a show's only song. `saveSong` resolves to the stored preset. */
const renderSongEditor = async (song = {}) => {
  const { services, showId, user } = await renderShow([song]);
  await pressButton(user, /^1\. /);
  await screen.findByLabelText(/^Tuning, /);

  const saveSong = async () => {
    await pressButton(user, 'Save');
    await screen.findByText('Song saved');
    const [preset] = await listSetlistPresets(services.recordStore, showId);
    return preset;
  };
  return { services, user, saveSong };
};

it('defaults a new song to the tuning of the current string set', async () => {
  const { services, user } = await renderShow();
  await act(() =>
    services.recordStore.write(transaction =>
      createRecord(transaction, 'string_set', {
        instrumentId: 'les-paul',
        brand: '',
        gauge: '',
        stringCount: 6,
        tuningId: 'guitar-6-drop-d',
        installedDate: '2027-01-01',
        createdAt: 0,
      }),
    ),
  );

  await startNewSong(user, 'Low Tide');
  await chooseInstrument(user, 'Les Paul');
  await pressButton(user, 'Save');

  await expectSetlist(['1. Low Tide, Les Paul · Drop D']);
});

it('blocks a song without an instrument', async () => {
  const { user } = await renderShow();

  await startNewSong(user, 'Low Tide');
  await pressButton(user, 'Save');

  expect(await screen.findByText('Choose an instrument')).toBeOnTheScreen();
});

it('starts each further song on the instrument and tuning of the last', async () => {
  const { user } = await renderShow([{ tuningId: 'guitar-6-open-g' }]);

  await startNewSong(user, 'Low Tide');
  await pressButton(user, 'Increase capo');
  await pressButton(user, 'Save and add another');
  await screen.findByText('No capo');
  await user.paste(screen.getByLabelText('Song title'), 'Iron Bridge');
  await pressButton(user, 'Save');

  await expectSetlist([
    '1. Northbound, Stratocaster · Open G',
    '2. Low Tide, Stratocaster · Open G · Capo 1',
    '3. Iron Bridge, Stratocaster · Open G',
  ]);
});

it('keeps a saved tuning that fits the new instrument', async () => {
  const { user } = await renderSongEditor({ tuningId: 'guitar-6-open-g' });

  await chooseInstrument(user, 'Les Paul');

  expect(screen.getByLabelText('Tuning, Open G')).toBeOnTheScreen();
});

it('keeps the prefilled tuning when the same instrument is chosen again', async () => {
  const { user } = await renderShow([{ tuningId: 'guitar-6-open-g' }]);
  await startNewSong(user, 'Low Tide');

  await chooseInstrument(user, 'Stratocaster');
  await pressButton(user, 'Save');

  await expectSetlist([
    '1. Northbound, Stratocaster · Open G',
    '2. Low Tide, Stratocaster · Open G',
  ]);
});

describe('a custom tuning', () => {
  const createTuning = async notes => {
    const { user } = await renderSongEditor({
      instrumentId: 'bass',
      tuningId: null,
    });
    await pressButton(user, 'Tuning, Not set');
    await pressButton(user, 'Custom tuning');
    for (const note of notes) {
      await pressButton(user, note);
    }
    await pressButton(user, 'Create tuning');
    return user;
  };

  it('becomes the tuning of the song', async () => {
    const user = await createTuning(['C', 'G', 'D', 'A']);
    await screen.findByLabelText('Tuning, CGDA');

    await pressButton(user, 'Save');

    await expectSetlist(['1. Northbound, Precision · CGDA']);
  });

  it('needs one note per string', async () => {
    await createTuning(['C']);

    expect(
      await screen.findByText(
        'Needs 4 notes, one per string. This tuning has 1.',
      ),
    ).toBeOnTheScreen();
  });
});

it('clears the tuning and capo for an instrument without strings', async () => {
  const { user, saveSong } = await renderSongEditor({ capo: 2 });

  await chooseInstrument(user, 'Juno');

  expect(await saveSong()).toMatchObject({ tuningId: null, capo: 0 });
});

it('offers only the tunings that fit the instrument', async () => {
  const { user } = await renderSongEditor({
    instrumentId: 'bass',
    tuningId: null,
  });

  await pressButton(user, 'Tuning, Not set');

  const options = await screen.findAllByRole('radio');
  expect(options.map(option => option.props.accessibilityLabel)).toEqual([
    'Standard, E A D G',
    'Drop D, D A D G',
    'Half step down, E♭ A♭ D♭ G♭',
    'Whole step down, D G C F',
  ]);
});

it('lists the instruments of recent songs first in the picker', async () => {
  const { user } = await renderSongEditor();

  await pressButton(user, /^Instrument, /);

  const options = await screen.findAllByRole('radio');
  expect(options.map(option => option.props.accessibilityLabel)).toEqual([
    'Stratocaster, Electric Guitar',
    'Juno, Keys',
    'Les Paul, Electric Guitar',
    'Precision, Bass',
  ]);
});

it('searches the instrument picker', async () => {
  const { user } = await renderSongEditor();
  await pressButton(user, /^Instrument, /);
  await screen.findByRole('radio', { name: /^Juno/ });

  await user.paste(screen.getByRole('searchbox'), 'theremin');

  expect(await screen.findByText('No matches')).toBeOnTheScreen();
});

it('adds an amp setting from a suggested key', async () => {
  const { user, saveSong } = await renderSongEditor();

  await pressButton(user, 'Add Gain');
  await user.paste(screen.getByLabelText('Gain value'), '6.5');

  expect((await saveSong()).ampSettings).toEqual([
    { key: 'Gain', value: '6.5' },
  ]);
});

it('adds an effect from the user’s own pedals', async () => {
  const { services, user, saveSong } = await renderSongEditor();
  await act(() =>
    insertInstrument(services, { typeId: 'pedal', model: 'TS9' }),
  );

  await pressButton(user, 'Add TS9');
  await user.paste(screen.getByLabelText('TS9 settings'), 'Drive 3');

  expect((await saveSong()).effects).toEqual([
    { name: 'TS9', settings: 'Drive 3' },
  ]);
});

describe('with two effects', () => {
  const FUZZ = { name: 'Fuzz', settings: 'Full' };
  const DELAY = { name: 'Delay', settings: '380 ms' };

  it('reorders them with their settings', async () => {
    const { saveSong } = await renderSongEditor({ effects: [FUZZ, DELAY] });

    await moveRowUp('Delay');

    expect((await saveSong()).effects).toEqual([DELAY, FUZZ]);
  });

  it('removes the first', async () => {
    const { user, saveSong } = await renderSongEditor({
      effects: [FUZZ, DELAY],
    });

    await pressButton(user, 'Remove Fuzz');

    expect((await saveSong()).effects).toEqual([DELAY]);
  });
});

it('deletes a song from the setlist', async () => {
  const { user } = await renderSongEditor();

  await pressButton(user, 'Delete song');
  await pressButton(user, 'Delete');

  expect(await screen.findByText('No songs yet')).toBeOnTheScreen();
});
