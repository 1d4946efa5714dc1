import type { LucideIcon } from 'lucide-react-native';
import Baby from 'lucide-react-native/icons/baby';
import Backpack from 'lucide-react-native/icons/backpack';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import KeyRound from 'lucide-react-native/icons/key-round';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MapPin from 'lucide-react-native/icons/map-pin';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../src/components/Banner';
import { Button } from '../../src/components/Button';
import { Chip } from '../../src/components/Chip';
import { ChipRow } from '../../src/components/ChipRow';
import { Dialog } from '../../src/components/Dialog';
import { DiscardGuard } from '../../src/components/DiscardGuard';
import { ListCard } from '../../src/components/ListCard';
import { ListRow } from '../../src/components/ListRow';
import { Pill } from '../../src/components/Pill';
import { HelplineCard } from '../../src/find-help/components/HelplineCard';
import {
  isSectionStarted,
  PLAN_PATHS,
  PLAN_SECTIONS,
  type PlanPath,
  type PlanSection,
} from '../../src/safety-plan/plan';
import type { PlanEditor } from '../../src/safety-plan/use-plan-editor';
import { useVaultErrorMessage } from '../../src/vault/hooks';
import { useAppNavigation } from '../navigation/hooks';
import { PlanPage } from './PlanPage';
import type { PlanPageName } from './routes';
import { toKebabCase } from './to-kebab-case';

const SECTION_ICONS: Record<PlanSection, LucideIcon> = {
  people: Users,
  places: MapPin,
  codeWord: KeyRound,
  bag: Backpack,
  children: Baby,
};

interface OverviewPageProps {
  editor: PlanEditor;
  path: PlanPath;
  onOpen: (page: PlanPageName) => void;
}

/** Shows no answer, so that an onlooker can read neither a location nor the code word. */
export function OverviewPage({ editor, path, onOpen }: OverviewPageProps): ReactElement {
  const { t } = useTranslation('safetyPlan');
  const { t: tCommon } = useTranslation();
  const navigation = useAppNavigation();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const [deletionError, setDeletionError] = useState<unknown>(null);
  const getErrorMessage = useVaultErrorMessage();

  return (
    <PlanPage testID="plan-overview" editor={editor}>
      <ChipRow isWrapping>
        {PLAN_PATHS.map((option) => (
          <Chip
            key={option}
            testID={`path-${option}`}
            label={t(`paths.${option}.title`)}
            isSelected={option === path}
            onPress={() => editor.updatePlan({ path: option })}
          />
        ))}
      </ChipRow>
      <Banner testID="path-advice" message={t(`paths.${path}.advice`)} />
      <ListCard>
        {PLAN_SECTIONS.map((section) => (
          <ListRow
            key={section}
            testID={`section-${toKebabCase(section)}`}
            icon={SECTION_ICONS[section]}
            title={t(`sections.${section}.title`)}
            subtitle={t(`sections.${section}.subtitle`)}
            onPress={() => onOpen(section)}
          >
            {isSectionStarted(editor.plan, section) && (
              <Pill tone="success" icon={CircleCheck} label={t('overview.started')} />
            )}
          </ListRow>
        ))}
      </ListCard>
      <ListCard>
        <ListRow
          testID="plan-repeat-check"
          icon={ListChecks}
          title={t('check.title')}
          subtitle={t('overview.repeatCheck')}
          onPress={() => onOpen('check')}
        />
      </ListCard>
      <HelplineCard helplineId={path === 'leaving' ? 'shelter-helpline' : 'gbv-command-centre'} />
      <Button
        testID="plan-delete"
        variant="dangerText"
        icon={Trash}
        label={t('overview.delete')}
        onPress={() => setIsConfirmingDeletion(true)}
      />
      <Dialog
        testID="plan-delete-dialog"
        isVisible={isConfirmingDeletion}
        isDestructive
        title={t('overview.delete')}
        message={t('overview.deleteMessage')}
        confirmLabel={tCommon('actions.delete')}
        onCancel={() => setIsConfirmingDeletion(false)}
        onConfirm={() => void editor.deletePlan().then(() => navigation.goBack(), setDeletionError)}
      >
        {deletionError !== null && <Banner tone="danger" message={getErrorMessage(deletionError)} />}
      </Dialog>
      <DiscardGuard hasChanges={editor.error !== null && !isConfirmingDeletion} />
    </PlanPage>
  );
}
