import { ChoiceChips } from '@ui/components/ChoiceChips';
import { MutedText } from '@ui/components/MutedText';
import { MAX_MAP_FONT_SCALE, spacing } from '@ui/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

export type EditorMode = 'tap' | 'draw';

const MODE_CHOICES = [
  { value: 'tap', label: 'Tap' },
  { value: 'draw', label: 'Draw' },
] as const;

const HINTS: Record<EditorMode, string> = {
  tap: 'Tap to add, drag to move, hold to delete.',
  draw: 'Draw with a finger. Use Tap to move the chart.',
};

interface ModeBarProps {
  mode: EditorMode;
  onSelect: (mode: EditorMode) => void;
}

export function ModeBar({ mode, onSelect }: ModeBarProps): ReactNode {
  return (
    <View style={styles.bar}>
      <ChoiceChips choices={MODE_CHOICES} selectedValue={mode} onSelect={onSelect} />
      <MutedText variant="bodySmall" maxFontSizeMultiplier={MAX_MAP_FONT_SCALE} style={styles.hint}>
        {HINTS[mode]}
      </MutedText>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.lg },
  hint: { paddingVertical: 6, textAlign: 'center' },
});
