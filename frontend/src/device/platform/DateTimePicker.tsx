import NativeDateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import type { DateTimePickerProps } from '../../adapters/platform';

/** Android shows a dialog that closes on a choice; iOS shows an inline wheel that stays open. */
export function DateTimePicker({
  timeZone,
  onChange,
  onClose,
  ...pickerProps
}: DateTimePickerProps): ReactElement {
  const isDialog = Platform.OS === 'android';
  return (
    <NativeDateTimePicker
      {...pickerProps}
      display={isDialog ? 'default' : 'spinner'}
      is24Hour
      timeZoneName={timeZone}
      onValueChange={(_event, value) => {
        if (isDialog) onClose();
        onChange(value);
      }}
      onDismiss={onClose}
    />
  );
}
