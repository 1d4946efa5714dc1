import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Platform, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

import { colors, spacing } from '../theme';
import { QuickExitButton } from './QuickExitButton';

const IsInsideOverlayContext = createContext(false);

interface OverlayProps {
  testID: string;
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** The modal behind sheets and dialogs. It has no transition, so a quick exit removes it at once. */
export function Overlay({ testID, label, onClose, children }: OverlayProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isNested = useContext(IsInsideOverlayContext);
  const content = (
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
      <IsInsideOverlayContext value>{children}</IsInsideOverlayContext>
    </KeyboardAvoidingView>
  );
  // When two nested modals unmount together, iOS can leave the outer one on screen, where it would
  // cover the calculator. A window overlay has no view controller to dismiss.
  if (isNested && Platform.OS === 'ios') {
    return <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{content}</FullWindowOverlay>;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      {content}
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  quickExit: { alignSelf: 'flex-end', paddingHorizontal: spacing.xl, paddingVertical: spacing.sm },
});
