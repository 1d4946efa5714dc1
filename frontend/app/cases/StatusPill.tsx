import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CaseStatus } from '../../src/cases/records';
import { Pill } from '../../src/components/Pill';
import type { Tone } from '../../src/theme';

const STATUS_TONES: Record<CaseStatus, Tone> = { open: 'primary', in_court: 'warning', closed: 'neutral' };

export function StatusPill({ status }: { status: CaseStatus }): ReactElement {
  const { t } = useTranslation('cases');
  return <Pill testID="case-status" tone={STATUS_TONES[status]} label={t(`statuses.${status}`)} />;
}
