import { getFixFreshness } from '@core/fixes/fixDescription';
import { fitView } from '@core/geo/mapView';
import type { Plan } from '@core/plans/plan';
import { MapButton } from '@ui/components/MapButton';
import { useColors } from '@ui/theme';
import { spacing } from '@ui/tokens';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChartMap } from '../chart/ChartMap';
import { PlanOverlays } from '../chart/PlanOverlays';
import { PositionMarker } from '../chart/PositionMarker';
import { useServices } from '../common/services';
import { useResource } from '../common/useResource';
import { FixAgeChip } from './FixAgeChip';

const MAP_HEIGHT = 280;
const BOAT_ZOOM = 11;

/** Shows the boat, its trail and its planned route. Renders nothing while there is none of them. */
export function BoatMap({ plan, now }: { plan: Plan; now: number }): ReactNode {
  const colors = useColors();
  const { route } = useServices().planGeometries.getGeometry(plan.id);
  const routePoints = useResource(route).data?.points;
  const [isFollowing, setIsFollowing] = useState(true);
  const { lastFix } = plan;
  const initialView = lastFix
    ? { center: lastFix, zoom: BOAT_ZOOM }
    : routePoints && fitView(routePoints, { width: MAP_HEIGHT, height: MAP_HEIGHT });
  if (!initialView) return null;

  const isCurrent = lastFix !== null && plan.isSharing && getFixFreshness(lastFix, now) === 'fresh';
  return (
    <View style={styles.map}>
      <ChartMap
        initialView={initialView}
        cameraTarget={isFollowing && lastFix ? { center: lastFix } : null}
        onUserMove={() => setIsFollowing(false)}
      >
        <PlanOverlays plan={plan} />
        {lastFix && (
          <PositionMarker
            id="boat"
            fix={lastFix}
            isCurrent={isCurrent}
            color={isCurrent ? colors.action.main : colors.chart.trail}
          />
        )}
      </ChartMap>
      <FixAgeChip plan={plan} now={now} />
      {lastFix && (
        <MapButton
          icon="crosshairs-gps"
          label="Keep the boat in view"
          aria-selected={isFollowing}
          colorName={isFollowing ? 'activeText' : 'text'}
          onPress={() => setIsFollowing(true)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: {
    height: MAP_HEIGHT,
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    marginHorizontal: -spacing.lg,
    padding: spacing.sm,
  },
});
