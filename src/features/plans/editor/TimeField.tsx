import { formatDayAndTime } from '@core/format/times';
import { PickerField } from '@ui/components/PickerField';
import { usePlatformComponents } from '@ui/platformComponents';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { useNow } from '../../common/useNow';
import type { PlanSectionProps } from './planForm';

interface TimeFieldProps extends PlanSectionProps {
  name: 'departAt' | 'eta';
  label: string;
}

export function TimeField({ control, name, label }: TimeFieldProps): ReactNode {
  const { DateTimePicker } = usePlatformComponents();
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name, rules: { deps: 'eta' } });
  const [isPicking, setIsPicking] = useState(false);
  const now = useNow();

  function confirmTime(date: Date): void {
    setIsPicking(false);
    onChange(date.toISOString());
  }

  return (
    <>
      <PickerField
        label={label}
        icon="calendar-clock-outline"
        value={value ? formatDayAndTime(value, now) : 'Choose a time'}
        errorMessage={fieldState.error?.message}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <DateTimePicker
          title={label}
          initialValue={new Date(value ?? now)}
          onConfirm={confirmTime}
          onDismiss={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
