import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '../../src/components/Sheet';
import { LanguageList } from '../../src/i18n/LanguageList';
import { usePreferencesUpdate } from '../../src/settings/hooks';
import { MutationError } from './MutationError';

export function LanguageSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('settings');
  const update = usePreferencesUpdate();
  return (
    <Sheet isVisible testID="language-sheet" title={t('language')} onClose={onClose}>
      <MutationError error={update.error} />
      <LanguageList onSelect={(language) => update.mutate({ language }, { onSuccess: onClose })} />
    </Sheet>
  );
}
