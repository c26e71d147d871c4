import { Component, type ReactNode } from 'react';
import type { CrashReporter } from '../../platform/CrashReporter';
import { FailureScreen } from './FailureScreen';

interface ErrorBoundaryProps {
  crashReporter: CrashReporter;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasFailed: boolean;
}

/** Reports a rendering error and offers to start again from Home. The store keeps running. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasFailed: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.crashReporter.recordError(error, 'render');
  }

  override render(): ReactNode {
    if (!this.state.hasFailed) {
      return this.props.children;
    }
    return (
      <FailureScreen
        title="This screen couldn't be shown"
        message="Everything you saved is safe."
        onRetry={() => this.setState({ hasFailed: false })}
      />
    );
  }
}
