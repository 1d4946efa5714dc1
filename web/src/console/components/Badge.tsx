import type { ReactElement, ReactNode } from 'react';

export type Tone = 'neutral' | 'success' | 'warning' | 'error' | 'critical';

export function Badge({ tone, children }: { tone: Tone; children: ReactNode }): ReactElement {
  return <span className={`badge tone-${tone}`}>{children}</span>;
}
