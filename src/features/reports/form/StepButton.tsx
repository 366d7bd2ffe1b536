import { startInterval } from '@data/subscriptions';
import { Icon } from '@ui/components/Icon';
import { Touchable } from '@ui/components/Touchable';
import { useColors } from '@ui/theme';
import { radii } from '@ui/tokens';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

const REPEAT_INTERVAL_MS = 100;

interface StepButtonProps {
  icon: 'plus' | 'minus';
  label: string;
  disabled: boolean;
  onStep: () => void;
}

/** Calls `onStep` once for a tap, and repeatedly while it is held. */
export function StepButton({ icon, label, disabled, onStep }: StepButtonProps): ReactNode {
  const { neutral } = useColors();
  const [isHeld, setIsHeld] = useState(false);
  const repeatStep = useEffectEvent(onStep);
  if (isHeld && disabled) setIsHeld(false);

  useEffect(
    () => (isHeld ? startInterval(() => repeatStep(), REPEAT_INTERVAL_MS) : undefined),
    [isHeld],
  );

  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onStep}
      onLongPress={() => setIsHeld(true)}
      onPressOut={() => setIsHeld(false)}
      style={[styles.button, { backgroundColor: neutral.main }]}
    >
      <Icon name={icon} color={neutral.onMain} size={32} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: 64, height: 64, alignItems: 'center', borderRadius: radii.full },
});
