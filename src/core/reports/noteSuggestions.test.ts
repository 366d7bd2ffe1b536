import { hasSuggestion, toggleSuggestion } from './noteSuggestions';

test('a suggestion fills an empty note', () => {
  expect(toggleSuggestion('', 'Log')).toBe('Log');
});

test('a suggestion is appended to typed text', () => {
  expect(toggleSuggestion('Near buoy 4 ', 'Log')).toBe('Near buoy 4, Log');
});

test('a second toggle removes only the suggestion', () => {
  expect(toggleSuggestion('Log, Crab pots, near buoy 4', 'Crab pots')).toBe('Log, near buoy 4');
});

test('a suggestion that would exceed 280 characters leaves the note unchanged', () => {
  const note = 'x'.repeat(276);
  expect(toggleSuggestion(note, 'Log')).toBe(note);
});

test('a longer phrase does not count as the suggestion that it starts with', () => {
  expect(hasSuggestion('Log boom', 'Log')).toBe(false);
});
