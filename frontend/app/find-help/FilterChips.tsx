import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../src/components/Chip';
import { ChipRow } from '../../src/components/ChipRow';
import { SERVICE_ICONS } from '../../src/find-help/components/service-icons';
import { SERVICE_FILTERS, type ServiceFilter } from '../../src/find-help/services';

interface FilterChipsProps {
  filter: ServiceFilter;
  onChange: (filter: ServiceFilter) => void;
}

export function FilterChips({ filter, onChange }: FilterChipsProps): ReactElement {
  const { t } = useTranslation('findHelp');
  const [selection, setSelection] = useState({ pressed: filter, leading: filter });
  // A filter that another screen sets moves to the front, where it shows without scrolling.
  const leading = filter === selection.pressed ? selection.leading : filter;
  const filters = [...new Set<ServiceFilter>(['all', leading, ...SERVICE_FILTERS])];

  return (
    <ChipRow>
      {filters.map((option) => (
        <Chip
          key={option}
          testID={`service-filter-${option.replace('_', '-')}`}
          label={t(`filters.${option}`)}
          icon={option === 'all' ? undefined : SERVICE_ICONS[option]}
          isSelected={option === filter}
          onPress={() => {
            setSelection({ pressed: option, leading });
            onChange(option);
          }}
        />
      ))}
    </ChipRow>
  );
}
