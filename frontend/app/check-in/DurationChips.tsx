import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../src/components/Chip';
import { ChipRow } from '../../src/components/ChipRow';

const DURATIONS_MINUTES = [15, 30, 60, 120, 240, 480];

export const DEFAULT_DURATION_MINUTES = 30;
export const MINUTE_MS = 60_000;

interface DurationChipsProps {
  selectedMinutes: number;
  onSelect: (minutes: number) => void;
}

export function DurationChips({ selectedMinutes, onSelect }: DurationChipsProps): ReactElement {
  const { t } = useTranslation('checkIn');
  return (
    <ChipRow isWrapping>
      {DURATIONS_MINUTES.map((minutes) => (
        <Chip
          key={minutes}
          testID={`duration-${minutes}`}
          label={
            minutes < 60
              ? t('duration.minutes', { value: minutes })
              : t('duration.hours', { count: minutes / 60 })
          }
          isSelected={minutes === selectedMinutes}
          onPress={() => onSelect(minutes)}
        />
      ))}
    </ChipRow>
  );
}
