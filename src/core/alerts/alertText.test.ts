import { parseAlertParagraphs, unwrapAlertText } from './alertText';

describe('unwrapAlertText', () => {
  test('it joins wrapped lines and keeps paragraphs', () => {
    expect(unwrapAlertText('Winds to\n30 kt.\n\nSteep\nseas.\n')).toBe(
      'Winds to 30 kt.\n\nSteep seas.',
    );
  });

  test('it keeps list items on their own lines', () => {
    expect(unwrapAlertText('Areas:\n- North\nbay\n- South bay')).toBe(
      'Areas:\n- North bay\n- South bay',
    );
  });
});

describe('parseAlertParagraphs', () => {
  test.each([
    ['* WHAT...Winds to\n30 kt.', { label: 'WHAT', text: 'Winds to 30 kt.' }],
    ['.SUN NIGHT...Seas 4 ft.', { label: 'SUN NIGHT', text: 'Seas 4 ft.' }],
    ['HAZARD...Waterspouts.', { label: 'HAZARD', text: 'Waterspouts.' }],
    ['* Until 300 PM EDT.', { label: null, text: '• Until 300 PM EDT.' }],
    ['Locations include... Key Largo', { label: null, text: 'Locations include... Key Largo' }],
  ])('it parses %j', (text, expected) => {
    expect(parseAlertParagraphs(text)).toEqual([expected]);
  });

  test('an empty text has no paragraphs', () => {
    expect(parseAlertParagraphs('')).toEqual([]);
  });
});
