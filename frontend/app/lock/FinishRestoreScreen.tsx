import type { ReactElement } from 'react';

import { useAppNavigation } from '../navigation/hooks';
import { RestoreRecordsFlow } from './RestoreRecordsFlow';

export function FinishRestoreScreen(): ReactElement {
  const navigation = useAppNavigation();
  return <RestoreRecordsFlow onDone={() => navigation.goBack()} />;
}
