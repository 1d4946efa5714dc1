import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { countReportsByInstitution } from '../../api/generated';
import { ErrorState, LoadingState } from '../components/states';
import { REPORT_OVERVIEW_QUERY_KEY } from './queries';

interface InstitutionCountsProps {
  selectedKey: string | null | undefined;
  onSelect: (institutionKey: string | undefined) => void;
}

export function InstitutionCounts({ selectedKey, onSelect }: InstitutionCountsProps): ReactElement {
  const counts = useQuery({
    queryKey: [REPORT_OVERVIEW_QUERY_KEY, 'institutions'],
    queryFn: async ({ signal }) => (await countReportsByInstitution({ signal })).data,
  });
  return (
    <section className="card stack">
      <h2 className="section-title">By institution</h2>
      {counts.isPending && <LoadingState />}
      {counts.error && <ErrorState error={counts.error} onRetry={counts.refetch} />}
      {counts.data?.length === 0 && <p className="muted">Nothing to count yet.</p>}
      <div className="report-institutions">
        {counts.data?.map(({ institutionKey, institution, reportCount, unreceivedCount }) => (
          <button
            key={institutionKey}
            type="button"
            aria-pressed={institutionKey === selectedKey}
            onClick={() => onSelect(institutionKey === selectedKey ? undefined : institutionKey)}
            data-testid="institution-count"
          >
            <span>
              <span className="user-text">{institution}</span>
              {unreceivedCount > 0 && <span className="muted">{unreceivedCount} new</span>}
            </span>
            <strong className="numeric">{reportCount}</strong>
          </button>
        ))}
      </div>
    </section>
  );
}
