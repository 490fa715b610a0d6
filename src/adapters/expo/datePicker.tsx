import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

import type { CalendarProps, DatePickerAdapter, DatePickerOptions } from '../types';

export const datePicker: DatePickerAdapter =
  Platform.OS === 'android'
    ? { type: 'dialog', pickDate: openAndroidDialog }
    : { type: 'inline', Calendar: IosCalendar };

function openAndroidDialog(options: DatePickerOptions): Promise<Date | null> {
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      ...options,
      mode: 'date',
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });
}

function IosCalendar({ onChange, ...pickerProps }: CalendarProps) {
  return (
    <DateTimePicker
      {...pickerProps}
      mode="date"
      display="inline"
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}
