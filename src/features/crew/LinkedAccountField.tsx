import { getFollowerName } from '@core/plans/planDescription';
import { Field } from '@ui/components/Field';
import { SelectionRow } from '@ui/components/SelectionRow';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../common/services';

interface LinkedAccountFieldProps {
  userId: string | null;
  /** The link before this edit, which stays a choice when its account follows no plan. */
  savedUserId?: string | null;
  onChange: (userId: string | null) => void;
}

export function LinkedAccountField({
  userId,
  savedUserId,
  onChange,
}: LinkedAccountFieldProps): ReactNode {
  const plans = useStore(useServices().ownPlans, ({ data }) => data);
  const namesByUserId = new Map<string | null, string>([[null, 'Not linked']]);
  if (savedUserId) namesByUserId.set(savedUserId, 'The account linked now');
  for (const follower of plans?.flatMap((plan) => plan.followers ?? []) ?? []) {
    namesByUserId.set(follower.userId, getFollowerName(follower));
  }

  return (
    <Field
      label="Dueback account (optional)"
      hint="You can link anyone who follows one of your plans. They then follow each plan that lists them as crew."
    >
      {[...namesByUserId].map(([id, name]) => (
        <SelectionRow
          key={id}
          role="radio"
          label={name}
          isSelected={id === userId}
          onPress={() => onChange(id)}
        />
      ))}
    </Field>
  );
}
