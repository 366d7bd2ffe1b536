import { isOwnFixCurrent } from '@core/fixes/fixDescription';
import { useColors } from '@ui/theme';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../common/services';
import { useNow } from '../common/useNow';
import { PositionMarker } from './PositionMarker';

export function OwnPositionMarker(): ReactNode {
  const fix = useStore(useServices().position);
  const { chart } = useColors();
  const now = useNow();
  if (!fix) return null;
  const isCurrent = isOwnFixCurrent(fix, now);
  return (
    <PositionMarker
      id="own-position"
      fix={fix}
      isCurrent={isCurrent}
      color={isCurrent ? chart.ownPosition : chart.inactive}
    />
  );
}
