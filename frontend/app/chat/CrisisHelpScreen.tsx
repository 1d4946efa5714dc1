import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../src/components/Screen';
import { HelplineList } from '../../src/find-help/components/HelplineList';
import { getHelpline } from '../../src/find-help/helplines';
import { PanicButton } from '../panic/PanicButton';

const HELPLINE_IDS = ['emergency', 'police', 'gbv-command-centre', 'suicide-crisis-line', 'childline'];

export function CrisisHelpScreen(): ReactElement {
  const { t } = useTranslation('chat');
  return (
    <Screen testID="crisis-help-screen" title={t('crisis.screenTitle')}>
      <PanicButton />
      <HelplineList helplines={HELPLINE_IDS.map(getHelpline)} />
    </Screen>
  );
}
