import BookOpen from 'lucide-react-native/icons/book-open';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../src/components/Button';
import { ButtonRow } from '../../src/components/ButtonRow';
import { useAppNavigation } from '../navigation/hooks';

const PUBLIC_LINKS = [
  { routeName: 'FindHelp', icon: MapPin, testID: 'onboarding-find-help' },
  { routeName: 'Guides', icon: BookOpen, testID: 'onboarding-guides' },
] as const;

/** The screens that need no account. */
export function PublicLinks(): ReactElement {
  const { t } = useTranslation('onboarding');
  const navigation = useAppNavigation();
  return (
    <ButtonRow>
      {PUBLIC_LINKS.map(({ routeName, icon, testID }) => (
        <Button
          key={routeName}
          testID={testID}
          variant="secondary"
          isCompact
          icon={icon}
          label={t(`links.${routeName}`)}
          onPress={() => navigation.navigate(routeName)}
        />
      ))}
    </ButtonRow>
  );
}
