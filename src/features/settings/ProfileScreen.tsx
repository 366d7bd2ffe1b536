import { userUpdateSchema } from '@core/accounts/user';
import { yupResolver } from '@hookform/resolvers/yup';
import { Button } from '@ui/components/Button';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { goBack } from '../common/navigation';
import { OwnNameField, OwnPhoneField } from '../common/ProfileFields';
import { ScrollScreen } from '../common/Screen';
import { useServices } from '../common/services';
import { useAsyncAction } from '../common/useAsyncAction';
import { useUnsavedChangesGuard } from '../common/useUnsavedChangesGuard';

export function ProfileScreen(): ReactNode {
  const { account } = useServices();
  const { displayName, phone } = account.getState();
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(userUpdateSchema.pick(['displayName', 'phone'])),
    defaultValues: { displayName, phone },
  });
  const { discardSheet, allowLeaving } = useUnsavedChangesGuard(formState.isDirty);
  const [saveProfile, isLoading] = useAsyncAction(
    handleSubmit((profile) => account.updateAccount(profile).then(allowLeaving).then(goBack)),
  );
  return (
    <ScrollScreen
      title="Name and phone"
      footer={<Button label="Save" isLoading={isLoading} onPress={saveProfile} />}
    >
      <OwnNameField
        control={control}
        name="displayName"
        hint="Shown on your float plans, and to skippers whom you follow."
      />
      <OwnPhoneField control={control} name="phone" />
      {discardSheet}
    </ScrollScreen>
  );
}
