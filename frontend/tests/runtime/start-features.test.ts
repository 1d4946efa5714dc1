import { logError } from '../../src/runtime/log-error';
import { setUpAlertTests, startEngine } from '../alerts/support';

jest.mock('../../src/vault/start', () => ({
  startVault: () => {
    throw new Error('Native module is missing');
  },
}));

setUpAlertTests();

it('raises an alert after another feature has failed to start', async () => {
  const { holdAndRaise, server } = await startEngine();
  await holdAndRaise();
  expect(server.alerts.size).toBe(1);
  expect(logError).toHaveBeenCalledWith('startVault', expect.any(Error));
});
