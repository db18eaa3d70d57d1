import type { ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/base/IconButton';
import { TextField } from '@/components/form/TextField';
import { Card } from '@/components/layout/Card';
import { DragHandle, type DragProps } from '@/components/reorder/DragHandle';
import type { SongFormControl } from '@/hooks/shows/useSongForm';
import { useThemedStyles } from '@/hooks/useThemedStyles';
import type { Theme } from '@/theme/theme';

type EffectRowProps = {
  control: SongFormControl;
  index: number;
  effectName: string;
  isDragging: boolean;
  dragProps: DragProps;
  onRemove: () => void;
};

export const EffectRow = ({
  control,
  index,
  effectName,
  isDragging,
  dragProps,
  onRemove,
}: EffectRowProps): ReactNode => {
  const styles = useThemedStyles(createStyles);
  const rowName = effectName || `Effect ${index + 1}`;

  return (
    <View style={styles.cell}>
      <Card
        padded={false}
        style={[styles.card, isDragging && styles.draggedCard]}
      >
        <View style={styles.inputs}>
          <TextField
            labelHidden
            control={control}
            name={`effects.${index}.name`}
            label={`Effect ${index + 1} name`}
            prefix={`${index + 1}.`}
            placeholder="Pedal or effect"
            autoCorrect={false}
            autoFocus={effectName === ''}
          />
          <TextField
            labelHidden
            control={control}
            name={`effects.${index}.settings`}
            label={`${rowName} settings`}
            placeholder="Settings (optional)"
          />
        </View>
        <View style={styles.controls}>
          <DragHandle itemName={rowName} {...dragProps} />
          <IconButton
            icon="close"
            label={`Remove ${rowName}`}
            variant="plain"
            color="textMuted"
            onPress={onRemove}
          />
        </View>
      </Card>
    </View>
  );
};

const createStyles = ({ colors, spacing }: Theme) =>
  StyleSheet.create({
    cell: { paddingVertical: spacing.xs },
    card: {
      flexDirection: 'row',
      paddingVertical: spacing.sm,
      paddingLeft: spacing.sm,
    },
    draggedCard: { borderColor: colors.accent },
    inputs: { flex: 1, gap: spacing.sm },
    controls: { alignItems: 'center', justifyContent: 'space-between' },
  });
