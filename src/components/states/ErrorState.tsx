import type { ReactNode } from 'react';

import { EmptyState } from './EmptyState';

type ErrorStateProps = {
  title?: string;
  message?: string;
  onRetry: () => void;
};

export const ErrorState = ({
  title = 'Couldn’t load this',
  message = 'Nothing was changed or lost.',
  onRetry,
}: ErrorStateProps): ReactNode => (
  <EmptyState
    icon="alert-circle-outline"
    title={title}
    message={message}
    action={{ label: 'Try again', onPress: onRetry }}
  />
);
