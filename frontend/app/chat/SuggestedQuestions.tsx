import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { suggestQuestions, type ChatMessage } from '../../src/chat/conversation';
import { Chip } from '../../src/components/Chip';
import { useAppSelector } from '../../src/store/hooks';
import { spacing } from '../../src/theme';
import { useAppNavigation } from '../navigation/hooks';

interface SuggestedQuestionsProps {
  messages: ChatMessage[];
  onChoose: (question: string) => void;
}

export function SuggestedQuestions({ messages, onChoose }: SuggestedQuestionsProps): ReactElement {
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

const styles = StyleSheet.create({ suggestions: { alignItems: 'flex-start', gap: spacing.sm } });
