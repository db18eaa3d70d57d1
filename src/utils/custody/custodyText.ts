import type {
  Loan,
  MissingReport,
  Reminder,
  ReminderCounts,
} from '@/types/custody';

import type { Formatters } from '../formatters';
import { formatDateRange, formatElapsedTime } from '../history/elapsedTime';
import { joinWithDots } from '../text';

export const MISSING_KIND_LABELS: Record<MissingReport['kind'], string> = {
  lost: 'Lost',
  stolen: 'Stolen',
};

export const formatLoanTitle = ({
  kind,
  borrower,
}: Pick<Loan, 'kind' | 'borrower'>): string =>
  kind === 'repair' ? `Left with ${borrower}` : `Lent to ${borrower}`;

/** A null `endDate` means that the period has not ended. */
export const formatPeriod = (
  startDate: string,
  endDate: string | null,
  formatters: Formatters,
): string =>
  endDate === null
    ? `Since ${formatters.formatDate(startDate)}`
    : formatDateRange(startDate, endDate, formatters);

/** Such as `Due Feb 1, 2027`, `Due today` or `3 days overdue`. */
export const formatDueStatus = (
  dueDate: string,
  today: string,
  formatters: Formatters,
): string => {
  if (dueDate < today) {
    return `${formatElapsedTime(dueDate, today, formatters)} overdue`;
  }
  return dueDate === today
    ? 'Due today'
    : `Due ${formatters.formatDate(dueDate)}`;
};

export const describeReminder = (
  { kind, date, borrower, instrument: { estimatedValueCents } }: Reminder,
  today: string,
  formatters: Formatters,
): string => {
  const age = formatElapsedTime(date, today, formatters);
  switch (kind) {
    case 'loan':
      return joinWithDots([borrower, formatDueStatus(date, today, formatters)]);
    case 'battery':
      return `Battery changed ${age} ago`;
    case 'value':
      return joinWithDots([
        estimatedValueCents !== null &&
          formatters.formatMoney(estimatedValueCents),
        `Valued ${age} ago`,
      ]);
  }
};

/** Such as `1 loan · 2 batteries`. Empty when every count is 0. */
export const formatReminderCounts = (
  { loan, battery, value }: ReminderCounts,
  { formatCount }: Formatters,
): string =>
  joinWithDots([
    loan > 0 && formatCount(loan, 'loan'),
    battery > 0 && formatCount(battery, 'battery', 'batteries'),
    value > 0 && formatCount(value, 'value'),
  ]);
