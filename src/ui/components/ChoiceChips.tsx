import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';

import { useColors } from '../theme';
import { radii, spacing } from '../tokens';
import { ButtonRow } from './ButtonRow';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ChoiceChipsProps<Value> {
  choices: readonly { value: Value; label: string }[];
  selectedValue: Value | null;
  onSelect: (value: Value) => void;
}

/** A wrapping row of choices, of which at most one is selected. */
export function ChoiceChips<Value>({
  choices,
  selectedValue,
  onSelect,
}: ChoiceChipsProps<Value>): ReactNode {
  const { action, outline, surface } = useColors();
  return (
    <ButtonRow>
      {choices.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        const backgroundColor = isSelected ? action.container : surface;
        const borderColor = isSelected ? action.main : outline;
        return (
          <Touchable
            key={label}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => onSelect(value)}
            style={[styles.chip, { backgroundColor, borderColor }]}
          >
            {isSelected && <Icon name="check" color={action.main} size={18} />}
            <Text variant="titleSmall" style={styles.label}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </ButtonRow>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
