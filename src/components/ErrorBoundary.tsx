import { Component, type ReactNode } from 'react';
import { StartupView } from './StartupView';

/** Keeps a rendering error inside the screen that threw it. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    return this.state.hasError ? (
      <StartupView failure="crashed" onRetry={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}
