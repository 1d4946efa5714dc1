import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../src/components/Button';
import { Card } from '../../src/components/Card';
import { EmptyState } from '../../src/components/EmptyState';
import { ErrorState } from '../../src/components/ErrorState';
import { LoadingState } from '../../src/components/LoadingState';
import { Screen } from '../../src/components/Screen';
import { Text } from '../../src/components/Text';
import { ExportSheet } from '../../src/evidence/components/ExportSheet';
import { getEvidenceTitle } from '../../src/evidence/presentation';
import { useEvidenceItems, useVault } from '../../src/vault/hooks';
import { useRouteParams } from '../navigation/hooks';
import { DeleteAction } from './DeleteAction';
import { EditActions } from './EditActions';
import { EvidenceFacts, Fact } from './EvidenceFacts';
import { EvidenceHistory } from './EvidenceHistory';
import { EvidencePreview } from './EvidencePreview';
import { EvidenceProof } from './EvidenceProof';

export function EvidenceDetailScreen(): ReactElement {
  const { t } = useTranslation('evidence');
  const { t: tVault } = useTranslation('vault');
  const vault = useVault();
  const { evidenceId } = useRouteParams<'EvidenceDetail'>();
  const { status, items } = useEvidenceItems();
  const [isExporting, setIsExporting] = useState(false);
  const item = items.find(({ id }) => id === evidenceId);

  if (!item) {
    return (
      <Screen testID="evidence-detail-screen" title={t('list.title')}>
        {status === 'loading' && <LoadingState />}
        {status === 'error' && (
          <ErrorState message={t('list.loadFailed')} onRetry={() => vault.records.reload()} />
        )}
        {status === 'ready' && (
          <EmptyState
            testID="evidence-missing"
            icon={FileQuestionMark}
            title={tVault('errors.item_missing')}
          />
        )}
      </Screen>
    );
  }

  return (
    <Screen
      testID="evidence-detail-screen"
      title={t(`types.${item.type}`)}
      footer={
        <Button
          testID="export-item"
          icon={Share2}
          label={t('export.title')}
          onPress={() => setIsExporting(true)}
        />
      }
    >
      <EvidencePreview item={item} />
      <Text testID="evidence-heading" role="heading" variant="title">
        {getEvidenceTitle(item, t)}
      </Text>
      {item.note !== '' && (
        <Card>
          <Fact testID="fact-note" label={t('form.note')} value={item.note} />
        </Card>
      )}
      <EvidenceFacts item={item} />
      <EditActions item={item} />
      <EvidenceProof item={item} />
      <EvidenceHistory item={item} />
      <DeleteAction evidenceId={item.id} />
      <ExportSheet isVisible={isExporting} items={[item]} onClose={() => setIsExporting(false)} />
    </Screen>
  );
}
