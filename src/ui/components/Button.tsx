import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';

import { useColors } from '../theme';
import { radii, spacing, type Tone } from '../tokens';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export interface ButtonProps extends Pick<TouchableProps, 'style' | 'disabled' | 'aria-label'> {
  label: string;
  onPress: () => void;
  variant?: 'filled' | 'outlined' | 'text';
  tone?: Tone;
  icon?: IconName;
  isLoading?: boolean;
}

/** Unlike Paper's button, its label wraps, so large system fonts do not truncate it. */
export function Button({
  label,
  onPress,
  variant = 'filled',
  tone = 'action',
  icon,
  isLoading = false,
  disabled,
  style,
  ...props
}: ButtonProps): ReactNode {
  const { main, onMain } = useColors()[tone];
  const color = variant === 'filled' ? onMain : main;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        variant !== 'text' && { borderColor: main },
        variant === 'filled' && { backgroundColor: main },
        style,
      ]}
      {...props}
    >
      {isLoading ? (
        <ActivityIndicator color={color} />
      ) : (
        icon && <Icon name={icon} color={color} size={20} />
      )}
      <Text variant="labelLarge" style={[styles.label, { color }]}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.lg,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
