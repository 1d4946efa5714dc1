import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CaseFile } from '../../src/cases/case-file';
import { useCaseFiles } from '../../src/cases/use-case-files';
import { RecordsPendingScreen } from '../lock/RecordsPendingScreen';
import { useAppNavigation } from '../navigation/hooks';

interface CaseLoaderProps {
  caseId: string;
  children: (file: CaseFile) => ReactElement;
}

/**
 * Goes back to the list if the open vault has no such case. That happens when the duress PIN
 * unlocks this route, where a "not found" message would show that another vault exists.
 */
export function CaseLoader({ caseId, children }: CaseLoaderProps): ReactElement {
  const { t } = useTranslation('cases');
  const navigation = useAppNavigation();
  const { status, files } = useCaseFiles();
  const file = files.find(({ details }) => details.id === caseId);
  const shouldRedirect = useIsFocused() && status === 'ready' && !file;

  useEffect(() => {
    if (shouldRedirect) navigation.popTo('Cases');
  }, [shouldRedirect, navigation]);

  return file ? children(file) : <RecordsPendingScreen title={t('list.title')} status={status} />;
}
