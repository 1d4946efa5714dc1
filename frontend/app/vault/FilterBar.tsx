import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Scale from 'lucide-react-native/icons/scale';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CASE_RECORD } from '../../src/cases/records';
import { Chip } from '../../src/components/Chip';
import { ChipRow } from '../../src/components/ChipRow';
import { ChoiceRow } from '../../src/components/ChoiceRow';
import { IconButton } from '../../src/components/IconButton';
import { Pill } from '../../src/components/Pill';
import { SearchField } from '../../src/components/SearchField';
import { Sheet } from '../../src/components/Sheet';
import { Text } from '../../src/components/Text';
import { PagedListCard } from '../../src/evidence/components/PagedListCard';
import { groupByDate, type EvidenceFilter, type EvidenceScope } from '../../src/evidence/filters';
import { useFormatters } from '../../src/formatting/use-formatters';
import { spacing } from '../../src/theme';
import type { EvidenceItem } from '../../src/vault/evidence/types';
import { useVaultRecords } from '../../src/vault/hooks';

const TYPES = ['photo', 'video', 'audio', 'document', 'text'] as const;

interface FilterBarProps {
  items: EvidenceItem[];
  filter: EvidenceFilter;
  onChange: (filter: EvidenceFilter) => void;
}

export function FilterBar({ items, filter, onChange }: FilterBarProps): ReactElement {
  const { t } = useTranslation('evidence');
  const { formatDate } = useFormatters();
  const cases = useVaultRecords(CASE_RECORD).records;
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  // The sheet and the selected scope are the only readers, and typing a query renders this often.
  const scopes =
    !isSheetVisible && !filter.scope
      ? []
      : [
          ...cases.map(({ id, title }) => ({ kind: 'case' as const, key: id, label: title, icon: Scale })),
          ...groupByDate(items, 'incidentAt').map(({ key, at }) => ({
            kind: 'incident' as const,
            key,
            label: t('list.incident', { date: formatDate(at) }),
            icon: CalendarDays,
          })),
        ];
  const selectedScope = scopes.find(({ key }) => key === filter.scope?.key);

  function selectScope(scope: EvidenceScope | null): void {
    setIsSheetVisible(false);
    onChange({ ...filter, scope });
  }

  return (
    <>
      <View style={styles.searchRow}>
        <View style={styles.search}>
          <SearchField
            testID="evidence-search"
            label={t('list.searchLabel')}
            placeholder={t('list.search')}
            value={filter.query}
            onChangeText={(query) => onChange({ ...filter, query })}
          />
        </View>
        <IconButton
          testID="filter-scope"
          icon={ListFilter}
          variant={filter.scope ? 'primary' : 'surface'}
          label={t('list.filterTitle')}
          onPress={() => setIsSheetVisible(true)}
        />
      </View>
      <ChipRow>
        <Chip
          testID="filter-all"
          label={t('list.all')}
          isSelected={filter.type === null}
          onPress={() => onChange({ ...filter, type: null })}
        />
        {TYPES.map((type) => (
          <Chip
            key={type}
            testID={`filter-${type}`}
            label={t(`list.types.${type}`)}
            isSelected={filter.type === type}
            onPress={() => onChange({ ...filter, type })}
          />
        ))}
      </ChipRow>
      {selectedScope && (
        <Pill
          testID="filter-scope-clear"
          icon={X}
          label={selectedScope.label}
          accessibilityLabel={`${selectedScope.label}. ${t('list.showAll')}`}
          onPress={() => selectScope(null)}
        />
      )}
      <Sheet
        testID="filter-sheet"
        isVisible={isSheetVisible}
        title={t('list.filterTitle')}
        onClose={() => setIsSheetVisible(false)}
      >
        <PagedListCard
          testID="filter-sheet"
          items={scopes}
          firstRow={
            <ChoiceRow
              testID="scope-all"
              title={t('list.all')}
              isSelected={!filter.scope}
              onPress={() => selectScope(null)}
            />
          }
          renderItem={({ kind, key, label, icon }) => (
            <ChoiceRow
              key={key}
              testID={`scope-${kind}`}
              icon={icon}
              title={label}
              isSelected={key === filter.scope?.key}
              onPress={() => selectScope({ kind, key })}
            />
          )}
        />
        {scopes.length === 0 && <Text color="textMuted">{t('list.noIncidents')}</Text>}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  searchRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  search: { flex: 1 },
});
