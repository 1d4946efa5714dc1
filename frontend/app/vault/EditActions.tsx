import { useMutation } from '@tanstack/react-query';
import Pencil from 'lucide-react-native/icons/pencil';
import Scale from 'lucide-react-native/icons/scale';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CASE_RECORD } from '../../src/cases/records';
import { Banner } from '../../src/components/Banner';
import { ListCard } from '../../src/components/ListCard';
import { ListRow } from '../../src/components/ListRow';
import { Sheet } from '../../src/components/Sheet';
import { Text } from '../../src/components/Text';
import type { EvidenceItem } from '../../src/vault/evidence/types';
import { useVault, useVaultErrorMessage, useVaultRecords } from '../../src/vault/hooks';
import { CaseChoices } from './CaseChoices';
import { EditSheet } from './EditSheet';

export function EditActions({ item }: { item: EvidenceItem }): ReactElement {
  const { t } = useTranslation('evidence');
  const vault = useVault();
  const getErrorMessage = useVaultErrorMessage();
  const cases = useVaultRecords(CASE_RECORD).records;
  const [openSheet, setOpenSheet] = useState<'edit' | 'case' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const move = useMutation({
    mutationFn: (caseId: string | null) => vault.evidence.update(item.id, { caseId }),
    onSuccess: closeSheet,
  });

  return (
    <>
      <ListCard>
        <ListRow
          testID="evidence-edit"
          icon={Pencil}
          title={t('detail.edit')}
          onPress={() => setOpenSheet('edit')}
        />
        <ListRow
          testID="evidence-move"
          icon={Scale}
          title={t('detail.move')}
          subtitle={cases.find(({ id }) => id === item.caseId)?.title ?? t('form.noCase')}
          onPress={() => setOpenSheet('case')}
        />
      </ListCard>
      {openSheet === 'edit' && <EditSheet item={item} onClose={closeSheet} />}
      <Sheet
        testID="case-sheet"
        isVisible={openSheet === 'case'}
        title={t('detail.move')}
        onClose={closeSheet}
      >
        {move.isError && <Banner tone="danger" message={getErrorMessage(move.error)} />}
        {cases.length === 0 ? (
          <Text color="textMuted">{t('detail.noCases')}</Text>
        ) : (
          <CaseChoices cases={cases} caseId={item.caseId} onChange={move.mutate} />
        )}
      </Sheet>
    </>
  );
}
