import Hash from 'lucide-react-native/icons/hash';
import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Case } from '../../src/cases/records';
import { Text } from '../../src/components/Text';
import { colors, sizes, spacing } from '../../src/theme';
import { StatusPill } from './StatusPill';

export function CaseSummary({ details }: { details: Case }): ReactElement {
  const facts = [
    { name: 'reference', Icon: Hash, text: details.reference },
    { name: 'venue', Icon: Landmark, text: details.venue },
  ].filter(({ text }) => text !== '');
  return (
    <View style={styles.summary}>
      <StatusPill status={details.status} />
      <Text testID="case-heading" role="heading" variant="title">
        {details.title}
      </Text>
      {facts.map(({ name, Icon, text }) => (
        <View key={name} style={styles.fact}>
          <Icon size={sizes.smallIcon} color={colors.textMuted} />
          <Text color="textMuted" style={styles.factText}>
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 6 },
  fact: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  factText: { flex: 1 },
});
