import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../src/components/Button';
import { ChoiceRow } from '../../src/components/ChoiceRow';
import { ListCard } from '../../src/components/ListCard';
import { Text } from '../../src/components/Text';
import { RISK_SIGNS, toggleItem } from '../../src/safety-plan/plan';
import type { PlanEditor } from '../../src/safety-plan/use-plan-editor';
import { PlanPage } from './PlanPage';
import { toKebabCase } from './to-kebab-case';

export function CheckPage({
  editor,
  onContinue,
}: {
  editor: PlanEditor;
  onContinue: () => void;
}): ReactElement {
  const { t } = useTranslation('safetyPlan');
  const { t: tCommon } = useTranslation();
  const { signs } = editor.plan;
  return (
    <PlanPage
      testID="plan-check"
      title={t('check.title')}
      editor={editor}
      footer={<Button testID="plan-continue" label={tCommon('actions.continue')} onPress={onContinue} />}
    >
      <Text color="textMuted">{t('check.message')}</Text>
      <ListCard>
        {RISK_SIGNS.map((sign) => (
          <ChoiceRow
            key={sign}
            testID={`sign-${toKebabCase(sign)}`}
            role="checkbox"
            title={t(`signs.${sign}`)}
            isSelected={signs.includes(sign)}
            onPress={() => editor.updatePlan({ signs: toggleItem(signs, sign) })}
          />
        ))}
      </ListCard>
    </PlanPage>
  );
}
