import * as fc from 'fast-check';

import { LOCKOUT_DURATION_MS } from '../../src/vault/lock/attempt-counter';
import { Lockout } from '../../src/vault/lock/lockout';
import { FakeStorage } from '../fakes/platform';
import { createPhone, DURESS_PIN, PIN, WRONG_PIN, type TestPhone } from './test-phone';

async function enterWrongPins(phone: TestPhone, count: number) {
  for (let index = 0; index < count; index += 1) await phone.vault.unlock(WRONG_PIN);
}

async function createLockedPhone() {
  const phone = await createPhone();
  phone.vault.lock();
  return phone;
}

it('counts wrong PINs across unlock and verify prompts', async () => {
  const phone = await createLockedPhone();
  await enterWrongPins(phone, 3);
  expect(await phone.vault.verifyPin(WRONG_PIN)).toEqual({ outcome: 'wrong', remainingAttemptCount: 1 });
});

it('resets the count after the correct PIN', async () => {
  const phone = await createLockedPhone();
  await enterWrongPins(phone, 4);
  await phone.vault.verifyPin(PIN);
  expect(await phone.unlock(WRONG_PIN)).toEqual({ outcome: 'wrong', remainingAttemptCount: 4 });
});

it('stays locked out after a restart and a clock change', async () => {
  const phone = await createLockedPhone();
  await enterWrongPins(phone, 5);
  phone.platform.clock.setWallTime('2035-01-01');
  await phone.start();
  expect(await phone.unlock()).toMatchObject({ outcome: 'locked-out' });
});

it.each([
  ['the app was closed', 1_000_000 + LOCKOUT_DURATION_MS],
  ['the phone rebooted', LOCKOUT_DURATION_MS],
])('ends a lockout that ran out after %s', async (_name, monotonicTimeMs) => {
  const phone = await createLockedPhone();
  const getTime = jest.spyOn(phone.platform.clock, 'getMonotonicTimeMs').mockReturnValue(1_000_000);
  await enterWrongPins(phone, 5);
  phone.stop();
  getTime.mockReturnValue(monotonicTimeMs);
  await phone.start();
  expect(await phone.unlock()).toEqual({ outcome: 'correct' });
});

it('checks only 5 of 8 concurrent guesses', async () => {
  const phone = await createLockedPhone();
  const derive = jest.spyOn(phone.adapters.crypto, 'derivePbkdf2Key');
  await Promise.all(Array.from({ length: 8 }, () => phone.vault.unlock(WRONG_PIN)));
  expect(derive).toHaveBeenCalledTimes(5);
});

it('does not count an error other than a wrong PIN as an attempt', async () => {
  const phone = await createLockedPhone();
  jest.spyOn(phone.adapters.crypto, 'derivePbkdf2Key').mockRejectedValueOnce(new Error('out of memory'));
  await expect(phone.vault.unlock(PIN)).rejects.toThrow('out of memory');
  expect(await phone.unlock(WRONG_PIN)).toEqual({ outcome: 'wrong', remainingAttemptCount: 4 });
});

it('allows no extra guesses after the duress PIN', async () => {
  const phone = await createPhone();
  await phone.vault.credentials.setDuressPin(DURESS_PIN, { raisesSilentAlert: false });
  await enterWrongPins(phone, 4);
  await phone.unlock(DURESS_PIN);
  await enterWrongPins(phone, 1);
  expect(await phone.unlock()).toEqual({ outcome: 'wrong', remainingAttemptCount: 3 });
  phone.platform.clock.advance(LOCKOUT_DURATION_MS);
  expect(await phone.unlock()).toEqual({ outcome: 'correct' });
});

it.each<[string, (phone: TestPhone, pin: string) => Promise<void>]>([
  ['its PIN', ({ vault }, pin) => vault.credentials.changePin(pin)],
  ['a duress PIN', ({ vault }, pin) => vault.credentials.setDuressPin(pin, { raisesSilentAlert: false })],
])('counts each choice of %s in the decoy as a guess at the real PIN', async (_name, choosePin) => {
  const phone = await createPhone();
  await phone.vault.credentials.setDuressPin(DURESS_PIN, { raisesSilentAlert: false });
  await phone.unlock(DURESS_PIN);

  for (const pin of ['111111', '222222', '333333', '444444', '555555', PIN]) await choosePin(phone, pin);

  expect(await phone.unlock(PIN)).toEqual({ outcome: 'duress' });
});

it('allows at most 5 guesses in any 5 minutes, whatever the restarts, reboots and clock changes', async () => {
  jest.useFakeTimers();
  const action = fc.oneof(
    { weight: 6, arbitrary: fc.constant('guess') },
    { weight: 2, arbitrary: fc.constantFrom('restart', 'reboot', 'change-clock') },
    { weight: 2, arbitrary: fc.integer({ min: 0, max: LOCKOUT_DURATION_MS }) },
  );
  await fc.assert(
    fc.asyncProperty(fc.array(action, { minLength: 20, maxLength: 60 }), async (actions) => {
      let [nowMs, bootTimeMs, wallOffsetMs] = [0, 0, 0];
      const clock = {
        getMonotonicTimeMs: () => nowMs - bootTimeMs,
        getWallTimeMs: () => nowMs + wallOffsetMs,
      };
      const environment = { secureStorage: new FakeStorage(), clock };
      const guessTimes: number[] = [];
      let lockout = new Lockout(environment);
      for (const step of actions) {
        if (typeof step === 'number') nowMs += step;
        if (step === 'change-clock') wallOffsetMs += 1e9;
        if (step === 'reboot') bootTimeMs = nowMs;
        if (step === 'restart' || step === 'reboot') {
          lockout.stop();
          lockout = new Lockout(environment);
          await lockout.load();
        }
        if (step === 'guess' && lockout.getRemainingMs() === 0) {
          guessTimes.push(nowMs);
          await lockout.recordFailure([]);
        }
      }
      lockout.stop();
      const intervals = guessTimes.slice(5).map((timeMs, index) => timeMs - guessTimes[index]!);
      expect(Math.min(...intervals)).toBeGreaterThanOrEqual(LOCKOUT_DURATION_MS);
    }),
    { seed: 3 },
  );
});
