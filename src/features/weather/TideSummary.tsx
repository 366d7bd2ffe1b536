import { formatLength } from '@core/format/quantities';
import { formatClockTime } from '@core/format/times';
import { findNextExtremes } from '@core/tides/tideCurve';
import { EXTREME_NAMES } from '@core/tides/tideDescription';
import type { AvailableTides } from '@core/tides/tideStatus';
import { Icon } from '@ui/components/Icon';
import { MutedText } from '@ui/components/MutedText';
import { Touchable } from '@ui/components/Touchable';
import { useColors } from '@ui/theme';
import { MAX_MAP_FONT_SCALE, spacing } from '@ui/tokens';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';

import { useUnits } from '../common/services';

interface TideSummaryProps {
  tides: AvailableTides;
  now: number;
  isExpanded: boolean;
  onPress: () => void;
}

/** The tide panel's first line, which expands and collapses the panel. */
export function TideSummary({ tides, now, isExpanded, onPress }: TideSummaryProps): ReactNode {
  const colors = useColors();
  const { level, isInterpolated, isStale } = tides;
  const [next] = findNextExtremes(tides.extremes, now);
  const title = `${isInterpolated ? 'Est. tide' : 'Tide'} ${formatLength(level.heightFt, useUnits())}`;
  const trend = level.isRising ? 'Rising' : 'Falling';
  const nextExtreme = next && `${EXTREME_NAMES[next.type]} ${formatClockTime(next.t)}`;

  return (
    <Touchable
      aria-label={[title, trend, nextExtreme, isStale && 'Stale'].filter(Boolean).join('. ')}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={styles.row}
    >
      <Icon
        name={level.isRising ? 'wave-arrow-up' : 'wave-arrow-down'}
        color={colors.chart.waterLabel}
        size={22}
      />
      <Text
        variant="titleSmall"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_MAP_FONT_SCALE}
        style={styles.text}
      >
        {title}
        <MutedText> · {isExpanded || isStale ? trend : (nextExtreme ?? trend)}</MutedText>
      </Text>
      {isStale && (
        <Text
          variant="labelMedium"
          maxFontSizeMultiplier={MAX_MAP_FONT_SCALE}
          style={{ color: colors.warning.main }}
        >
          Stale
        </Text>
      )}
      <Icon name={isExpanded ? 'chevron-down' : 'chevron-up'} color={colors.mutedText} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: spacing.md },
  text: { flex: 1 },
});
