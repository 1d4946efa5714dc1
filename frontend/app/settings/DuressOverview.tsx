import { useMutation } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import EyeOff from 'lucide-react-native/icons/eye-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldHalf from 'lucide-react-native/icons/shield-half';
import Siren from 'lucide-react-native/icons/siren';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../src/components/Button';
import { Dialog } from '../../src/components/Dialog';
import { Hero } from '../../src/components/Hero';
import { ListCard } from '../../src/components/ListCard';
import { ListRow } from '../../src/components/ListRow';
import { Screen } from '../../src/components/Screen';
import { useVault, useVaultState } from '../../src/vault/hooks';
import { MutationError } from './MutationError';

const EFFECTS = [
  { key: 'vault', icon: EyeOff },
  { key: 'backup', icon: CloudOff },
  { key: 'alert', icon: Siren },
  { key: 'deletion', icon: Undo2 },
] as const;

export function DuressOverview({ onSetUp }: { onSetUp: () => void }): ReactElement {
  const { t } = useTranslation('settings');
  const { t: tCommon } = useTranslation();
  const vault = useVault();
  const { duressSettings } = useVaultState();
  const [isRemoving, setIsRemoving] = useState(false);
  const removal = useMutation({
    mutationFn: () => vault.credentials.removeDuressPin(),
    onSuccess: () => setIsRemoving(false),
  });

  return (
    <Screen
      testID={duressSettings ? 'duress-active-screen' : 'duress-intro-screen'}
      footer={
        <>
          <Button
            testID="duress-set-up"
            variant={duressSettings ? 'secondary' : 'primary'}
            label={t(duressSettings ? 'duress.change' : 'duress.setUp')}
            onPress={onSetUp}
          />
          {duressSettings && (
            <Button
              testID="duress-remove"
              variant="dangerText"
              label={t('duress.remove')}
              onPress={() => setIsRemoving(true)}
            />
          )}
        </>
      }
    >
      {duressSettings ? (
        <Hero
          icon={ShieldCheck}
          tone="success"
          title={t('duress.activeTitle')}
          message={t(duressSettings.raisesSilentAlert ? 'duress.activeSilent' : 'duress.activeQuiet')}
        />
      ) : (
        <Hero icon={ShieldHalf} title={t('duress.title')} message={t('duress.message')} />
      )}
      <ListCard>
        {EFFECTS.map(({ key, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`duress.${key}.title`)}
            subtitle={t(`duress.${key}.text`)}
          />
        ))}
      </ListCard>
      <Dialog
        isDestructive
        testID="duress-remove-dialog"
        isVisible={isRemoving}
        title={t('duress.remove')}
        message={t('duress.eraseWarning')}
        confirmLabel={tCommon('actions.remove')}
        isLoading={removal.isPending}
        onConfirm={() => removal.mutate()}
        onCancel={() => setIsRemoving(false)}
      >
        <MutationError error={removal.error} />
      </Dialog>
    </Screen>
  );
}
