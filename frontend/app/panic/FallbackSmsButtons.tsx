import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { createFallbackDrafts } from '../../src/alerts/sms-drafts';
import type { LocalAlert } from '../../src/alerts/state';
import { useRuntime } from '../../src/runtime/hooks';
import { SmsButtons } from './SmsButtons';

const TEST_IDS = {
  everyone: 'sms-everyone',
  controlRoom: 'sms-control-room',
  contacts: 'sms-contacts',
  newContacts: 'sms-new-contacts',
};

export function FallbackSmsButtons({ alert }: { alert: LocalAlert }): ReactElement {
  const { t } = useTranslation('alerts');
  const options = createFallbackDrafts(useRuntime(), alert).map(({ audience, ...draft }) => ({
    testID: TEST_IDS[audience],
    label: t(`fallback.${audience}`),
    draft,
  }));
  return <SmsButtons options={options} />;
}
