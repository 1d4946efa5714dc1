import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../src/components/Button';
import { EmptyState } from '../../src/components/EmptyState';
import { ErrorState } from '../../src/components/ErrorState';
import { IconButton } from '../../src/components/IconButton';
import { LoadingState } from '../../src/components/LoadingState';
import { Screen } from '../../src/components/Screen';
import { useScreenSize } from '../../src/components/use-screen-size';
import { EvidencePicker } from '../../src/evidence/components/EvidencePicker';
import { ExportSheet } from '../../src/evidence/components/ExportSheet';
import { EMPTY_FILTER, filterItems } from '../../src/evidence/filters';
import { getEvidenceTitle } from '../../src/evidence/presentation';
import { useEvidenceItems, useUnreadableCount, useVault, useVaultState } from '../../src/vault/hooks';
import { VaultNotices } from '../lock/VaultNotices';
import { useAppNavigation } from '../navigation/hooks';
import { EvidenceList } from './EvidenceList';

export function VaultScreen(): ReactElement {
  const { t } = useTranslation('evidence');
  const navigation = useAppNavigation();
  const vault = useVault();
  const { isRestorePending } = useVaultState();
  const unreadableCount = useUnreadableCount();
  const { isShort, hasLargeText } = useScreenSize();
  const { status, items } = useEvidenceItems();
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [isPicking, setIsPicking] = useState(false);
  const [exportIds, setExportIds] = useState(new Set<string>());
  const matches = filterItems(items, filter, (item) => getEvidenceTitle(item, t));
  const hasItems = items.length > 0;

  const addButton = (
    <Button
      testID="add-evidence"
      icon={Plus}
      label={t('add.title')}
      onPress={() => navigation.navigate('AddEvidence')}
    />
  );
  // With large text on a short screen, a fixed button would cover most of the list.
  const isButtonInList = isShort && hasLargeText;

  return (
    <Screen
      testID="vault-screen"
      title={t('list.title')}
      isScrollable={!hasItems}
      isPadded={!hasItems}
      headerRight={
        hasItems && (
          <IconButton
            testID="export-items"
            icon={Share2}
            label={t('export.title')}
            onPress={() => setIsPicking(true)}
          />
        )
      }
      footer={!isButtonInList && addButton}
    >
      {status === 'loading' && <LoadingState />}
      {status === 'error' && (
        <ErrorState message={t('list.loadFailed')} onRetry={() => vault.records.reload()} />
      )}
      {status === 'ready' && !hasItems && (
        <>
          {isButtonInList && addButton}
          <VaultNotices />
          {!isRestorePending && unreadableCount === 0 && (
            <EmptyState
              testID="vault-empty"
              icon={Lock}
              title={t('list.emptyTitle')}
              message={t('list.emptyMessage')}
            />
          )}
        </>
      )}
      {hasItems && (
        <EvidenceList
          items={items}
          matches={matches}
          filter={filter}
          onFilterChange={setFilter}
          action={isButtonInList && addButton}
        />
      )}
      <EvidencePicker
        isVisible={isPicking}
        title={t('export.choose')}
        selectedIds={matches.map(({ id }) => id)}
        onClose={() => setIsPicking(false)}
        onConfirm={(selectedItems) => {
          setIsPicking(false);
          setExportIds(new Set(selectedItems.map(({ id }) => id)));
        }}
      />
      {exportIds.size > 0 && (
        <ExportSheet
          isVisible
          items={items.filter(({ id }) => exportIds.has(id))}
          onClose={() => setExportIds(new Set())}
        />
      )}
    </Screen>
  );
}
