import Copy from 'lucide-react-native/icons/copy';
import Phone from 'lucide-react-native/icons/phone';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { IconBadge } from '../../components/IconBadge';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useScreenSize } from '../../components/use-screen-size';
import { useAdapters } from '../../runtime/hooks';
import { useAppSelector } from '../../store/hooks';
import type { Helpline } from '../helplines';
import { useOpenLink } from '../use-open-link';

export function HelplineRow({ helpline }: { helpline: Helpline }): ReactElement {
  const { t } = useTranslation('findHelp');
  const { t: tCommon } = useTranslation();
  const language = useAppSelector((state) => state.account.language);
  const { clipboard } = useAdapters().platform;
  const { failureMessage, dialNumber } = useOpenLink();
  const { isNarrow, hasLargeText } = useScreenSize();
  const [copyStatus, setCopyStatus] = useState<'idle' | 'copied' | 'failed'>('idle');
  // Some phones refuse `*` and `#` in a tel: link.
  const isUssdCode = helpline.number.startsWith('*');
  const isEmergency = helpline.id === 'emergency';
  const terms = [helpline.isFree && t('helplines.free'), helpline.isOpen24Hours && t('helplines.alwaysOpen')];
  const errorMessage =
    copyStatus === 'failed' ? tCommon('emergency.failed', { number: helpline.number }) : failureMessage;

  const copyCode = (): void => {
    clipboard.setText(helpline.number).then(
      () => setCopyStatus('copied'),
      () => setCopyStatus('failed'),
    );
  };

  return (
    <ListRow
      testID={`helpline-${helpline.id}`}
      title={helpline.name[language]}
      subtitle={helpline.purpose[language]}
      trailing={
        !(isNarrow && hasLargeText) && (
          <IconBadge icon={isUssdCode ? Copy : Phone} tone={isEmergency ? 'danger' : 'primary'} />
        )
      }
      onPress={isUssdCode ? copyCode : () => dialNumber(helpline.number)}
    >
      <Text variant="captionStrong" color={isEmergency ? 'error' : 'primary'}>
        {[helpline.number, ...terms].filter(Boolean).join(' · ')}
      </Text>
      {copyStatus === 'copied' && <Banner tone="success" message={t('helplines.copied')} />}
      {errorMessage && <Banner testID="link-failed" tone="danger" message={errorMessage} />}
    </ListRow>
  );
}
