import Bot from 'lucide-react-native/icons/bot';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../src/components/ListCard';
import { ListRow } from '../../src/components/ListRow';
import { Text } from '../../src/components/Text';

export function ChatIntro(): ReactElement {
  const { t } = useTranslation('chat');
  return (
    <ListCard testID="chat-intro">
      <ListRow icon={Bot} title={t('intro.title')} subtitle={t('intro.message')}>
        <Text variant="caption" color="textMuted">
          {t('intro.privacy')}
        </Text>
      </ListRow>
    </ListCard>
  );
}
