import KeyRound from 'lucide-react-native/icons/key-round';
import Pointer from 'lucide-react-native/icons/pointer';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../src/components/ListCard';
import { ListRow } from '../../src/components/ListRow';

export function CalculatorInstructions(): ReactElement {
  const { t } = useTranslation('quickExit');
  return (
    <ListCard>
      <ListRow icon={KeyRound} title={t('pin.title')} subtitle={t('pin.text')} />
      <ListRow icon={Pointer} title={t('display.title')} subtitle={t('display.text')} />
      <ListRow icon={Siren} tone="danger" title={t('alert.title')} subtitle={t('alert.text')} />
    </ListCard>
  );
}
