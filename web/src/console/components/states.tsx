import { CloudOff, LoaderCircle, type LucideIcon } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';

import { getErrorMessage } from '../api-errors';
import { Button } from './Button';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  children: ReactNode;
  action?: ReactNode;
}

export function EmptyState({ icon: Icon, title, children, action }: EmptyStateProps): ReactElement {
  return (
    <div className="state">
      <span className="icon-circle">
        <Icon size={32} />
      </span>
      <h2>{title}</h2>
      <p>{children}</p>
      {action}
    </div>
  );
}

export function LoadingState(): ReactElement {
  return (
    <div className="state" role="status">
      <LoaderCircle className="spinner" size={32} />
      <p>Loading…</p>
    </div>
  );
}

interface ErrorStateProps {
  error: unknown;
  onRetry: () => unknown;
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      icon={CloudOff}
      title="This did not load"
      action={<Button onClick={() => void onRetry()}>Try again</Button>}
    >
      {getErrorMessage(error)}
    </EmptyState>
  );
}
