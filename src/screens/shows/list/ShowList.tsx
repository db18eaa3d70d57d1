import { type ReactNode } from 'react';

import { CardGrid } from '@/components/layout/CardGrid';
import { useIsWideWindow } from '@/hooks/useIsWideWindow';
import type { ShowSchedule } from '@/types/shows';

import { NextShowCard } from './NextShowCard';
import { ShowCard } from './ShowCard';

type ShowListProps = { schedule: ShowSchedule };

export const ShowList = ({
  schedule: { upcoming, past },
}: ShowListProps): ReactNode => {
  const columnCount = useIsWideWindow() ? 2 : 1;
  const nextShow = upcoming.find(show => show.status === 'planned');
  const upcomingShows = new Set(upcoming);

  return (
    <CardGrid
      header={nextShow && <NextShowCard show={nextShow} />}
      items={[...upcoming, ...past].filter(show => show !== nextShow)}
      columnCount={columnCount}
      getSectionTitle={show => (upcomingShows.has(show) ? 'Upcoming' : 'Past')}
      renderCard={show => <ShowCard show={show} />}
    />
  );
};
