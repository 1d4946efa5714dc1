import { useMemo } from 'react';

import { useEvidenceItems, useVaultRecords } from '../vault/hooks';
import type { RecordsStatus } from '../vault/records/record-store';
import { CASE_DATE_RECORD, CASE_RECORD, INTERACTION_RECORD } from './records';
import type { CaseFile } from './timeline';

export function useCaseFiles(): { status: RecordsStatus; files: CaseFile[] } {
  const { status, records: cases } = useVaultRecords(CASE_RECORD);
  const dates = useVaultRecords(CASE_DATE_RECORD).records;
  const interactions = useVaultRecords(INTERACTION_RECORD).records;
  const { items } = useEvidenceItems();
  const files = useMemo(
    () =>
      cases.map((details) => {
        const isInCase = ({ caseId }: { caseId: string | null }): boolean => caseId === details.id;
        return {
          details,
          dates: dates.filter(isInCase),
          interactions: interactions.filter(isInCase),
          evidence: items.filter(isInCase),
        };
      }),
    [cases, dates, interactions, items],
  );
  return { status, files };
}
