import { formatCount } from '@core/format/quantities';
import type { Plan } from '@core/plans/plan';
import { Notice } from '@ui/components/Notice';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../common/services';
import { ReadinessNotices } from './ReadinessNotices';
import { useSharingSwitch } from './useSharing';

/** Explains each reason why the positions of the trip underway may not reach its followers. */
export function SharingNotices({ plan }: { plan: Plan }): ReactNode {
  const { recorder, taskStatus } = useServices().trips;
  const isTaskFailing = useStore(
    taskStatus,
    (status) => status === 'silent' || status === 'failed',
  );
  const rejectedCount = useStore(recorder.recording, (recording) => recording?.rejectedCount ?? 0);
  const hasStorageFailure = useStore(recorder.hasStorageFailure);
  if (!useSharingSwitch(plan).isOn) return <ReadinessNotices only={['location_off']} />;

  return (
    <>
      <ReadinessNotices only={['location_off', 'foreground_only', 'approximate_location']} />
      {isTaskFailing && (
        <Notice
          tone="warning"
          icon="cellphone-lock"
          title="Background location is not working"
          message="Keep Dueback open on screen to share your position."
        />
      )}
      {rejectedCount > 0 && (
        <Notice
          tone="warning"
          icon="map-marker-alert-outline"
          title={`${formatCount(rejectedCount, 'position was', 'positions were')} refused`}
          message="Check that your phone sets its date and time automatically."
        />
      )}
      {hasStorageFailure && (
        <Notice
          tone="warning"
          icon="database-alert-outline"
          title="Positions cannot be saved"
          message="Free some storage on your phone."
        />
      )}
    </>
  );
}
