import type { ReactNode } from 'react';

import { FlatList, StyleSheet } from 'react-native';

import { Typography } from '@/components/base/Typography';
import { screenStyles } from '@/components/screen/screenStyles';
import { StackScreen } from '@/components/screen/StackScreen';
import { EmptyState } from '@/components/states/EmptyState';
import { QueryContent } from '@/components/states/QueryContent';
import { SkeletonList } from '@/components/states/Skeleton';
import { useReplacedEdits } from '@/hooks/account/useReplacedEdits';
import { spacing } from '@/theme/theme';
import type { StackRouteProps } from '@/types/navigation';
import type { ReplacedEdit } from '@/types/sync';
import { formatRecordKey } from '@/utils/recordKeys';

import { ReplacedEditCard } from './ReplacedEditCard';

const getEditKey = ({ envelope }: ReplacedEdit) =>
  `${formatRecordKey(envelope)} ${envelope.changeId}`;

export const ReplacedEditsScreen = ({
  navigation,
}: StackRouteProps<'ReplacedEdits'>): ReactNode => {
  const editsQuery = useReplacedEdits();

  const renderEdits = (edits: ReplacedEdit[]) =>
    edits.length === 0 ? (
      <EmptyState
        icon="check-all"
        title="Nothing to review"
        message="If two devices change the same item, the earlier edit is kept here."
        action={{ label: 'Done', onPress: navigation.goBack }}
      />
    ) : (
      <FlatList
        data={edits}
        keyExtractor={getEditKey}
        renderItem={({ item }) => <ReplacedEditCard edit={item} />}
        ListHeaderComponent={
          <Typography variant="small" color="textMuted">
            When two devices change the same item, the later edit wins. Restore
            brings the earlier one back on every device.
          </Typography>
        }
        contentContainerStyle={screenStyles.scrollContent}
      />
    );

  return (
    <StackScreen title="Replaced edits" scrollable={false}>
      <QueryContent
        query={editsQuery}
        skeleton={
          <SkeletonList rowCount={2} rowHeight={180} style={styles.skeleton} />
        }
      >
        {renderEdits}
      </QueryContent>
    </StackScreen>
  );
};

const styles = StyleSheet.create({ skeleton: { padding: spacing.gutter } });
