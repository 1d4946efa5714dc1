import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { findNextDate, type CaseFile } from '../../src/cases/case-file';
import { useDateText } from '../../src/cases/use-date-text';
import { Card } from '../../src/components/Card';
import { Text } from '../../src/components/Text';
import { useScreenSize } from '../../src/components/use-screen-size';
import { useFormatters } from '../../src/formatting/use-formatters';
import { useAdapters } from '../../src/runtime/hooks';
import { colors, radii, sizes, spacing } from '../../src/theme';
import { StatusPill } from './StatusPill';

export function CaseCard({ file, onPress }: { file: CaseFile; onPress: () => void }): ReactElement {
  const { formatDateTime } = useFormatters();
  const { formatCountdown } = useDateText();
  const { hasLargeText } = useScreenSize();
  const nextDate = findNextDate(file, useAdapters().platform.clock.getWallTimeMs());
  const { title, reference, venue, status } = file.details;
  const subtitle = [reference, venue].filter(Boolean).join(' · ');

  return (
    <Card testID="case-card" onPress={onPress}>
      <View style={styles.summary}>
        <View style={styles.heading}>
          <Text variant="heading" style={styles.title}>
            {title}
          </Text>
          <StatusPill status={status} />
        </View>
        {subtitle ? (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {nextDate && (
        <View style={styles.nextDate}>
          {!hasLargeText && <CalendarClock size={sizes.icon} color={colors.primary} />}
          <View style={styles.nextDateText}>
            <Text variant="captionStrong" color="primary">
              {nextDate.label}
            </Text>
            <Text variant="caption">{`${formatCountdown(nextDate.date)} · ${formatDateTime(nextDate.date)}`}</Text>
          </View>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs },
  heading: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: spacing.xs },
  title: { flexShrink: 1 },
  nextDate: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.button,
    backgroundColor: colors.tint,
  },
  nextDateText: { flex: 1 },
});
