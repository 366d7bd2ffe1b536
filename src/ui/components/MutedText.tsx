import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native-paper';

import { useColors } from '../theme';

export function MutedText({ style, ...props }: TextProps<never>): ReactNode {
  const colors = useColors();
  return <Text variant="bodyMedium" style={[{ color: colors.mutedText }, style]} {...props} />;
}
