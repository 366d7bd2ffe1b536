import type { ReactNode, Ref } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { StyleSheet, type TextInput as NativeTextInput } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';

import { useColors } from '../theme';
import { radii } from '../tokens';
import { Field, type FieldProps } from './Field';

export interface TextFieldProps
  extends
    Omit<TextInputProps, 'label' | 'ref' | 'style'>,
    Pick<FieldProps, 'hint' | 'errorMessage'> {
  label: string;
  ref?: Ref<NativeTextInput>;
}

export function TextField({ label, hint, errorMessage, ...props }: TextFieldProps): ReactNode {
  const colors = useColors();
  return (
    <Field label={label} hint={hint} errorMessage={errorMessage}>
      <TextInput
        mode="outlined"
        accessibilityLabel={label}
        error={errorMessage !== undefined}
        outlineStyle={styles.outline}
        contentStyle={props.multiline && styles.multiline}
        style={{ backgroundColor: colors.surface }}
        {...props}
      />
    </Field>
  );
}

interface FormTextFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A `TextField` bound to a react-hook-form field. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormTextFieldProps<Values, Output>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={String(value ?? '')}
      onChangeText={onChange}
      onBlur={onBlur}
      errorMessage={fieldState.error?.message}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: radii.md },
  multiline: { minHeight: 96, paddingTop: 14, paddingBottom: 14 },
});
