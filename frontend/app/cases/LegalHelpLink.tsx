import HandHeart from 'lucide-react-native/icons/hand-heart';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../src/components/ListRow';
import { useAppNavigation } from '../navigation/hooks';

export function LegalHelpLink(): ReactElement {
  const { t } = useTranslation('cases');
  const navigation = useAppNavigation();
  return (
    <ListRow
      testID="open-legal-help"
      icon={HandHeart}
      title={t('legalHelp.title')}
      subtitle={t('legalHelp.subtitle')}
      onPress={() => navigation.navigate('LegalHelp')}
    />
  );
}
