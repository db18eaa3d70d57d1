import { useState, type ReactNode } from 'react';

import { ScrollView, StyleSheet } from 'react-native';

import { CardGrid } from '@/components/layout/CardGrid';
import { UpdateValueSheet } from '@/components/records/UpdateValueSheet';
import { screenStyles } from '@/components/screen/screenStyles';
import { StackScreen } from '@/components/screen/StackScreen';
import { EmptyState } from '@/components/states/EmptyState';
import { QueryContent } from '@/components/states/QueryContent';
import { SkeletonList } from '@/components/states/Skeleton';
import { useReminders } from '@/hooks/custody/useReminders';
import { spacing } from '@/theme/theme';
import type { ReminderKind } from '@/types/custody';
import type { InstrumentSummary } from '@/types/instruments';
import type { StackRouteProps } from '@/types/navigation';

import { ReminderCard } from './ReminderCard';

const SECTION_TITLES: Record<ReminderKind, string> = {
  loan: 'Overdue',
  battery: 'Batteries due',
  value: 'Values to update',
};

export const AttentionScreen = ({
  navigation,
}: StackRouteProps<'Attention'>): ReactNode => {
  const remindersQuery = useReminders();
  // The sheet keeps its instrument while it closes, by which time the reminder has left the list.
  const [sheetInstrument, setSheetInstrument] = useState<InstrumentSummary>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const openValueSheet = (instrument: InstrumentSummary) => {
    setSheetInstrument(instrument);
    setIsSheetOpen(true);
  };

  return (
    <StackScreen title="Needs attention" scrollable={false}>
      <QueryContent
        query={remindersQuery}
        skeleton={<SkeletonList rowHeight={150} style={styles.skeleton} />}
      >
        {reminders =>
          reminders.length === 0 ? (
            <ScrollView contentContainerStyle={screenStyles.scrollContainer}>
              <EmptyState
                icon="check"
                title="All caught up"
                message="No overdue loans, old batteries or year-old values."
                action={{
                  label: 'Back to collection',
                  onPress: () => navigation.goBack(),
                }}
              />
            </ScrollView>
          ) : (
            <CardGrid
              items={reminders}
              getSectionTitle={reminder => SECTION_TITLES[reminder.kind]}
              getItemType={reminder => reminder.kind}
              renderCard={reminder => (
                <ReminderCard
                  reminder={reminder}
                  onUpdateValue={() => openValueSheet(reminder.instrument)}
                />
              )}
              onEndReached={remindersQuery.loadNextPage}
            />
          )
        }
      </QueryContent>
      {sheetInstrument && (
        <UpdateValueSheet
          visible={isSheetOpen}
          instrument={sheetInstrument}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </StackScreen>
  );
};

const styles = StyleSheet.create({ skeleton: { padding: spacing.gutter } });
