import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { useColors } from '../theme';
import { radii, spacing, type Tone } from '../tokens';
import { Icon, type IconName } from './Icon';

export interface StatusChipProps {
  tone: Tone;
  icon: IconName;
  label: string;
}

export function StatusChip({ tone, icon, label }: StatusChipProps): ReactNode {
  const { main, container } = useColors()[tone];
  return (
    <View style={[styles.chip, { backgroundColor: container }]}>
      <Icon name={icon} color={main} size={16} />
      <Text variant="labelMedium" style={[styles.label, { color: main }]}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
  },
  label: { flexShrink: 1 },
});
