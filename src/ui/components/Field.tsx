import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { useColors } from '../theme';
import { MutedText } from './MutedText';

export interface FieldProps {
  label?: string;
  hint?: string;
  errorMessage?: string;
  children?: ReactNode;
}

/** Puts a label above a form control, and its error or hint below. */
export function Field({ label, hint, errorMessage, children }: FieldProps): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.field}>
      {label !== undefined && <Text variant="titleSmall">{label}</Text>}
      {children}
      {errorMessage !== undefined ? (
        <Text role="alert" variant="titleSmall" style={{ color: colors.danger.main }}>
          {errorMessage}
        </Text>
      ) : (
        hint !== undefined && <MutedText variant="bodySmall">{hint}</MutedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
