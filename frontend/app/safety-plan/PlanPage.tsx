import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../src/components/Banner';
import { Screen } from '../../src/components/Screen';
import type { PlanEditor } from '../../src/safety-plan/use-plan-editor';
import { useVaultErrorMessage } from '../../src/vault/hooks';

interface PlanPageProps {
  testID: string;
  title?: string;
  editor: PlanEditor;
  footer?: ReactNode;
  children: ReactNode;
}

/** A screen that shows the editor's failure above its footer. */
export function PlanPage({ testID, title, editor, footer, children }: PlanPageProps): ReactElement {
  const { t } = useTranslation('safetyPlan');
  const { t: tCommon } = useTranslation();
  const getErrorMessage = useVaultErrorMessage();
  const failure = editor.error !== null && (
    <Banner
      testID="plan-error"
      tone="danger"
      message={getErrorMessage(editor.error)}
      action={{ testID: 'plan-retry', label: tCommon('actions.retry'), onPress: editor.savePlan }}
    />
  );
  return (
    <Screen
      testID={testID}
      title={title ?? t('title')}
      footer={
        (failure || footer) && (
          <>
            {failure}
            {footer}
          </>
        )
      }
    >
      {children}
    </Screen>
  );
}
