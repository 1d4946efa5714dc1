import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useState, useSyncExternalStore } from 'react';

import { getReportStatus } from '../api/generated';
import { useIsOnline, useService } from '../runtime/hooks';
import type { EvidenceItem } from '../vault/evidence/types';
import { useEvidenceItems, useVault } from '../vault/hooks';
import { getAttachmentSender } from './attachment-sender';
import { isSent, type Report } from './records';
import { getReportSender } from './report-sender';
import { ReportStore } from './report-store';

export function useReportStore(): ReportStore {
  const vault = useVault();
  return useState(() => new ReportStore(vault))[0];
}

export function useIsSending(reportId: string): boolean {
  const { activeReportId } = useService(getReportSender);
  return useSyncExternalStore(activeReportId.subscribe, activeReportId.get) === reportId;
}

/** Returns a value from 0 to 1 while the report's attachments are being uploaded, and otherwise null. */
export function useUploadProgress(reportId: string): number | null {
  const { activity } = useService(getAttachmentSender);
  const current = useSyncExternalStore(activity.subscribe, activity.get);
  return current?.reportId === reportId ? current.progress : null;
}

/** Omits items that were deleted from the vault. */
export function useAttachedItems(evidenceIds: readonly string[]): EvidenceItem[] {
  const { items } = useEvidenceItems();
  return evidenceIds.flatMap((evidenceId) => items.filter(({ id }) => id === evidenceId));
}

/** Asks once on mount whether a submitted report was received. It is a mutation, so no cache holds the token. */
export function useStatusCheck(report: Report): UseMutationResult<void, Error, void> {
  const store = useReportStore();
  const check = useMutation({
    async mutationFn() {
      if (!isSent(report)) return;
      const { status } = (await getReportStatus({ body: { statusToken: report.statusToken } })).data;
      await store.updateReport(report.id, (current) =>
        current.status === 'submitted' && status === 'received' ? { ...current, status } : current,
      );
    },
  });
  const { mutate } = check;
  const [wasSubmitted] = useState(report.status === 'submitted');
  const shouldCheckStatus = useIsOnline() && wasSubmitted && report.status === 'submitted';
  useEffect(() => {
    if (shouldCheckStatus) mutate();
  }, [shouldCheckStatus, mutate]);
  return check;
}
