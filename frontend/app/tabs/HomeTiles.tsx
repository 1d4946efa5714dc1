import Flag from 'lucide-react-native/icons/flag';
import Lock from 'lucide-react-native/icons/lock';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Scale from 'lucide-react-native/icons/scale';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../src/components/Card';
import { IconBadge } from '../../src/components/IconBadge';
import { Text } from '../../src/components/Text';
import { useScreenSize } from '../../src/components/use-screen-size';
import { spacing } from '../../src/theme';
import { useAppNavigation } from '../navigation/hooks';

const TILES = [
  { routeName: 'Vault', icon: Lock, testID: 'tile-vault' },
  { routeName: 'FindHelp', icon: MapPin, testID: 'tile-find-help' },
  { routeName: 'Chat', icon: MessageCircle, testID: 'tile-chat' },
  { routeName: 'Reports', icon: Flag, testID: 'tile-reports' },
  { routeName: 'Cases', icon: Scale, testID: 'tile-cases' },
  { routeName: 'Settings', icon: Settings, testID: 'tile-settings' },
] as const;

export function HomeTiles(): ReactElement {
  const { t } = useTranslation('home');
  const navigation = useAppNavigation();
  const { isNarrow, hasLargeText } = useScreenSize();
  return (
    <View style={styles.grid}>
      {TILES.map(({ routeName, icon, testID }) => (
        <Card
          key={routeName}
          testID={testID}
          onPress={() => navigation.navigate(routeName)}
          style={hasLargeText ? styles.wideTile : [styles.tile, isNarrow && styles.halfWidthTile]}
        >
          <IconBadge icon={icon} />
          <Text variant="captionStrong" align={hasLargeText ? 'left' : 'center'} style={styles.label}>
            {t(`tiles.${routeName}`)}
          </Text>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 2,
    paddingVertical: 14,
  },
  // At 320 dp, a third of the width is too little for the longest isiZulu label.
  halfWidthTile: { flexBasis: '45%' },
  wideTile: { width: '100%', flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md },
  label: { flexShrink: 1 },
});
