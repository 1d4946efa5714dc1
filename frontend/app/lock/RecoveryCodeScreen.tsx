import type { ReactElement } from 'react';

import { useAppNavigation } from '../navigation/hooks';
import { RecoveryCodeFlow } from './RecoveryCodeFlow';

export function RecoveryCodeScreen(): ReactElement {
  const navigation = useAppNavigation();
  return <RecoveryCodeFlow onDone={() => navigation.goBack()} />;
}
