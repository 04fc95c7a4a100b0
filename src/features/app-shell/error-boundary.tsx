import { Component, type PropsWithChildren, type ReactNode } from 'react';

import type { ServiceDependencies } from '../../services/app-dependencies';
import { FailureScreen } from './failure-screen';

type ErrorBoundaryProps = PropsWithChildren<{ dependencies: ServiceDependencies }>;

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.dependencies.logger.logError('Rendering failed', error);
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <FailureScreen
        cause="crash"
        dependencies={this.props.dependencies}
        onRetry={() => this.setState({ hasError: false })}
      />
    );
  }
}
