import type { ReactElement } from 'react';

import type { ReportStatus } from '../../api/generated';
import { Badge } from '../components/Badge';
import { STATUS_LABELS } from './labels';

export function StatusBadge({ status }: { status: ReportStatus }): ReactElement {
  return <Badge tone={status === 'received' ? 'success' : 'warning'}>{STATUS_LABELS[status]}</Badge>;
}
