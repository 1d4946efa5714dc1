import { getAppIconName, setAlternateAppIcon } from 'expo-alternate-app-icons';

import { createDeviceLauncherAdapters } from '../../src/device/launcher';

jest.mock('expo-alternate-app-icons', () => ({ getAppIconName: jest.fn(), setAlternateAppIcon: jest.fn() }));

beforeEach(() => jest.resetAllMocks());

it('selects the calculator icon and then the default one', async () => {
  const launcher = createDeviceLauncherAdapters();
  await launcher.setDisguised(true);
  jest.mocked(getAppIconName).mockReturnValue('Calculator');
  await launcher.setDisguised(false);
  expect(jest.mocked(setAlternateAppIcon).mock.calls).toEqual([['Calculator'], [null]]);
});

it('rejects a change that Android would ignore until the activity restarts', async () => {
  jest.mocked(getAppIconName).mockReturnValue(null);
  const launcher = createDeviceLauncherAdapters();
  await launcher.setDisguised(true);
  await expect(launcher.setDisguised(false)).rejects.toThrow('until the activity restarts');
});
