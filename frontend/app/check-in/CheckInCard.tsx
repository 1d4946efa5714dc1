import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenAlert } from '../../src/alerts/use-open-alert';
import { ListCard } from '../../src/components/ListCard';
import { ListRow } from '../../src/components/ListRow';
import { useFormatters } from '../../src/formatting/use-formatters';
import { useAppSelector } from '../../src/store/hooks';
import { useAppNavigation } from '../navigation/hooks';

/** Home's entries to the check-in timer and to practice mode. */
export function CheckInCard(): ReactElement {
  const { t } = useTranslation('checkIn');
  const { t: tAlerts } = useTranslation('alerts');
  const { formatTime } = useFormatters();
  const navigation = useAppNavigation();
  const timer = useAppSelector((state) => state.checkIn.timer);
  const hasOpenAlert = useOpenAlert() !== null;
  return (
    <ListCard>
      <ListRow
        testID="open-check-in"
        icon={Timer}
        tone={timer ? 'warning' : 'primary'}
        title={t('title')}
        subtitle={timer ? t('runningDetail', { time: formatTime(timer.deadlineAtMs) }) : t('entryDetail')}
        onPress={() => navigation.navigate('CheckIn')}
      />
      {!hasOpenAlert && (
        <ListRow
          testID="open-practice"
          icon={GraduationCap}
          title={tAlerts('practice.entry')}
          subtitle={tAlerts('practice.entryDetail')}
          onPress={() => navigation.navigate('PracticeIntro')}
        />
      )}
    </ListCard>
  );
}
