import Archive from 'lucide-react-native/icons/archive';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Siren from 'lucide-react-native/icons/siren';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../src/components/Button';
import { Hero } from '../../src/components/Hero';
import { ListCard } from '../../src/components/ListCard';
import { ListRow } from '../../src/components/ListRow';
import { Screen } from '../../src/components/Screen';
import { useAppNavigation } from '../navigation/hooks';

export function ForgotPinScreen(): ReactElement {
  const { t } = useTranslation('vault');
  const navigation = useAppNavigation();
  return (
    <Screen
      testID="forgot-pin-screen"
      footer={
        <>
          <Button
            testID="try-pin-again"
            label={t('forgotPin.tryAgain')}
            onPress={() => navigation.goBack()}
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
      <Hero icon={LockKeyhole} title={t('lock.forgotPin')} message={t('forgotPin.message')} />
      <ListCard>
        <ListRow icon={Siren} title={t('forgotPin.panicTitle')} subtitle={t('forgotPin.panicMessage')} />
        <ListRow icon={Archive} title={t('forgotPin.keptTitle')} subtitle={t('forgotPin.keptMessage')} />
        <ListRow
          icon={Users}
          tone="warning"
          title={t('forgotPin.emptyTitle')}
          subtitle={t('forgotPin.emptyMessage')}
        />
      </ListCard>
    </Screen>
  );
}
