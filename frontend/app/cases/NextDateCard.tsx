import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import type { CaseDate } from '../../src/cases/records';
import { useDateText } from '../../src/cases/use-date-text';
import { Text } from '../../src/components/Text';
import { useFormatters } from '../../src/formatting/use-formatters';
import { usePermission } from '../../src/permissions/use-permission';
import { colors, radii, shadows, sizes, spacing } from '../../src/theme';

export function NextDateCard({ date, onPress }: { date: CaseDate; onPress: () => void }): ReactElement {
  const { t } = useTranslation('cases');
  const { formatDateTime } = useFormatters();
  const { formatCountdown, formatReminder } = useDateText();
  const reminderText = usePermission('notifications').status === 'granted' ? formatReminder(date) : null;

  return (
    <Pressable
      testID="next-date"
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [styles.card, pressed && styles.pressed]}
    >
      <Text
        variant="captionStrong"
        color="tint"
      >{`${t('detail.nextDate')} · ${formatCountdown(date.date)}`}</Text>
      <Text variant="title" color="textInverse">
        {formatDateTime(date.date)}
      </Text>
      <Text color="textInverse">{date.label}</Text>
      {reminderText !== null && (
        <View style={styles.reminder}>
          <Bell size={sizes.smallIcon} color={colors.tint} />
          <Text variant="caption" color="tint" style={styles.reminderText}>
            {reminderText}
          </Text>
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 2,
    padding: spacing.xl,
    borderRadius: radii.card,
    backgroundColor: colors.primary,
    ...shadows.card,
  },
  pressed: { backgroundColor: colors.primaryPressed },
  reminder: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.accent,
  },
  reminderText: { flex: 1 },
});
