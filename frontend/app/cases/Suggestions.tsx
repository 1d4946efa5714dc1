import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { Chip } from '../../src/components/Chip';
import { ChipRow } from '../../src/components/ChipRow';

/** Suggested values for the preceding field. */
export function Suggestions({
  texts,
  onSelect,
}: {
  texts: string[];
  onSelect: (text: string) => void;
}): ReactElement {
  return (
    <ChipRow>
      {texts.map((text, index) => (
        <Chip
          key={text}
          testID={`suggestion-${index}`}
          icon={Plus}
          label={text}
          onPress={() => onSelect(text)}
        />
      ))}
    </ChipRow>
  );
}
