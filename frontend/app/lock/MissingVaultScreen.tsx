import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../src/components/Button';
import { Hero } from '../../src/components/Hero';
import { Screen } from '../../src/components/Screen';
import { useAppNavigation } from '../navigation/hooks';

export function MissingVaultScreen(): ReactElement {
  const { t } = useTranslation('vault');
  const navigation = useAppNavigation();
  return (
    <Screen
      testID="missing-vault-screen"
      footer={
        <>
          <Button
            testID="open-restore"
            label={t('restore.title')}
            onPress={() => navigation.navigate('Restore')}
          />
          <Button
            testID="start-new-vault"
            variant="text"
            label={t('forgotPin.startNewVault')}
            onPress={() => navigation.navigate('NewVault')}
          />
        </>
      }
    >
      <Hero icon={KeyRound} title={t('restore.title')} message={t('restore.keysMissing')} />
    </Screen>
  );
}
