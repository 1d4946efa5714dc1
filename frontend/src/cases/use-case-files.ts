import { useMemo } from 'react';

import { useEvidenceItems, useVaultRecords } from '../vault/hooks';
import type { RecordsStatus } from '../vault/records/record-store';
import { CASE_DATE_RECORD, CASE_RECORD, INTERACTION_RECORD } from './records';
import type { CaseFile } from './case-file';

export function useCaseFiles(): { status: RecordsStatus; files: CaseFile[] } {
  const { status, records: cases } = useVaultRecords(CASE_RECORD);
  const dates = useVaultRecords(CASE_DATE_RECORD).records;
  const interactions = useVaultRecords(INTERACTION_RECORD).records;
  const { items } = useEvidenceItems();
  const files = useMemo(() => {
    const filesById = new Map<string | null, CaseFile>(
      cases.map((details) => [details.id, { details, dates: [], interactions: [], evidence: [] }]),
    );
    for (const date of dates) filesById.get(date.caseId)?.dates.push(date);
    for (const interaction of interactions) filesById.get(interaction.caseId)?.interactions.push(interaction);
    for (const item of items) filesById.get(item.caseId)?.evidence.push(item);
    return [...filesById.values()];
  }, [cases, dates, interactions, items]);
  return { status, files };
}
