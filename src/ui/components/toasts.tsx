import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { useColors } from '../theme';
import { HEADER_HEIGHT, radii, spacing } from '../tokens';
import { Icon, type IconName } from './Icon';

export function showToast(message: string, type: 'info' | 'error' = 'info'): void {
  Toast.show({ type, text1: message, visibilityTime: type === 'error' ? 6000 : 3000 });
  AccessibilityInfo.announceForAccessibility(message);
}

function ToastContent({ icon, message }: { icon: IconName; message?: string }): ReactNode {
  const { main, onMain } = useColors().neutral;
  return (
    <View style={[styles.toast, { backgroundColor: main }]}>
      <Icon name={icon} color={onMain} />
      <Text variant="titleSmall" style={[styles.message, { color: onMain }]}>
        {message}
      </Text>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  info: ({ text1 }) => <ToastContent icon="information-outline" message={text1} />,
  error: ({ text1 }) => <ToastContent icon="alert-circle" message={text1} />,
};

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  return <Toast type="info" config={TOAST_CONFIG} topOffset={insets.top + HEADER_HEIGHT} />;
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: spacing.md,
    marginHorizontal: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.md,
  },
  message: { flex: 1 },
});
