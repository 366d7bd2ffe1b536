import { MAX_WAVE_FT } from '@core/reports/reportSchema';
import {
  formatWaveHeight,
  getSeaStateName,
  stepWaveHeight,
  WAVE_PRESETS_FT,
} from '@core/reports/waveHeight';
import { MutedText } from '@ui/components/MutedText';
import { Touchable } from '@ui/components/Touchable';
import { useColors } from '@ui/theme';
import { radii, spacing } from '@ui/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { useUnits } from '../../common/services';
import { TileGrid } from './ChoiceTile';
import { StepButton } from './StepButton';

interface WaveHeightInputProps {
  waveFt: number | null;
  onChange: (waveFt: number) => void;
}

export function WaveHeightInput({ waveFt, onChange }: WaveHeightInputProps): ReactNode {
  const { action, outline, surface, text } = useColors();
  const units = useUnits();
  return (
    <View style={styles.input}>
      <View style={styles.stepper}>
        <StepButton
          icon="minus"
          label="Lower waves"
          disabled={waveFt === 0}
          onStep={() => onChange(stepWaveHeight(waveFt ?? 0, -1))}
        />
        <View accessible aria-live="polite" style={styles.reading}>
          <Text variant="headlineLarge" maxFontSizeMultiplier={1.2} style={styles.height}>
            {waveFt === null ? '–' : formatWaveHeight(waveFt, units)}
          </Text>
          <MutedText variant="titleMedium">
            {waveFt === null ? 'How high?' : getSeaStateName(waveFt)}
          </MutedText>
        </View>
        <StepButton
          icon="plus"
          label="Higher waves"
          disabled={waveFt === MAX_WAVE_FT}
          onStep={() => onChange(stepWaveHeight(waveFt ?? 0, 1))}
        />
      </View>
      <TileGrid>
        {WAVE_PRESETS_FT[units].map((presetFt) => {
          const label = formatWaveHeight(presetFt, units);
          const isSelected = presetFt === waveFt;
          const backgroundColor = isSelected ? action.main : surface;
          return (
            <Touchable
              key={presetFt}
              role="radio"
              aria-label={label}
              aria-checked={isSelected}
              onPress={() => onChange(presetFt)}
              style={[styles.preset, { backgroundColor, borderColor: outline }]}
            >
              <Text variant="labelLarge" style={{ color: isSelected ? action.onMain : text }}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </TileGrid>
    </View>
  );
}

const styles = StyleSheet.create({
  input: { gap: spacing.md },
  stepper: { flexDirection: 'row', alignItems: 'center' },
  reading: { flex: 1, alignItems: 'center' },
  height: { fontSize: 40, lineHeight: 46 },
  preset: {
    flexGrow: 1,
    alignItems: 'center',
    minWidth: '17.5%',
    minHeight: 56,
    borderRadius: radii.md,
    borderWidth: 1,
  },
});
