import type { ReactElement } from 'react';

import type { AlertSummary } from '../../api/generated';
import { Badge } from '../components/Badge';
import { getMarkings, getStatusLabel } from './labels';

export function AlertBadges({ alert }: { alert: AlertSummary }): ReactElement {
  return (
    <span className="alert-badges">
      {[getStatusLabel(alert), ...getMarkings(alert)].map(({ text, tone }) => (
        <Badge key={text} tone={tone}>
          {text}
        </Badge>
      ))}
    </span>
  );
}
