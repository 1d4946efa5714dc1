import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../src/components/Banner';
import { useAppDispatch, useAppSelector } from '../../src/store/hooks';
import { storageWarningDismissed } from '../../src/store/storage-status-slice';

export function StorageWarning(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { hasUnreadableData, hasWriteFailure } = useAppSelector((state) => state.storageStatus);
  if (!hasUnreadableData && !hasWriteFailure) return null;
  return (
    <Banner
      testID="storage-warning"
      tone="warning"
      message={t(hasUnreadableData ? 'storage.unreadable' : 'storage.writeFailed')}
      action={{
        testID: 'storage-warning-close',
        label: t('actions.close'),
        onPress: () => dispatch(storageWarningDismissed()),
      }}
    />
  );
}
