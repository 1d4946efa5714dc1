import type { LucideIcon } from 'lucide-react-native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TimelineEntry } from '../../src/cases/timeline';
import { Card } from '../../src/components/Card';
import { IconBadge } from '../../src/components/IconBadge';
import { Text } from '../../src/components/Text';
import { useScreenSize } from '../../src/components/use-screen-size';
import { EVIDENCE_ICONS } from '../../src/evidence/components/evidence-icons';
import { getEvidenceTitle } from '../../src/evidence/presentation';
import { useFormatters } from '../../src/formatting/use-formatters';
import { useAdapters } from '../../src/runtime/hooks';
import { colors, radii, spacing } from '../../src/theme';

const SUMMARY_LINE_COUNT = 3;

interface TimelineRowProps {
  entry: TimelineEntry;
  isLast: boolean;
  onPress: () => void;
}

function useEntryContent(
  entry: TimelineEntry,
  isUpcoming: boolean,
): { icon: LucideIcon; title: string; detail: string } {
  const { t } = useTranslation('cases');
  const { t: tEvidence } = useTranslation('evidence');
  switch (entry.kind) {
    case 'date':
      return {
        icon: isUpcoming ? CalendarClock : CalendarCheck,
        title: entry.date.label,
        detail: t(isUpcoming ? 'date.upcoming' : 'date.title'),
      };
    case 'interaction':
      return { icon: MessagesSquare, title: entry.interaction.withRole, detail: entry.interaction.summary };
    case 'evidence':
      return {
        icon: EVIDENCE_ICONS[entry.item.type],
        title: getEvidenceTitle(entry.item, tEvidence),
        detail: `${t('detail.evidence')} · ${tEvidence(`types.${entry.item.type}`)}`,
      };
  }
}

export function TimelineRow({ entry, isLast, onPress }: TimelineRowProps): ReactElement {
  const { formatDateTime } = useFormatters();
  const { isNarrow, hasLargeText } = useScreenSize();
  const isUpcoming = entry.timeMs > useAdapters().platform.clock.getWallTimeMs();
  const { icon, title, detail } = useEntryContent(entry, isUpcoming);

  return (
    <View style={styles.row}>
      {!(isNarrow && hasLargeText) && (
        <View style={styles.rail}>
          <IconBadge icon={icon} tone={isUpcoming ? 'warning' : 'primary'} size={40} />
          {!isLast && <View style={styles.line} />}
        </View>
      )}
      <Card testID={`timeline-${entry.kind}`} onPress={onPress} style={styles.card}>
        <Text variant="caption" color="textMuted">
          {formatDateTime(entry.timeMs)}
        </Text>
        <Text variant="bodyStrong">{title}</Text>
        {detail ? (
          <Text variant="caption" color="textMuted" numberOfLines={SUMMARY_LINE_COUNT}>
            {detail}
          </Text>
        ) : null}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  rail: { alignItems: 'center' },
  line: { flex: 1, width: 2, backgroundColor: colors.tintPressed },
  card: {
    flex: 1,
    gap: 1,
    marginBottom: spacing.md,
    paddingVertical: spacing.md,
    borderRadius: radii.button,
  },
});
