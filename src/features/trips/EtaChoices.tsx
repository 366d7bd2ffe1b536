import { formatTimeInSentence } from '@core/format/times';
import type { IsoTime } from '@core/time/time';
import { listEtaChoices } from '@core/trips/etaChoices';
import { Button } from '@ui/components/Button';
import { usePlatformComponents } from '@ui/platformComponents';
import { useState, type ReactNode } from 'react';

import { useNow } from '../common/useNow';

interface EtaChoicesProps {
  currentEta: IsoTime;
  onChoose: (eta: IsoTime) => void;
}

export function EtaChoices({ currentEta, onChoose }: EtaChoicesProps): ReactNode {
  const { DateTimePicker } = usePlatformComponents();
  const [isPicking, setIsPicking] = useState(false);
  const now = useNow();

  function confirmTime(date: Date): void {
    setIsPicking(false);
    onChoose(date.toISOString());
  }

  return (
    <>
      {listEtaChoices(currentEta, now).map(({ label, eta }) => (
        <Button
          key={label}
          label={`${label}, back at ${formatTimeInSentence(eta, now)}`}
          onPress={() => onChoose(eta)}
        />
      ))}
      <Button
        label="Pick a time"
        icon="calendar-clock-outline"
        variant="outlined"
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <DateTimePicker
          title="New ETA"
          initialValue={new Date(Math.max(Date.parse(currentEta), now))}
          onConfirm={confirmTime}
          onDismiss={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
