import { useState, type ReactElement } from 'react';
import { useParams } from 'react-router';

import { Button } from '../components/Button';
import { Page } from '../components/Page';
import { InstitutionCounts } from './InstitutionCounts';
import type { ReportFilter } from './queries';
import { ReportFilters } from './ReportFilters';
import { ReportList } from './ReportList';
import { ReportPage } from './ReportPage';
import './reports.css';

/** Holds the filter, so that it survives opening a report. */
export function ReportsPage(): ReactElement {
  const reportId = useParams()['*'];
  const [filter, setFilter] = useState<ReportFilter>({});
  if (reportId) return <ReportPage key={reportId} reportId={reportId} />;

  return (
    <Page
      title="Reports"
      actions={
        Object.values(filter).some(Boolean) && (
          <Button variant="plain" onClick={() => setFilter({})} data-testid="report-clear-button">
            Clear filters
          </Button>
        )
      }
    >
      <div className="report-columns">
        <div className="report-column">
          <ReportFilters filter={filter} onChange={setFilter} />
          <ReportList filter={filter} />
        </div>
        <InstitutionCounts
          selectedKey={filter.institutionKey}
          onSelect={(institutionKey) => setFilter({ ...filter, institutionKey })}
        />
      </div>
    </Page>
  );
}
