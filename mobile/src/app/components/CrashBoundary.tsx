import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { FailureScreen } from './FailureScreen';

interface CrashBoundaryState {
  hasCrashed: boolean;
}

/**
 * Renders `FailureScreen` when `children` throw during rendering. The store is created outside this
 * boundary, so queued writes are kept.
 */
export class CrashBoundary extends Component<PropsWithChildren, CrashBoundaryState> {
  override state: CrashBoundaryState = { hasCrashed: false };

  static getDerivedStateFromError(): CrashBoundaryState {
    return { hasCrashed: true };
  }

  override render(): ReactNode {
    if (this.state.hasCrashed) {
      return <FailureScreen cause="crash" onRetry={() => this.setState({ hasCrashed: false })} />;
    }
    return this.props.children;
  }
}
