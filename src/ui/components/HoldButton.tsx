import { useState, type ReactNode } from 'react';
import { Animated, Easing, StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';

import { useColors } from '../theme';
import { radii, spacing } from '../tokens';
import { showToast } from './toasts';
import { Touchable } from './Touchable';

const HOLD_DURATION_MS = 800;

/** A button that no tap or double tap can activate. A screen reader activates it directly. */
export function HoldButton({ label, onHold }: { label: string; onHold: () => void }): ReactNode {
  const { neutral, action } = useColors();
  const [progress] = useState(() => new Animated.Value(0));

  function animateProgress(toValue: number, duration: number): void {
    Animated.timing(progress, {
      toValue,
      duration,
      easing: Easing.linear,
      useNativeDriver: true,
    }).start();
  }

  return (
    <Touchable
      aria-label={label}
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={() => onHold()}
      onAccessibilityTap={() => onHold()}
      delayLongPress={HOLD_DURATION_MS}
      onLongPress={() => onHold()}
      onPress={() => showToast('Keep holding the button until it fills')}
      onPressIn={() => animateProgress(1, HOLD_DURATION_MS)}
      onPressOut={() => animateProgress(0, 0)}
      style={[styles.button, { backgroundColor: neutral.main }]}
    >
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          styles.fill,
          { backgroundColor: action.main, transform: [{ scaleX: progress }] },
        ]}
      />
      <Text variant="labelLarge" style={[styles.label, { color: neutral.onMain }]}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: 56, padding: spacing.md, borderRadius: radii.lg, overflow: 'hidden' },
  fill: { transformOrigin: 'left' },
  label: { textAlign: 'center' },
});
