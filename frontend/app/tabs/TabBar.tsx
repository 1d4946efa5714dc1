import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { Text } from '../../src/components/Text';
import { colors, radii, sizes, spacing } from '../../src/theme';
import { TABS } from './tabs';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const selectedName = state.routes[state.index]?.name;
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: Math.max(insets.bottom, 6) }]}>
      {TABS.map(({ name, icon: Icon, testID }) => {
        const isSelected = name === selectedName;
        const color = isSelected ? 'primary' : 'textMuted';
        return (
          <Pressable
            key={name}
            testID={testID}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            {({ pressed }) => (
              <>
                <View style={[styles.indicator, (isSelected || pressed) && styles.selectedIndicator]}>
                  <Icon size={sizes.icon} color={colors[color]} />
                </View>
                <Text
                  variant="captionStrong"
                  color={color}
                  align="center"
                  maxFontSizeMultiplier={1.2}
                  style={styles.label}
                >
                  {t(`tabs.${name}`)}
                </Text>
              </>
            )}
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: spacing.sm },
  indicator: {
    width: 56,
    height: 30,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selectedIndicator: { backgroundColor: colors.tint },
  label: { fontSize: 12, lineHeight: 15 },
});
