import { act, screen } from '@testing-library/react-native';

import { listSetlistPresets } from '@/services/repositories/songQueries';

import { expectSetlist, renderShow } from '../../support/flows/shows';
import {
  fillField,
  fillSearchField,
  moveRow,
  pressButton,
  pressRadio,
} from '../../support/flows/userActions';
import { insertStringSet } from '../../support/records/history';
import { insertInstrument } from '../../support/records/instruments';

const startNewSong = async songTitle => {
  await pressButton('Add song');
  await pressButton('New song');
  await fillField('Song title', songTitle);
};

const chooseInstrument = async model => {
  await pressButton(/^Instrument, /);
  await pressRadio(new RegExp(`^${model}`));
  await screen.findByLabelText(`Instrument, ${model}`);
};

/** Opens the editor on a show's only song. `saveSong` resolves to the stored preset. */
const renderSongEditor = async (song = {}) => {
  const { services, showId } = await renderShow([song]);
  await pressButton(/^1\. /);
  await screen.findByLabelText(/^Tuning, /);

  const saveSong = async () => {
    await pressButton('Save');
    await screen.findByText('Song saved');
    const [preset] = await listSetlistPresets(services.recordStore, showId);
    return preset;
  };
  return { services, saveSong };
};

it('defaults a new song to the tuning of the current string set', async () => {
  const { services } = await renderShow();
  await act(() =>
    insertStringSet(services, {
      instrumentId: 'les-paul',
      tuningId: 'guitar-6-drop-d',
    }),
  );

  await startNewSong('Low Tide');
  await chooseInstrument('Les Paul');
  await pressButton('Save');

  await expectSetlist(['1. Low Tide, Les Paul · Drop D']);
});

it('blocks a song without an instrument', async () => {
  await renderShow();

  await startNewSong('Low Tide');
  await pressButton('Save');

  expect(await screen.findByText('Choose an instrument')).toBeOnTheScreen();
});

it('starts each further song on the instrument and tuning of the last', async () => {
  await renderShow([{ tuningId: 'guitar-6-open-g' }]);

  await startNewSong('Low Tide');
  await pressButton('Increase capo');
  await pressButton('Save and add another');
  await screen.findByText('No capo');
  await fillField('Song title', 'Iron Bridge');
  await pressButton('Save');

  await expectSetlist([
    '1. Northbound, Stratocaster · Open G',
    '2. Low Tide, Stratocaster · Open G · Capo 1',
    '3. Iron Bridge, Stratocaster · Open G',
  ]);
});

it('keeps a saved tuning that fits the new instrument', async () => {
  await renderSongEditor({ tuningId: 'guitar-6-open-g' });

  await chooseInstrument('Les Paul');

  expect(screen.getByLabelText('Tuning, Open G')).toBeOnTheScreen();
});

it('keeps the prefilled tuning when the same instrument is chosen again', async () => {
  await renderShow([{ tuningId: 'guitar-6-open-g' }]);
  await startNewSong('Low Tide');

  await chooseInstrument('Stratocaster');
  await pressButton('Save');

  await expectSetlist([
    '1. Northbound, Stratocaster · Open G',
    '2. Low Tide, Stratocaster · Open G',
  ]);
});

describe('a custom tuning', () => {
  const createTuning = async notes => {
    await renderSongEditor({
      instrumentId: 'bass',
      tuningId: null,
    });
    await pressButton('Tuning, Not set');
    await pressButton('Custom tuning');
    for (const note of notes) {
      await pressButton(note);
    }
    await pressButton('Create tuning');
  };

  it('becomes the tuning of the song', async () => {
    await createTuning(['C', 'G', 'D', 'A']);
    await screen.findByLabelText('Tuning, CGDA');

    await pressButton('Save');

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
  const { saveSong } = await renderSongEditor({ capo: 2 });

  await chooseInstrument('Juno');

  expect(await saveSong()).toMatchObject({ tuningId: null, capo: 0 });
});

it('offers only the tunings that fit the instrument', async () => {
  await renderSongEditor({
    instrumentId: 'bass',
    tuningId: null,
  });

  await pressButton('Tuning, Not set');

  const options = await screen.findAllByRole('radio');
  expect(options.map(option => option.props.accessibilityLabel)).toEqual([
    'Standard, E A D G',
    'Drop D, D A D G',
    'Half step down, E♭ A♭ D♭ G♭',
    'Whole step down, D G C F',
  ]);
});

it('lists the instruments of recent songs first in the picker', async () => {
  await renderSongEditor();

  await pressButton(/^Instrument, /);

  const options = await screen.findAllByRole('radio');
  expect(options.map(option => option.props.accessibilityLabel)).toEqual([
    'Stratocaster, Electric Guitar',
    'Juno, Keys',
    'Les Paul, Electric Guitar',
    'Precision, Bass',
  ]);
});

it('searches the instrument picker', async () => {
  await renderSongEditor();
  await pressButton(/^Instrument, /);
  await screen.findByRole('radio', { name: /^Juno/ });

  await fillSearchField('theremin');

  expect(await screen.findByText('No matches')).toBeOnTheScreen();
});

it('adds an amp setting from a suggested key', async () => {
  const { saveSong } = await renderSongEditor();

  await pressButton('Add Gain');
  await fillField('Gain value', '6.5');

  expect((await saveSong()).ampSettings).toEqual([
    { key: 'Gain', value: '6.5' },
  ]);
});

it('adds an effect from the user’s own pedals', async () => {
  const { services, saveSong } = await renderSongEditor();
  await act(() =>
    insertInstrument(services, { typeId: 'pedal', model: 'TS9' }),
  );

  await pressButton('Add TS9');
  await fillField('TS9 settings', 'Drive 3');

  expect((await saveSong()).effects).toEqual([
    { name: 'TS9', settings: 'Drive 3' },
  ]);
});

describe('with two effects', () => {
  const FUZZ = { name: 'Fuzz', settings: 'Full' };
  const DELAY = { name: 'Delay', settings: '380 ms' };

  it('reorders them with their settings', async () => {
    const { saveSong } = await renderSongEditor({ effects: [FUZZ, DELAY] });

    await moveRow('Delay', 'moveUp');

    expect((await saveSong()).effects).toEqual([DELAY, FUZZ]);
  });

  it('removes the first', async () => {
    const { saveSong } = await renderSongEditor({
      effects: [FUZZ, DELAY],
    });

    await pressButton('Remove Fuzz');

    expect((await saveSong()).effects).toEqual([DELAY]);
  });
});

it('deletes a song from the setlist', async () => {
  await renderSongEditor();

  await pressButton('Delete song');
  await pressButton('Delete');

  expect(await screen.findByText('No songs yet')).toBeOnTheScreen();
});
