import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { signOutStaffMutation } from '../../api/generated/@tanstack/react-query.gen';
import { useFeedState } from '../alerts/feed/AlertFeed';
import { FormDialog } from '../components/FormDialog';
import { Notice } from '../components/Notice';
import { useStaff } from './session';

export function SignOutDialog({ onClose }: { onClose: () => void }): ReactElement {
  const staff = useStaff();
  const ownAlertCount = [...useFeedState().queue.values()].filter(
    (alert) => alert.dispatcher?.id === staff.id,
  ).length;
  // A full page load leaves nothing in memory for the next person at this computer.
  const signOut = useMutation({ ...signOutStaffMutation(), onSuccess: () => location.assign('/console') });

  return (
    <FormDialog
      title="Sign out?"
      submitLabel="Sign out"
      mutation={signOut}
      onSubmit={() => signOut.mutate({})}
      onClose={onClose}
    >
      <p>You are signed in as {staff.displayName}.</p>
      {ownAlertCount > 0 && (
        <Notice tone="warning">
          Alerts that you are still handling: {ownAlertCount}. Ask a colleague to take them over first.
        </Notice>
      )}
    </FormDialog>
  );
}
