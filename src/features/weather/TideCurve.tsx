import { layOutTideGraph } from '@core/tides/tideGraph';
import type { AvailableTides } from '@core/tides/tideStatus';
import { fontFamilies } from '@ui/fonts';
import { useColors } from '@ui/theme';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Line, Polygon, Polyline, Svg, Text as SvgText } from 'react-native-svg';

const HEIGHT = 88;
/** The bands above the curve and below the baseline hold the labels. */
const CURVE_TOP = 19;
const CURVE_HEIGHT = 45;
const BASELINE_Y = 71;
const LABEL_SIZE = 12;
const TICK_LABEL_HALF_WIDTH = 18;

interface TideCurveProps {
  tides: AvailableTides;
  now: number;
}

function CurveDrawing({ tides, now, width }: TideCurveProps & { width: number }): ReactNode {
  const colors = useColors();
  const { curve, nowMarker, ticks } = layOutTideGraph(
    tides.predictions,
    { now, heightFt: tides.level.heightFt },
    { width, height: CURVE_HEIGHT },
  );
  const points = curve.map(({ x, y }) => `${x.toFixed(1)},${(CURVE_TOP + y).toFixed(1)}`).join(' ');
  const [startX, endX] = [curve[0]?.x ?? 0, curve.at(-1)?.x ?? 0];
  const visibleTicks = ticks.filter(({ x }) => Math.min(x, width - x) >= TICK_LABEL_HALF_WIDTH);
  const labelProps = { fontSize: LABEL_SIZE, textAnchor: 'middle' } as const;

  return (
    <Svg width={width} height={HEIGHT}>
      <Polygon
        points={`${startX},${BASELINE_Y} ${points} ${endX},${BASELINE_Y}`}
        fill={colors.chart.waterLabel}
        fillOpacity={0.18}
      />
      <Polyline
        points={points}
        fill="none"
        stroke={colors.chart.waterLabel}
        strokeWidth={2}
        strokeLinejoin="round"
        strokeDasharray={tides.isInterpolated ? [5, 3] : undefined}
      />
      {visibleTicks.map(({ x, label }) => (
        <SvgText
          key={x}
          {...labelProps}
          x={x}
          y={HEIGHT - 3}
          fontFamily={fontFamilies.regular}
          fill={colors.mutedText}
        >
          {label}
        </SvgText>
      ))}
      <SvgText
        {...labelProps}
        x={nowMarker.x}
        y={LABEL_SIZE - 2}
        fontFamily={fontFamilies.bold}
        fill={colors.text}
      >
        Now
      </SvgText>
      <Line
        x1={nowMarker.x}
        x2={nowMarker.x}
        y1={LABEL_SIZE + 1}
        y2={BASELINE_Y}
        stroke={colors.text}
      />
      <Circle
        cx={nowMarker.x}
        cy={CURVE_TOP + nowMarker.y}
        r={5}
        fill={colors.text}
        stroke={colors.surface}
        strokeWidth={2}
      />
    </Svg>
  );
}

/** Draws 24 h of `tides` with a marker at `now`. An interpolated curve is dashed. */
export function TideCurve(props: TideCurveProps): ReactNode {
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label="24-hour tide curve"
      style={styles.curve}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && <CurveDrawing {...props} width={width} />}
    </View>
  );
}

const styles = StyleSheet.create({ curve: { flex: 1, height: HEIGHT } });
