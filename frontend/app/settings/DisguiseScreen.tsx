import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../src/components/Banner';
import { ListCard } from '../../src/components/ListCard';
import { Screen } from '../../src/components/Screen';
import { SwitchRow } from '../../src/components/SwitchRow';
import { usePreferences, usePreferencesUpdate } from '../../src/settings/hooks';
import { DisguiseDetails } from './DisguiseDetails';

export function DisguiseScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const { isDisguised } = usePreferences();
  const update = usePreferencesUpdate();
  return (
    <Screen
      testID="disguise-screen"
      footer={
        <>
          {update.isError && <Banner testID="disguise-error" tone="danger" message={t('disguise.failed')} />}
          <ListCard>
            <SwitchRow
              testID="disguise-switch"
              title={t('disguise.use')}
              value={isDisguised}
              onValueChange={(value) => !update.isPending && update.mutate({ isDisguised: value })}
            />
          </ListCard>
        </>
      }
    >
      <DisguiseDetails />
    </Screen>
  );
}
