import { darkColors, lightColors } from './tokens';

function getLuminance(hex) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(hex.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(first, second) {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listTextPairs(colors) {
  const { background, surface, text, mutedText, mapControl, chart } = colors;
  const tones = [colors.neutral, colors.action, colors.warning, colors.danger];
  const grounds = [background, surface, ...tones.map((tone) => tone.container)];
  return [
    ...grounds.flatMap((ground) => [
      [text, ground],
      [mutedText, ground],
    ]),
    ...tones.flatMap(({ main, onMain, container }) =>
      [background, surface, container, onMain].map((other) => [main, other]),
    ),
    ...[mapControl.text, mapControl.activeText, mapControl.warningText].map((color) => [
      color,
      mapControl.fill,
    ]),
    [chart.landLabel, chart.land],
    [chart.waterLabel, chart.water],
  ];
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s theme', (_name, colors) => {
  test('text has a contrast of at least 4.5:1', () => {
    expect(listTextPairs(colors).filter((pair) => getContrastRatio(...pair) < 4.5)).toEqual([]);
  });

  test('lines and markers have a contrast of at least 3:1 on water and land', () => {
    const { route, trail, ownPosition, inactive, water, land } = colors.chart;
    const pairs = [route, trail, ownPosition, inactive].flatMap((color) => [
      [color, water],
      [color, land],
    ]);
    expect(pairs.filter((pair) => getContrastRatio(...pair) < 3)).toEqual([]);
  });
});
