import Calculator from 'lucide-react-native/icons/calculator';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useQuickExit } from '../quick-exit/use-quick-exit';
import { IconButton } from './IconButton';

export function QuickExitButton({ testID = 'quick-exit' }: { testID?: string }): ReactElement {
  const { t } = useTranslation();
  const showCalculator = useQuickExit();
  return <IconButton testID={testID} icon={Calculator} label={t('quickExit')} onPress={showCalculator} />;
}
