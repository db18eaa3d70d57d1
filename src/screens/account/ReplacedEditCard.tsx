import type { ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/base/Button';
import { Typography } from '@/components/base/Typography';
import { Card } from '@/components/layout/Card';
import { useReplacedEditActions } from '@/hooks/account/useReplacedEdits';
import { useFormatters } from '@/hooks/useFormatters';
import { useRunAction } from '@/hooks/useRunAction';
import { useToast } from '@/hooks/useToast';
import { spacing } from '@/theme/theme';
import type { EditOrigin, ReplacedEdit } from '@/types/sync';
import { getEntityLabel } from '@/utils/account/recordLabels';
import { toCalendarDate } from '@/utils/dates';
import { joinWithDots } from '@/utils/text';

import { EditComparison } from './EditComparison';

const ORIGIN_LABELS: Record<EditOrigin, string> = {
  thisDevice: 'From this device',
  otherDevice: 'From another device',
};

type ReplacedEditCardProps = { edit: ReplacedEdit };

export const ReplacedEditCard = ({
  edit,
}: ReplacedEditCardProps): ReactNode => {
  const { formatDate } = useFormatters();
  const actions = useReplacedEditActions();
  const runAction = useRunAction();
  const showToast = useToast();
  const entityLabel = getEntityLabel(edit.envelope.entity);
  const title = edit.name ?? entityLabel;

  const restoreEdit = async () => {
    await actions.restoreEdit(edit);
    showToast({
      message: 'Edit restored',
      onUndo: () => actions.undoRestore(edit),
    });
  };
  const dismissEdit = async () => {
    await actions.dismissEdit(edit);
    showToast({
      message: 'Edit dismissed',
      onUndo: () => actions.undoDismiss(edit),
    });
  };

  return (
    <Card style={styles.card}>
      <View>
        <Typography role="heading" variant="bodyStrong">
          {title}
        </Typography>
        <Typography variant="caption" color="textMuted">
          {joinWithDots([
            edit.name && entityLabel,
            ORIGIN_LABELS[edit.origin],
            formatDate(toCalendarDate(edit.envelope.updatedAt), 'monthAndDay'),
          ])}
        </Typography>
      </View>
      <EditComparison edit={edit} />
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          label="Dismiss"
          aria-label={`Dismiss the edit to ${title}`}
          onPress={() => runAction(dismissEdit)}
          style={styles.button}
        />
        <Button
          variant="tonal"
          label="Restore"
          disabled={!edit.isRestorable}
          aria-label={`Restore the edit to ${title}`}
          onPress={() => runAction(restoreEdit)}
          style={styles.button}
        />
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
