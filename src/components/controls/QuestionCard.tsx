import type { ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { Typography } from '@/components/base/Typography';
import { Card } from '@/components/layout/Card';
import { ListRow } from '@/components/layout/ListRow';
import { RowGroup } from '@/components/layout/RowGroup';
import { useThemedStyles } from '@/hooks/useThemedStyles';
import type { Theme } from '@/theme/theme';

type QuestionCardProps<Answer> = {
  title: string;
  detail: string;
  options: {
    answer: Answer;
    title: string;
    subtitle?: string;
    value?: string;
  }[];
  selectedAnswer: Answer | null;
  onAnswer: (answer: Answer) => void;
};

/** A radio group that stays highlighted until it has an answer. */
export const QuestionCard = <Answer extends string>({
  title,
  detail,
  options,
  selectedAnswer,
  onAnswer,
}: QuestionCardProps<Answer>): ReactNode => {
  const styles = useThemedStyles(createStyles);

  return (
    <Card style={[styles.card, selectedAnswer === null && styles.unanswered]}>
      <Typography role="heading" variant="bodyStrong">
        {title}
      </Typography>
      <Typography variant="caption" color="textMuted">
        {detail}
      </Typography>
      <View role="radiogroup" aria-label={title}>
        <RowGroup variant="plain">
          {options.map(({ answer, ...texts }) => {
            const isSelected = answer === selectedAnswer;
            return (
              <ListRow
                key={answer}
                {...texts}
                role="radio"
                checked={isSelected}
                icon={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
                iconColor={isSelected ? 'accent' : 'outline'}
                onPress={() => onAnswer(answer)}
              />
            );
          })}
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
