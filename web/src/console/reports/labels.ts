import type { OfficialType, ReportStatus } from '../../api/generated';

export const OFFICIAL_TYPE_LABELS: Record<OfficialType, string> = {
  police: 'Police',
  court: 'Court',
  health: 'Health',
  social_services: 'Social services',
  other: 'Other',
};

export const STATUS_LABELS: Record<ReportStatus, string> = { submitted: 'New', received: 'Received' };
