import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';

import {
  usePagedRecordQuery,
  type PagedQuery,
} from '@/hooks/usePagedRecordQuery';
import { useRecordQuery } from '@/hooks/useRecordQuery';
import { useToday } from '@/hooks/useToday';
import { INSTRUMENT_SUMMARY_TABLES } from '@/services/repositories/instrumentSummaries';
import {
  countReminders,
  listReminders,
} from '@/services/repositories/reminders';
import type { Reminder, ReminderCounts } from '@/types/custody';

export const useReminderCounts = (): UseQueryResult<ReminderCounts> => {
  const today = useToday();
  return useRecordQuery<ReminderCounts>({
    queryKey: ['reminderCounts', today],
    tables: ['instrument', 'battery', 'loan', 'missing_report'],
    read: reader => countReminders(reader, today),
    placeholderData: keepPreviousData,
  });
};

export const useReminders = (): PagedQuery<Reminder> => {
  const today = useToday();
  return usePagedRecordQuery({
    queryKey: ['reminders', today],
    tables: INSTRUMENT_SUMMARY_TABLES,
    read: (reader, limit) => listReminders(reader, today, limit),
  });
};
