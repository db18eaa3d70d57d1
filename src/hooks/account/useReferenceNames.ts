import { useRecordQuery } from '@/hooks/useRecordQuery';
import {
  findReferenceNames,
  REFERENCED_ENTITIES,
} from '@/services/database/recordNames';
import type { ReplacedEdit } from '@/types/sync';

const NO_NAMES = new Map<string, string>();

/** Returns, by id, the names of the records that either version of `edit` refers to. */
export const useReferenceNames = ({
  envelope,
  currentEnvelope,
}: ReplacedEdit): ReadonlyMap<string, string> => {
  const { data = NO_NAMES } = useRecordQuery({
    queryKey: [
      'referenceNames',
      envelope.id,
      envelope.changeId,
      currentEnvelope.changeId,
    ],
    tables: REFERENCED_ENTITIES,
    read: reader => findReferenceNames(reader, [envelope, currentEnvelope]),
  });
  return data;
};
