import type { ReactNode } from 'react';

import { useNavigation } from '@react-navigation/native';

import { ListRow } from '@/components/layout/ListRow';
import { RowGroup } from '@/components/layout/RowGroup';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { EmptyState } from '@/components/states/EmptyState';
import { QueryContent } from '@/components/states/QueryContent';
import { useStringHistory } from '@/hooks/history/useStrings';
import { useTunings } from '@/hooks/records/useTunings';
import { useFormatters } from '@/hooks/useFormatters';
import type { StringHistory } from '@/types/history';
import type { InstrumentSummary } from '@/types/instruments';
import type { Tuning } from '@/types/tunings';
import { indexById } from '@/utils/collections';
import {
  formatDateRange,
  formatElapsedTime,
} from '@/utils/history/elapsedTime';
import { formatStringSetName } from '@/utils/history/stringSets';
import { joinWithDots } from '@/utils/text';

import { PagedEntries } from '../PagedEntries';

import { ActiveSetCard } from './ActiveSetCard';

type StringsTabProps = { instrument: InstrumentSummary };

type StringsContentProps = StringsTabProps & {
  history: StringHistory;
  tunings: Tuning[];
};

const StringsContent = ({
  instrument,
  history: { activeSet, removedSets },
  tunings,
}: StringsContentProps): ReactNode => {
  const navigation = useNavigation();
  const formatters = useFormatters();
  const tuningsById = indexById(tunings);

  const openEditor = (stringSetId?: string) =>
    navigation.navigate('StringSetEditor', {
      instrumentId: instrument.id,
      stringSetId,
    });

  if (activeSet === null) {
    return (
      <EmptyState
        icon="guitar-pick-outline"
        title="No strings logged"
        message="Add the current set to track its age and tuning."
        action={{ label: 'Add strings', icon: 'plus', onPress: openEditor }}
      />
    );
  }
  return (
    <>
      <ActiveSetCard
        stringSet={activeSet}
        tuning={tuningsById.get(activeSet.tuningId)}
        family={instrument.type.strings?.family ?? null}
        onEdit={() => openEditor(activeSet.id)}
        onAdd={openEditor}
      />
      {removedSets.length > 0 && (
        <>
          <SectionHeader title="Change log" variant="label" />
          <PagedEntries entries={removedSets}>
            {visibleSets => (
              <RowGroup>
                {visibleSets.map(set => (
                  <ListRow
                    key={set.id}
                    title={formatStringSetName(set)}
                    subtitle={joinWithDots([
                      formatDateRange(
                        set.installedDate,
                        set.removedDate,
                        formatters,
                      ),
                      tuningsById.get(set.tuningId)?.name,
                    ])}
                    value={
                      formatElapsedTime(
                        set.installedDate,
                        set.removedDate,
                        formatters,
                      ) ?? undefined
                    }
                    chevron={false}
                    onPress={() => openEditor(set.id)}
                  />
                ))}
              </RowGroup>
            )}
          </PagedEntries>
        </>
      )}
    </>
  );
};

export const StringsTab = ({ instrument }: StringsTabProps): ReactNode => {
  const historyQuery = useStringHistory(instrument.id);
  const tuningsQuery = useTunings();

  return (
    <QueryContent query={tuningsQuery}>
      {tunings => (
        <QueryContent query={historyQuery}>
          {history => (
            <StringsContent
              instrument={instrument}
              history={history}
              tunings={tunings}
            />
          )}
        </QueryContent>
      )}
    </QueryContent>
  );
};
