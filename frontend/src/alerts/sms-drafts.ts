import type { TFunction } from 'i18next';

import { getAccountLanguage } from '../account/slice';
import type { LocationFix, SmsDraft } from '../adapters/alerts';
import type { Runtime } from '../runtime/runtime';
import { COORDINATE_DECIMAL_COUNT } from './engine/protocol';
import { selectAlertContacts } from './selectors';
import { createSmsCode } from './sms-code';
import { getAlertTimeMs, hasEarlierLocationSecrecy, type LocalAlert } from './state';

const MINUTE_MS = 60_000;
const MINUTES_PER_HOUR = 60;

export interface FallbackDraft extends SmsDraft {
  audience: 'everyone' | 'controlRoom' | 'contacts' | 'newContacts';
}

/** The decoy can change the language on screen, but contacts get the account's. */
function getTranslator({ i18n, store }: Runtime): TFunction<'alerts'> {
  return i18n.getFixedT(getAccountLanguage(store.getState().account), 'alerts');
}

/** Groups the recipients as the server does: only the first account's contacts may get coordinates. */
function groupPhones({ store }: Runtime, alert: LocalAlert): { confirmed: string[]; unconfirmed: string[] } {
  const earlierContacts = (alert.earlierAccounts ?? []).map(({ contacts }) => contacts ?? []);
  const [confirmed = [], ...newerPhones] = [...earlierContacts, selectAlertContacts(store.getState())].map(
    (contacts) => contacts.map(({ phone }) => phone),
  );
  if (alert.isDuress || alert.isCovert) return { confirmed, unconfirmed: [] };
  return {
    confirmed,
    unconfirmed: [...new Set(newerPhones.flat())].filter((phone) => !confirmed.includes(phone)),
  };
}

/** `toFixed` writes a decimal point in every locale. */
function createMapUrl({ lat, lng }: LocationFix): string {
  const coordinates = [lat, lng].map((degrees) => degrees.toFixed(COORDINATE_DECIMAL_COUNT));
  return `https://maps.google.com/?q=${coordinates.join(',')}`;
}

function describeLocation(runtime: Runtime, alert: LocalAlert): string {
  const t = getTranslator(runtime);
  const fix = alert.latestFix;
  if (!fix) return t('sms.noLocation');
  const ageMs = getAlertTimeMs(alert, runtime.adapters.platform.clock.getWallTimeMs()) - fix.timestampMs;
  const minutes = Math.max(0, Math.round(ageMs / MINUTE_MS));
  const text =
    minutes < MINUTES_PER_HOUR
      ? t('sms.locationMinutes', { minutes })
      : t('sms.locationHours', { hours: Math.round(minutes / MINUTES_PER_HOUR) });
  return `${text} ${createMapUrl(fix)}`;
}

/**
 * Returns the messages that raise `alert` without data, the most important first. The control
 * room's code holds coordinates, so with a secret location the contacts get a separate message.
 */
export function createFallbackDrafts(runtime: Runtime, alert: LocalAlert): FallbackDraft[] {
  const { alerts, contacts } = runtime.store.getState();
  const isLocationSecret = alerts.isLocationSecret || hasEarlierLocationSecrecy(alert);
  const inboundSms = alerts.configuration?.inboundSms;
  const { confirmed, unconfirmed } = groupPhones(runtime, alert);
  const helpText = getTranslator(runtime)('sms.help');
  const contactBody = isLocationSecret ? helpText : `${helpText} ${describeLocation(runtime, alert)}`;
  const confirmedDrafts: FallbackDraft[] =
    confirmed.length > 0 ? [{ audience: 'contacts', recipients: confirmed, body: contactBody }] : [];
  const unconfirmedDrafts: FallbackDraft[] =
    unconfirmed.length > 0 ? [{ audience: 'newContacts', recipients: unconfirmed, body: helpText }] : [];
  if (!inboundSms) return [...confirmedDrafts, ...unconfirmedDrafts];

  const code = createSmsCode(runtime.adapters.vault.crypto, inboundSms, {
    alertId: alert.id,
    fix: alert.latestFix,
    isDuress: alert.isDuress,
    isLocationSecret,
    // The server's saved list lacks the earlier accounts, so it must wait for `alert.start`.
    hasUnsyncedContacts: contacts.revision !== contacts.syncedRevision || alert.earlierAccounts !== undefined,
  });
  if (isLocationSecret || confirmed.length === 0) {
    const codeDraft: FallbackDraft = { audience: 'controlRoom', recipients: [inboundSms.phone], body: code };
    return [codeDraft, ...confirmedDrafts, ...unconfirmedDrafts];
  }
  const recipients = [inboundSms.phone, ...confirmed];
  return [{ audience: 'everyone', recipients, body: `${contactBody} ${code}` }, ...unconfirmedDrafts];
}

/** Addresses the contacts of the first fallback draft. Returns null if there are none. */
export function createFalseAlarmDraft(runtime: Runtime, alert: LocalAlert): SmsDraft | null {
  const { confirmed, unconfirmed } = groupPhones(runtime, alert);
  const recipients = confirmed.length > 0 ? confirmed : unconfirmed;
  return recipients.length > 0 ? { recipients, body: getTranslator(runtime)('sms.falseAlarm') } : null;
}
