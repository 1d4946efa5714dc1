import DoorOpen from 'lucide-react-native/icons/door-open';
import House from 'lucide-react-native/icons/house';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../src/components/Banner';
import { EmergencyCall } from '../../src/components/EmergencyCall';
import { Hero } from '../../src/components/Hero';
import { ListCard } from '../../src/components/ListCard';
import { ListRow } from '../../src/components/ListRow';
import { SectionHeading } from '../../src/components/SectionHeading';
import { HelplineCard } from '../../src/find-help/components/HelplineCard';
import { PLAN_PATHS } from '../../src/safety-plan/plan';
import type { PlanEditor } from '../../src/safety-plan/use-plan-editor';
import { useAppNavigation } from '../navigation/hooks';
import { PlanPage } from './PlanPage';

const PATH_ICONS = { staying: House, leaving: DoorOpen };

/** The signs that have advice of their own, and the guide that gives its steps. */
const ADVICE = [
  { sign: 'strangulation', tone: 'danger', guideId: 'strangulation' },
  { sign: 'forcedSex', tone: 'warning', guideId: 'after-rape' },
  { sign: 'gun', tone: 'warning', guideId: 'protection-order' },
] as const;

/** One sign reads the same as many: the check gives no score and never says that she is safe. */
export function ResultPage({
  editor,
  onContinue,
}: {
  editor: PlanEditor;
  onContinue: () => void;
}): ReactElement {
  const { t } = useTranslation('safetyPlan');
  const navigation = useAppNavigation();
  const { signs } = editor.plan;
  const result = signs.length > 0 ? 'some' : 'none';

  return (
    <PlanPage testID="plan-result" title={t('check.title')} editor={editor}>
      <Hero title={t(`result.${result}.title`)} message={t(`result.${result}.message`)} />
      {ADVICE.filter(({ sign }) => signs.includes(sign)).map(({ sign, tone, guideId }) => (
        <Banner
          key={sign}
          testID={`advice-${guideId}`}
          tone={tone}
          message={t(`result.advice.${sign}`)}
          action={{
            testID: `read-${guideId}`,
            label: t('result.read'),
            onPress: () => navigation.navigate('Guide', { guideId }),
          }}
        />
      ))}
      <SectionHeading>{t('result.choose')}</SectionHeading>
      <ListCard>
        {PLAN_PATHS.map((path) => (
          <ListRow
            key={path}
            testID={`choose-${path}`}
            icon={PATH_ICONS[path]}
            title={t(`paths.${path}.title`)}
            subtitle={t(`paths.${path}.subtitle`)}
            onPress={() => {
              editor.updatePlan({ path });
              onContinue();
            }}
          />
        ))}
      </ListCard>
      <HelplineCard helplineId="gbv-command-centre" />
      <EmergencyCall variant="link" />
    </PlanPage>
  );
}
