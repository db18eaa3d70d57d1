import type { ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/layout/Card';
import { RowGroup } from '@/components/layout/RowGroup';
import { useStageScale } from '@/hooks/shows/useStageScale';
import { spacing } from '@/theme/theme';
import type { Song } from '@/types/shows';

import { StageText } from './StageText';

const MAX_COLUMN_COUNT = 4;

/** The share of a row that its tiles cover at least. The gaps fit in the rest. */
const MIN_ROW_PERCENT = 91;

type PanelProps = { title: string; children: ReactNode };

const Panel = ({ title, children }: PanelProps): ReactNode => (
  <View style={styles.panel}>
    <StageText role="heading" variant="label" size="label" color="textMuted">
      {title}
    </StageText>
    {children}
  </View>
);

export const AmpPanel = ({
  ampSettings,
}: Pick<Song, 'ampSettings'>): ReactNode => {
  const padding = spacing.sm * useStageScale();
  const rowCount = Math.ceil(ampSettings.length / MAX_COLUMN_COUNT);
  const columnCount = Math.ceil(ampSettings.length / rowCount);
  const minWidth = `${MIN_ROW_PERCENT / columnCount}%` as const;

  return (
    <Panel title="Amp">
      <View style={styles.tiles}>
        {ampSettings.map(({ key, value }, index) => (
          <Card
            key={index}
            padded={false}
            style={[styles.tile, { padding, minWidth }]}
          >
            <View accessible role="group" aria-label={`${key}, ${value}`}>
              <StageText variant="bodyStrong" size="value" align="center">
                {value}
              </StageText>
              <StageText size="label" color="textMuted" align="center">
                {key}
              </StageText>
            </View>
          </Card>
        ))}
      </View>
    </Panel>
  );
};

export const EffectsPanel = ({ effects }: Pick<Song, 'effects'>): ReactNode => {
  const paddingVertical = spacing.md * useStageScale();

  return (
    <Panel title="Effects">
      <RowGroup>
        {effects.map(({ name, settings }, index) => (
          <View
            key={index}
            accessible
            style={[styles.effect, { paddingVertical }]}
          >
            <StageText variant="bodyStrong" size="body">
              {name}
            </StageText>
            <StageText size="body" color="textMuted">
              {settings}
            </StageText>
          </View>
        ))}
      </RowGroup>
    </Panel>
  );
};

const styles = StyleSheet.create({
  panel: { gap: spacing.sm },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { flexGrow: 1, maxWidth: '100%' },
  effect: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
  },
});
