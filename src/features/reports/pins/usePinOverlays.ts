import { isNewOwnReport, type DisplayedReport } from '@core/reports/displayedReports';
import { MINUTE_MS } from '@core/time/time';
import type { MapOverlayProps } from '@ui/map/mapProps';
import { REPORT_COLORS } from '@ui/reportTokens';
import { useColors } from '@ui/theme';
import { useMemo } from 'react';

import { useUnits } from '../../common/services';
import { useNow } from '../../common/useNow';
import { useAreReportsStale } from '../reportHooks';
import { useThemeName } from '../reportTheme';
import { buildPinFeatures, fadeByAge } from './pinFeatures';
import {
  buildClusterLayers,
  buildPinLayer,
  buildUnsentLabelLayer,
  PIN_CLUSTERING,
} from './pinLayers';

const CLUSTERED_ID = 'reports';
const UNCLUSTERED_ID = 'new-own-reports';

/** Returns a clustered overlay, and one for the user's new and unsent reports. */
export function usePinOverlays(reports: DisplayedReport[]): MapOverlayProps[] {
  const colors = useColors();
  const themeName = useThemeName();
  const units = useUnits();
  const isStale = useAreReportsStale();
  const now = useNow(MINUTE_MS);

  const [clusteredLayers, unclusteredLayers] = useMemo(() => {
    const { stale, onSolid } = REPORT_COLORS[themeName];
    const clusterColor = isStale ? stale : colors.neutral.main;
    return [
      [buildPinLayer(CLUSTERED_ID), ...buildClusterLayers(CLUSTERED_ID, clusterColor, onSolid)],
      [buildPinLayer(UNCLUSTERED_ID), buildUnsentLabelLayer(UNCLUSTERED_ID, colors)],
    ];
  }, [colors, isStale, themeName]);

  return useMemo(() => {
    function buildData(isUnclustered: boolean): MapOverlayProps['data'] {
      const selectedReports = reports.filter(
        (report) => (report.isUnsent || isNewOwnReport(report, now)) === isUnclustered,
      );
      return buildPinFeatures(fadeByAge(selectedReports, now), { themeName, isStale, units });
    }

    return [
      {
        id: CLUSTERED_ID,
        level: 'report-level',
        data: buildData(false),
        layers: clusteredLayers,
        cluster: PIN_CLUSTERING,
      },
      // The order of overlays within one level is undefined after the map reloads its style.
      {
        id: UNCLUSTERED_ID,
        level: 'position-level',
        data: buildData(true),
        layers: unclusteredLayers,
      },
    ];
  }, [clusteredLayers, isStale, now, reports, themeName, unclusteredLayers, units]);
}
