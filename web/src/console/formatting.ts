const TIME_ZONE = 'Africa/Johannesburg';

const timeFormat = new Intl.DateTimeFormat('en-GB', { timeStyle: 'medium', timeZone: TIME_ZONE });
const dateFormat = new Intl.DateTimeFormat('en-GB', { dateStyle: 'medium', timeZone: TIME_ZONE });

/** "21:42:03", in South African time. */
export function formatTime(isoTimestamp: string): string {
  return timeFormat.format(new Date(isoTimestamp));
}

/** "21:42", in South African time. */
export function formatShortTime(isoTimestamp: string): string {
  return formatTime(isoTimestamp).slice(0, 5);
}

/** "10 Jan 2027", in South African time. */
export function formatDate(isoTimestamp: string): string {
  return dateFormat.format(new Date(isoTimestamp));
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** "3:07", or "1:03:07" from one hour. */
export function formatDuration(durationMs: number): string {
  const totalSeconds = Math.max(0, Math.floor(durationMs / 1000));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padTwoDigits(totalSeconds % 60);
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

/** "+27825550147" as "082 555 0147". Any other number is returned unchanged. */
export function formatPhoneNumber(phone: string): string {
  return phone.replace(/^\+27(\d{2})(\d{3})(\d{4})$/, '0$1 $2 $3');
}

/** "45 s", "12 min", "3 h" or "2 days". */
export function formatAge(ageMs: number): string {
  const seconds = Math.max(0, Math.floor(ageMs / 1000));
  const minutes = Math.floor(seconds / 60);
  const hours = Math.floor(minutes / 60);
  if (seconds < 120) {
    return `${seconds} s`;
  }
  if (minutes < 120) {
    return `${minutes} min`;
  }
  return hours < 48 ? `${hours} h` : `${Math.floor(hours / 24)} days`;
}
