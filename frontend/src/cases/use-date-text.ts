import { useTranslation } from 'react-i18next';

import { useFormatters } from '../formatting/use-formatters';
import { useAdapters } from '../runtime/hooks';
import { countDaysUntil } from './calendar';
import type { CaseDate } from './records';
import { getReminderTimeMs } from './reminder-plan';

interface DateText {
  /** For a date that is today or later. */
  formatCountdown: (date: string) => string;
  /** Returns null unless a reminder of this date is still to come. */
  formatReminder: (date: Pick<CaseDate, 'date' | 'remindDaysBefore'>) => string | null;
}

export function useDateText(): DateText {
  const { t } = useTranslation('cases');
  const { formatDateTime } = useFormatters();
  const nowMs = useAdapters().platform.clock.getWallTimeMs();
  return {
    formatCountdown(date) {
      const dayCount = countDaysUntil(Date.parse(date), nowMs);
      if (dayCount === 0) return t('date.today');
      return dayCount === 1 ? t('date.tomorrow') : t('date.inDays', { dayCount });
    },
    formatReminder({ date, remindDaysBefore }) {
      if (remindDaysBefore === null) return null;
      const fireAtMs = getReminderTimeMs(date, remindDaysBefore);
      return fireAtMs > nowMs ? t('reminder.at', { time: formatDateTime(fireAtMs) }) : null;
    },
  };
}
