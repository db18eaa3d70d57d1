import type { ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { Typography } from '@/components/base/Typography';
import { Card } from '@/components/layout/Card';
import { ListRow } from '@/components/layout/ListRow';
import { RowGroup } from '@/components/layout/RowGroup';
import { useFormatters } from '@/hooks/useFormatters';
import { useThemedStyles } from '@/hooks/useThemedStyles';
import type { Theme } from '@/theme/theme';
import type { ColumnFormat, FormatQuestion } from '@/types/spreadsheet';
import { describeQuestion } from '@/utils/spreadsheet/questions';

const FORMAT_LABELS: Record<ColumnFormat, string> = {
  dayFirst: 'Day first',
  monthFirst: 'Month first',
  yearFirst: 'Year first',
  thousands: 'Thousands',
  decimal: 'Decimals',
};

type QuestionCardProps = {
  question: FormatQuestion;
  answer: ColumnFormat | undefined;
  onAnswer: (format: ColumnFormat) => void;
};

export const QuestionCard = ({
  question,
  answer,
  onAnswer,
}: QuestionCardProps): ReactNode => {
  const styles = useThemedStyles(createStyles);
  const { formatDate, formatMoney } = useFormatters();
  const { title, detail } = describeQuestion(question);

  return (
    <Card style={[styles.card, answer === undefined && styles.unanswered]}>
      <Typography role="heading" variant="bodyStrong">
        {title}
      </Typography>
      <Typography variant="caption" color="textMuted">
        {detail}
      </Typography>
      <View role="radiogroup" aria-label={title}>
        <RowGroup variant="plain">
          {question.options.map(option => (
            <ListRow
              key={option.format}
              role="radio"
              checked={option.format === answer}
              icon={
                option.format === answer ? 'radiobox-marked' : 'radiobox-blank'
              }
              iconColor={option.format === answer ? 'accent' : 'outline'}
              title={FORMAT_LABELS[option.format]}
              value={
                'date' in option
                  ? formatDate(option.date)
                  : formatMoney(option.cents)
              }
              onPress={() => onAnswer(option.format)}
            />
          ))}
        </RowGroup>
      </View>
    </Card>
  );
};

const createStyles = ({ colors, spacing }: Theme) =>
  StyleSheet.create({
    card: { gap: spacing.xs, paddingBottom: spacing.xs },
    unanswered: { borderColor: colors.accent },
  });
