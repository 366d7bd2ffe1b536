import { crewMemberSchema, type CrewMember, type CrewMemberInput } from '@core/crew/crewMember';
import { yupResolver } from '@hookform/resolvers/yup';
import { Button } from '@ui/components/Button';
import { FormTextField } from '@ui/components/TextField';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { ConfirmButton } from '../common/ConfirmButton';
import { goBack } from '../common/navigation';
import { RecordGate } from '../common/RecordGate';
import { ScrollScreen } from '../common/Screen';
import { useServices } from '../common/services';
import { useAsyncAction } from '../common/useAsyncAction';
import { useNewRecordId } from '../common/useNewRecordId';
import { useUnsavedChangesGuard } from '../common/useUnsavedChangesGuard';
import { LinkedAccountField } from './LinkedAccountField';

function CrewForm({ id, member }: { id: string; member?: CrewMember }): ReactNode {
  const { crew } = useServices().plans;
  const { control, handleSubmit, formState } = useForm<CrewMemberInput>({
    resolver: yupResolver(crewMemberSchema),
    defaultValues: member ?? crewMemberSchema.getDefault(),
  });
  const { discardSheet, allowLeaving } = useUnsavedChangesGuard(formState.isDirty);

  function closeForm(): void {
    allowLeaving();
    goBack();
  }

  const [saveMember, isSaving] = useAsyncAction(
    handleSubmit((input) => crew.saveRecord(id, input).then(closeForm)),
  );

  return (
    <ScrollScreen
      title={member ? 'Edit crew member' : 'New crew member'}
      footer={<Button label="Save crew member" isLoading={isSaving} onPress={saveMember} />}
    >
      <FormTextField control={control} name="name" label="Name" autoCapitalize="words" />
      <FormTextField
        control={control}
        name="phone"
        label="Phone (optional)"
        hint="Your followers call this number if they cannot reach you."
        keyboardType="phone-pad"
      />
      <FormTextField
        control={control}
        name="email"
        label="E-mail (optional)"
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="emergencyContact"
        label="Emergency contact (optional)"
        hint="The name and phone number of someone ashore"
      />
      <Controller
        control={control}
        name="userId"
        render={({ field }) => (
          <LinkedAccountField
            savedUserId={member?.userId}
            userId={field.value}
            onChange={field.onChange}
          />
        )}
      />
      {member && (
        <ConfirmButton
          label="Delete crew member"
          icon="trash-can-outline"
          title={`Delete ${member.name}?`}
          message="They are removed from your drafts. Plans that you have already filed keep their details."
          confirmLabel="Delete"
          onConfirm={() => crew.deleteRecord(id).then(closeForm)}
        />
      )}
      {discardSheet}
    </ScrollScreen>
  );
}

export function NewCrewMemberScreen(): ReactNode {
  return <CrewForm id={useNewRecordId()} />;
}

export function EditCrewMemberScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RecordGate
      collection={useServices().plans.crew}
      id={id}
      recordName="Crew member"
      renderScreen={(member) => <CrewForm id={id} member={member} />}
    />
  );
}
