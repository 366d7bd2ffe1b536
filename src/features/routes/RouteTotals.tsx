import { formatCount } from '@core/format/quantities';
import { getPathDistanceNm } from '@core/geo/distance';
import type { RoutePoint } from '@core/routes/route';
import { formatRouteDistance } from '@core/routes/routeDescription';
import { MutedText } from '@ui/components/MutedText';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { useUnits } from '../common/services';

export function RouteTotals({ points }: { points: readonly RoutePoint[] }): ReactNode {
  const units = useUnits();
  const distanceNm = useMemo(() => getPathDistanceNm(points), [points]);
  return (
    <View accessible aria-live="polite" style={styles.totals}>
      <Text variant="titleLarge">{formatRouteDistance(distanceNm, units)}</Text>
      <MutedText>{formatCount(points.length, 'waypoint')}</MutedText>
    </View>
  );
}

const styles = StyleSheet.create({ totals: { flex: 1 } });
