import type { ReactElement } from 'react';

import type { DirectoryView, ServiceCategory } from '../../api/generated';
import { Field } from '../components/Field';
import { FilterSelect } from '../components/FilterSelect';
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
      <FilterSelect
        label="Category"
        testId="directory-category-select"
        options={CATEGORY_LABELS}
        value={filter.category}
        onChange={(category) => onChange({ ...filter, category })}
      />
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
