import BookOpen from 'lucide-react-native/icons/book-open';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isNetworkError, useErrorMessage } from '../../src/api/errors';
import { suggestQuestions, type ChatMessage } from '../../src/chat/conversation';
import { Banner } from '../../src/components/Banner';
import { Button } from '../../src/components/Button';
import { Chip } from '../../src/components/Chip';
import { useAppSelector } from '../../src/store/hooks';
import { spacing } from '../../src/theme';
import { useAppNavigation } from '../navigation/hooks';

interface SuggestionsProps {
  messages: ChatMessage[];
  onChoose: (question: string) => void;
}

export function Suggestions({ messages, onChoose }: SuggestionsProps): ReactElement {
  const { t } = useTranslation('chat');
  const navigation = useAppNavigation();
  const language = useAppSelector((state) => state.account.language);
  return (
    <View style={styles.suggestions}>
      {suggestQuestions(messages, language).map((question, index) => (
        <Chip
          key={question}
          testID={`chat-suggestion-${index}`}
          label={question}
          onPress={() => onChoose(question)}
        />
      ))}
      <Chip
        testID="chat-guides"
        icon={BookOpen}
        label={t('readGuides')}
        onPress={() => navigation.navigate('Guides')}
      />
    </View>
  );
}

export function SendFailure({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactElement {
  const { t } = useTranslation('chat');
  const { t: tCommon } = useTranslation();
  const navigation = useAppNavigation();
  const getErrorMessage = useErrorMessage();
  return (
    <>
      <Banner
        testID="chat-failure"
        tone="warning"
        title={t('failure.title')}
        message={isNetworkError(error) ? t('failure.network') : getErrorMessage(error)}
        action={{
          testID: 'chat-guides',
          label: t('readGuides'),
          onPress: () => navigation.navigate('Guides'),
        }}
      />
      <Button
        testID="chat-retry"
        variant="secondary"
        icon={RotateCw}
        label={tCommon('actions.retry')}
        onPress={onRetry}
      />
    </>
  );
}

const styles = StyleSheet.create({ suggestions: { alignItems: 'flex-start', gap: spacing.sm } });
