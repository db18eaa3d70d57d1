import { showSchema } from '@/types/records/planning';
import type { Show, ShowStatus } from '@/types/shows';

import { countDaysBetween } from '../dates';

type ScheduledShow = Pick<Show, 'date' | 'status'>;

export const SHOW_STATUS_LABELS: Record<ShowStatus, string> = {
  planned: 'Planned',
  done: 'Done',
  cancelled: 'Cancelled',
};

/** A planned show reads as done from the day after its date. */
export const getShowStatus = (
  { date, status }: ScheduledShow,
  today: string,
): ShowStatus => (status === 'planned' && date < today ? 'done' : status);

/** Returns the other statuses that `show` can take. A show whose date has passed cannot be planned. */
export const listStatusTransitions = (
  show: ScheduledShow,
  today: string,
): ShowStatus[] =>
  showSchema.shape.status.options.filter(
    status =>
      status !== getShowStatus(show, today) &&
      status === getShowStatus({ ...show, status }, today),
  );

/** `date` must not be before `today`. */
export const formatCountdown = (date: string, today: string): string => {
  const dayCount = countDaysBetween(today, date);
  if (dayCount === 0) {
    return 'Today';
  }
  return dayCount === 1 ? 'Tomorrow' : `In ${dayCount} days`;
};
