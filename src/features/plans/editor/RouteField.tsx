import { formatDistance } from '@core/format/quantities';
import type { PlanRoute } from '@core/plans/plan';
import { MutedText } from '@ui/components/MutedText';
import { PickerField } from '@ui/components/PickerField';
import { SelectionRow } from '@ui/components/SelectionRow';
import { Sheet } from '@ui/components/Sheet';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { useServices, useUnits } from '../../common/services';
import type { PlanSectionProps } from './planForm';
import { useRecordChoices } from './useRecordChoices';

export function RouteField({
  control,
  filedRoute,
}: PlanSectionProps & { filedRoute?: PlanRoute | null }): ReactNode {
  const units = useUnits();
  const {
    field: { value: routeId, onChange },
  } = useController({ control, name: 'routeId' });
  const [isPicking, setIsPicking] = useState(false);
  const choices = useRecordChoices({
    collection: useServices().routes.savedRoutes,
    copies: filedRoute ? [filedRoute] : [],
    selectedIds: routeId ? [routeId] : [],
    onSelectionChange: () => onChange(null),
  });

  function selectRoute(id: string | null): void {
    setIsPicking(false);
    onChange(id);
  }

  return (
    <>
      <PickerField
        label="Route (optional)"
        icon="chevron-down"
        value={choices.find(({ id }) => id === routeId)?.name ?? 'No route'}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <Sheet title="Route" onDismiss={() => setIsPicking(false)}>
          <SelectionRow
            role="radio"
            label="No route"
            isSelected={routeId === null}
            onPress={() => selectRoute(null)}
          />
          {choices.map(({ id, name, distanceNm }) => (
            <SelectionRow
              key={id}
              role="radio"
              label={name}
              description={formatDistance(distanceNm, units)}
              isSelected={id === routeId}
              onPress={() => selectRoute(id)}
            />
          ))}
          <MutedText>Draw or import routes with the Routes button on the chart.</MutedText>
        </Sheet>
      )}
    </>
  );
}
