import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '../theme';
import { IconBadge } from './IconBadge';
import { Text } from './Text';
import { useScreenSize } from './use-screen-size';

interface HeroProps {
  icon?: LucideIcon;
  tone?: Tone;
  title: string;
  message?: string;
}

/** The centred introduction of a screen. A short screen omits the icon. */
export function Hero({ icon, tone, title, message }: HeroProps): ReactElement {
  const { isShort } = useScreenSize();
  return (
    <View style={styles.hero}>
      {icon && !isShort && (
        <View style={styles.icon}>
          <IconBadge icon={icon} tone={tone} size={64} />
        </View>
      )}
      <Text role="heading" variant="title" align="center" style={styles.text}>
        {title}
      </Text>
      {message ? (
        <Text color="textMuted" align="center" style={styles.text}>
          {message}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { gap: 6, marginBottom: spacing.xs },
  icon: { alignItems: 'center', marginBottom: spacing.sm },
  text: { alignSelf: 'stretch' },
});
