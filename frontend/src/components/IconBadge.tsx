import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, tones, type Tone } from '../theme';

interface IconBadgeProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

export function IconBadge({ icon: Icon, tone = 'primary', size = 44 }: IconBadgeProps): ReactElement {
  const { foreground, background, border } = tones[tone];
  return (
    <View
      aria-hidden
      style={[styles.badge, { width: size, height: size, backgroundColor: background, borderColor: border }]}
    >
      <Icon size={Math.round(size * 0.47)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  // Without the border, the warning and danger backgrounds vanish on the screen's background.
  badge: { borderRadius: radii.pill, borderWidth: 1, alignItems: 'center', justifyContent: 'center' },
});
