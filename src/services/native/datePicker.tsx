import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import type {
  DatePicker,
  DatePickerMode,
  InlineDatePickerProps,
} from '../DatePicker';

function openAndroidDialog(
  value: Date,
  mode: 'date' | 'time',
): Promise<Date | null> {
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      value,
      mode,
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });
}

// Android has no combined dialog.
async function pickDate(
  value: Date,
  mode: DatePickerMode,
): Promise<Date | null> {
  const date = await openAndroidDialog(value, 'date');
  return date && mode === 'datetime' ? openAndroidDialog(date, 'time') : date;
}

function InlinePicker({
  value,
  mode,
  onChange,
}: InlineDatePickerProps): ReactElement {
  return (
    <DateTimePicker
      value={value}
      mode={mode}
      display="inline"
      themeVariant="dark"
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}

export function createDatePicker(): DatePicker {
  return Platform.OS === 'android'
    ? { presentation: 'dialog', pickDate }
    : { presentation: 'inline', InlinePicker };
}
