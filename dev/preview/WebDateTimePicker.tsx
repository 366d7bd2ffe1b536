import { Button } from '@ui/components/Button';
import { Sheet } from '@ui/components/Sheet';
import type { DateTimePickerProps } from '@ui/platformComponents';
import { format } from 'date-fns/format';
import { useState, type ReactNode } from 'react';

export function WebDateTimePicker({
  title,
  initialValue,
  onConfirm,
  onDismiss,
}: DateTimePickerProps): ReactNode {
  const [text, setText] = useState(format(initialValue, "yyyy-MM-dd'T'HH:mm"));
  return (
    <Sheet
      title={title}
      onDismiss={onDismiss}
      footer={
        <Button label="Done" disabled={text === ''} onPress={() => onConfirm(new Date(text))} />
      }
    >
      <input
        type="datetime-local"
        aria-label="Date and time"
        defaultValue={text}
        onChange={(event) => setText(event.target.value)}
        style={{ fontSize: 18, padding: 12 }}
      />
    </Sheet>
  );
}
