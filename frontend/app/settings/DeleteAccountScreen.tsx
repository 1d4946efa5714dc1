import { useMutation } from '@tanstack/react-query';
import Server from 'lucide-react-native/icons/server';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../src/components/Banner';
import { Button } from '../../src/components/Button';
import { Dialog } from '../../src/components/Dialog';
import { Hero } from '../../src/components/Hero';
import { ListCard } from '../../src/components/ListCard';
import { ListRow } from '../../src/components/ListRow';
import { OfflineBanner } from '../../src/components/OfflineBanner';
import { Screen } from '../../src/components/Screen';
import { useRuntime } from '../../src/runtime/hooks';
import { logError } from '../../src/runtime/log-error';
import { usePreferences } from '../../src/settings/hooks';
import { deleteAccountAndLocalData } from '../../src/settings/leave-account';
import { useAppNavigation } from '../navigation/hooks';
import { MutationError } from './MutationError';
import { PinConfirmation } from './PinConfirmation';

const EFFECTS = [
  { key: 'phone', icon: Smartphone },
  { key: 'server', icon: Server },
  { key: 'undo', icon: Undo2 },
] as const;

function AccountDeletion(): ReactElement {
  const { t } = useTranslation('settings');
  const runtime = useRuntime();
  const navigation = useAppNavigation();
  const { isDisguised } = usePreferences();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useMutation({
    mutationFn: () => deleteAccountAndLocalData(runtime),
    // The vault locks part-way through, which unmounts this screen and its error banner.
    onError: (error) => logError('deleteAccount', error),
  });

  return (
    <Screen
      testID="delete-account-screen"
      footer={
        <>
          <Button
            testID="delete-account"
            variant="danger"
            label={t('deletion.title')}
            onPress={() => setIsConfirming(true)}
          />
          <Button
            testID="delete-account-export"
            variant="text"
            label={t('export.title')}
            onPress={() => navigation.navigate('DataExport')}
          />
        </>
      }
    >
      <Hero icon={Trash2} tone="danger" title={t('deletion.title')} message={t('deletion.message')} />
      <OfflineBanner message={t('deletion.offline')} />
      <ListCard>
        {EFFECTS.map(({ key, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            tone="neutral"
            title={t(`deletion.${key}.title`)}
            subtitle={t(`deletion.${key}.text`)}
          />
        ))}
      </ListCard>
      <Dialog
        isDestructive
        testID="delete-account-dialog"
        isVisible={isConfirming}
        title={t('deletion.question')}
        message={t('deletion.lastWarning')}
        confirmLabel={t('deletion.title')}
        isLoading={deletion.isPending}
        onConfirm={() => deletion.mutate()}
        onCancel={() => setIsConfirming(false)}
      >
        {isDisguised && <Banner message={t('signOut.disguised')} />}
        <MutationError error={deletion.error} />
      </Dialog>
    </Screen>
  );
}

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation('settings');
  return <PinConfirmation title={t('deletion.title')}>{() => <AccountDeletion />}</PinConfirmation>;
}
