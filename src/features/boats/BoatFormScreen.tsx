import { boatSchema, type Boat, type BoatInput } from '@core/boats/boat';
import { parseLengthFt } from '@core/boats/boatLength';
import { convertLength } from '@core/format/quantities';
import { yupResolver } from '@hookform/resolvers/yup';
import { Button } from '@ui/components/Button';
import { FormTextField, TextField } from '@ui/components/TextField';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { goBack } from '../common/navigation';
import { RecordGate } from '../common/RecordGate';
import { ScrollScreen } from '../common/Screen';
import { useServices, useUnits } from '../common/services';
import { useAsyncAction } from '../common/useAsyncAction';
import { useNewRecordId } from '../common/useNewRecordId';
import { useUnsavedChangesGuard } from '../common/useUnsavedChangesGuard';
import { DeleteBoatButton } from './DeleteBoatButton';

function BoatForm({ id, boat }: { id: string; boat?: Boat }): ReactNode {
  const { plans } = useServices();
  const units = useUnits();
  const length = convertLength(boat?.lengthFt ?? 0, units);
  const [lengthText, setLengthText] = useState(boat ? length.value : '');
  const { control, handleSubmit, formState } = useForm<BoatInput>({
    resolver: yupResolver(boatSchema),
    defaultValues: boat ?? boatSchema.getDefault(),
  });
  const { discardSheet, allowLeaving } = useUnsavedChangesGuard(formState.isDirty);

  function closeForm(): void {
    allowLeaving();
    goBack();
  }

  const [saveBoat, isSaving] = useAsyncAction(
    handleSubmit((input) => plans.boats.saveRecord(id, input).then(closeForm)),
  );

  return (
    <ScrollScreen
      title={boat ? 'Edit boat' : 'New boat'}
      footer={<Button label="Save boat" isLoading={isSaving} onPress={saveBoat} />}
    >
      <FormTextField control={control} name="name" label="Boat name" autoCapitalize="words" />
      <FormTextField
        control={control}
        name="type"
        label="Type"
        hint="For example: sloop, center console, kayak"
        autoCapitalize="none"
      />
      <Controller
        control={control}
        name="lengthFt"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={`Length (${length.unit})`}
            keyboardType="decimal-pad"
            value={lengthText}
            onChangeText={(text) => {
              setLengthText(text);
              field.onChange(parseLengthFt(text, units));
            }}
            errorMessage={fieldState.error?.message}
          />
        )}
      />
      <FormTextField control={control} name="hullColour" label="Hull colour" />
      <FormTextField
        control={control}
        name="registration"
        label="Registration (optional)"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="callSign"
        label="Radio call sign (optional)"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="mmsi"
        label="MMSI (optional)"
        hint="The 9-digit number of your VHF radio"
        keyboardType="number-pad"
      />
      {boat && <DeleteBoatButton boat={boat} onDeleted={closeForm} />}
      {discardSheet}
    </ScrollScreen>
  );
}

export function NewBoatScreen(): ReactNode {
  return <BoatForm id={useNewRecordId()} />;
}

export function EditBoatScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RecordGate
      collection={useServices().plans.boats}
      id={id}
      recordName="Boat"
      renderScreen={(boat) => <BoatForm id={id} boat={boat} />}
    />
  );
}
