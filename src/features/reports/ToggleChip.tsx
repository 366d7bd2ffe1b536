import { Icon, type IconName } from '@ui/components/Icon';
import { Touchable } from '@ui/components/Touchable';
import { useColors } from '@ui/theme';
import { radii, spacing } from '@ui/tokens';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';

interface ToggleChipProps {
  label: string;
  /** A check mark replaces the icon while the chip is selected. */
  icon: IconName;
  count?: number;
  isSelected: boolean;
  onPress: () => void;
}

/** One of a group of chips of which any number can be selected. */
export function ToggleChip({
  label,
  icon,
  count,
  isSelected,
  onPress,
}: ToggleChipProps): ReactNode {
  const { action, outline, surface, text } = useColors();
  const color = isSelected ? action.onMain : text;
  const backgroundColor = isSelected ? action.main : surface;
  return (
    <Touchable
      role="checkbox"
      aria-label={count === undefined ? label : `${label}, ${count}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, { backgroundColor, borderColor: isSelected ? action.main : outline }]}
    >
      <Icon name={isSelected ? 'check' : icon} color={color} size={18} />
      <Text variant="titleSmall" style={[styles.label, { color }]}>
        {label}
      </Text>
      {count !== undefined && (
        <Text variant="bodyMedium" style={{ color }}>
          {count}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
