import { WEATHER_CONDITIONS, type WeatherCondition } from '@core/reports/report';
import { WEATHER_LABELS } from '@core/reports/reportDescription';
import { Icon } from '@ui/components/Icon';
import type { ReactNode } from 'react';

import { SYMBOL_ICONS } from '../pins/pinDesign';
import { useReportColors } from '../reportTheme';
import { ChoiceTile, TileGrid } from './ChoiceTile';

interface WeatherInputProps {
  weather: WeatherCondition | null;
  onChange: (weather: WeatherCondition) => void;
}

export function WeatherInput({ weather, onChange }: WeatherInputProps): ReactNode {
  const colors = useReportColors();
  return (
    <TileGrid>
      {WEATHER_CONDITIONS.map((condition) => (
        <ChoiceTile
          key={condition}
          label={WEATHER_LABELS[condition]}
          columnCount={3}
          isSelected={condition === weather}
          onPress={() => onChange(condition)}
        >
          <Icon name={SYMBOL_ICONS[condition]} color={colors.weather} size={40} />
        </ChoiceTile>
      ))}
    </TileGrid>
  );
}
