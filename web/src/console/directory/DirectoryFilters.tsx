import type { ReactElement } from 'react';

import type { DirectoryView, ServiceCategory } from '../../api/generated';
import { Field } from '../components/Field';
import { CATEGORY_LABELS } from './labels';

const MAX_QUERY_LENGTH = 200;
const VIEWS: { view: DirectoryView; label: string }[] = [
  { view: 'all', label: 'All' },
  { view: 'unconfirmed', label: 'Longest unconfirmed' },
  { view: 'flagged', label: 'Flagged by users' },
  { view: 'retired', label: 'Retired' },
];

export interface DirectoryFilter {
  view: DirectoryView;
  query: string;
  category?: ServiceCategory;
}

interface DirectoryFiltersProps {
  filter: DirectoryFilter;
  onChange: (filter: DirectoryFilter) => void;
}

export function DirectoryFilters({ filter, onChange }: DirectoryFiltersProps): ReactElement {
  return (
    <div className="directory-filters">
      <Field label="Search">
        {(props) => (
          <input
            {...props}
            type="search"
            placeholder="Name, town or address"
            maxLength={MAX_QUERY_LENGTH}
            value={filter.query}
            onChange={(event) => onChange({ ...filter, query: event.target.value })}
            data-testid="directory-search-input"
          />
        )}
      </Field>
      <Field label="Category">
        {(props) => (
          <select
            {...props}
            value={filter.category ?? ''}
            onChange={(event) =>
              onChange({ ...filter, category: (event.target.value as ServiceCategory) || undefined })
            }
            data-testid="directory-category-select"
          >
            <option value="">All categories</option>
            {Object.entries(CATEGORY_LABELS).map(([value, label]) => (
              <option key={value} value={value}>
                {label}
              </option>
            ))}
          </select>
        )}
      </Field>
      <div className="directory-views" role="group" aria-label="View">
        {VIEWS.map(({ view, label }) => (
          <button
            key={view}
            type="button"
            aria-pressed={view === filter.view}
            onClick={() => onChange({ ...filter, view })}
            data-testid={`directory-view-${view}`}
          >
            {label}
          </button>
        ))}
      </div>
    </div>
  );
}
