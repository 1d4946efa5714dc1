import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../src/components/Card';
import { SectionHeading } from '../../src/components/SectionHeading';
import { Text } from '../../src/components/Text';
import { parseAlertTimeline } from '../../src/evidence/alert-timeline';
import { useFormatters } from '../../src/formatting/use-formatters';
import { colors, radii, spacing } from '../../src/theme';
import type { EvidenceItem } from '../../src/vault/evidence/types';

function EventList({ events }: { events: { label: string; at: string }[] }): ReactElement {
  const { formatDateTime } = useFormatters();
  return (
    <View>
      {events.map(({ label, at }, index) => (
        <View key={index} accessible style={styles.event}>
          <View style={styles.rail}>
            <View style={styles.dot} />
            {index < events.length - 1 && <View style={styles.line} />}
          </View>
          <View style={[styles.text, index < events.length - 1 && styles.spaced]}>
            <Text variant="captionStrong">{label}</Text>
            <Text variant="caption" color="textMuted">
              {formatDateTime(at)}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

export function EvidenceHistory({ item }: { item: EvidenceItem }): ReactElement {
  const { t } = useTranslation('evidence');
  const timeline = item.alertTimeline && parseAlertTimeline(item.alertTimeline);
  return (
    <>
      {item.source === 'panic' && (
        <>
          <SectionHeading>{t('panic.timeline')}</SectionHeading>
          <Card testID="alert-timeline">
            {timeline && (
              <EventList events={timeline.map(({ kind, at }) => ({ label: t(`timeline.${kind}`), at }))} />
            )}
            <Text variant="caption" color="textMuted">
              {t(item.alertTimeline ? 'panic.signed' : 'panic.pending')}
            </Text>
          </Card>
        </>
      )}
      <SectionHeading>{t('detail.history')}</SectionHeading>
      <Card testID="evidence-history">
        <EventList events={item.history.map(({ type, at }) => ({ label: t(`history.${type}`), at }))} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  event: { flexDirection: 'row', gap: spacing.md },
  rail: { alignItems: 'center', paddingTop: 5, gap: 5 },
  dot: { width: 10, height: 10, borderRadius: radii.pill, backgroundColor: colors.accent },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  text: { flex: 1 },
  spaced: { paddingBottom: spacing.md },
});
