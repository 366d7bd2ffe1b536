import type { ReportMode } from '@core/reports/report';
import { MutedText } from '@ui/components/MutedText';
import { useColors } from '@ui/theme';
import { spacing } from '@ui/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { ModeRing } from '../ReportBadge';

const ENTRIES: { mode: ReportMode; title: string; description: string }[] = [
  { mode: 'at_position', title: 'Solid', description: 'At the reporter’s position' },
  { mode: 'pinned', title: 'Dashed', description: 'Pinned on the chart' },
];

export function ModeLegend(): ReactNode {
  const { neutral } = useColors();
  return (
    <View style={styles.legend}>
      {ENTRIES.map(({ mode, title, description }) => (
        <View key={mode} accessible style={styles.entry}>
          <ModeRing mode={mode} color={neutral.main} size={20} />
          <Text variant="labelMedium">{title}</Text>
          <MutedText variant="bodySmall" style={styles.description}>
            {description}
          </MutedText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { gap: spacing.xs },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  description: { flex: 1 },
});
