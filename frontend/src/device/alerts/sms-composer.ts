import * as Sms from 'expo-sms';

import type { SmsComposer } from '../../adapters/alerts';

export const smsComposer: SmsComposer = {
  async openDraft({ recipients, body }) {
    if (!(await Sms.isAvailableAsync())) {
      throw new Error('The device has no SMS composer');
    }
    await Sms.sendSMSAsync(recipients, body);
  },
};
