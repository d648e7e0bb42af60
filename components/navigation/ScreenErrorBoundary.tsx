import { Component, type ReactNode } from 'react';
import { UnavailableScreen } from './UnavailableScreen';

interface ScreenErrorBoundaryProps {
  /** The screen renders again when these change. */
  params: object | undefined;
  children: ReactNode;
}

interface ScreenErrorBoundaryState {
  hasError: boolean;
}

export class ScreenErrorBoundary extends Component<ScreenErrorBoundaryProps, ScreenErrorBoundaryState> {
  override state = { hasError: false };

  static getDerivedStateFromError(): ScreenErrorBoundaryState {
    return { hasError: true };
  }

  override componentDidUpdate(previousProps: ScreenErrorBoundaryProps): void {
    if (this.state.hasError && previousProps.params !== this.props.params) this.setState({ hasError: false });
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <UnavailableScreen
        icon="alert-circle-outline"
        title="Something went wrong"
        message="This screen could not be shown. Everything that you saved is safe."
        onRetry={() => this.setState({ hasError: false })}
      />
    );
  }
}
