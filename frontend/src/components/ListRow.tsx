import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View, type AccessibilityProps } from 'react-native';

import { colors, radii, sizes, spacing, type Tone } from '../theme';
import { IconBadge } from './IconBadge';
import { Text } from './Text';
import { useScreenSize } from './use-screen-size';

interface ListRowProps extends Pick<AccessibilityProps, 'role' | 'aria-checked'> {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  tone?: Tone;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  onPress?: () => void;
  testID?: string;
  /** Rendered below the subtitle. */
  children?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  trailing,
  onPress,
  testID,
  children,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const { isNarrow, hasLargeText } = useScreenSize();
  // Large text on a narrow screen needs the whole width, so only the title shares it with `trailing`.
  const isStacked = isNarrow && hasLargeText;
  const titleText = (
    <Text variant="bodyStrong" style={isStacked && styles.stackedTitle}>
      {title}
    </Text>
  );
  const accessory =
    trailing ??
    (onPress && (
      <ChevronRight size={20} color={colors.textMuted} style={isStacked && styles.stackedChevron} />
    ));
  const content = (
    <>
      {icon && !isStacked && <IconBadge icon={icon} tone={tone} size={isNarrow ? 38 : 44} />}
      <View style={styles.text}>
        {isStacked ? (
          <View style={styles.titleRow}>
            {titleText}
            {accessory}
          </View>
        ) : (
          titleText
        )}
        {subtitle ? (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
        {children ? <View style={styles.details}>{children}</View> : null}
      </View>
      {!isStacked && accessory}
    </>
  );
  if (!onPress) {
    return (
      <View testID={testID} style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      testID={testID}
      role="button"
      {...accessibilityProps}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.sm,
    marginHorizontal: -spacing.sm,
    borderRadius: radii.button,
  },
  pressed: { backgroundColor: colors.surfacePressed },
  text: { flex: 1, gap: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stackedTitle: { flex: 1 },
  stackedChevron: { marginHorizontal: -spacing.sm },
  details: { marginTop: 6, gap: 6 },
});
