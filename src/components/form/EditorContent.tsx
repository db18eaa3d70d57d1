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
  const [initialData, setInitialData] = useState(query.data);
  if (!initialData && query.data) {
    setInitialData(query.data);
  }

  return (
    <QueryContent
      query={{
        data: initialData ?? query.data,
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
