import type { ReactElement } from 'react';

import { Banner } from '../../src/components/Banner';
import { useVaultErrorMessage } from '../../src/vault/hooks';

export function MutationError({ error }: { error: Error | null }): ReactElement | null {
  const getErrorMessage = useVaultErrorMessage();
  return error && <Banner testID="settings-error" tone="danger" message={getErrorMessage(error)} />;
}
