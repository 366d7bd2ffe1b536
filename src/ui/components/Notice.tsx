import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { useColors } from '../theme';
import { radii, spacing, type Tone } from '../tokens';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';

export interface NoticeProps {
  tone: Tone;
  icon: IconName;
  title?: string;
  message?: string;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'isLoading'>;
}

export function Notice({ tone, icon, title, message, action }: NoticeProps): ReactNode {
  const { main, container } = useColors()[tone];
  return (
    <View aria-live="polite" style={[styles.notice, { backgroundColor: container }]}>
      <Icon name={icon} color={main} size={22} />
      <View style={styles.content}>
        {title !== undefined && (
          <Text variant="titleMedium" style={{ color: main }}>
            {title}
          </Text>
        )}
        {message !== undefined && <Text variant="bodyMedium">{message}</Text>}
        {action && <Button variant="outlined" tone={tone} style={styles.action} {...action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 10, padding: spacing.md, borderRadius: radii.md },
  content: { flex: 1, gap: 2 },
  action: { alignSelf: 'flex-start', maxWidth: '100%', marginTop: spacing.sm },
});
