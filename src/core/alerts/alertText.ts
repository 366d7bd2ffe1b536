/** Matches the teletype headings `* WHAT...`, `.TONIGHT...` and `HAZARD...`. */
const LABELLED_PARAGRAPH = /^(?:\* |\.)?([A-Z][A-Z /]+)\.\.\. ?(.+)$/;

export interface AlertParagraph {
  label: string | null;
  text: string;
}

/** Joins the lines that the provider wraps at a fixed width. Paragraphs and list items stay apart. */
export function unwrapAlertText(text: string): string {
  return text
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/ *\n(?! *([*-] |\.[A-Z])) */g, ' '))
    .join('\n\n');
}

function parseParagraph(line: string): AlertParagraph {
  const [, label, text] = LABELLED_PARAGRAPH.exec(line) ?? [];
  return label && text ? { label, text } : { label: null, text: line.replace(/^ *[*-] /, '• ') };
}

export function parseAlertParagraphs(text: string): AlertParagraph[] {
  return unwrapAlertText(text).split('\n').filter(Boolean).map(parseParagraph);
}
