import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Switch, Text } from 'react-native-paper';

import { spacing } from '../tokens';
import { MutedText } from './MutedText';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  label: string;
  description: string;
  isOn: boolean;
  onToggle: () => void;
}

/** A switch whose whole row is the touch target. */
export function SwitchRow({ label, description, isOn, onToggle }: SwitchRowProps): ReactNode {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      accessibilityHint={description}
      aria-checked={isOn}
      onPress={() => onToggle()}
      style={styles.row}
    >
      <View style={styles.text}>
        <Text variant="titleMedium">{label}</Text>
        <MutedText>{description}</MutedText>
      </View>
      <View aria-hidden style={styles.indicator}>
        <Switch value={isOn} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  text: { flex: 1 },
  indicator: { pointerEvents: 'none' },
});
