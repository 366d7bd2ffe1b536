import { hasSuggestion, toggleSuggestion } from '@core/reports/noteSuggestions';
import { MAX_NOTE_LENGTH } from '@core/reports/reportSchema';
import { TextField } from '@ui/components/TextField';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ToggleChip } from '../ToggleChip';
import { TileGrid } from './ChoiceTile';

interface NoteInputProps {
  note: string;
  onChange: (note: string) => void;
}

export function NoteSuggestions({
  suggestions,
  note,
  onChange,
}: NoteInputProps & { suggestions: string[] }): ReactNode {
  return (
    <TileGrid>
      {suggestions.map((suggestion) => (
        <View key={suggestion} style={styles.suggestion}>
          <ToggleChip
            icon="plus"
            label={suggestion}
            isSelected={hasSuggestion(note, suggestion)}
            onPress={() => onChange(toggleSuggestion(note, suggestion))}
          />
        </View>
      ))}
    </TileGrid>
  );
}

export function NoteField({ note, onChange }: NoteInputProps): ReactNode {
  return (
    <TextField
      multiline
      label="Note (optional)"
      hint={`${note.length} of ${MAX_NOTE_LENGTH} characters`}
      maxLength={MAX_NOTE_LENGTH}
      returnKeyType="done"
      submitBehavior="blurAndSubmit"
      value={note}
      onChangeText={onChange}
    />
  );
}

const styles = StyleSheet.create({ suggestion: { flexGrow: 1, flexBasis: '40%' } });
