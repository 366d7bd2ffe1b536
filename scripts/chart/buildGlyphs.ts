// Writes the Latin-1 glyphs of the chart's fonts to dist/glyphs.
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { promisify } from 'node:util';

import fontnik from 'fontnik';

const FONT_DIRECTORY = 'node_modules/@expo-google-fonts/noto-sans';
const FONT_FILES = {
  'NotoSans-Regular': '400Regular/NotoSans_400Regular.ttf',
  'NotoSans-Italic': '400Regular_Italic/NotoSans_400Regular_Italic.ttf',
};

for (const [fontName, file] of Object.entries(FONT_FILES)) {
  const font = readFileSync(`${FONT_DIRECTORY}/${file}`);
  const glyphs = await promisify(fontnik.range)({ font, start: 0, end: 255 });
  mkdirSync(`dist/glyphs/${fontName}`, { recursive: true });
  writeFileSync(`dist/glyphs/${fontName}/0-255.pbf`, glyphs);
}
