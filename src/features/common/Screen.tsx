import { IconButton } from '@ui/components/IconButton';
import { useColors } from '@ui/theme';
import { HEADER_HEIGHT, spacing } from '@ui/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { goBack } from './navigation';

/** Keeps a focused field and its error above the footer, which moves up with the keyboard. */
const FOCUSED_FIELD_OFFSET = 140;

export interface ScreenProps {
  title: string;
  /** `tab` and `gate` have a large title and no Back button. `tab` sits above the tab bar. */
  kind?: 'pushed' | 'tab' | 'gate';
  headerActions?: ReactNode;
  /** The screen's main actions. They stay in view, also above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of a screen whose content scrolls by itself, or does not scroll. */
export function Screen({
  title,
  kind = 'pushed',
  headerActions,
  footer,
  children,
}: ScreenProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const bottomInset = kind === 'tab' ? 0 : insets.bottom;
  return (
    <View
      style={[
        styles.screen,
        {
          backgroundColor: colors.background,
          paddingTop: insets.top,
          paddingBottom: footer ? 0 : bottomInset,
        },
      ]}
    >
      <View style={styles.header}>
        {kind === 'pushed' && <IconButton icon="arrow-left" label="Back" onPress={goBack} />}
        <Text
          role="heading"
          variant={kind === 'pushed' ? 'headlineSmall' : 'headlineLarge'}
          numberOfLines={2}
          maxFontSizeMultiplier={1.5}
          style={[styles.title, kind !== 'pushed' && styles.largeTitle]}
        >
          {title}
        </Text>
        {headerActions}
      </View>
      <View style={styles.screen}>{children}</View>
      {footer && (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            style={[
              styles.footer,
              {
                backgroundColor: colors.surface,
                borderColor: colors.divider,
                paddingBottom: bottomInset + spacing.md,
              },
            ]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

/** A `Screen` whose content scrolls, and keeps the focused field clear of the keyboard. */
export function ScrollScreen({ children, ...props }: ScreenProps): ReactNode {
  return (
    <Screen {...props}>
      <KeyboardAwareScrollView
        bottomOffset={FOCUSED_FIELD_OFFSET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: HEADER_HEIGHT,
    padding: spacing.xs,
  },
  title: { flex: 1, paddingRight: spacing.sm },
  largeTitle: { paddingLeft: spacing.md, paddingVertical: spacing.md },
  content: {
    gap: spacing.lg,
    padding: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xxl,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
  },
});
