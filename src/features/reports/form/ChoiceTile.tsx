import { Icon } from '@ui/components/Icon';
import { Touchable } from '@ui/components/Touchable';
import { useColors } from '@ui/theme';
import { radii, spacing } from '@ui/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

interface ChoiceTileProps {
  label: string;
  /** The most tiles in one row. */
  columnCount: 2 | 3;
  /** With this, the tile is a radio button. */
  isSelected?: boolean;
  onPress: () => void;
  /** The picture above the label. */
  children: ReactNode;
}

/** A large touch target. Its parent is a `TileGrid`. */
export function ChoiceTile({
  label,
  columnCount,
  isSelected,
  onPress,
  children,
}: ChoiceTileProps): ReactNode {
  const { action, outline, surface } = useColors();
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.tile,
        columnCount === 2 ? styles.halfWidth : styles.thirdWidth,
        isSelected
          ? { backgroundColor: action.container, borderColor: action.main }
          : { backgroundColor: surface, borderColor: outline },
      ]}
    >
      {children}
      <Text variant="titleMedium" style={styles.label}>
        {label}
      </Text>
      {isSelected && (
        <View style={styles.check}>
          <Icon name="check-circle" color={action.main} size={20} />
        </View>
      )}
    </Touchable>
  );
}

export function TileGrid({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.grid}>{children}</View>;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.md,
    borderWidth: 1,
  },
  halfWidth: { flexBasis: '40%', minHeight: 100 },
  thirdWidth: { minWidth: '31%', minHeight: 88 },
  label: { textAlign: 'center' },
  check: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
