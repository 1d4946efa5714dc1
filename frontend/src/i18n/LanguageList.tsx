import type { ReactElement } from 'react';

import { ChoiceRow } from '../components/ChoiceRow';
import { ListCard } from '../components/ListCard';
import { useAppSelector } from '../store/hooks';
import { LANGUAGE_NAMES, LANGUAGES, type Language } from './languages';

export function LanguageList({ onSelect }: { onSelect: (language: Language) => void }): ReactElement {
  const selectedLanguage = useAppSelector((state) => state.account.language);
  return (
    <ListCard>
      {LANGUAGES.map((language) => (
        <ChoiceRow
          key={language}
          testID={`language-${language}`}
          title={LANGUAGE_NAMES[language]}
          isSelected={language === selectedLanguage}
          onPress={() => onSelect(language)}
        />
      ))}
    </ListCard>
  );
}
