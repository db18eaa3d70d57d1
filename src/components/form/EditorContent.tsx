import { useState, type ReactNode } from 'react';

import type { UseQueryResult } from '@tanstack/react-query';

import { QueryContent } from '@/components/states/QueryContent';

type EditorContentProps<Data> = {
  query: UseQueryResult<Data>;
  recordName: string;
  children: (initialData: NonNullable<Data>) => ReactNode;
};

/**
 * Passes `children` the first data that `query` loads. A later pull or deletion then neither
 * unmounts the form nor changes the values that the user's edits are compared with.
 */
export const EditorContent = <Data,>({
  query,
  recordName,
  children,
}: EditorContentProps<Data>): ReactNode => {
  // An unfocused screen can share the query, and keep it stale for a moment after a commit.
  const currentData = query.isStale ? undefined : query.data;
  const [initialData, setInitialData] = useState(currentData);
  if (!initialData && currentData) {
    setInitialData(currentData);
  }

  return (
    <QueryContent
      query={{
        data: initialData ?? currentData,
        isError: query.isError,
        refetch: query.refetch,
      }}
      screenTitle=""
      recordName={recordName}
    >
      {children}
    </QueryContent>
  );
};
