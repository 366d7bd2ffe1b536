import { writeFileSync } from 'node:fs';

import { Resvg } from '@resvg/resvg-js';
import { buildLogoElements } from '@ui/logo';
import { darkColors, lightColors } from '@ui/tokens';

interface IconOptions {
  /** The space around the logo's 100×100 box. */
  margin?: number;
  width?: number;
  background?: string;
}

function writeIcon(
  name: string,
  elements: string,
  { margin = 0, width = 1024, background }: IconOptions = {},
): void {
  const size = 100 + 2 * margin;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${-margin} ${-margin} ${size} ${size}">${elements}</svg>`;
  const image = new Resvg(svg, { background, fitTo: { mode: 'width', value: width } }).render();
  writeFileSync(`assets/icons/${name}.png`, image.asPng());
}

const logoOnDark = buildLogoElements(darkColors.action.main, darkColors.text);
writeIcon('icon', logoOnDark, { margin: 6, background: lightColors.mapControl.fill });
// Android masks an adaptive icon to its central 61%.
writeIcon('adaptive-icon', logoOnDark, { margin: 28 });
// This is an Android resource name, which cannot contain a hyphen.
writeIcon('notification_icon', logoOnDark, { margin: -6, width: 96 });
writeIcon('splash-dark', logoOnDark);
writeIcon('splash-light', buildLogoElements(lightColors.action.main, lightColors.text));
