import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { useColors } from '../theme';
import { spacing } from '../tokens';

export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <Text role="heading" variant="titleLarge" style={styles.title}>
          {title}
        </Text>
        <View style={[styles.divider, { backgroundColor: colors.divider }]} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, marginTop: spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flexShrink: 1 },
  divider: { flex: 1, height: 1 },
});
