import type { FiledPlan } from '@core/plans/plan';
import type { IsoTime } from '@core/time/time';
import { Button } from '@ui/components/Button';
import { ButtonRow } from '@ui/components/ButtonRow';
import { Sheet } from '@ui/components/Sheet';
import { useState, type ReactNode } from 'react';

import { ConfirmButton } from '../common/ConfirmButton';
import { useServices } from '../common/services';
import { useAsyncAction } from '../common/useAsyncAction';
import { EtaChoices } from './EtaChoices';

export function UnderwayActions({ plan }: { plan: FiledPlan }): ReactNode {
  const { trips } = useServices();
  const [isExtending, setIsExtending] = useState(false);
  const [extendEta] = useAsyncAction(async (eta: IsoTime) => {
    await trips.performAction(plan.id, { type: 'extend', eta });
    setIsExtending(false);
  });

  return (
    <>
      <ButtonRow>
        <Button label="Extend ETA" onPress={() => setIsExtending(true)} />
        <ConfirmButton
          label="End trip"
          icon="anchor"
          tone="neutral"
          title="End this trip?"
          message="End it only when everyone is safely back. Sharing stops, and once this is sent, nobody is alerted about this trip."
          confirmLabel="Hold to end the trip"
          requiresHold
          dismissLabel="Keep going"
          onConfirm={() => trips.performAction(plan.id, { type: 'end' })}
        />
      </ButtonRow>
      {isExtending && (
        <Sheet title="Extend ETA" onDismiss={() => setIsExtending(false)}>
          <EtaChoices currentEta={plan.eta} onChoose={extendEta} />
        </Sheet>
      )}
    </>
  );
}
