import { useState, type ReactNode } from 'react';

import { Button } from '@/components/base/Button';

const INITIAL_ENTRY_COUNT = 6;
const PAGE_SIZE = 20;

type PagedEntriesProps<Entry> = {
  /** Newest first. */
  entries: Entry[];
  children: (visibleEntries: Entry[]) => ReactNode;
};

/** Renders a long history a page at a time, since it shares a scroll view with the screen. */
export const PagedEntries = <Entry,>({
  entries,
  children,
}: PagedEntriesProps<Entry>): ReactNode => {
  const [visibleCount, setVisibleCount] = useState(INITIAL_ENTRY_COUNT);

  return (
    <>
      {children(entries.slice(0, visibleCount))}
      {entries.length > visibleCount && (
        <Button
          label="Show earlier"
          icon="chevron-down"
          variant="text"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
};
