import type DateTimePicker from '@react-native-community/datetimepicker';
import type { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';

import type { TimeOfDay, TimePicker, TimePickerProps } from '../types';

// The date is fixed because today's may have a clock change that skips an hour.
function convertToDate({ hours, minutes }: TimeOfDay): Date {
  return new Date(2020, 0, 1, hours, minutes);
}

function convertToTimeOfDay(date: Date): TimeOfDay {
  return { hours: date.getHours(), minutes: date.getMinutes() };
}

export function createInlineTimePicker(Picker: typeof DateTimePicker): TimePicker {
  function InlineTimePicker({ label, value, onChange }: TimePickerProps) {
    return (
      <Picker
        accessibilityLabel={label}
        display="spinner"
        locale="en-GB"
        mode="time"
        onValueChange={(_event, date) => onChange(convertToTimeOfDay(date))}
        style={styles.inlinePicker}
        value={convertToDate(value)}
      />
    );
  }

  return { presentation: 'inline', Component: InlineTimePicker };
}

/** Uses the imperative API: the library's component resets the open dialog on every render. */
export function createDialogTimePicker(dialog: typeof DateTimePickerAndroid): TimePicker {
  function DialogTimePicker({ value, onChange, onClose }: TimePickerProps) {
    const handleDismiss = useEffectEvent(onClose);
    const handleConfirm = useEffectEvent((date: Date) => {
      onChange(convertToTimeOfDay(date));
      onClose();
    });
    const getInitialDate = useEffectEvent(() => convertToDate(value));

    useEffect(() => {
      dialog.open({
        mode: 'time',
        is24Hour: true,
        value: getInitialDate(),
        onValueChange: (_event, date) => handleConfirm(date),
        onDismiss: () => handleDismiss(),
      });
      return () => {
        dialog.dismiss('time');
      };
    }, []);

    return null;
  }

  return { presentation: 'dialog', Component: DialogTimePicker };
}

const styles = StyleSheet.create({
  inlinePicker: { alignSelf: 'center' },
});
