import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { colors, radii, shadows, spacing } from '../theme';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface DialogProps {
  testID: string;
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
}

export function Dialog({
  testID,
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isLoading = false,
  onConfirm,
  onCancel,
  children,
}: DialogProps): ReactElement | null {
  const { t } = useTranslation();
  if (!isVisible) return null;
  return (
    <Overlay testID={testID} label={title} onClose={onCancel}>
      <View style={styles.frame}>
        <View testID={testID} style={styles.dialog}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <Text role="heading" variant="heading">
              {title}
            </Text>
            <Text color="textMuted">{message}</Text>
            {children}
            <View style={styles.actions}>
              <Button
                testID={`${testID}-confirm`}
                variant={isDestructive ? 'danger' : 'primary'}
                label={confirmLabel}
                isLoading={isLoading}
                onPress={onConfirm}
              />
              <Button
                testID={`${testID}-cancel`}
                variant="secondary"
                label={cancelLabel ?? t('actions.cancel')}
                isDisabled={isLoading}
                onPress={onCancel}
              />
            </View>
          </ScrollView>
        </View>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    paddingBottom: 56,
    pointerEvents: 'box-none',
  },
  dialog: { flexShrink: 1, borderRadius: radii.card, backgroundColor: colors.surface, ...shadows.raised },
  content: { gap: spacing.sm, padding: spacing.xxl },
  actions: { gap: spacing.sm, marginTop: spacing.md },
});
