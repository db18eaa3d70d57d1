import { useState, type ReactNode } from 'react';

import { Chip } from '@/components/controls/Chip';
import { ChipRow } from '@/components/controls/ChipRow';
import { OptionSheet } from '@/components/sheets/OptionSheet';
import { useShowSchedule } from '@/hooks/shows/useShows';
import { useFormatters } from '@/hooks/useFormatters';
import type { SongSource } from '@/types/shows';
import { joinWithDots } from '@/utils/text';

type SourceChipsProps = {
  /** The show that receives the songs, which is not offered as a source. */
  targetShowId: string;
  source: SongSource;
  onChange: (source: SongSource) => void;
};

export const SourceChips = ({
  targetShowId,
  source,
  onChange,
}: SourceChipsProps): ReactNode => {
  const { formatCount, formatDate } = useFormatters();
  const { data: schedule } = useShowSchedule();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const shows = schedule ? [...schedule.upcoming, ...schedule.past] : [];
  const sourceShow = shows.find(
    show => source.kind === 'show' && show.id === source.showId,
  );
  const options = shows
    .filter(show => show.id !== targetShowId && show.songCount > 0)
    .map(show => ({
      value: show.id,
      label: show.title,
      subtitle: joinWithDots([
        formatDate(show.date),
        show.venue,
        formatCount(show.songCount, 'song'),
      ]),
    }));

  return (
    <>
      <ChipRow>
        <Chip
          role="radio"
          label="All songs"
          selected={source.kind === 'all'}
          onPress={() =>
            onChange({ kind: 'all', excludedShowId: targetShowId })
          }
        />
        <Chip
          role="radio"
          label="Library"
          selected={source.kind === 'library'}
          onPress={() => onChange({ kind: 'library' })}
        />
        <Chip
          role="radio"
          label={sourceShow?.title ?? 'From a show'}
          trailingIcon="chevron-down"
          selected={source.kind === 'show'}
          onPress={() => setIsSheetOpen(true)}
        />
      </ChipRow>
      <OptionSheet
        visible={isSheetOpen}
        title="Copy from"
        options={options}
        selectedValues={sourceShow ? [sourceShow.id] : []}
        emptyMessage="No other show has songs yet."
        onSelect={showId => onChange({ kind: 'show', showId })}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
};
