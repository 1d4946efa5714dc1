import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../src/components/Banner';
import { Screen } from '../../src/components/Screen';
import { HelplineList } from '../../src/find-help/components/HelplineList';
import { HELPLINES } from '../../src/find-help/helplines';

export function HelplinesScreen(): ReactElement {
  const { t } = useTranslation('findHelp');
  return (
    <Screen testID="helplines-screen" title={t('helplines.title')}>
      <Banner message={t('helplines.callHistory')} />
      <HelplineList helplines={HELPLINES} />
    </Screen>
  );
}
