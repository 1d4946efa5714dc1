import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import type { ReactElement } from 'react';

import type { DateTimePickerProps } from '../../../frontend/src/adapters/platform';

export function DateTimePicker({
  mode,
  value,
  timeZone,
  minimumDate,
  maximumDate,
  onChange,
}: DateTimePickerProps): ReactElement {
  const formatDay = (date?: Date): string | undefined =>
    date && format(new TZDate(date, timeZone), 'yyyy-MM-dd');
  const day = formatDay(value);
  const time = format(new TZDate(value, timeZone), 'HH:mm');

  const reportValue = (inputValue: string): void => {
    const text = mode === 'date' ? `${inputValue} ${time}` : `${day} ${inputValue}`;
    const timeMs = parse(text, 'yyyy-MM-dd HH:mm', new TZDate(value, timeZone)).getTime();
    if (!Number.isNaN(timeMs)) onChange(new Date(timeMs));
  };

  return (
    <input
      data-testid="date-time-picker"
      aria-label={mode}
      type={mode}
      defaultValue={mode === 'date' ? day : time}
      min={mode === 'date' ? formatDay(minimumDate) : undefined}
      max={mode === 'date' ? formatDay(maximumDate) : undefined}
      onChange={(event) => reportValue(event.target.value)}
      style={{ padding: 14, borderRadius: 12, border: '1px solid #84968A', font: '16px system-ui' }}
    />
  );
}
