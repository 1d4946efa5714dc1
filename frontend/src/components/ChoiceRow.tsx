import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../theme';
import { ListRow } from './ListRow';

interface ChoiceRowProps {
  testID: string;
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
}

export function ChoiceRow({ isSelected, role = 'radio', ...rowProps }: ChoiceRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      role={role}
      aria-checked={isSelected}
      trailing={
        <View style={[styles.indicator, role === 'radio' && styles.round, isSelected && styles.selected]}>
          {isSelected && <Check size={16} strokeWidth={3} color={colors.textInverse} />}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  indicator: {
    width: 26,
    height: 26,
    borderRadius: 8,
    borderWidth: 1.5,
    borderColor: colors.borderStrong,
    alignItems: 'center',
    justifyContent: 'center',
  },
  round: { borderRadius: radii.pill },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
});
