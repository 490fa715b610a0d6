import { Component, type PropsWithChildren } from 'react';

import { RecoveryScreen } from './FallbackScreens';

type ErrorBoundaryProps = PropsWithChildren<{ onError: (error: unknown) => void }>;

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown) {
    this.props.onError(error);
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return <RecoveryScreen onRetry={() => this.setState({ hasError: false })} />;
  }
}
