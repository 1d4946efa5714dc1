import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isNetworkError, useErrorMessage } from '../../src/api/errors';
import type { ChatMessage } from '../../src/chat/conversation';
import { Banner } from '../../src/components/Banner';
import { Button } from '../../src/components/Button';
import { SectionHeading } from '../../src/components/SectionHeading';
import { searchGuides } from '../../src/guides/search-guides';
import { GuideList } from '../guides/GuideList';
import { useAppNavigation } from '../navigation/hooks';

const MAX_GUIDE_COUNT = 3;

interface SendFailureProps {
  message: ChatMessage;
  error: unknown;
  onRetry: () => void;
}

export function SendFailure({ message, error, onRetry }: SendFailureProps): ReactElement {
  const { t } = useTranslation('chat');
  const { t: tCommon } = useTranslation();
  const navigation = useAppNavigation();
  const getErrorMessage = useErrorMessage();
  // The first search builds an index, which must not delay the emergency numbers.
  const query = useDeferredValue(message.text, '');
  const guides = useMemo(
    () => searchGuides(query, message.language).slice(0, MAX_GUIDE_COUNT),
    [query, message.language],
  );
  return (
    <>
      <Banner
        testID="chat-failure"
        tone="warning"
        title={t('failure.title')}
        message={isNetworkError(error) ? t('failure.network') : getErrorMessage(error)}
      />
      <Button
        testID="chat-retry"
        variant="secondary"
        isCompact
        icon={RotateCw}
        label={tCommon('actions.retry')}
        onPress={onRetry}
      />
      {guides.length > 0 && (
        <>
          <SectionHeading>{t('failure.guides')}</SectionHeading>
          <GuideList guides={guides} />
        </>
      )}
      <Button
        testID="chat-guides"
        variant="text"
        label={t('readGuides')}
        onPress={() => navigation.navigate('Guides')}
      />
    </>
  );
}
