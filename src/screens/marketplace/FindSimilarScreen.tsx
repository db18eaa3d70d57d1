import type { ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { StackScreen } from '@/components/screen/StackScreen';
import { QueryContent } from '@/components/states/QueryContent';
import { useSearchSubject } from '@/hooks/marketplace/useSearchSubject';
import { spacing } from '@/theme/theme';
import type { StackRouteProps } from '@/types/navigation';

import { SearchResults } from './SearchResults';
import { SubjectHeader } from './SubjectHeader';

export const FindSimilarScreen = ({
  route,
}: StackRouteProps<'FindSimilar'>): ReactNode => {
  const subjectQuery = useSearchSubject(route.params);

  return (
    <StackScreen title="Find similar" fullWidth>
      <View style={styles.content}>
        <QueryContent query={subjectQuery} recordName="item">
          {subject => (
            <>
              <SubjectHeader subject={subject} />
              <SearchResults subject={subject} />
            </>
          )}
        </QueryContent>
      </View>
    </StackScreen>
  );
};

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    gap: spacing.md,
    width: '100%',
    maxWidth: 1080,
  },
});
