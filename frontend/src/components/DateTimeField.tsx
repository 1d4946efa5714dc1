import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';

import { SAST_TIME_ZONE } from '../formatting/formatters';
import { useFormatters } from '../formatting/use-formatters';
import { useAdapters } from '../runtime/hooks';
import { colors, sizes, spacing } from '../theme';
import { FieldFrame } from './FieldFrame';
import { inputFrameStyles } from './Input';
import { Text } from './Text';

type PickerMode = 'date' | 'time';

interface DateTimeFieldProps {
  testID: string;
  label: string;
  value: Date;
  onChange: (value: Date) => void;
  mode?: PickerMode | 'datetime';
  minimumDate?: Date;
  maximumDate?: Date;
  error?: string;
  hint?: string;
}

/** Shows and edits `value` in SAST. Its buttons are `<testID>-date` and `<testID>-time`. */
export function DateTimeField({
  testID,
  label,
  value,
  onChange,
  mode = 'datetime',
  minimumDate,
  maximumDate,
  error,
  hint,
}: DateTimeFieldProps): ReactElement {
  const { DateTimePicker } = useAdapters().platform;
  const { formatDate, formatTime } = useFormatters();
  const [openMode, setOpenMode] = useState<PickerMode | null>(null);
  const pickerModes: PickerMode[] = mode === 'datetime' ? ['date', 'time'] : [mode];

  return (
    <FieldFrame testID={testID} label={label} error={error} hint={hint}>
      <View testID={testID} style={styles.row}>
        {pickerModes.map((pickerMode) => {
          const Icon = pickerMode === 'date' ? Calendar : Clock;
          const text = pickerMode === 'date' ? formatDate(value) : formatTime(value);
          return (
            <Pressable
              key={pickerMode}
              testID={`${testID}-${pickerMode}`}
              role="button"
              aria-label={`${label}: ${text}`}
              aria-expanded={openMode === pickerMode}
              onPress={() => {
                Keyboard.dismiss();
                setOpenMode(openMode === pickerMode ? null : pickerMode);
              }}
              style={({ pressed }) => [
                inputFrameStyles.frame,
                styles.button,
                (pressed || openMode === pickerMode) && styles.active,
                Boolean(error) && inputFrameStyles.invalid,
              ]}
            >
              <Icon size={18} color={colors.primary} />
              <Text style={styles.text}>{text}</Text>
            </Pressable>
          );
        })}
      </View>
      {openMode && (
        <DateTimePicker
          key={openMode}
          mode={openMode}
          value={value}
          timeZone={SAST_TIME_ZONE}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onChange={onChange}
          onClose={() => setOpenMode(null)}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
  },
  active: { borderColor: colors.primary, backgroundColor: colors.surfacePressed },
  text: { flexShrink: 1 },
});
