import type { ReactNode } from 'react';

import { ScrollView } from 'react-native';

import type { UseQueryResult } from '@tanstack/react-query';

import { Deferred } from '@/components/layout/Deferred';
import { screenStyles } from '@/components/screen/screenStyles';
import { StackScreen } from '@/components/screen/StackScreen';

import { ErrorState } from './ErrorState';
import { MissingState } from './MissingState';
import { SkeletonList } from './Skeleton';

type QueryContentProps<Data> = {
  query: Pick<UseQueryResult<Data>, 'data' | 'isError'> & {
    refetch: () => unknown;
  };
  skeleton?: ReactNode;
  /** Lowercase noun for the message that is displayed when `data` is null. */
  recordName?: string;
  /** Set it if `children` renders a whole screen: the other states then get a header too. */
  screenTitle?: string;
  children: (data: NonNullable<Data>) => ReactNode;
};

export const QueryContent = <Data,>({
  query,
  skeleton = <SkeletonList />,
  recordName,
  screenTitle,
  children,
}: QueryContentProps<Data>): ReactNode => {
  const { data, isError } = query;
  if (data !== undefined && data !== null) {
    return children(data);
  }

  const renderPlaceholder = () => {
    if (isError) {
      return <ErrorState onRetry={() => query.refetch()} />;
    }
    if (data === null) {
      return <MissingState recordName={recordName} />;
    }
    // Most reads end before a skeleton could be seen.
    return <Deferred>{skeleton}</Deferred>;
  };

  return screenTitle === undefined ? (
    renderPlaceholder()
  ) : (
    // These states have no input, and a keyboard-aware scroll view is slow to mount.
    <StackScreen title={screenTitle} scrollable={false}>
      <ScrollView contentContainerStyle={screenStyles.scrollContent}>
        {renderPlaceholder()}
      </ScrollView>
    </StackScreen>
  );
};
