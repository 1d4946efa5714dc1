import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Check from 'lucide-react-native/icons/check';

import { ListCard } from '../../src/components/ListCard';
import { Text } from '../../src/components/Text';
import { colors, radii, sizes, spacing } from '../../src/theme';

const MARKER_SIZE = 28;

function NumberedStep({ text, number }: { text: string; number: number }): ReactElement {
  return (
    <View style={styles.step}>
      <View style={styles.marker}>
        <Text variant="captionStrong" color="primary" maxFontSizeMultiplier={1.2}>
          {number}
        </Text>
      </View>
      <Text style={styles.text}>{text}</Text>
    </View>
  );
}

/** `isChecked` is never persisted, so nobody can read it from the phone later. */
function ChecklistStep({ text, number }: { text: string; number: number }): ReactElement {
  const [isChecked, setIsChecked] = useState(false);
  return (
    <Pressable
      testID={`guide-step-${number}`}
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => setIsChecked(!isChecked)}
      style={({ pressed }) => [styles.step, pressed && styles.pressed]}
    >
      <View style={[styles.marker, isChecked ? styles.checked : styles.unchecked]}>
        {isChecked && <Check size={sizes.smallIcon} strokeWidth={3} color={colors.textInverse} />}
      </View>
      <Text color={isChecked ? 'textMuted' : 'text'} style={styles.text}>
        {text}
      </Text>
    </Pressable>
  );
}

export function GuideSteps({ steps, isChecklist }: { steps: string[]; isChecklist: boolean }): ReactElement {
  const Step = isChecklist ? ChecklistStep : NumberedStep;
  return (
    <ListCard testID="guide-steps">
      {steps.map((text, index) => (
        <Step key={text} text={text} number={index + 1} />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  step: { minHeight: sizes.touchTarget, flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  pressed: { opacity: 0.6 },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.tint,
  },
  unchecked: { borderWidth: 2, borderColor: colors.borderStrong, backgroundColor: colors.surface },
  checked: { backgroundColor: colors.primary },
  text: { flex: 1, paddingTop: 2 },
});
