import type { ReactElement } from 'react';

import { languageChanged } from '../account/slice';
import { ChoiceRow } from '../components/ChoiceRow';
import { ListCard } from '../components/ListCard';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { LANGUAGE_NAMES, LANGUAGES } from './languages';

export function LanguageList(): ReactElement {
  const dispatch = useAppDispatch();
  const selectedLanguage = useAppSelector((state) => state.account.language);
  return (
    <ListCard>
      {LANGUAGES.map((language) => (
        <ChoiceRow
          key={language}
          testID={`language-${language}`}
          title={LANGUAGE_NAMES[language]}
          isSelected={language === selectedLanguage}
          onPress={() => dispatch(languageChanged(language))}
        />
      ))}
    </ListCard>
  );
}
