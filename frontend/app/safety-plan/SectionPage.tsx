import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../src/components/Button';
import { ChoiceRow } from '../../src/components/ChoiceRow';
import { Field } from '../../src/components/Field';
import { ListCard } from '../../src/components/ListCard';
import { Text } from '../../src/components/Text';
import {
  BAG_ITEMS,
  getQuestions,
  toggleItem,
  type PlanQuestion,
  type PlanSection,
} from '../../src/safety-plan/plan';
import type { PlanEditor } from '../../src/safety-plan/use-plan-editor';
import { useAppNavigation } from '../navigation/hooks';
import { PlanPage } from './PlanPage';
import { toKebabCase } from './to-kebab-case';

const MAX_ANSWER_LENGTH = 5_000;
const SINGLE_LINE_QUESTIONS: PlanQuestion[] = ['firstPerson', 'secondPerson', 'codeWord', 'bagPlace'];

interface SectionPageProps {
  editor: PlanEditor;
  section: PlanSection;
  onDone: () => void;
}

export function SectionPage({ editor, section, onDone }: SectionPageProps): ReactElement {
  const { t } = useTranslation('safetyPlan');
  const { t: tCommon } = useTranslation();
  const navigation = useAppNavigation();
  const { path, answers, packedItems } = editor.plan;

  return (
    <PlanPage
      testID="plan-section"
      title={t(`sections.${section}.title`)}
      editor={editor}
      footer={<Button testID="plan-done" label={tCommon('actions.done')} onPress={onDone} />}
    >
      <Text color="textMuted">{t(`sections.${section}.advice`)}</Text>
      {section === 'bag' && (
        <ListCard>
          {BAG_ITEMS.map((item) => (
            <ChoiceRow
              key={item}
              testID={`bag-${toKebabCase(item)}`}
              role="checkbox"
              title={t(`bagItems.${item}`)}
              isSelected={packedItems.includes(item)}
              onPress={() => editor.updatePlan({ packedItems: toggleItem(packedItems, item) })}
            />
          ))}
        </ListCard>
      )}
      {getQuestions(section, path).map((question) => (
        <Field
          key={question}
          testID={`answer-${toKebabCase(question)}`}
          label={t(`questions.${question}`)}
          value={answers[question] ?? ''}
          maxLength={MAX_ANSWER_LENGTH}
          multiline={!SINGLE_LINE_QUESTIONS.includes(question)}
          onChangeText={(text) => editor.updatePlan({ answers: { ...answers, [question]: text } })}
        />
      ))}
      {section === 'places' && (
        <Button
          testID="plan-find-shelter"
          variant="secondary"
          icon={MapPin}
          label={t('findShelter')}
          onPress={() => navigation.navigate('FindHelp', { filter: 'shelter' })}
        />
      )}
      <Text variant="caption" color="textMuted" align="center">
        {t('autosave')}
      </Text>
    </PlanPage>
  );
}
