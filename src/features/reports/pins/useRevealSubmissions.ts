import { getRevealingView } from '@core/reports/pinLayout';
import { logFailure } from '@data/tasks';
import type { CameraTarget } from '@ui/map/mapProps';
import { useEffect } from 'react';

import { useServices } from '../../common/services';

/** Moves the camera to each submitted report whose pin would otherwise be out of view. */
export function useRevealSubmissions(onMoveCamera: (target: CameraTarget) => void): void {
  const { chart, position, reports } = useServices();
  useEffect(
    () =>
      reports.subscribeToSubmissions((input) => {
        const view = getRevealingView(input, position.getState(), chart.lastView.getState());
        if (!view) return;
        onMoveCamera(view);
        // Without a fix this sets the report area, which must not wait for a covered map to move.
        chart.lastView.updateState(() => view).catch(logFailure);
      }),
    [chart, onMoveCamera, position, reports],
  );
}
