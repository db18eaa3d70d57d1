import type { ReactNode } from 'react';

import { ScrollView } from 'react-native';

import { IconButton } from '@/components/base/IconButton';
import { screenStyles } from '@/components/screen/screenStyles';
import { TabScreen } from '@/components/screen/TabScreen';
import { EmptyState } from '@/components/states/EmptyState';
import { QueryContent } from '@/components/states/QueryContent';
import { SkeletonList } from '@/components/states/Skeleton';
import { useShowSchedule } from '@/hooks/shows/useShows';
import type { TabRouteProps } from '@/types/navigation';
import { TINTS } from '@/utils/finishes';

import { ShowList } from './list/ShowList';

export const ShowsScreen = ({
  navigation,
}: TabRouteProps<'Shows'>): ReactNode => {
  const scheduleQuery = useShowSchedule();

  const openEditor = () =>
    navigation.navigate('ShowEditor', { mode: 'create' });

  return (
    <TabScreen
      title="Shows"
      fullWidth
      scrollable={false}
      actions={
        <>
          <IconButton
            icon="music-box-multiple-outline"
            label="Song library"
            onPress={() => navigation.navigate('SongLibrary')}
          />
          <IconButton
            icon="plus"
            label="Add show"
            variant="primary"
            onPress={openEditor}
          />
        </>
      }
    >
      <QueryContent
        query={scheduleQuery}
        skeleton={
          <SkeletonList rowHeight={88} style={screenStyles.scrollContent} />
        }
      >
        {schedule =>
          schedule.upcoming.length + schedule.past.length > 0 ? (
            <ShowList schedule={schedule} />
          ) : (
            <ScrollView contentContainerStyle={screenStyles.scrollContainer}>
              <EmptyState
                artwork={{ illustration: 'microphone', tint: TINTS.brass }}
                title="No shows yet"
                message="Give each song its instrument, tuning and sound, and the packing list follows."
                action={{ label: 'Plan your first show', onPress: openEditor }}
              />
            </ScrollView>
          )
        }
      </QueryContent>
    </TabScreen>
  );
};
