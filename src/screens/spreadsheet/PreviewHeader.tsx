import type { ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { Typography } from '@/components/base/Typography';
import { Banner } from '@/components/feedback/Banner';
import { useFormatters } from '@/hooks/useFormatters';
import { spacing } from '@/theme/theme';
import { getInstrumentValueCents } from '@/utils/gain';
import { hasModelColumn } from '@/utils/spreadsheet/fields';
import { joinWithDots } from '@/utils/text';

import { FormatChoice } from './FormatChoice';
import type { ReviewProps } from './reviewProps';

export const PreviewHeader = ({
  fileName,
  preview,
  items,
  choices: { formats },
  onChange,
}: ReviewProps & { fileName: string }): ReactNode => {
  const { currencyCode, formatCount, formatMoney, formatNumber } =
    useFormatters();
  const ownedItems = items.filter(item => item.instrument.status === 'owned');
  const soldCount = items.length - ownedItems.length;
  const totalValueCents = ownedItems.reduce(
    (cents, item) => cents + (getInstrumentValueCents(item.instrument) ?? 0),
    0,
  );
  const currencySentences = preview.foreignCurrencies.map(
    ({ columnLabel, currencies }) =>
      `“${columnLabel}” uses ${currencies.join(' and ')}.`,
  );

  return (
    <View style={styles.header}>
      <View>
        <Typography
          variant="caption"
          color="textMuted"
          numberOfLines={1}
          ellipsizeMode="middle"
        >
          {fileName}
        </Typography>
        <Typography role="heading" variant="figure">
          {formatCount(items.length, 'item')}
        </Typography>
        <Typography variant="small" color="textMuted">
          {joinWithDots([
            totalValueCents > 0 && `Worth ${formatMoney(totalValueCents)}`,
            soldCount > 0 && `${formatNumber(soldCount)} sold`,
            items.length > 0 ? 'Not added yet' : 'Nothing new to add',
          ])}
        </Typography>
      </View>
      {!hasModelColumn(preview.columns) && (
        <Banner
          variant="warning"
          title="Which column is the model?"
          message="Every item needs a model. Tap its column below, and choose Model."
        />
      )}
      {preview.questions.map(question => (
        <FormatChoice
          key={question.column.index}
          question={question}
          answer={formats[question.column.index]}
          onAnswer={format =>
            onChange({
              formats: { ...formats, [question.column.index]: format },
            })
          }
        />
      ))}
      {currencySentences.length > 0 && (
        <Banner
          variant="warning"
          title="Amounts in another currency"
          message={`${currencySentences.join(' ')} The amounts are imported as ${currencyCode}, without converting. You can change the currency in Settings.`}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
});
