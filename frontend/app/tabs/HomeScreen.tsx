import { useFocusEffect } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmergencyCall } from '../../src/components/EmergencyCall';
import { ListCard } from '../../src/components/ListCard';
import { ListRow } from '../../src/components/ListRow';
import { OfflineBanner } from '../../src/components/OfflineBanner';
import { Screen } from '../../src/components/Screen';
import { useScrollToTop } from '../../src/components/scroll-to-top';
import { Text } from '../../src/components/Text';
import { usePreferences } from '../../src/settings/hooks';
import { CheckInCard } from '../check-in/CheckInCard';
import { useAppNavigation } from '../navigation/hooks';
import { AlertReadiness } from '../panic/AlertReadiness';
import { PanicButton } from '../panic/PanicButton';
import { EarlierVaultNotice } from './EarlierVaultNotice';
import { HomeTiles } from './HomeTiles';
import { Readiness } from './Readiness';
import { StorageWarning } from './StorageWarning';

const SUPPORT_LINKS = [
  { routeName: 'Guides', icon: BookOpen, testID: 'home-guides' },
  { routeName: 'SafetyPlan', icon: ClipboardList, testID: 'home-safety-plan' },
] as const;

function Greeting(): ReactElement {
  const { t } = useTranslation('home');
  const { displayName } = usePreferences();
  if (displayName === '')
    return (
      <Text role="heading" variant="title">
        {t('greeting')}
      </Text>
    );
  return (
    <View accessible role="heading">
      <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.25}>
        {t('greeting')},
      </Text>
      <Text testID="home-display-name" variant="title" numberOfLines={1}>
        {displayName}
      </Text>
    </View>
  );
}

function PanicSection(): ReactElement {
  // The panic button is in view on every return to Home.
  useFocusEffect(useScrollToTop());
  return (
    <View>
      <PanicButton />
      <Readiness />
    </View>
  );
}

export function HomeScreen(): ReactElement {
  const { t } = useTranslation('home');
  const navigation = useAppNavigation();
  return (
    <Screen testID="home-screen" headerLeft={<Greeting />}>
      <PanicSection />
      <OfflineBanner message={t('offline')} />
      <StorageWarning />
      <EarlierVaultNotice />
      <AlertReadiness />
      <HomeTiles />
      <CheckInCard />
      <ListCard>
        {SUPPORT_LINKS.map(({ routeName, icon, testID }) => (
          <ListRow
            key={routeName}
            testID={testID}
            icon={icon}
            title={t(`links.${routeName}.title`)}
            subtitle={t(`links.${routeName}.subtitle`)}
            onPress={() => navigation.navigate(routeName)}
          />
        ))}
      </ListCard>
      <EmergencyCall variant="link" />
    </Screen>
  );
}
