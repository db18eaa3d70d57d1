import type { ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { useNavigation } from '@react-navigation/native';

import { Button, type ButtonAction } from '@/components/base/Button';
import { Stat } from '@/components/display/Stat';
import { EmptyState } from '@/components/states/EmptyState';
import { QueryContent } from '@/components/states/QueryContent';
import { useMods } from '@/hooks/history/useMods';
import { useFormatters } from '@/hooks/useFormatters';
import { spacing } from '@/theme/theme';
import type { Mod } from '@/types/history';
import { sumModCosts } from '@/utils/history/mods';

import { PagedEntries } from '../PagedEntries';

import { ModTimelineRow } from './ModTimelineRow';

type ModsTabProps = { instrumentId: string };

export const ModsTab = ({ instrumentId }: ModsTabProps): ReactNode => {
  const navigation = useNavigation();
  const { formatMoney } = useFormatters();
  const modsQuery = useMods(instrumentId);
  const addAction: ButtonAction = {
    label: 'Add mod',
    icon: 'plus',
    onPress: () => navigation.navigate('ModEditor', { instrumentId }),
  };

  const renderTimeline = (mods: Mod[]) => (
    <>
      <View style={styles.header}>
        <Stat
          label="Total spent"
          value={formatMoney(sumModCosts(mods))}
          variant="heading"
          style={styles.total}
        />
        <Button variant="text" {...addAction} />
      </View>
      <PagedEntries entries={mods}>
        {visibleMods => (
          <View>
            {visibleMods.map((mod, index) => (
              <ModTimelineRow
                key={mod.id}
                mod={mod}
                isOldest={index === mods.length - 1}
              />
            ))}
          </View>
        )}
      </PagedEntries>
    </>
  );

  return (
    <QueryContent query={modsQuery}>
      {mods =>
        mods.length > 0 ? (
          renderTimeline(mods)
        ) : (
          <EmptyState
            icon="wrench-outline"
            title="No mods yet"
            message="Log upgrades, repairs and setups, with what they cost."
            action={addAction}
          />
        )
      }
    </QueryContent>
  );
};

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  total: { flex: 1 },
});
