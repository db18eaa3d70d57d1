import { useState, type ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/base/Button';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { screenStyles } from '@/components/screen/screenStyles';
import { StackScreen } from '@/components/screen/StackScreen';
import { useIsWideWindow } from '@/hooks/useIsWideWindow';
import { useToday } from '@/hooks/useToday';
import { spacing } from '@/theme/theme';
import type { ShowPlan } from '@/types/shows';
import {
  buildPackingList,
  hasPackingWarnings,
} from '@/utils/shows/packingList';
import { getShowStatus } from '@/utils/shows/showStatus';

import { PackingList } from './PackingList';
import { Setlist } from './Setlist';
import { ShowHeader } from './ShowHeader';
import { ShowMenu } from './ShowMenu';

type PaneName = 'setlist' | 'packing';

type PaneProps = { title: string; selected: boolean; children: ReactNode };

/** A narrow window displays only the selected pane; a wide one displays each under its title. */
const Pane = ({ title, selected, children }: PaneProps): ReactNode => {
  const isWide = useIsWideWindow();

  return (
    (isWide || selected) && (
      <View style={screenStyles.fill}>
        {isWide && (
          <View style={styles.header}>
            <SectionHeader title={title} />
          </View>
        )}
        {children}
      </View>
    )
  );
};

type ShowDetailProps = { plan: ShowPlan };

export const ShowDetail = ({ plan }: ShowDetailProps): ReactNode => {
  const { show, songs } = plan;
  const navigation = useNavigation();
  const isWide = useIsWideWindow();
  const today = useToday();
  const [paneName, setPaneName] = useState<PaneName>('setlist');

  const packingItems = buildPackingList(plan);
  const setlistTitle = `Setlist · ${songs.length}`;
  const packingTitle = `Packing list · ${packingItems.length}`;
  const needsAttention =
    getShowStatus(show, today) === 'planned' &&
    hasPackingWarnings(packingItems, today);

  const stageButton = songs.length > 0 && (
    <Button
      label="Stage mode"
      icon="play"
      onPress={() => navigation.navigate('StageMode', { showId: show.id })}
    />
  );

  return (
    <StackScreen
      fullWidth
      scrollable={false}
      actions={<ShowMenu plan={plan} />}
      footer={!isWide && stageButton}
    >
      <View style={styles.header}>
        <ShowHeader show={show} action={isWide && stageButton} />
        {!isWide && (
          <SegmentedControl<PaneName>
            kind="tabs"
            label="Show sections"
            options={[
              { value: 'setlist', label: setlistTitle },
              {
                value: 'packing',
                label: packingTitle,
                ...(needsAttention && {
                  trailingIcon: 'alert-outline',
                  trailingIconColor: 'warning',
                  'aria-label': `${packingTitle}, needs attention`,
                }),
              },
            ]}
            value={paneName}
            onChange={setPaneName}
          />
        )}
      </View>
      <View style={styles.panes}>
        <Pane title={setlistTitle} selected={paneName === 'setlist'}>
          <Setlist show={show} songs={songs} />
        </Pane>
        <Pane title={packingTitle} selected={paneName === 'packing'}>
          <PackingList plan={plan} items={packingItems} />
        </Pane>
      </View>
    </StackScreen>
  );
};

const styles = StyleSheet.create({
  header: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  panes: { flex: 1, flexDirection: 'row' },
});
