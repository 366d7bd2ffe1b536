import { useIsFocused } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Modal, Portal, Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColors } from '../theme';
import { radii, spacing } from '../tokens';
import { IconButton } from './IconButton';

interface SheetProps {
  title: string;
  onDismiss: () => void;
  children: ReactNode;
  /** Stays in view below the scrolling content. */
  footer?: ReactNode;
  /** Set when `children` is a list that scrolls by itself. The sheet then has a fixed height. */
  hasList?: boolean;
}

/** A modal bottom sheet, open while it is mounted. The Android back button dismisses it. */
export function Sheet({
  title,
  onDismiss,
  children,
  footer,
  hasList = false,
}: SheetProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const maxHeight = useWindowDimensions().height - insets.top - spacing.xl;
  const size = hasList ? { height: maxHeight * 0.88 } : { maxHeight };
  useEffect(() => Keyboard.dismiss(), []);
  // A portal is above every screen, including one that a notification or a link has opened.
  if (!useIsFocused()) return null;
  return (
    <Portal>
      <Modal
        visible
        onDismiss={onDismiss}
        overlayAccessibilityLabel="Dismiss"
        style={styles.wrapper}
      >
        <View
          style={[
            styles.sheet,
            size,
            { backgroundColor: colors.surface, paddingBottom: insets.bottom },
          ]}
        >
          <View style={styles.header}>
            <Text role="heading" variant="headlineSmall" numberOfLines={3} style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label="Close" onPress={onDismiss} />
          </View>
          {hasList ? (
            <View style={styles.list}>{children}</View>
          ) : (
            <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
          )}
          {footer && <View style={[styles.content, styles.footer]}>{footer}</View>}
        </View>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  wrapper: { justifyContent: 'flex-end', marginBottom: 0 },
  sheet: { borderTopLeftRadius: radii.lg, borderTopRightRadius: radii.lg },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    paddingLeft: spacing.lg,
  },
  title: { flex: 1 },
  footer: { paddingTop: spacing.sm },
  list: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
