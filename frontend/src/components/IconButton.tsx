import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { colors, radii, sizes } from '../theme';

const PALETTES = {
  surface: { icon: colors.primary, background: colors.surface, pressed: colors.tint, border: colors.border },
  primary: {
    icon: colors.textInverse,
    background: colors.primary,
    pressed: colors.primaryPressed,
    border: colors.primary,
  },
  plain: {
    icon: colors.primary,
    background: colors.transparent,
    pressed: colors.tint,
    border: colors.transparent,
  },
};

interface IconButtonProps {
  testID: string;
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof PALETTES;
  isDisabled?: boolean;
}

export function IconButton({
  testID,
  icon: Icon,
  label,
  onPress,
  variant = 'surface',
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const palette = PALETTES[variant];
  return (
    <Pressable
      testID={testID}
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor: pressed ? palette.pressed : palette.background, borderColor: palette.border },
        isDisabled && styles.disabled,
      ]}
    >
      <Icon size={sizes.icon} color={palette.icon} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    borderWidth: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.45 },
});
