import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../src/components/Card';
import { Text } from '../../src/components/Text';
import { colors, radii, spacing } from '../../src/theme';
import { splitRecoveryCode } from '../../src/vault/keys/recovery-code';

/** The code is not selectable, because the clipboard and keyboard history outlive the lock. */
export function RecoveryCodeCard({ code }: { code: string }): ReactElement {
  return (
    <Card>
      <View
        testID="recovery-code"
        accessible
        role="img"
        aria-label={code.split('').join(' ')}
        style={styles.groups}
      >
        {splitRecoveryCode(code).map((group, index) => (
          <View key={index} style={styles.group}>
            <Text variant="title" color="primary" align="center" style={styles.characters}>
              {group}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  groups: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
  group: { minWidth: 96, padding: spacing.sm, borderRadius: radii.input, backgroundColor: colors.tint },
  characters: { fontSize: 21, letterSpacing: 2 },
});
