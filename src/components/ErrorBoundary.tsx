import { Component, type ReactNode } from 'react';

import { RecoveryScreen } from './RecoveryScreen';

type Props = { children: ReactNode };
type State = { hasError: boolean };

/** Catches a render error. It sits inside the store, so retrying keeps the queue and the session. */
export class ErrorBoundary extends Component<Props, State> {
  state: State = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <RecoveryScreen onRetry={() => this.setState({ hasError: false })} />;
  }
}
