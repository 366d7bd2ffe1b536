import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';

import { useColors } from '../theme';
import { MAX_MAP_FONT_SCALE, radii, spacing } from '../tokens';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface MapButtonProps extends Omit<TouchableProps, 'style'> {
  icon: IconName;
  label: string;
  isLabelVisible?: boolean;
  colorName?: 'text' | 'activeText' | 'warningText';
}

/** A dark control that floats on a map. */
export function MapButton({
  icon,
  label,
  isLabelVisible = false,
  colorName = 'text',
  ...props
}: MapButtonProps): ReactNode {
  const { mapControl } = useColors();
  const color = mapControl[colorName];
  return (
    <Touchable
      aria-label={label}
      style={[
        styles.button,
        isLabelVisible && styles.labelled,
        { backgroundColor: mapControl.fill, borderColor: mapControl.border },
      ]}
      {...props}
    >
      <Icon name={icon} color={color} size={isLabelVisible ? 22 : 24} />
      {isLabelVisible && (
        <Text variant="labelSmall" maxFontSizeMultiplier={MAX_MAP_FONT_SCALE} style={{ color }}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: radii.lg, borderWidth: 1 },
  labelled: { minWidth: 74, minHeight: 56, paddingHorizontal: spacing.xs, borderRadius: 20 },
});
