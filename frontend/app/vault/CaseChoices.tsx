import Scale from 'lucide-react-native/icons/scale';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Case } from '../../src/cases/records';
import { ChoiceRow } from '../../src/components/ChoiceRow';
import { ListCard } from '../../src/components/ListCard';

interface CaseChoicesProps {
  cases: readonly Case[];
  caseId: string | null;
  onChange: (caseId: string | null) => void;
}

export function CaseChoices({ cases, caseId, onChange }: CaseChoicesProps): ReactElement {
  const { t } = useTranslation('evidence');
  return (
    <ListCard>
      <ChoiceRow
        testID="case-none"
        title={t('form.noCase')}
        isSelected={!cases.some(({ id }) => id === caseId)}
        onPress={() => onChange(null)}
      />
      {cases.map(({ id, title }) => (
        <ChoiceRow
          key={id}
          testID="case-option"
          icon={Scale}
          title={title}
          isSelected={id === caseId}
          onPress={() => onChange(id)}
        />
      ))}
    </ListCard>
  );
}
