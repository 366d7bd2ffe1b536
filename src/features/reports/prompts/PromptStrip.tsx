import { Touchable } from '@ui/components/Touchable';
import { useColors } from '@ui/theme';
import { MAX_MAP_FONT_SCALE, spacing, type Tone } from '@ui/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

interface PromptStripProps {
  tone: Tone;
  title: string;
  message: string;
  /** Without this, `message` is never truncated. */
  maxMessageLineCount?: number;
  /** Makes the text a control. */
  onPress?: () => void;
  /** The controls beside the text. */
  children: ReactNode;
}

export function PromptStrip({
  tone,
  title,
  message,
  maxMessageLineCount,
  onPress,
  children,
}: PromptStripProps): ReactNode {
  const { main, container } = useColors()[tone];
  const text = (
    <>
      <Text variant="titleSmall" maxFontSizeMultiplier={MAX_MAP_FONT_SCALE} style={{ color: main }}>
        {title}
      </Text>
      <Text
        variant="bodySmall"
        numberOfLines={maxMessageLineCount}
        maxFontSizeMultiplier={MAX_MAP_FONT_SCALE}
      >
        {message}
      </Text>
    </>
  );
  return (
    <View aria-live="polite" style={[styles.strip, { backgroundColor: container }]}>
      <View style={styles.text}>
        {onPress ? <Touchable onPress={onPress}>{text}</Touchable> : text}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    padding: spacing.xs,
    paddingLeft: spacing.md,
  },
  text: { flex: 1 },
});
