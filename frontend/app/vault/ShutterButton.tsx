import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { colors, radii } from '../../src/theme';

interface ShutterButtonProps {
  label: string;
  isRecording: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export function ShutterButton({
  label,
  isRecording,
  isDisabled = false,
  onPress,
}: ShutterButtonProps): ReactElement {
  return (
    <Pressable
      testID={isRecording ? 'capture-stop' : 'capture-start'}
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.ring, (pressed || isDisabled) && styles.dimmed]}
    >
      <View style={isRecording ? styles.stop : styles.start} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: 80,
    height: 80,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 4,
    borderColor: colors.primary,
    backgroundColor: colors.surface,
  },
  dimmed: { opacity: 0.5 },
  start: { width: 62, height: 62, borderRadius: radii.pill, backgroundColor: colors.primary },
  stop: { width: 30, height: 30, borderRadius: 6, backgroundColor: colors.error },
});
