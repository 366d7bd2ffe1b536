import { formatDistance, formatLength } from '@core/format/quantities';
import { formatAge } from '@core/format/times';
import { findNextExtremes } from '@core/tides/tideCurve';
import { EXTREME_NAMES, formatExtremeTime } from '@core/tides/tideDescription';
import type { AvailableTides } from '@core/tides/tideStatus';
import { MutedText } from '@ui/components/MutedText';
import { useColors } from '@ui/theme';
import { MAX_MAP_FONT_SCALE, spacing } from '@ui/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, type TextProps } from 'react-native-paper';

import { useUnits } from '../common/services';
import { TideCurve } from './TideCurve';
import { useOriginKind } from './useOriginKind';

function Caption(props: TextProps<never>): ReactNode {
  return <MutedText variant="bodySmall" maxFontSizeMultiplier={MAX_MAP_FONT_SCALE} {...props} />;
}

/** The expanded part of the tide panel: the curve, the next high and low, and the station. */
export function TideDetails({ tides, now }: { tides: AvailableTides; now: number }): ReactNode {
  const colors = useColors();
  const units = useUnits();
  const distanceSuffix = useOriginKind(now) === 'map_center' ? 'from chart centre' : 'away';
  return (
    <View style={styles.details}>
      <View style={styles.row}>
        <TideCurve tides={tides} now={now} />
        <View style={styles.extremes}>
          {findNextExtremes(tides.extremes, now).map((extreme) => (
            <View accessible key={extreme.type}>
              <Caption>
                {EXTREME_NAMES[extreme.type]} {formatLength(extreme.vFt, units)}
              </Caption>
              <Text variant="titleSmall" maxFontSizeMultiplier={MAX_MAP_FONT_SCALE}>
                {formatExtremeTime(extreme, now)}
              </Text>
            </View>
          ))}
        </View>
      </View>
      <View accessible>
        <Caption style={{ color: colors.text }}>
          {tides.station.name} · {formatDistance(tides.station.distanceNm, units)} {distanceSuffix}
        </Caption>
        <Caption>
          {tides.isInterpolated ? 'Curve estimated from highs and lows' : 'Predicted heights'} ·
          MLLW
        </Caption>
        {tides.isStale && (
          <Caption style={{ color: colors.warning.main }}>
            Last updated {formatAge(tides.fetchedAt, now)}
          </Caption>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.xs, paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  extremes: { gap: 6 },
});
