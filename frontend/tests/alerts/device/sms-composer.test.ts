import * as Sms from 'expo-sms';

import { smsComposer } from '../../../src/device/alerts/sms-composer';

jest.mock('expo-sms', () => ({ isAvailableAsync: jest.fn(), sendSMSAsync: jest.fn() }));

const DRAFT = { recipients: ['+27825550147'], body: 'Body' };

it('opens the composer with the recipients and body', async () => {
  jest.mocked(Sms.isAvailableAsync).mockResolvedValue(true);
  await smsComposer.openDraft(DRAFT);
  expect(Sms.sendSMSAsync).toHaveBeenCalledWith(['+27825550147'], 'Body');
});

it('rejects on a device without SMS', async () => {
  jest.mocked(Sms.isAvailableAsync).mockResolvedValue(false);
  await expect(smsComposer.openDraft(DRAFT)).rejects.toThrow('no SMS composer');
});
