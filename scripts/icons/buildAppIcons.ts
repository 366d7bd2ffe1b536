import { writeFileSync } from 'node:fs';

import { Resvg } from '@resvg/resvg-js';
import { buildLogoElements } from '@ui/logo';
import { darkColors, lightColors } from '@ui/tokens';

/** `margin` is the space around the logo's 100×100 box. */
function writeIcon(name: string, elements: string, margin: number, background?: string): void {
  const size = 100 + 2 * margin;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${-margin} ${-margin} ${size} ${size}">${elements}</svg>`;
  const image = new Resvg(svg, { background, fitTo: { mode: 'width', value: 1024 } }).render();
  writeFileSync(`assets/icons/${name}.png`, image.asPng());
}

const logoOnDark = buildLogoElements(darkColors.action.main, darkColors.text);
writeIcon('icon', logoOnDark, 6, lightColors.mapControl.fill);
// Android masks an adaptive icon to its central 61%.
writeIcon('adaptive-icon', logoOnDark, 28);
writeIcon('splash-dark', logoOnDark, 0);
writeIcon('splash-light', buildLogoElements(lightColors.action.main, lightColors.text), 0);
