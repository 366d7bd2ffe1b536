import { Button } from '@ui/components/Button';
import { ButtonRow } from '@ui/components/ButtonRow';
import { Field } from '@ui/components/Field';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../common/services';
import { useStartReport } from '../reports/useStartReport';

/** Offers a conditions report after End trip. */
export function ReportOffer(): ReactNode {
  const { isReportOffered } = useServices().trips;
  const startReport = useStartReport();
  if (!useStore(isReportOffered)) return null;

  function acceptOffer(): void {
    isReportOffered.setState(false);
    startReport();
  }

  return (
    <Field label="How was it out there? Tell other boaters.">
      <ButtonRow>
        <Button label="Not now" variant="text" onPress={() => isReportOffered.setState(false)} />
        <Button label="Report conditions" variant="outlined" onPress={acceptOffer} />
      </ButtonRow>
    </Field>
  );
}
