import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { ErrorState } from '@/components/ErrorState';
import { i18n } from '@/i18n';

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <ErrorState
        title={i18n.t('states.crashTitle')}
        message={i18n.t('states.crashMessage')}
        onRetry={() => this.setState({ hasError: false })}
      />
    );
  }
}
