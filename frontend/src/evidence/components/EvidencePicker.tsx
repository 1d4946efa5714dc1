import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ChoiceRow } from '../../components/ChoiceRow';
import { SearchField } from '../../components/SearchField';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useFormatters } from '../../formatting/use-formatters';
import type { EvidenceItem } from '../../vault/evidence/types';
import { useEvidenceItems } from '../../vault/hooks';
import { EMPTY_FILTER, filterItems } from '../filters';
import { getEvidenceTitle } from '../presentation';
import { EVIDENCE_ICONS } from './evidence-icons';
import { PagedListCard } from './PagedListCard';

const MIN_SEARCHABLE_COUNT = 7;

interface EvidencePickerProps {
  isVisible: boolean;
  title: string;
  selectedIds: readonly string[];
  onConfirm: (items: EvidenceItem[]) => void;
  onClose: () => void;
}

function PickerSheet({
  items,
  title,
  selectedIds,
  onConfirm,
  onClose,
}: EvidencePickerProps & { items: EvidenceItem[] }): ReactElement {
  const { t } = useTranslation('evidence');
  const { formatDateTime, formatSize } = useFormatters();
  const [checkedIds, setCheckedIds] = useState(() => new Set(selectedIds));
  const [query, setQuery] = useState('');
  const matches = filterItems(items, { ...EMPTY_FILTER, query }, (item) => getEvidenceTitle(item, t));
  const checkedItems = items.filter(({ id }) => checkedIds.has(id));
  const areAllChecked = matches.every(({ id }) => checkedIds.has(id));

  function setChecked(changedItems: EvidenceItem[], isChecked: boolean): void {
    const nextIds = new Set(checkedIds);
    for (const { id } of changedItems) {
      if (isChecked) nextIds.add(id);
      else nextIds.delete(id);
    }
    setCheckedIds(nextIds);
  }

  return (
    <Sheet
      testID="evidence-picker"
      isVisible
      title={title}
      onClose={onClose}
      footer={
        <Button
          testID="evidence-picker-confirm"
          label={t('picker.confirm', { total: checkedItems.length })}
          onPress={() => onConfirm(checkedItems)}
        />
      }
    >
      {items.length >= MIN_SEARCHABLE_COUNT && (
        <SearchField
          testID="evidence-picker-search"
          label={t('list.searchLabel')}
          placeholder={t('list.search')}
          value={query}
          onChangeText={setQuery}
        />
      )}
      {matches.length === 0 ? (
        <Text color="textMuted">{t(items.length === 0 ? 'list.emptyTitle' : 'list.noMatches')}</Text>
      ) : (
        <PagedListCard
          testID="evidence-picker"
          items={matches}
          firstRow={
            matches.length > 1 && (
              <ChoiceRow
                testID="evidence-picker-all"
                role="checkbox"
                title={t('list.all')}
                isSelected={areAllChecked}
                onPress={() => setChecked(matches, !areAllChecked)}
              />
            )
          }
          renderItem={(item) => (
            <ChoiceRow
              key={item.id}
              testID="evidence-option"
              role="checkbox"
              icon={EVIDENCE_ICONS[item.type]}
              title={getEvidenceTitle(item, t)}
              subtitle={`${formatDateTime(item.capturedAt)} · ${formatSize(item.sizeBytes)}`}
              isSelected={checkedIds.has(item.id)}
              onPress={() => setChecked([item], !checkedIds.has(item.id))}
            />
          )}
        />
      )}
    </Sheet>
  );
}

/** Renders nothing unless the vault is open. */
export function EvidencePicker(props: EvidencePickerProps): ReactElement | null {
  const { status, items } = useEvidenceItems();
  return props.isVisible && status === 'ready' ? <PickerSheet {...props} items={items} /> : null;
}
