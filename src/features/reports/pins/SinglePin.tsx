import { usePlatformComponents } from '@ui/platformComponents';
import type { ReactNode } from 'react';

import { useUnits } from '../../common/services';
import { useThemeName } from '../reportTheme';
import { buildPinFeatures, type Pin } from './pinFeatures';
import { buildPinLayer } from './pinLayers';
import { PinSprites } from './PinSprites';

const SOURCE_ID = 'single-report';
const LAYERS = [buildPinLayer(SOURCE_ID)];
const PIN_DEFAULTS = { id: SOURCE_ID, waveFt: null, weather: null, isUnsent: false, opacity: 1 };

interface SinglePinProps {
  pin: (Pick<Pin, 'lat' | 'lon' | 'type' | 'mode'> & Partial<Pin>) | null;
  isStale?: boolean;
}

export function SinglePin({ pin, isStale = false }: SinglePinProps): ReactNode {
  const { MapOverlay } = usePlatformComponents();
  const style = { themeName: useThemeName(), units: useUnits(), isStale };
  const data = buildPinFeatures(pin ? [{ ...PIN_DEFAULTS, ...pin }] : [], style);
  return (
    <>
      <PinSprites />
      <MapOverlay id={SOURCE_ID} level="report-level" data={data} layers={LAYERS} />
    </>
  );
}
