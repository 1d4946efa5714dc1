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
  const { foreground, background } = tones[tone];
  return (
    <View aria-hidden style={[styles.badge, { width: size, height: size, backgroundColor: background }]}>
      <Icon size={Math.round(size * 0.47)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: radii.pill, alignItems: 'center', justifyContent: 'center' },
});
