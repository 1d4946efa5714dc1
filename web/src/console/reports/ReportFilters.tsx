import type { ReactElement } from 'react';

import { Field } from '../components/Field';
import { FilterSelect } from '../components/FilterSelect';
import { OFFICIAL_TYPE_LABELS, STATUS_LABELS } from './labels';
import type { ReportFilter } from './queries';

const MAX_REFERENCE_LENGTH = 40;

interface ReportFiltersProps {
  filter: ReportFilter;
  onChange: (filter: ReportFilter) => void;
}

export function ReportFilters({ filter, onChange }: ReportFiltersProps): ReactElement {
  return (
    <div className="report-filters">
      <Field label="Reference">
        {(props) => (
          <input
            {...props}
            type="search"
            maxLength={MAX_REFERENCE_LENGTH}
            value={filter.reference ?? ''}
            onChange={(event) => onChange({ ...filter, reference: event.target.value })}
            data-testid="report-reference-input"
          />
        )}
      </Field>
      <FilterSelect
        label="Status"
        testId="report-status-select"
        options={STATUS_LABELS}
        value={filter.status}
        onChange={(status) => onChange({ ...filter, status })}
      />
      <FilterSelect
        label="Type of official"
        testId="report-type-select"
        options={OFFICIAL_TYPE_LABELS}
        value={filter.officialType}
        onChange={(officialType) => onChange({ ...filter, officialType })}
      />
    </div>
  );
}
