import { FormTextField } from '@ui/components/TextField';
import type { ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';

interface ProfileFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  hint?: string;
}

export function OwnNameField<Values extends FieldValues, Output>(
  props: ProfileFieldProps<Values, Output>,
): ReactNode {
  return <FormTextField label="Your name" autoComplete="name" autoCapitalize="words" {...props} />;
}

export function OwnPhoneField<Values extends FieldValues, Output>(
  props: ProfileFieldProps<Values, Output>,
): ReactNode {
  return (
    <FormTextField
      label="Your phone"
      hint="Your followers call this number first if you are overdue."
      autoComplete="tel"
      keyboardType="phone-pad"
      {...props}
    />
  );
}
