import type { ReactNode } from 'react';
import type { CameraTarget } from '@ui/map/mapProps';

export function ReportPins(_props: { onMoveCamera: (target: CameraTarget) => void }): ReactNode {
  return null;
}
