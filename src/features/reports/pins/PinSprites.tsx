import { darkSprites } from '@assets/sprites/darkSprites';
import { lightSprites } from '@assets/sprites/lightSprites';
import { usePlatformComponents } from '@ui/platformComponents';
import type { ReactNode } from 'react';

import { useThemeName } from '../reportTheme';

/** Adds the pin sprites of the current theme to the enclosing map. */
export function PinSprites(): ReactNode {
  const { MapImages } = usePlatformComponents();
  return <MapImages images={useThemeName() === 'dark' ? darkSprites : lightSprites} />;
}
