import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';

import { useColors } from '../theme';
import { radii, spacing } from '../tokens';
import { Field, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface PickerFieldProps extends Omit<FieldProps, 'children'> {
  label: string;
  icon: IconName;
  value: string;
  onPress: () => void;
}

/** A field that shows `value`, and opens a picker when pressed. */
export function PickerField({ icon, value, onPress, ...fieldProps }: PickerFieldProps): ReactNode {
  const colors = useColors();
  const borderColor = fieldProps.errorMessage ? colors.danger.main : colors.outline;
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={fieldProps.label}
        aria-valuetext={value}
        onPress={() => onPress()}
        style={[styles.control, { backgroundColor: colors.surface, borderColor }]}
      >
        <Text variant="bodyLarge" style={styles.value}>
          {value}
        </Text>
        <Icon name={icon} color={colors.mutedText} />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 15,
    borderRadius: radii.md,
    borderWidth: 1,
  },
  value: { flex: 1 },
});
