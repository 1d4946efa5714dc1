import { usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SAFETY_PLAN_RECORD, type SafetyPlan } from '../../src/safety-plan/plan';
import { usePlanEditor } from '../../src/safety-plan/use-plan-editor';
import { useVaultRecords } from '../../src/vault/hooks';
import { RecordsPendingScreen } from '../lock/RecordsPendingScreen';
import { useAppNavigation, useRouteParams } from '../navigation/hooks';
import { CheckPage } from './CheckPage';
import { IntroPage } from './IntroPage';
import { OverviewPage } from './OverviewPage';
import { ResultPage } from './ResultPage';
import type { PlanPageName } from './routes';
import { SectionPage } from './SectionPage';

/** All pages share one editor. The page is a route parameter, so it is still open after a lock. */
function PlanPages({ savedPlan }: { savedPlan?: SafetyPlan }): ReactElement {
  const navigation = useAppNavigation();
  const editor = usePlanEditor(savedPlan);
  const params = useRouteParams<'SafetyPlan'>();
  const planId = editor.plan.id;
  // Under the duress PIN, a page left open in the real plan would show that such a plan exists.
  const page = params?.planId === planId ? params.page : undefined;
  const openPage = (nextPage?: PlanPageName): void => navigation.setParams({ planId, page: nextPage });

  usePreventRemove(page !== undefined, ({ data }) => {
    if (['GO_BACK', 'POP'].includes(data.action.type)) openPage(page === 'result' ? 'check' : undefined);
    else navigation.dispatch(data.action);
  });

  if (page === 'check') return <CheckPage editor={editor} onContinue={() => openPage('result')} />;
  if (page === 'result') return <ResultPage editor={editor} onContinue={() => openPage()} />;
  if (page !== undefined) return <SectionPage editor={editor} section={page} onDone={() => openPage()} />;
  if (editor.plan.path === null) return <IntroPage editor={editor} onStart={() => openPage('check')} />;
  return <OverviewPage editor={editor} path={editor.plan.path} onOpen={openPage} />;
}

export function SafetyPlanScreen(): ReactElement {
  const { t } = useTranslation('safetyPlan');
  const { status, records } = useVaultRecords(SAFETY_PLAN_RECORD);
  if (status !== 'ready') return <RecordsPendingScreen title={t('title')} status={status} />;
  return <PlanPages savedPlan={records[0]} />;
}
