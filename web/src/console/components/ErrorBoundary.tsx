import { TriangleAlert } from 'lucide-react';
import { Component, type ReactNode } from 'react';

import { Button } from './Button';
import { EmptyState } from './states';

/** Keeps a fault in one page from unmounting the socket and the alarm. React logs the error. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  render(): ReactNode {
    return this.state.hasError ? (
      <EmptyState
        icon={TriangleAlert}
        title="This page stopped working"
        action={<Button onClick={() => location.reload()}>Reload</Button>}
      >
        Reload it. If this happens again, tell the person who runs the server.
      </EmptyState>
    ) : (
      this.props.children
    );
  }
}
