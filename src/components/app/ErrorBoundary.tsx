import { Component, type ReactNode } from 'react';

import { ErrorState } from '@/components/states/ErrorState';

import { AppBackdrop } from './AppBackdrop';

type ErrorBoundaryProps = { children: ReactNode };
type ErrorBoundaryState = { hasError: boolean };

/** Replaces a tree that failed to render. A retry mounts it again from its first screen. */
export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  ErrorBoundaryState
> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <AppBackdrop>
        <ErrorState
          title="Something went wrong"
          message="Everything you saved is still on this device."
          onRetry={() => this.setState({ hasError: false })}
        />
      </AppBackdrop>
    );
  }
}
