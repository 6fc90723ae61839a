import { Component, type ErrorInfo, type ReactNode } from 'react';

import { RecoveryScreen } from './RecoveryScreen';

interface ErrorBoundaryProps {
  onError: (error: unknown, componentStack?: string) => void;
  /** Runs before each restart but the first, in case cached data causes the crash. */
  clearCache: () => Promise<void>;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasCrashed: boolean;
  hasRestarted: boolean;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state = { hasCrashed: false, hasRestarted: false };

  static getDerivedStateFromError(): Partial<ErrorBoundaryState> {
    return { hasCrashed: true };
  }

  override componentDidCatch(error: unknown, { componentStack }: ErrorInfo): void {
    this.props.onError(error, componentStack ?? undefined);
  }

  private restartApp = async (): Promise<void> => {
    if (this.state.hasRestarted) {
      await this.props.clearCache().catch(this.props.onError);
    }
    this.setState({ hasCrashed: false, hasRestarted: true });
  };

  override render(): ReactNode {
    return this.state.hasCrashed ? (
      <RecoveryScreen isRepeatCrash={this.state.hasRestarted} onRestart={this.restartApp} />
    ) : (
      this.props.children
    );
  }
}
