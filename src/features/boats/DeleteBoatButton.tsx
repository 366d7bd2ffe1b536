import type { Boat } from '@core/boats/boat';
import { formatCount } from '@core/format/quantities';
import { Notice } from '@ui/components/Notice';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { ConfirmButton } from '../common/ConfirmButton';
import { useServices } from '../common/services';

export function DeleteBoatButton({
  boat,
  onDeleted,
}: {
  boat: Boat;
  onDeleted: () => void;
}): ReactNode {
  const { plans, ownPlans } = useServices();
  const draftCount = useStore(
    ownPlans,
    ({ data }) =>
      data?.filter(({ status, boatId }) => status === 'draft' && boatId === boat.id).length ?? 0,
  );
  return (
    <ConfirmButton
      label="Delete boat"
      icon="trash-can-outline"
      title={`Delete ${boat.name}?`}
      message="Plans that you have already filed keep their copy of its details."
      confirmLabel="Delete"
      onConfirm={() => plans.boats.deleteRecord(boat.id).then(onDeleted)}
    >
      {draftCount > 0 && (
        <Notice
          tone="danger"
          icon="alert-outline"
          message={`${formatCount(draftCount, 'draft plan uses', 'draft plans use')} this boat, and will need a new boat before filing.`}
        />
      )}
    </ConfirmButton>
  );
}
