import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../src/components/Banner';
import type { DraftReport } from '../../src/reports/records';

const MESSAGE_KEYS = {
  incident_in_future: 'errors.incident_in_future',
  report_conflict: 'errors.report_conflict',
  unauthenticated: 'refusal.signedOut',
  session_replaced: 'refusal.signedOut',
} as const;

export function RefusalBanner({ report: { refusalCode } }: { report: DraftReport }): ReactElement | null {
  const { t } = useTranslation('reports');
  if (refusalCode === null) return null;
  const messageKey = Object.entries(MESSAGE_KEYS).find(([code]) => code === refusalCode)?.[1];
  return (
    <Banner
      testID="report-refusal"
      tone="danger"
      title={t('refusal.title')}
      message={t(messageKey ?? 'refusal.other')}
    />
  );
}
