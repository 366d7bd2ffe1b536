import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { useColors } from '../theme';
import { spacing, type Tone } from '../tokens';
import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { MutedText } from './MutedText';

export interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action?: ButtonProps;
}

export function EmptyState({
  icon,
  tone = 'action',
  title,
  message,
  action,
}: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size={72} />
      <Text role="heading" variant="headlineSmall" style={styles.text}>
        {title}
      </Text>
      <MutedText variant="bodyLarge" style={styles.text}>
        {message}
      </MutedText>
      {action && <Button {...action} />}
    </View>
  );
}

export function LoadingState(): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.container}>
      <ActivityIndicator aria-label="Loading" size="large" color={colors.action.main} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  text: { textAlign: 'center' },
});
