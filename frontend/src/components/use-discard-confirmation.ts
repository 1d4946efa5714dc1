import { useState, type ComponentProps } from 'react';

import type { DiscardDialog } from './DiscardDialog';

interface DiscardConfirmation {
  /** Closes at once without changes, and otherwise shows the dialog. */
  requestClose: () => void;
  dialogProps: ComponentProps<typeof DiscardDialog>;
}

/** For a form in a sheet or a step. A form that is a route uses `DiscardGuard`. */
export function useDiscardConfirmation(hasChanges: boolean, close: () => void): DiscardConfirmation {
  const [isVisible, setIsVisible] = useState(false);
  return {
    requestClose: hasChanges ? () => setIsVisible(true) : close,
    dialogProps: { isVisible, onConfirm: close, onCancel: () => setIsVisible(false) },
  };
}
