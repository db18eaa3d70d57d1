import { ListRow } from '@/components/layout/ListRow';
import type { ImportPreview, RowMessage } from '@/types/spreadsheet';
import type { Formatters } from '@/utils/formatters';
import { hasModelColumn } from '@/utils/spreadsheet/fields';

import { bindRows, type Section } from './SectionCardList';

const MAX_LISTED_ROW_COUNT = 4;

const listRowNumbers = (messages: RowMessage[]): string => {
  const rowNumbers = messages
    .slice(0, MAX_LISTED_ROW_COUNT)
    .map(message => message.rowNumber)
    .join(', ');
  const ending = messages.length > MAX_LISTED_ROW_COUNT ? ' and more' : '';
  return `${messages.length === 1 ? 'Row' : 'Rows'} ${rowNumbers}${ending}`;
};

const bindMessages = (messages: RowMessage[]) => ({
  subtitle: listRowNumbers(messages),
  isExpandedByDefault: messages.length <= MAX_LISTED_ROW_COUNT,
  ...bindRows(messages, ({ rowNumber, message }) => (
    <ListRow title={`Row ${rowNumber}`} subtitle={message} />
  )),
});

/** The sections that name rows of the spreadsheet. */
export const buildRowSections = (
  { columns, problems, warnings, nonItemRows }: ImportPreview,
  { formatCount }: Formatters,
): Section[] => [
  {
    // With no model column, every row has the problem that the header's banner explains.
    ...bindMessages(hasModelColumn(columns) ? problems : []),
    key: 'problems',
    title: `${formatCount(problems.length, 'row')} can’t be imported`,
    icon: 'alert-circle-outline',
    iconColor: 'negative',
  },
  {
    ...bindMessages(warnings),
    key: 'warnings',
    title: `${formatCount(warnings.length, 'row')} to check`,
    icon: 'alert-outline',
    iconColor: 'warning',
  },
  {
    ...bindMessages(nonItemRows),
    key: 'nonItemRows',
    title: formatCount(
      nonItemRows.length,
      'row isn’t an item',
      'rows aren’t items',
    ),
    icon: 'table-row-remove',
    isExpandedByDefault: false,
  },
];
