import type { Units } from '@core/geo/units';
import type { RoutePoint } from '@core/routes/route';
import { describeLeg, listLegs, type LegDescription } from '@core/routes/routeDescription';
import { FlashList } from '@shopify/flash-list';
import { MutedText } from '@ui/components/MutedText';
import { Sheet } from '@ui/components/Sheet';
import { spacing } from '@ui/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider, Text } from 'react-native-paper';

interface LegsSheetProps {
  points: readonly RoutePoint[];
  units: Units;
  onDismiss: () => void;
}

function LegRow({ title, waypointNames, bearing, distance }: LegDescription): ReactNode {
  return (
    <View accessible style={styles.row}>
      <View style={styles.columns}>
        <Text variant="bodyLarge" style={styles.title}>
          {title}
        </Text>
        <Text variant="titleMedium">{bearing}</Text>
        <Text variant="titleMedium" style={styles.distance}>
          {distance}
        </Text>
      </View>
      {waypointNames !== null && <MutedText>{waypointNames}</MutedText>}
    </View>
  );
}

export function LegsSheet({ points, units, onDismiss }: LegsSheetProps): ReactNode {
  return (
    <Sheet hasList title="Legs" onDismiss={onDismiss}>
      <FlashList
        data={listLegs(points)}
        renderItem={({ item }) => <LegRow {...describeLeg(item, units)} />}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={<MutedText>Bearings are true, not magnetic.</MutedText>}
        contentContainerStyle={styles.content}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  row: { paddingVertical: spacing.md },
  columns: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  title: { flex: 5 },
  distance: { flex: 4, textAlign: 'right' },
});
