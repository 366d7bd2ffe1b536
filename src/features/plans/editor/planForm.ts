import { contactDetailsSchema, type User } from '@core/accounts/user';
import { filedPlanSchema, type PlanInput } from '@core/plans/planSchema';
import type { Clock } from '@core/time/time';
import { yupResolver } from '@hookform/resolvers/yup';
import type { Control, Resolver } from 'react-hook-form';
import type { ObjectSchema } from 'yup';

export type PlanFormValues = PlanInput & Pick<User, 'displayName' | 'phone'>;

export interface PlanSectionProps {
  control: Control<PlanFormValues>;
}

const formSchema: ObjectSchema<PlanFormValues> = filedPlanSchema.concat(contactDetailsSchema);
const resolveValues = yupResolver(formSchema);

/** Applies the validation of File, with the time at which it runs. */
export function createPlanResolver(clock: Clock): Resolver<PlanFormValues> {
  return (values, _context, options) => resolveValues(values, { now: clock.getTime() }, options);
}
