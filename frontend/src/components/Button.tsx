import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, sizes, spacing, type ColorName } from '../theme';
import { Text } from './Text';
import { useScreenSize } from './use-screen-size';

interface Palette {
  label: ColorName;
  background: ColorName;
  pressed: ColorName;
  border?: ColorName;
}

const PALETTES = {
  primary: { label: 'textInverse', background: 'primary', pressed: 'primaryPressed' },
  secondary: { label: 'primary', background: 'tint', pressed: 'tintPressed' },
  text: { label: 'primary', background: 'transparent', pressed: 'tint' },
  danger: { label: 'textInverse', background: 'error', pressed: 'errorPressed' },
  dangerOutline: { label: 'error', background: 'surface', pressed: 'errorBackground', border: 'error' },
  dangerText: { label: 'error', background: 'transparent', pressed: 'errorBackground' },
} satisfies Record<string, Palette>;

interface ButtonProps {
  testID: string;
  label: string;
  onPress: () => void;
  variant?: keyof typeof PALETTES;
  icon?: LucideIcon;
  isLoading?: boolean;
  isDisabled?: boolean;
  isCompact?: boolean;
  maxFontSizeMultiplier?: number;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  testID,
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  isLoading = false,
  isDisabled = false,
  isCompact = false,
  maxFontSizeMultiplier,
  style,
}: ButtonProps): ReactElement {
  const palette: Palette = PALETTES[variant];
  const { hasLargeText } = useScreenSize();
  const labelColor = colors[palette.label];
  return (
    <Pressable
      testID={testID}
      role="button"
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        (isCompact || palette.background === 'transparent') && styles.compact,
        { backgroundColor: colors[pressed ? palette.pressed : palette.background] },
        palette.border && { borderWidth: 2, borderColor: colors[palette.border] },
        pressed && styles.pressed,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={labelColor} />}
      {!isLoading && !hasLargeText && Icon && <Icon size={20} color={labelColor} style={styles.icon} />}
      <Text
        variant="bodyStrong"
        color={palette.label}
        align="center"
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.label}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    borderRadius: radii.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  pressed: { transform: [{ scale: 0.98 }] },
  disabled: { opacity: 0.45 },
  icon: { flexShrink: 0 },
  label: { flexShrink: 1 },
});
