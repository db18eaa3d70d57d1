import type { ReactNode } from 'react';

import { QuestionCard } from '@/components/controls/QuestionCard';
import { useFormatters } from '@/hooks/useFormatters';
import type { ColumnFormat, FormatQuestion } from '@/types/spreadsheet';
import { describeQuestion } from '@/utils/spreadsheet/questions';

const FORMAT_LABELS: Record<ColumnFormat, string> = {
  dayFirst: 'Day first',
  monthFirst: 'Month first',
  yearFirst: 'Year first',
  thousands: 'Thousands',
  decimal: 'Decimals',
};

type FormatChoiceProps = {
  question: FormatQuestion;
  answer: ColumnFormat | undefined;
  onAnswer: (format: ColumnFormat) => void;
};

export const FormatChoice = ({
  question,
  answer,
  onAnswer,
}: FormatChoiceProps): ReactNode => {
  const { formatDate, formatMoney } = useFormatters();

  return (
    <QuestionCard
      {...describeQuestion(question)}
      options={question.options.map(option => ({
        answer: option.format,
        title: FORMAT_LABELS[option.format],
        value:
          'date' in option
            ? formatDate(option.date)
            : formatMoney(option.cents),
      }))}
      selectedAnswer={answer ?? null}
      onAnswer={onAnswer}
    />
  );
};
