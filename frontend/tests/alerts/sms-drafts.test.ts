import { createHmac } from 'node:crypto';

import { languageChanged, languageOverridden } from '../../src/account/slice';
import { alertActions } from '../../src/alerts/slice';
import { createFallbackDrafts } from '../../src/alerts/sms-drafts';
import { createLocalAlert } from '../../src/alerts/state';
import { contactRemoved } from '../../src/contacts/slice';
import { LANGUAGES } from '../../src/i18n/languages';
import { FakeHttpApi } from '../fakes/http-api';
import { createTestRuntime } from '../support/runtime';
import { addContacts, LERATO, setUpAlertTests, SIPHO } from './support';

setUpAlertTests();

const ALERT_ID = '0f1e2d3c-4b5a-4978-8695-a4b3c2d1e0ff';
const KEY = Buffer.alloc(32, 7);
const INBOUND_SMS = { phone: '+27825550100', keyId: 'AQIDBA==', key: KEY.toString('base64') };
const MAP_URL = 'https://maps.google.com/?q=-26.20410,28.04730';

function createAlert(fixAgeMs: number | null = 0) {
  const alert = createLocalAlert({
    id: ALERT_ID,
    startedAtMs: Date.now(),
    sessionToken: 'token',
    contacts: [],
    activatedAtMonotonicMs: 0,
    isDuress: false,
  });
  if (fixAgeMs === null) return alert;
  return {
    ...alert,
    latestFix: { lat: -26.2041, lng: 28.0473, accuracyM: 12, timestampMs: Date.now() - fixAgeMs },
  };
}

async function createRuntime({ hasInboundNumber = false, isLocationSecret = false } = {}) {
  const { runtime } = await createTestRuntime({ prepare: addContacts });
  const inboundSms = hasInboundNumber ? INBOUND_SMS : null;
  runtime.store.dispatch(
    alertActions.configurationReceived({ controlRoomPhone: '+27115550100', inboundSms }),
  );
  runtime.store.dispatch(alertActions.locationSecrecyChanged(isLocationSecret));
  return runtime;
}

function decodeCode(body = '') {
  return Buffer.from(body.split('NAWE:')[1]!, 'base64');
}

it.each([
  [180_000, `My location 3 min ago: ${MAP_URL}`],
  [7_200_000, `My location 2 h ago: ${MAP_URL}`],
  [null, 'My phone has no location.'],
])('describes a fix with fixAgeMs=%s', async (fixAgeMs, expectedText) => {
  expect(createFallbackDrafts(await createRuntime(), createAlert(fixAgeMs))).toEqual([
    {
      audience: 'contacts',
      recipients: [LERATO.phone, SIPHO.phone],
      body: `I need help now. Do not phone me. Call 112. ${expectedText}`,
    },
  ]);
});

it.each(LANGUAGES)('fits two GSM segments, with decimal points in the link, in %s', async (language) => {
  const runtime = await createRuntime({ hasInboundNumber: true });
  runtime.store.dispatch(languageChanged(language));
  const [draft] = createFallbackDrafts(runtime, createAlert(7_200_000));
  expect(draft?.body).toContain(` ${MAP_URL} `);
  expect(draft?.body).toMatch(/^[A-Za-z0-9 .,:'/?=+-]{1,306}$/);
});

it("uses the account's language while the decoy displays another", async () => {
  const runtime = await createRuntime();
  runtime.store.dispatch(languageOverridden('af'));
  expect(createFallbackDrafts(runtime, createAlert())[0]?.body).toMatch(/^I need help now/);
});

it('adds the control room and a signed code where there is an inbound number', async () => {
  const [draft] = createFallbackDrafts(await createRuntime({ hasInboundNumber: true }), createAlert());
  const code = decodeCode(draft?.body);
  const payload = code.subarray(0, -10);
  expect(draft?.recipients).toEqual([INBOUND_SMS.phone, LERATO.phone, SIPHO.phone]);
  expect(payload.subarray(0, 21).toString('hex')).toBe(`1001020304${ALERT_ID.replaceAll('-', '')}`);
  expect([
    payload.readInt32BE(21),
    payload.readInt32BE(25),
    payload.readUInt16BE(29),
    payload.readUInt32BE(31),
  ]).toEqual([-2_620_410, 2_804_730, 12, Date.now() / 1_000]);
  expect(code.subarray(-10)).toEqual(createHmac('sha256', KEY).update(payload).digest().subarray(0, 10));
});

it('flags the code while the contact list has unsynced changes', async () => {
  const runtime = await createRuntime({ hasInboundNumber: true });
  runtime.store.dispatch(contactRemoved(SIPHO.id));
  expect(decodeCode(createFallbackDrafts(runtime, createAlert())[0]?.body)[0]).toBe(0x14);
});

describe('with a secret location', () => {
  const CONTACT_DRAFT = {
    audience: 'contacts',
    recipients: [LERATO.phone, SIPHO.phone],
    body: 'I need help now. Do not phone me. Call 112.',
  };

  it('gives contacts no coordinates', async () => {
    expect(createFallbackDrafts(await createRuntime({ isLocationSecret: true }), createAlert())).toEqual([
      CONTACT_DRAFT,
    ]);
  });

  it('sends the code, which holds coordinates, to the control room alone', async () => {
    const runtime = await createRuntime({ hasInboundNumber: true, isLocationSecret: true });
    const [controlRoomDraft, ...otherDrafts] = createFallbackDrafts(runtime, createAlert());
    expect(controlRoomDraft?.recipients).toEqual([INBOUND_SMS.phone]);
    expect(decodeCode(controlRoomDraft?.body)[0]).toBe(0x12);
    expect(otherDrafts).toEqual([CONTACT_DRAFT]);
  });
});

it('adopts the secret location of a restored account', async () => {
  const api = new FakeHttpApi()
    .on('GET /alerts/configuration', () => ({ body: { controlRoomPhone: '+27115550100', inboundSms: null } }))
    .on('GET /alerts/preferences', () => ({ body: { isLocationSecret: true } }));
  const { runtime } = await createTestRuntime({ api, prepare: addContacts });
  await jest.advanceTimersByTimeAsync(0);
  expect(createFallbackDrafts(runtime, createAlert())[0]?.body).not.toContain('maps');
});

it('marks the code of a hidden alert as duress', async () => {
  const runtime = await createRuntime({ hasInboundNumber: true });
  const [draft] = createFallbackDrafts(runtime, { ...createAlert(), isDuress: true });
  expect(decodeCode(draft?.body)[0]).toBe(0x11);
});
