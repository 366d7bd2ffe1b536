import { NOTE_SUGGESTIONS } from '@core/reports/noteSuggestions';
import type { ReportValues } from '@core/reports/reportDraft';
import type { ReactNode } from 'react';

import { NoteSuggestions } from './NoteInputs';
import { WaveHeightInput } from './WaveHeightInput';
import { WeatherInput } from './WeatherInput';

interface TypeInputProps {
  values: ReportValues;
  onChange: (changes: Partial<ReportValues>) => void;
}

/** The one-tap input of `values.type`. */
export function TypeInput({ values, onChange }: TypeInputProps): ReactNode {
  switch (values.type) {
    case 'wave':
      return <WaveHeightInput waveFt={values.waveFt} onChange={(waveFt) => onChange({ waveFt })} />;
    case 'weather':
      return (
        <WeatherInput weather={values.weather} onChange={(weather) => onChange({ weather })} />
      );
    default:
      return (
        <NoteSuggestions
          suggestions={NOTE_SUGGESTIONS[values.type]}
          note={values.note}
          onChange={(note) => onChange({ note })}
        />
      );
  }
}
