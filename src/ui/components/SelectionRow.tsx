import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { useColors } from '../theme';
import { radii, spacing } from '../tokens';
import { Icon } from './Icon';
import { MutedText } from './MutedText';
import { Touchable } from './Touchable';

const ICONS = {
  radio: { selected: 'radiobox-marked', unselected: 'radiobox-blank' },
  checkbox: { selected: 'checkbox-marked', unselected: 'checkbox-blank-outline' },
} as const;

interface SelectionRowProps {
  role: keyof typeof ICONS;
  label: string;
  description?: string | null;
  isSelected: boolean;
  disabled?: boolean;
  onPress: () => void;
}

export function SelectionRow({
  role,
  label,
  description,
  isSelected,
  disabled,
  onPress,
}: SelectionRowProps): ReactNode {
  const { action, surface, divider, outline } = useColors();
  return (
    <Touchable
      role={role}
      aria-label={label}
      accessibilityHint={description ?? undefined}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={() => onPress()}
      style={[
        styles.row,
        {
          backgroundColor: isSelected ? action.container : surface,
          borderColor: isSelected ? action.main : divider,
        },
      ]}
    >
      <Icon
        name={ICONS[role][isSelected ? 'selected' : 'unselected']}
        color={isSelected ? action.main : outline}
      />
      <View style={styles.text}>
        <Text variant="titleMedium">{label}</Text>
        {description ? <MutedText>{description}</MutedText> : null}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    borderWidth: 1,
  },
  text: { flex: 1 },
});
