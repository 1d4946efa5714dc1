import { TZDate } from '@date-fns/tz';
import { millisecondsInHour } from 'date-fns/constants';
import type { i18n as I18n } from 'i18next';

export const SAST_TIME_ZONE = 'Africa/Johannesburg';

/** SAST has no daylight saving. TZDate parses an offset even where Intl lacks time zone support. */
const SAST_OFFSET = '+02:00';
export const SAST_OFFSET_MS = 2 * millisecondsInHour;

const MONTH_KEYS = [
  'january',
  'february',
  'march',
  'april',
  'may',
  'june',
  'july',
  'august',
  'september',
  'october',
  'november',
  'december',
] as const;

/** A Date, milliseconds since the Unix epoch, or an ISO 8601 string. */
type DateInput = Date | number | string;

export interface Formatters {
  formatDate: (date: DateInput) => string;
  formatTime: (date: DateInput) => string;
  formatDateTime: (date: DateInput) => string;
  formatSize: (sizeBytes: number) => string;
  formatDistance: (distanceKm: number) => string;
  formatDuration: (durationMs: number) => string;
}

export function toSastDate(date: DateInput): TZDate {
  return new TZDate(new Date(date).getTime(), SAST_OFFSET);
}

/** Returns a Date whose UTC fields are the SAST ones. Lists use it because a TZDate calls Intl repeatedly. */
function shiftToSast(date: DateInput): Date {
  return new Date(new Date(date).getTime() + SAST_OFFSET_MS);
}

/** Returns the SAST date as yyyy-MM-dd. */
export function formatIsoDate(date: DateInput): string {
  return shiftToSast(date).toISOString().slice(0, 10);
}

function formatTime(date: DateInput): string {
  return shiftToSast(date).toISOString().slice(11, 16);
}

function formatDuration(durationMs: number): string {
  const totalSeconds = Math.max(0, Math.floor(durationMs / 1000));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60);
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}

/** Month names come from the locale files, because Hermes may lack isiXhosa and Sesotho. */
export function createFormatters(i18n: I18n): Formatters {
  const formatQuantity = (quantity: number): string =>
    String(quantity < 10 ? Math.round(quantity * 10) / 10 : Math.round(quantity)).replace(
      '.',
      i18n.t('decimalSeparator'),
    );

  const formatDate = (date: DateInput): string => {
    const sastDate = shiftToSast(date);
    const monthKey = MONTH_KEYS[sastDate.getUTCMonth()];
    if (!monthKey) throw new RangeError(`date=${String(date)} is not a valid date`);
    return `${sastDate.getUTCDate()} ${i18n.t(`months.${monthKey}`)} ${sastDate.getUTCFullYear()}`;
  };

  return {
    formatDate,
    formatTime,
    formatDuration,
    formatDateTime: (date) => `${formatDate(date)}, ${formatTime(date)}`,
    formatSize(sizeBytes) {
      if (sizeBytes < 1024) return `${sizeBytes} B`;
      const sizeKb = sizeBytes / 1024;
      return sizeKb < 1000 ? `${formatQuantity(sizeKb)} KB` : `${formatQuantity(sizeKb / 1024)} MB`;
    },
    formatDistance(distanceKm) {
      const distanceM = Math.round(distanceKm * 100) * 10;
      return distanceM < 1000 ? `${distanceM} m` : `${formatQuantity(distanceKm)} km`;
    },
  };
}
