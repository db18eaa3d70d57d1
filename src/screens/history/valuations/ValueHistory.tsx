import type { ReactNode } from 'react';

import { useNavigation } from '@react-navigation/native';

import { GainText } from '@/components/display/GainText';
import { AddRow } from '@/components/layout/AddRow';
import { ListRow } from '@/components/layout/ListRow';
import { RowGroup } from '@/components/layout/RowGroup';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { QueryContent } from '@/components/states/QueryContent';
import { SkeletonList } from '@/components/states/Skeleton';
import { useValuations } from '@/hooks/history/useValuations';
import { useFormatters } from '@/hooks/useFormatters';
import type { Valuation } from '@/types/history';
import type { Instrument } from '@/types/instruments';

import { PagedEntries } from '../PagedEntries';

type ValuationRowProps = {
  valuation: Valuation;
  previous: Valuation | undefined;
};

const ValuationRow = ({
  valuation,
  previous,
}: ValuationRowProps): ReactNode => {
  const navigation = useNavigation();
  const { formatDate, formatMoney } = useFormatters();
  const changeCents = valuation.valueCents - (previous ?? valuation).valueCents;

  return (
    <ListRow
      strong
      title={formatMoney(valuation.valueCents)}
      subtitle={formatDate(valuation.date)}
      trailing={
        changeCents !== 0 && <GainText cents={changeCents} variant="chip" />
      }
      onPress={() =>
        navigation.navigate('ValuationEditor', { valuationId: valuation.id })
      }
    />
  );
};

type ValueHistoryProps = { instrument: Instrument; onUpdateValue: () => void };

export const ValueHistory = ({
  instrument,
  onUpdateValue,
}: ValueHistoryProps): ReactNode => {
  const valuationsQuery = useValuations(instrument.id);
  const isOwned = instrument.status === 'owned';

  if (!isOwned && valuationsQuery.data?.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title="Value history" variant="label" />
      <QueryContent
        query={valuationsQuery}
        skeleton={<SkeletonList rowCount={1} />}
      >
        {valuations => (
          <PagedEntries entries={valuations}>
            {visibleValuations => (
              <RowGroup>
                {isOwned && (
                  <AddRow title="Update value" onPress={onUpdateValue} />
                )}
                {visibleValuations.map((valuation, index) => (
                  <ValuationRow
                    key={valuation.id}
                    valuation={valuation}
                    previous={valuations[index + 1]}
                  />
                ))}
              </RowGroup>
            )}
          </PagedEntries>
        )}
      </QueryContent>
    </>
  );
};
