import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '../theme';
import { QuickExitButton } from './QuickExitButton';

interface OverlayProps {
  testID: string;
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** The modal behind sheets and dialogs. It has no transition, so a quick exit removes it at once. */
export function Overlay({ testID, label, onClose, children }: OverlayProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <View style={[styles.quickExit, { marginTop: insets.top }]}>
          <QuickExitButton testID={`${testID}-quick-exit`} />
        </View>
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  quickExit: { alignSelf: 'flex-end', paddingHorizontal: spacing.xl, paddingVertical: spacing.sm },
});
