import type { LocationFix, SmsDraft } from '../adapters/alerts';
import type { Runtime } from '../runtime/runtime';
import { COORDINATE_DECIMAL_COUNT } from './engine/protocol';
import { selectAlertContacts } from './selectors';
import { createSmsCode } from './sms-code';
import { getAlertTimeMs, type LocalAlert } from './state';

const MINUTE_MS = 60_000;
const MINUTES_PER_HOUR = 60;

export interface FallbackDraft extends SmsDraft {
  audience: 'everyone' | 'controlRoom' | 'contacts';
}

function getContactPhones({ store }: Runtime): string[] {
  return selectAlertContacts(store.getState()).map((contact) => contact.phone);
}

/** `toFixed` writes a decimal point in every locale. */
function createMapUrl({ lat, lng }: LocationFix): string {
  const coordinates = [lat, lng].map((degrees) => degrees.toFixed(COORDINATE_DECIMAL_COUNT));
  return `https://maps.google.com/?q=${coordinates.join(',')}`;
}

function describeLocation({ i18n, adapters }: Runtime, alert: LocalAlert): string {
  const fix = alert.latestFix;
  if (!fix) return i18n.t('alerts:sms.noLocation');
  const ageMs = getAlertTimeMs(alert, adapters.platform.clock.getWallTimeMs()) - fix.timestampMs;
  const minutes = Math.max(0, Math.round(ageMs / MINUTE_MS));
  const text =
    minutes < MINUTES_PER_HOUR
      ? i18n.t('alerts:sms.locationMinutes', { minutes })
      : i18n.t('alerts:sms.locationHours', { hours: Math.round(minutes / MINUTES_PER_HOUR) });
  return `${text} ${createMapUrl(fix)}`;
}

/**
 * Returns the messages that raise `alert` without data, the most important first. The control
 * room's code holds coordinates, so with a secret location the contacts get a separate message.
 */
export function createFallbackDrafts(runtime: Runtime, alert: LocalAlert): FallbackDraft[] {
  const { alerts, contacts } = runtime.store.getState();
  const { isLocationSecret } = alerts;
  const inboundSms = alerts.configuration?.inboundSms;
  const contactPhones = getContactPhones(runtime);
  const helpText = runtime.i18n.t('alerts:sms.help');
  const contactBody = isLocationSecret ? helpText : `${helpText} ${describeLocation(runtime, alert)}`;
  const contactDrafts: FallbackDraft[] =
    contactPhones.length > 0 ? [{ audience: 'contacts', recipients: contactPhones, body: contactBody }] : [];
  if (!inboundSms) return contactDrafts;

  const code = createSmsCode(runtime.adapters.vault.crypto, inboundSms, {
    alertId: alert.id,
    fix: alert.latestFix,
    isDuress: alert.isDuress,
    isLocationSecret,
    hasUnsyncedContacts: contacts.revision !== contacts.syncedRevision,
  });
  if (isLocationSecret || contactPhones.length === 0) {
    return [{ audience: 'controlRoom', recipients: [inboundSms.phone], body: code }, ...contactDrafts];
  }
  const recipients = [inboundSms.phone, ...contactPhones];
  return [{ audience: 'everyone', recipients, body: `${contactBody} ${code}` }];
}

/** Returns null if there is no contact to tell. */
export function createFalseAlarmDraft(runtime: Runtime): SmsDraft | null {
  const recipients = getContactPhones(runtime);
  return recipients.length > 0 ? { recipients, body: runtime.i18n.t('alerts:sms.falseAlarm') } : null;
}
