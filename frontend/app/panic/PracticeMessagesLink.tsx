import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../src/components/ListCard';
import { ListRow } from '../../src/components/ListRow';
import { useAppNavigation } from '../navigation/hooks';

export function PracticeMessagesLink(): ReactElement {
  const { t } = useTranslation('alerts');
  const navigation = useAppNavigation();
  return (
    <ListCard>
      <ListRow
        testID="open-practice-messages"
        icon={MessageSquareText}
        title={t('practice.messages.title')}
        subtitle={t('practice.messages.entryDetail')}
        onPress={() => navigation.navigate('PracticeMessages')}
      />
    </ListCard>
  );
}
