import type { Plan } from '@core/plans/plan';
import { toPlanInput } from '@core/plans/planDefaults';
import type { PlanInput } from '@core/plans/planSchema';
import { Button } from '@ui/components/Button';
import { ButtonRow } from '@ui/components/ButtonRow';
import { MutedText } from '@ui/components/MutedText';
import { Section } from '@ui/components/Section';
import { FormTextField } from '@ui/components/TextField';
import { showToast } from '@ui/components/toasts';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm, type FieldErrors } from 'react-hook-form';

import { goBack } from '../../common/navigation';
import { ScrollScreen } from '../../common/Screen';
import { useServices } from '../../common/services';
import { useAsyncAction } from '../../common/useAsyncAction';
import { useUnsavedChangesGuard } from '../../common/useUnsavedChangesGuard';
import { NO_AUTHORITY_TEXT } from '../ShareSection';
import { BoatSection } from './BoatSection';
import { PeopleSection } from './PeopleSection';
import { createPlanResolver, type PlanFormValues } from './planForm';
import { RouteField } from './RouteField';
import { TimeField } from './TimeField';

interface PlanEditorProps {
  planId: string;
  initialInput: PlanInput;
  /** Absent for a new plan. */
  plan?: Plan;
}

/** The field with the error can be off screen. */
function showFirstError(errors: FieldErrors<PlanFormValues>): void {
  showToast(Object.values(errors)[0]?.message ?? 'Check the marked fields', 'error');
}

export function PlanEditor({ planId, initialInput, plan }: PlanEditorProps): ReactNode {
  const { plans, account, clock } = useServices();
  const { displayName, phone } = account.getState();
  const { control, handleSubmit, getValues, formState } = useForm<PlanFormValues>({
    resolver: createPlanResolver(clock),
    defaultValues: { ...initialInput, displayName, phone },
  });
  const { discardSheet, allowLeaving } = useUnsavedChangesGuard(formState.isDirty);
  const filedPlan = plan?.status === 'draft' ? undefined : plan;

  async function submitPlan(values: PlanFormValues, shouldFile: boolean): Promise<void> {
    const input = toPlanInput({
      ...values,
      timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    });
    if (displayName === null || phone === null) {
      await account.updateAccount({ displayName: values.displayName, phone: values.phone });
    }
    await plans.savePlan(planId, input);
    if (shouldFile) await plans.filePlan(planId);
    allowLeaving();
    if (plan) goBack();
    else router.replace(`/plans/${planId}`);
  }

  const [saveDraft, isSaving] = useAsyncAction(() => submitPlan(getValues(), false));
  const [filePlan, isFiling] = useAsyncAction(
    handleSubmit((values) => submitPlan(values, !filedPlan), showFirstError),
  );

  return (
    <ScrollScreen
      title={plan ? 'Edit float plan' : 'New float plan'}
      footer={
        <ButtonRow>
          {!filedPlan && (
            <Button
              label="Save draft"
              variant="outlined"
              disabled={isFiling}
              isLoading={isSaving}
              onPress={saveDraft}
            />
          )}
          <Button
            label={filedPlan ? 'Save changes' : 'File'}
            icon="clipboard-check-outline"
            disabled={isSaving}
            isLoading={isFiling}
            onPress={filePlan}
          />
        </ButtonRow>
      }
    >
      <BoatSection control={control} filedBoat={filedPlan?.boat} />
      <PeopleSection control={control} filedCrew={filedPlan?.crew} />
      <Section title="Trip">
        <FormTextField
          control={control}
          name="departurePoint"
          label="Leaving from (optional)"
          autoCapitalize="words"
        />
        <FormTextField
          control={control}
          name="destination"
          label="Destination"
          hint="Include any stops. A search starts from this."
        />
        <RouteField control={control} filedRoute={filedPlan?.route} />
        <TimeField control={control} name="departAt" label="Departure" />
        <TimeField control={control} name="eta" label="Due back (ETA)" />
        <FormTextField
          control={control}
          name="graceMin"
          label="Overdue grace (minutes)"
          hint="Your followers are alerted this long after the ETA."
          keyboardType="number-pad"
        />
      </Section>
      <Section title="If you are overdue">
        <FormTextField
          control={control}
          name="rescueName"
          label="Rescue authority"
          hint="Who your followers should call, such as your Coast Guard sector"
          autoCapitalize="words"
        />
        <FormTextField
          control={control}
          name="rescuePhone"
          label="Rescue phone"
          keyboardType="phone-pad"
        />
        <FormTextField
          control={control}
          name="notes"
          label="Notes (optional)"
          hint="Safety gear, beacon ID, vehicle and trailer"
          multiline
        />
        <MutedText>{NO_AUTHORITY_TEXT}</MutedText>
      </Section>
      {discardSheet}
    </ScrollScreen>
  );
}
