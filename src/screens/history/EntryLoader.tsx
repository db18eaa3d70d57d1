import type { ReactNode } from 'react';

import { EditorContent } from '@/components/form/EditorContent';
import { useRecord } from '@/hooks/records/useRecord';
import type { Entity, LiveRecord } from '@/types/records';

type EntryLoaderProps<E extends Entity> = {
  entity: E;
  id: string;
  children: (entry: LiveRecord<E>) => ReactNode;
};

/** Loads the record that an editor starts from. */
export const EntryLoader = <
  E extends 'tuning' | 'pickup' | 'battery' | 'valuation',
>({
  entity,
  id,
  children,
}: EntryLoaderProps<E>): ReactNode => {
  const entryQuery = useRecord(entity, id);

  return (
    <EditorContent query={entryQuery} recordName={entity}>
      {children}
    </EditorContent>
  );
};
