import { useEffect, useState, useSyncExternalStore } from 'react';

import { logError } from '../runtime/log-error';
import { useAdapters } from '../runtime/hooks';
import { Draft } from './draft';
import { useReportStore } from './hooks';
import type { ReportPrefill } from './records';

/** Opens the draft `reportId`, or a new one. Leaving the screen or locking saves what she typed. */
export function useDraft(
  reportId: string | undefined,
  prefill: ReportPrefill | undefined,
): { draft: Draft; hasSaveFailed: boolean } {
  const adapters = useAdapters();
  const store = useReportStore();
  const [draft] = useState(() => new Draft(adapters, store, { reportId, prefill }));
  useEffect(() => {
    const saveDraft = (): void => {
      draft.flushChanges().catch((error: unknown) => logError('saveReportDraft', error));
    };
    saveDraft();
    return saveDraft;
  }, [draft]);
  return {
    draft,
    hasSaveFailed: useSyncExternalStore(draft.hasSaveFailed.subscribe, draft.hasSaveFailed.get),
  };
}
