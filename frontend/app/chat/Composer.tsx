import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_MESSAGE_LENGTH } from '../../src/chat/conversation';
import { IconButton } from '../../src/components/IconButton';
import { Input, inputFrameStyles } from '../../src/components/Input';
import { Text } from '../../src/components/Text';
import { countCharacters } from '../../src/formatting/count-characters';
import { radii, sizes, spacing } from '../../src/theme';

const MAX_INPUT_HEIGHT = 120;

interface ComposerProps {
  draft: string;
  isSending: boolean;
  onChange: (draft: string) => void;
  onSend: () => void;
}

export function Composer({ draft, isSending, onChange, onSend }: ComposerProps): ReactElement {
  const { t } = useTranslation('chat');
  const [isFocused, setIsFocused] = useState(false);
  const length = countCharacters(draft);
  const isTooLong = length > MAX_MESSAGE_LENGTH;

  return (
    <>
      {isTooLong && (
        <Text testID="chat-too-long" role="alert" variant="captionStrong" color="error">
          {t('composer.tooLong', { length, maxLength: MAX_MESSAGE_LENGTH })}
        </Text>
      )}
      <View style={styles.row}>
        <Input
          testID="chat-input"
          aria-label={t('composer.label')}
          placeholder={t('composer.placeholder')}
          value={isSending ? '' : draft}
          readOnly={isSending}
          multiline
          // An empty field is one line high; with text, it grows up to MAX_INPUT_HEIGHT.
          numberOfLines={draft === '' || isSending ? 1 : undefined}
          maxFontSizeMultiplier={1.4}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            inputFrameStyles.frame,
            styles.input,
            isFocused && inputFrameStyles.focused,
            isTooLong && inputFrameStyles.invalid,
          ]}
        />
        <IconButton
          testID="chat-send"
          variant="primary"
          icon={ArrowUp}
          label={t('composer.send')}
          isDisabled={isSending || length === 0 || isTooLong}
          onPress={onSend}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    maxHeight: MAX_INPUT_HEIGHT,
    paddingHorizontal: spacing.lg,
    paddingVertical: 13,
    borderRadius: radii.card,
  },
});
