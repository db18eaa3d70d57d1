import type { ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { Deferred } from '@/components/layout/Deferred';
import { useIsWideWindow } from '@/hooks/useIsWideWindow';
import { spacing } from '@/theme/theme';
import type { ValueOverview } from '@/types/value';

import { BreakdownSection } from './breakdown/BreakdownSection';
import { CostSection } from './CostSection';
import { HistorySection } from './HistorySection';
import { MissingValueRow } from './MissingValueRow';
import { RankingSection } from './RankingSection';
import { SalesSection } from './SalesSection';

type ValueDashboardProps = { overview: ValueOverview };

/** Only styles depend on the window's width, so a resize keeps the state of each section. */
export const ValueDashboard = ({
  overview,
}: ValueDashboardProps): ReactNode => {
  const isWideWindow = useIsWideWindow();
  const { totalValueCents } = overview.totals;
  const hasSideSections =
    overview.biggestGains.length > 0 ||
    overview.biggestLosses.length > 0 ||
    overview.sales.itemCount > 0;

  return (
    <View style={isWideWindow ? styles.columns : styles.stack}>
      <View style={[styles.stack, isWideWindow && styles.mainColumn]}>
        <HistorySection
          snapshots={overview.snapshots}
          totalValueCents={totalValueCents}
        />
        <CostSection totals={overview.totals} />
        <MissingValueRow missing={overview.missing} />
        <BreakdownSection totalValueCents={totalValueCents} />
      </View>
      {hasSideSections && (
        <View style={[styles.stack, isWideWindow && styles.sideColumn]}>
          <Deferred>
            <RankingSection
              title="Biggest gains"
              instruments={overview.biggestGains}
            />
            <RankingSection
              title="Biggest losses"
              instruments={overview.biggestLosses}
            />
            <SalesSection sales={overview.sales} />
          </Deferred>
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  columns: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.xl },
  mainColumn: { flex: 5 },
  sideColumn: { flex: 3, minWidth: 276 },
});
