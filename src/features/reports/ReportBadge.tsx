import type { PublicReport, ReportMode } from '@core/reports/report';
import { Icon } from '@ui/components/Icon';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { getReportSymbol, getRingDashArray, PIN_SIZE, SYMBOL_ICONS } from './pins/pinDesign';
import { useReportColors } from './reportTheme';

interface ModeRingProps {
  mode: ReportMode;
  color: string;
  size: number;
}

/** A solid disc for `at_position`, and a dashed ring for `pinned`. */
export function ModeRing({ mode, color, size }: ModeRingProps): ReactNode {
  const isSolid = mode === 'at_position';
  const radius = (size - PIN_SIZE.ringWidth) / 2;
  return (
    <Svg width={size} height={size}>
      <Circle
        cx={size / 2}
        cy={size / 2}
        r={radius}
        fill={isSolid ? color : 'none'}
        stroke={color}
        strokeWidth={PIN_SIZE.ringWidth}
        strokeDasharray={isSolid ? undefined : getRingDashArray(2 * Math.PI * radius)}
      />
    </Svg>
  );
}

interface ReportBadgeProps {
  report: Pick<PublicReport, 'type' | 'mode' | 'weather'>;
  isStale?: boolean;
  size?: number;
}

/** The head of a report's pin, for use outside a map. */
export function ReportBadge({ report, isStale = false, size = 44 }: ReportBadgeProps): ReactNode {
  const colors = useReportColors();
  const color = isStale ? colors.stale : colors[report.type];
  const isSolid = report.mode === 'at_position';
  return (
    <View aria-hidden>
      <ModeRing mode={report.mode} color={color} size={size} />
      <View style={[StyleSheet.absoluteFill, styles.icon]}>
        <Icon
          name={SYMBOL_ICONS[getReportSymbol(report)]}
          color={isSolid ? colors.onSolid : color}
          size={Math.round(size * 0.6)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ icon: { alignItems: 'center', justifyContent: 'center' } });
