import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../src/components/Banner';
import { Button } from '../../src/components/Button';
import { EmergencyCall } from '../../src/components/EmergencyCall';
import { EmptyState } from '../../src/components/EmptyState';
import type { PlanEditor } from '../../src/safety-plan/use-plan-editor';
import { PlanPage } from './PlanPage';

export function IntroPage({ editor, onStart }: { editor: PlanEditor; onStart: () => void }): ReactElement {
  const { t } = useTranslation('safetyPlan');
  return (
    <PlanPage
      testID="plan-intro"
      editor={editor}
      footer={
        <>
          <Button testID="plan-start" label={t('intro.start')} onPress={onStart} />
          <EmergencyCall variant="link" />
        </>
      }
    >
      <EmptyState icon={ClipboardList} title={t('intro.title')} message={t('intro.message')} />
      <Banner icon={Lock} message={t('intro.privacy')} />
    </PlanPage>
  );
}
