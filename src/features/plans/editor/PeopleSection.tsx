import type { PlanCrewMember } from '@core/plans/plan';
import { Button } from '@ui/components/Button';
import { Field } from '@ui/components/Field';
import { Section } from '@ui/components/Section';
import { SelectionRow } from '@ui/components/SelectionRow';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { OwnNameField, OwnPhoneField } from '../../common/ProfileFields';
import { useServices } from '../../common/services';
import type { PlanSectionProps } from './planForm';
import { useRecordChoices, useRecordCreation } from './useRecordChoices';

export function PeopleSection({
  control,
  filedCrew = [],
}: PlanSectionProps & { filedCrew?: PlanCrewMember[] }): ReactNode {
  const { plans, account } = useServices();
  const [skipper] = useState(account.getState);
  const {
    field: { value: crewIds, onChange: setCrewIds },
    fieldState,
  } = useController({ control, name: 'crewIds' });
  const {
    field: { value: isSolo, onChange: setIsSolo },
  } = useController({ control, name: 'isSolo' });
  const choices = useRecordChoices({
    collection: plans.crew,
    copies: filedCrew,
    selectedIds: crewIds,
    onSelectionChange: setCrewIds,
  });

  function toggleMember(id: string): void {
    setIsSolo(false);
    setCrewIds(crewIds.includes(id) ? crewIds.filter((crewId) => crewId !== id) : [...crewIds, id]);
  }

  function toggleSolo(): void {
    setIsSolo(!isSolo);
    setCrewIds([]);
  }

  const openCrewForm = useRecordCreation(plans.crew, '/crew/new', toggleMember);

  return (
    <Section title="People aboard">
      {skipper.displayName === null && <OwnNameField control={control} name="displayName" />}
      {skipper.phone === null && <OwnPhoneField control={control} name="phone" />}
      <Field errorMessage={fieldState.error?.message}>
        <SelectionRow
          role="checkbox"
          label="Solo"
          description="I am the only person aboard"
          isSelected={isSolo}
          onPress={toggleSolo}
        />
        {choices.map(({ id, name, phone }) => (
          <SelectionRow
            key={id}
            role="checkbox"
            label={name}
            description={phone}
            isSelected={crewIds.includes(id)}
            onPress={() => toggleMember(id)}
          />
        ))}
        <Button label="Add a crew member" icon="plus" variant="text" onPress={openCrewForm} />
      </Field>
    </Section>
  );
}
