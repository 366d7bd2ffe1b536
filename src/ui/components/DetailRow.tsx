import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { spacing } from '../tokens';
import { MutedText } from './MutedText';

/** A label with its value. Renders nothing when `value` is absent. */
export function DetailRow({ label, value }: { label: string; value?: string | null }): ReactNode {
  if (!value) return null;
  return (
    <View accessible style={styles.row}>
      <MutedText style={styles.label}>{label}</MutedText>
      <Text selectable variant="bodyLarge" style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.md },
  label: { flex: 1 },
  value: { flex: 2 },
});
