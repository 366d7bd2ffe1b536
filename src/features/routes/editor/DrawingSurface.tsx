import {
  createProjection,
  getScreenDistance,
  type ScreenPoint,
  type Viewport,
} from '@core/geo/viewport';
import type { RouteEdit } from '@core/routes/routeEdits';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { GesturePath } from './GestureLine';

/** Smaller movements are touch noise, which exceeds the 20 m tolerance on a zoomed-out chart. */
const MIN_SAMPLE_SPACING_DP = 4;

interface DrawingSurfaceProps {
  isEnabled: boolean;
  viewport: Viewport;
  gesturePath: GesturePath;
  onEdit: (edit: RouteEdit) => void;
  /** The map, which still receives pinches. Its own pan must be off, or it cancels the stroke. */
  children: ReactNode;
}

export function DrawingSurface({
  isEnabled,
  viewport,
  gesturePath,
  onEdit,
  children,
}: DrawingSurfaceProps): ReactNode {
  const { toPosition, toScreenPoint } = createProjection(viewport);

  function addSample(point: ScreenPoint): void {
    const trace = gesturePath.getState();
    const last = trace.at(-1);
    if (last && getScreenDistance(toScreenPoint(last), point) < MIN_SAMPLE_SPACING_DP) return;
    gesturePath.setState([...trace, toPosition(point)], true);
  }

  const stroke = Gesture.Pan()
    .withTestId('draw-stroke')
    .enabled(isEnabled)
    .runOnJS(true)
    .maxPointers(1)
    .onBegin(addSample)
    .onUpdate(addSample)
    .onEnd((point, isCompleted) => {
      if (isCompleted)
        onEdit({ type: 'draw', trace: [...gesturePath.getState(), toPosition(point)] });
    })
    .onFinalize(() => gesturePath.setState([], true));

  return (
    <GestureDetector gesture={stroke}>
      <View style={StyleSheet.absoluteFill}>{children}</View>
    </GestureDetector>
  );
}
