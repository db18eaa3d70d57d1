import type { SetlistEntry, ShowPlan, Song } from '@/types/shows';
import type { Tuning } from '@/types/tunings';

import { isSameJson } from '../changes';
import type { Formatters } from '../formatters';
import { joinWithDots } from '../text';
import { getPitchClass } from '../tunings';

type InstrumentState = Pick<Song, 'tuning' | 'capo'>;

const INITIAL_STATE: InstrumentState = { tuning: null, capo: 0 };

const hasSamePitches = (first: Tuning, second: Tuning): boolean =>
  isSameJson(first.notes.map(getPitchClass), second.notes.map(getPitchClass));

/**
 * Compares each song's tuning and capo with the previous use of the same instrument.
 * A song with no tuning leaves the instrument's tuning unchanged.
 */
export const buildSetlist = (songs: Song[]): SetlistEntry[] => {
  const states = new Map<string, InstrumentState>();

  return songs.map((song, index) => {
    const { instrumentId, tuning, capo } = song;
    const previous = states.get(instrumentId) ?? INITIAL_STATE;
    states.set(instrumentId, { tuning: tuning ?? previous.tuning, capo });
    return {
      song,
      isSwitch: index > 0 && songs[index - 1]?.instrumentId !== instrumentId,
      isRetune:
        tuning !== null &&
        previous.tuning !== null &&
        !hasSamePitches(tuning, previous.tuning),
      isCapoChange: capo !== previous.capo,
    };
  });
};

export const formatCapo = (capo: number): string =>
  capo === 0 ? 'No capo' : `Capo ${capo}`;

/** Such as `Stratocaster · Standard · Capo 2`. */
export const describeSongGear = (song: Song): string =>
  joinWithDots([
    song.instrumentLabel,
    song.tuning?.name,
    song.capo > 0 && formatCapo(song.capo),
  ]);

/** Such as `Gain 7, Bass 5 · TS9, Delay`. */
export const describeSongSound = ({ ampSettings, effects }: Song): string =>
  joinWithDots([
    ampSettings.map(({ key, value }) => `${key} ${value}`).join(', '),
    effects.map(effect => effect.name).join(', '),
  ]);

/** Returns null when the song needs neither a switch nor a retune. */
export const describeChange = ({
  song,
  isSwitch,
  isRetune,
}: SetlistEntry): string | null => {
  const label = song.instrument === null ? null : song.instrumentLabel;
  const switchText = label ? `Switch to ${label}` : 'Switch instrument';
  if (!isRetune || song.tuning === null) {
    return isSwitch ? switchText : null;
  }
  return isSwitch
    ? `${switchText} and retune to ${song.tuning.name}`
    : `Retune ${label ?? 'instrument'} to ${song.tuning.name}`;
};

/** Also covers the capo, and says so when nothing changes. */
export const describeStageChange = (entry: SetlistEntry): string => {
  const { tuning, capo } = entry.song;
  // The previous song may have no tuning, so this one's is named and not called the same.
  const unchangedText = joinWithDots(['Same instrument', tuning?.name]);
  return joinWithDots([
    describeChange(entry) ?? unchangedText,
    entry.isCapoChange && (capo === 0 ? 'Capo off' : formatCapo(capo)),
  ]);
};

export const formatSetlistText = (
  { show, songs }: ShowPlan,
  { formatDate, formatTime }: Formatters,
): string => {
  const songLines = buildSetlist(songs).flatMap((entry, index) => {
    const change = describeChange(entry);
    const songLine = `${index + 1}. ${entry.song.songTitle} – ${describeSongGear(entry.song)}`;
    return change === null ? [songLine] : [`→ ${change}`, songLine];
  });
  const details = joinWithDots([
    formatDate(show.date, 'withWeekday'),
    formatTime(show.time),
    show.venue,
  ]);
  return [show.title, details, '', ...songLines].join('\n');
};
