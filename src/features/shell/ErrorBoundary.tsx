import { Component, type ReactNode } from 'react';
import { ErrorState } from '../../components/ErrorState';
import { Screen } from '../../components/Screen';

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<
  { children: ReactNode },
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
      <Screen>
        <ErrorState
          title="Something went wrong"
          message="Your saved songs are safe. Retry takes you back to the library."
          onRetry={() => this.setState({ hasError: false })}
        />
      </Screen>
    );
  }
}
