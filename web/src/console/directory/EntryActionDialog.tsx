import type { ReactElement } from 'react';

import {
  confirmDirectoryEntry,
  restoreDirectoryEntry,
  retireDirectoryEntry,
  type DirectoryEntry,
} from '../../api/generated';
import { FormDialog } from '../components/FormDialog';
import { useEntryMutation } from './use-entry-mutation';

const ACTIONS = {
  confirm: {
    label: 'Confirm',
    send: confirmDirectoryEntry,
    explanation:
      'Confirm only after you have checked the details with the service. The app will say that staff confirmed it today, and its flags are cleared.',
    outcome: 'is confirmed',
  },
  retire: {
    label: 'Retire',
    send: retireDirectoryEntry,
    explanation:
      'It leaves Find Help and referrals, and no import brings it back. You can restore it under Retired.',
    outcome: 'is retired',
  },
  restore: {
    label: 'Restore',
    send: restoreDirectoryEntry,
    explanation: 'It will show in Find Help again.',
    outcome: 'is listed again',
  },
};

export type EntryAction = keyof typeof ACTIONS;

interface EntryActionDialogProps {
  entry: DirectoryEntry;
  action: EntryAction;
  onDone: (message: string) => void;
  onClose: () => void;
}

export function EntryActionDialog({ entry, action, onDone, onClose }: EntryActionDialogProps): ReactElement {
  const { label, send, explanation, outcome } = ACTIONS[action];
  const mutation = useEntryMutation(
    () => send({ path: { service_id: entry.id } }),
    () => onDone(`${entry.name} ${outcome}.`),
  );
  return (
    <FormDialog
      title={`${label} ${entry.name}?`}
      submitLabel={label}
      mutation={mutation}
      onSubmit={() => mutation.mutate()}
      onClose={onClose}
    >
      <p>{explanation}</p>
    </FormDialog>
  );
}
