import { getPathDistanceNm } from '@core/geo/distance';
import type { ImportedRoute } from '@core/gpx/importedRoute';
import { describeRoute } from '@core/routes/routeDescription';
import { FlashList } from '@shopify/flash-list';
import type { IconName } from '@ui/components/Icon';
import { IconTile } from '@ui/components/IconTile';
import { ListRow } from '@ui/components/ListRow';
import { MutedText } from '@ui/components/MutedText';
import { spacing } from '@ui/tokens';
import { Redirect, router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { useStore } from 'zustand';

import { Screen } from '../../common/Screen';
import { useServices, useUnits } from '../../common/services';

const KINDS: Record<ImportedRoute['kind'], { icon: IconName; label: string }> = {
  route: { icon: 'vector-polyline', label: 'Planned route' },
  track: { icon: 'map-marker-path', label: 'Recorded track' },
  waypoints: { icon: 'map-marker-multiple-outline', label: 'Waypoints, joined in file order' },
};

function CandidateRow({ route, index }: { route: ImportedRoute; index: number }): ReactNode {
  const { icon, label } = KINDS[route.kind];
  const totals = { distanceNm: getPathDistanceNm(route.points), pointCount: route.points.length };
  return (
    <View style={styles.row}>
      <ListRow
        leading={<IconTile icon={icon} />}
        title={route.name}
        description={describeRoute(totals, useUnits())}
        onPress={() => router.navigate(`/routes/import/${index}`)}
      >
        <MutedText variant="bodySmall">{label}</MutedText>
      </ListRow>
    </View>
  );
}

export function ImportChoiceScreen(): ReactNode {
  const routes = useStore(useServices().routes.gpxImport);
  if (routes.length === 0) return <Redirect href="/routes" />;
  return (
    <Screen title="Choose a route">
      <FlashList
        data={routes}
        renderItem={({ item, index }) => <CandidateRow route={item} index={index} />}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={
          <MutedText>{`This file has ${routes.length} routes. Choose one to preview.`}</MutedText>
        }
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  row: { paddingVertical: spacing.md },
});
