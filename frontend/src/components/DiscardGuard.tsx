import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { DiscardDialog } from './DiscardDialog';

/** Asks before the route is left while `hasChanges` is true. A quick exit is never intercepted. */
export function DiscardGuard({ hasChanges }: { hasChanges: boolean }): ReactElement {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setPendingAction(data.action));

  const resumeNavigation = (): void => {
    setPendingAction(null);
    if (pendingAction) navigation.dispatch(pendingAction);
  };
  return (
    <DiscardDialog
      isVisible={pendingAction !== null}
      onConfirm={resumeNavigation}
      onCancel={() => setPendingAction(null)}
    />
  );
}
