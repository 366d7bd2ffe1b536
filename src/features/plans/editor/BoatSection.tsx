import type { Boat } from '@core/boats/boat';
import { describeBoat } from '@core/plans/planDescription';
import { Button } from '@ui/components/Button';
import { Field } from '@ui/components/Field';
import { Section } from '@ui/components/Section';
import { SelectionRow } from '@ui/components/SelectionRow';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { useServices, useUnits } from '../../common/services';
import type { PlanSectionProps } from './planForm';
import { useRecordChoices, useRecordCreation } from './useRecordChoices';

export function BoatSection({
  control,
  filedBoat,
}: PlanSectionProps & { filedBoat?: Boat | null }): ReactNode {
  const { boats } = useServices().plans;
  const units = useUnits();
  const {
    field: { value: boatId, onChange },
    fieldState,
  } = useController({ control, name: 'boatId' });
  const openBoatForm = useRecordCreation(boats, '/boats/new', onChange);
  const choices = useRecordChoices({
    collection: boats,
    copies: filedBoat ? [filedBoat] : [],
    selectedIds: boatId ? [boatId] : [],
    onSelectionChange: () => onChange(null),
  });

  return (
    <Section title="Boat">
      <Field errorMessage={fieldState.error?.message}>
        {choices.map((boat) => (
          <SelectionRow
            key={boat.id}
            role="radio"
            label={boat.name}
            description={describeBoat(boat, units)}
            isSelected={boat.id === boatId}
            onPress={() => onChange(boat.id)}
          />
        ))}
        <Button label="Add a boat" icon="plus" variant="text" onPress={openBoatForm} />
      </Field>
    </Section>
  );
}
