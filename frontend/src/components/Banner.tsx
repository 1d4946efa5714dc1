import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { radii, sizes, spacing, tones, type Tone } from '../theme';
import { Text } from './Text';
import { useScreenSize } from './use-screen-size';

const DEFAULT_ICONS: Record<Tone, LucideIcon> = {
  primary: Info,
  neutral: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

export interface Action {
  testID: string;
  label: string;
  onPress: () => void;
}

interface BannerProps {
  tone?: Tone;
  title?: string;
  message: string;
  icon?: LucideIcon;
  action?: Action;
  testID?: string;
}

export function Banner({
  tone = 'primary',
  title,
  message,
  icon,
  action,
  testID,
}: BannerProps): ReactElement {
  const { foreground, background, border } = tones[tone];
  const { hasLargeText } = useScreenSize();
  const Icon = icon ?? DEFAULT_ICONS[tone];
  return (
    <View
      testID={testID}
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: background, borderColor: border }]}
    >
      {!hasLargeText && <Icon size={20} color={foreground} />}
      <View style={styles.content}>
        {title ? (
          <Text variant="captionStrong" style={{ color: foreground }}>
            {title}
          </Text>
        ) : null}
        <Text variant="caption">{message}</Text>
        {action && (
          <Pressable
            testID={action.testID}
            role="button"
            onPress={() => action.onPress()}
            style={({ pressed }) => [
              styles.action,
              !hasLargeText && styles.insetAction,
              pressed && styles.pressed,
            ]}
          >
            <Text variant="captionStrong" style={[styles.actionLabel, { color: foreground }]}>
              {action.label}
            </Text>
          </Pressable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radii.button,
    borderWidth: 1,
  },
  content: { flex: 1, gap: 2 },
  action: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  // A small label leaves most of its touch target empty.
  insetAction: { marginTop: -spacing.sm, marginBottom: -spacing.md },
  actionLabel: { textDecorationLine: 'underline' },
  pressed: { opacity: 0.6 },
});
