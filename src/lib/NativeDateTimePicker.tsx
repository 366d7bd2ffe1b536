import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Button } from '@ui/components/Button';
import { Sheet } from '@ui/components/Sheet';
import type { DateTimePickerProps } from '@ui/platformComponents';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';

function IosPicker({ title, initialValue, onConfirm, onDismiss }: DateTimePickerProps): ReactNode {
  const [value, setValue] = useState(initialValue);
  return (
    <Sheet
      title={title}
      onDismiss={onDismiss}
      footer={<Button label="Done" onPress={() => onConfirm(value)} />}
    >
      <DateTimePicker
        testID="date-time-picker"
        mode="datetime"
        display="spinner"
        value={value}
        onValueChange={(_event, date) => setValue(date)}
      />
    </Sheet>
  );
}

/** Android has no combined picker, so this opens the date dialog and then the time dialog. */
function AndroidPicker({ initialValue, onConfirm, onDismiss }: DateTimePickerProps): ReactNode {
  const openDialogs = useEffectEvent(() => {
    function openDialog(mode: 'date' | 'time', value: Date, onValue: (date: Date) => void): void {
      DateTimePickerAndroid.open({
        mode,
        value,
        onDismiss,
        onValueChange: (_event, date) => onValue(date),
      });
    }
    openDialog('date', initialValue, (date) => openDialog('time', date, onConfirm));
  });
  useEffect(() => openDialogs(), []);
  return null;
}

export const NativeDateTimePicker = Platform.OS === 'ios' ? IosPicker : AndroidPicker;
