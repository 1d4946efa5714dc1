import Check from 'lucide-react-native/icons/check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import FolderLock from 'lucide-react-native/icons/folder-lock';
import KeyRound from 'lucide-react-native/icons/key-round';
import ShieldHalf from 'lucide-react-native/icons/shield-half';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../src/components/Banner';
import { Button } from '../../src/components/Button';
import { Hero } from '../../src/components/Hero';
import { ListCard } from '../../src/components/ListCard';
import { ListRow } from '../../src/components/ListRow';
import { Screen } from '../../src/components/Screen';
import { useEvidenceItems, useVault, useVaultState } from '../../src/vault/hooks';
import { RestoredRemindersNotice } from '../cases/RestoredRemindersNotice';
import { PinPrompt, type AcceptedPin } from './PinPrompt';
import { RecoveryCodeFlow } from './RecoveryCodeFlow';

interface RestoreDoneFlowProps {
  unreadableCount: number;
  onDone: () => void;
}

/** Summarises a restore and offers a new recovery code. */
export function RestoreDoneFlow({ unreadableCount, onDone }: RestoreDoneFlowProps): ReactElement {
  const { t } = useTranslation('vault');
  const { t: tCommon } = useTranslation();
  const vault = useVault();
  const { duressSettings } = useVaultState();
  const { items } = useEvidenceItems();
  const missingFileCount = items.filter(
    ({ id }) => vault.backup.getState(id)?.failure === 'file_unavailable',
  ).length;
  const [step, setStep] = useState<'summary' | 'pin' | 'new-code'>('summary');

  const replaceCode = async ({ pin }: AcceptedPin): Promise<void> => {
    await vault.credentials.replaceRecoveryCode(pin);
    setStep('new-code');
  };

  if (step === 'new-code') return <RecoveryCodeFlow onDone={onDone} />;
  if (step === 'pin') {
    return (
      <Screen testID="replace-code-screen" onBack={() => setStep('summary')}>
        <PinPrompt
          mode="unlock"
          title={t('lock.title')}
          subtitle={t('restored.replaceMessage')}
          onAccepted={replaceCode}
        />
      </Screen>
    );
  }
  return (
    <Screen
      testID="restore-done-screen"
      footer={
        <>
          <Button testID="restore-done" label={tCommon('actions.continue')} onPress={onDone} />
          <Button
            testID="restore-replace-code"
            variant="text"
            label={t('restored.replaceCode')}
            onPress={() => setStep('pin')}
          />
        </>
      }
    >
      <Hero icon={Check} tone="success" title={t('restored.title')} />
      {missingFileCount > 0 && (
        <Banner
          testID="restored-files-missing"
          tone="warning"
          message={t('restored.filesMissing', { count: missingFileCount })}
        />
      )}
      <RestoredRemindersNotice />
      <ListCard>
        <ListRow
          testID="restored-count"
          icon={FolderLock}
          title={t('restored.evidenceCount', { count: items.length })}
          subtitle={t('restored.records')}
        />
        <ListRow
          icon={CloudDownload}
          title={t('restored.filesTitle')}
          subtitle={t('restored.filesMessage')}
        />
        <ListRow icon={KeyRound} title={t('restored.codeTitle')} subtitle={t('restored.codeMessage')} />
        {duressSettings === null && (
          <ListRow
            testID="restored-second-pin"
            icon={ShieldHalf}
            title={t('restored.secondPinTitle')}
            subtitle={t('restored.secondPinMessage')}
          />
        )}
      </ListCard>
      {unreadableCount > 0 && (
        <Banner tone="warning" message={t('notices.unreadable', { count: unreadableCount })} />
      )}
    </Screen>
  );
}
