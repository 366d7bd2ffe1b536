import { formatPosition } from '@core/format/positions';
import { formatClockTime } from '@core/format/times';
import { toCoordinate, type Position } from '@core/geo/position';
import { describePositionProblem } from '@core/reports/reportDescription';
import { getDraftPosition, type ReportDraft } from '@core/reports/reportDraft';
import { Notice } from '@ui/components/Notice';
import type { OverlayLayer } from '@ui/map/mapProps';
import { usePlatformComponents } from '@ui/platformComponents';
import { useColors } from '@ui/theme';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { useUnits } from '../../common/services';
import { PreviewMap } from '../PreviewMap';

/** In a shorter window, the map would push the type choices out of view. */
const MIN_HEIGHT_FOR_MAP = 800;

function DraftMarker({ position }: { position: Position }): ReactNode {
  const { MapOverlay } = usePlatformComponents();
  const { main } = useColors().action;
  const layer: OverlayLayer = {
    id: 'draft-position-dot',
    type: 'circle',
    paint: {
      'circle-radius': 7,
      'circle-color': main,
      'circle-stroke-color': main,
      'circle-stroke-opacity': 0.25,
      'circle-stroke-width': 10,
    },
  };
  const data = { type: 'Point', coordinates: toCoordinate(position) } as const;
  return <MapOverlay id="draft-position" level="report-level" data={data} layers={[layer]} />;
}

/** Shows where and when the report will be placed, or why it has no position yet. */
export function CapturedPosition({ draft }: { draft: ReportDraft }): ReactNode {
  const { mode, positionProblem, observedAt } = draft;
  const { height, fontScale } = useWindowDimensions();
  const units = useUnits();
  const position = getDraftPosition(draft);

  if (!position) {
    const reason = describePositionProblem(positionProblem ?? 'no_fix', units);
    const message = `${reason} You can pin the report on the chart.`;
    return <Notice tone="neutral" icon="crosshairs-off" message={message} />;
  }
  return (
    <>
      <Notice
        tone="neutral"
        icon={mode === 'pinned' ? 'map-marker-outline' : 'crosshairs-gps'}
        title={`${mode === 'pinned' ? 'Pinned' : 'Your position'} at ${formatClockTime(observedAt)}`}
        message={formatPosition(position)}
      />
      {height / fontScale >= MIN_HEIGHT_FOR_MAP && (
        <PreviewMap center={position}>
          <DraftMarker position={position} />
        </PreviewMap>
      )}
    </>
  );
}
