import type { InstrumentSummary } from '@/types/instruments';
import type { PackingItem, ShowPlan, Song } from '@/types/shows';

import { isBatteryDue } from '../battery';
import { groupByKey, removeDuplicates } from '../collections';
import { getNameKey } from '../searchText';

export type PackingWarning =
  'removed' | 'sold' | 'missing' | 'loan' | 'repair' | 'battery';

/** Returns the distinct instruments of the setlist, in order of first use. */
export const buildPackingList = ({
  songs,
  packedInstrumentIds,
}: ShowPlan): PackingItem[] =>
  [...groupByKey(songs, song => song.instrumentId)].map(
    ([instrumentId, group]) => ({
      instrumentId,
      instrument: group[0].instrument,
      instrumentLabel: group[0].instrumentLabel,
      tuningNames: removeDuplicates(
        group.flatMap(song => song.tuning?.name ?? []),
      ),
      songCount: group.length,
      isPacked: packedInstrumentIds.includes(instrumentId),
    }),
  );

/** `instrument` is null when it has been deleted. */
export const listPackingWarnings = (
  instrument: InstrumentSummary | null,
  today: string,
): PackingWarning[] => {
  if (instrument === null) {
    return ['removed'];
  }
  if (instrument.status === 'sold') {
    return ['sold'];
  }
  const warnings: (PackingWarning | null)[] = [
    instrument.activeMissingKind === null ? null : 'missing',
    instrument.activeLoanKind,
    isBatteryDue(instrument.batteryChangedDate, today) ? 'battery' : null,
  ];
  return warnings.filter(warning => warning !== null);
};

export const hasPackingWarnings = (
  items: PackingItem[],
  today: string,
): boolean =>
  items.some(item => listPackingWarnings(item.instrument, today).length > 0);

export const countPackedItems = (items: PackingItem[]): number =>
  items.filter(item => item.isPacked).length;

export const describePackingProgress = (items: PackingItem[]): string => {
  const packedCount = countPackedItems(items);
  return packedCount === items.length
    ? 'All packed'
    : `${packedCount} of ${items.length} packed`;
};

/** Returns the distinct effects of the setlist, in order of first use. */
export const listEffectNames = (songs: Song[]): string[] => {
  const names = songs.flatMap(song => song.effects.map(effect => effect.name));
  return [...groupByKey(names, getNameKey).values()].map(([name]) => name);
};
