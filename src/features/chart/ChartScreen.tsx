import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useUnderwayPlan } from '../plans/useOwnPlans';
import { ReportPins } from '../reports/ReportPins';
import { ReportPrompts } from '../reports/ReportPrompts';
import { useStartReport } from '../reports/useStartReport';
import { TripPanel } from '../trips/TripPanel';
import { TidePanel } from '../weather/TidePanel';
import { ChartControls } from './ChartControls';
import { HomeMap, type CameraMode } from './HomeMap';
import { OwnPositionMarker } from './OwnPositionMarker';
import { PlanOverlays } from './PlanOverlays';

const SHORT_SCREEN_HEIGHT = 700;

function UnderwayOverlays(): ReactNode {
  const plan = useUnderwayPlan();
  return plan && <PlanOverlays plan={plan} />;
}

/** Each uploaded fix changes the plan, so the element is memoized on the one value that matters. */
function ChartTidePanel(): ReactNode {
  const isShortScreen = useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
  const isCompact = useUnderwayPlan() !== undefined || isShortScreen;
  return useMemo(() => <TidePanel isCompact={isCompact} />, [isCompact]);
}

export function ChartScreen(): ReactNode {
  const startReport = useStartReport();
  const [cameraMode, setCameraMode] = useState<CameraMode>('following');

  return (
    <View style={styles.screen}>
      <View style={styles.mapArea}>
        <HomeMap
          cameraMode={cameraMode}
          onUserMove={() => setCameraMode('manual')}
          onLongPress={startReport}
        >
          <UnderwayOverlays />
          <ReportPins onMoveCamera={setCameraMode} />
          <OwnPositionMarker />
        </HomeMap>
        <ChartControls
          isFollowing={cameraMode === 'following'}
          onFollow={() => setCameraMode('following')}
        />
      </View>
      <ReportPrompts />
      <ChartTidePanel />
      <TripPanel />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  mapArea: { flexGrow: 1 },
});
