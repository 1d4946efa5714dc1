import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing } from '../theme';
import { Text } from './Text';
import { useScreenSize } from './use-screen-size';

interface ChipProps {
  testID: string;
  label: string;
  onPress: () => void;
  /** Omitted for a chip that performs an action instead of holding a choice. */
  isSelected?: boolean;
  icon?: LucideIcon;
}

export function Chip({ testID, label, onPress, isSelected, icon: Icon }: ChipProps): ReactElement {
  const { hasLargeText } = useScreenSize();
  return (
    <Pressable
      testID={testID}
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.chip, pressed && styles.pressed, isSelected && styles.selected]}
    >
      {Icon && !hasLargeText && (
        <Icon size={sizes.smallIcon} color={isSelected ? colors.textInverse : colors.primary} />
      )}
      <Text
        variant="captionStrong"
        color={isSelected ? 'textInverse' : 'text'}
        align={isSelected === undefined ? 'left' : 'center'}
        style={styles.label}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.button,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  pressed: { backgroundColor: colors.tint },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  label: { flexShrink: 1 },
});
