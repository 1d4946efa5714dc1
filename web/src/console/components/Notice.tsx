import { Info, TriangleAlert } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';

import type { Tone } from './Badge';

interface NoticeProps {
  tone: Tone;
  children: ReactNode;
}

export function Notice({ tone, children }: NoticeProps): ReactElement {
  const Icon = tone === 'neutral' || tone === 'success' ? Info : TriangleAlert;
  const isUrgent = tone === 'error' || tone === 'critical';
  return (
    <div className={`notice tone-${tone}`} role={isUrgent ? 'alert' : 'status'}>
      <Icon size={18} />
      <div>{children}</div>
    </div>
  );
}
