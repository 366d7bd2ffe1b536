import type { ReactNode } from 'react';
import { SvgXml } from 'react-native-svg';

import { buildLogoElements } from '../logo';
import { useColors } from '../theme';

export function Logo({ size }: { size: number }): ReactNode {
  const { action, text } = useColors();
  const xml = `<svg viewBox="0 0 100 100">${buildLogoElements(action.main, text)}</svg>`;
  return <SvgXml xml={xml} width={size} height={size} aria-hidden />;
}
