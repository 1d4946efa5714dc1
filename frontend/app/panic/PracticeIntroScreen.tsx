import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useHold } from '../../src/alerts/use-hold';
import { Banner } from '../../src/components/Banner';
import { Screen } from '../../src/components/Screen';
import { Text } from '../../src/components/Text';
import { useAdapters } from '../../src/runtime/hooks';
import { colors } from '../../src/theme';
import { useAppNavigation } from '../navigation/hooks';
import { HoldButton } from './HoldButton';
import { PracticeMessagesLink } from './PracticeMessagesLink';

export function PracticeIntroScreen(): ReactElement {
  const { t } = useTranslation('alerts');
  const navigation = useAppNavigation();
  const { haptics } = useAdapters().platform;
  const hold = useHold({
    onComplete: () => {
      haptics.play('heavy');
      navigation.navigate('PracticeAlert');
    },
  });
  return (
    <Screen testID="practice-screen" title={t('practice.label')}>
      <Banner tone="warning" icon={GraduationCap} message={t('practice.banner')} />
      <HoldButton
        testID="practice-button"
        palette="practice"
        label={t('practice.buttonLabel')}
        symbol={
          <>
            <GraduationCap size={40} color={colors.textInverse} />
            <Text variant="bodyStrong" color="textInverse" maxFontSizeMultiplier={1}>
              {t('practice.label')}
            </Text>
          </>
        }
        hold={hold}
      />
      <Text variant="caption" color="textMuted" align="center">
        {t('practice.caption')}
      </Text>
      <PracticeMessagesLink />
    </Screen>
  );
}
