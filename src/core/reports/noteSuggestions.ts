import type { ReportType } from './report';
import { MAX_NOTE_LENGTH } from './reportSchema';

const SEPARATOR = ', ';

export const NOTE_SUGGESTIONS = {
  debris: ['Log', 'Line or net', 'Crab pots', 'Drifting boat', 'Container', 'Weed or trash'],
  wildlife: ['Whale', 'Dolphins', 'Seals', 'Manatee', 'Turtle', 'Shark'],
  coast_guard: ['Patrol', 'Safety checks', 'Rescue underway', 'Security zone'],
} satisfies Partial<Record<ReportType, string[]>>;

function splitNote(note: string): string[] {
  return note.trim().split(SEPARATOR).filter(Boolean);
}

export function hasSuggestion(note: string, suggestion: string): boolean {
  return splitNote(note).includes(suggestion);
}

/** Removes `suggestion` from `note`, or appends it if it fits. The other text is kept. */
export function toggleSuggestion(note: string, suggestion: string): string {
  const phrases = splitNote(note);
  const nextPhrases = phrases.includes(suggestion)
    ? phrases.filter((phrase) => phrase !== suggestion)
    : [...phrases, suggestion];
  const nextNote = nextPhrases.join(SEPARATOR);
  return nextNote.length <= MAX_NOTE_LENGTH ? nextNote : note;
}
