import { summarizeAlerts } from '@core/alerts/alertDescription';
import { formatCount } from '@core/format/quantities';
import { ORIGIN_NAMES } from '@core/reports/distanceOrigin';
import { Icon } from '@ui/components/Icon';
import { Touchable } from '@ui/components/Touchable';
import { useColors } from '@ui/theme';
import { MAX_MAP_FONT_SCALE, radii, spacing } from '@ui/tokens';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { useNow } from '../common/useNow';
import { getStatusAppearance, type Appearance } from './alertAppearance';
import { useAlertStatus } from './useAlertStatus';
import { useOriginKind } from './useOriginKind';

function CountBadge({ icon, tone, count }: Appearance & { count: number }): ReactNode {
  const { danger, mapControl } = useColors();
  const [backgroundColor, color] =
    tone === 'danger' ? [danger.main, danger.onMain] : [mapControl.text, mapControl.fill];
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <Icon name={icon} color={color} size={20} />
      <Text variant="labelLarge" maxFontSizeMultiplier={MAX_MAP_FONT_SCALE} style={{ color }}>
        {count}
      </Text>
    </View>
  );
}

/** Shows the most severe alert and the alert count on the chart, and opens the list. */
export function AlertBanner(): ReactNode {
  const { mapControl } = useColors();
  const now = useNow();
  const status = useAlertStatus(now);
  const originKind = useOriginKind(now);
  const defaultDetail = originKind === 'current_fix' ? undefined : `At ${ORIGIN_NAMES[originKind]}`;
  const { title, detail = defaultDetail } = summarizeAlerts(status, now);
  const { icon, tone } = getStatusAppearance(status);
  const alertCount = status.kind === 'available' ? status.items.length : 0;
  const isStale = status.kind === 'available' && status.isStale;
  const name = alertCount > 0 ? formatCount(alertCount, 'weather alert') : 'Weather alerts';

  return (
    <Touchable
      aria-label={[name, title, detail].filter(Boolean).join('. ')}
      onPress={() => router.navigate('/alerts')}
      style={[styles.banner, { backgroundColor: mapControl.fill, borderColor: mapControl.border }]}
    >
      {alertCount > 0 ? (
        <CountBadge icon={icon} tone={tone} count={alertCount} />
      ) : (
        <View style={styles.icon}>
          <Icon name={icon} color={tone === 'warning' ? mapControl.warningText : mapControl.text} />
        </View>
      )}
      <View style={styles.text}>
        <Text
          variant="titleSmall"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_MAP_FONT_SCALE}
          style={{ color: mapControl.text }}
        >
          {title}
        </Text>
        {detail !== undefined && (
          <Text
            variant="labelSmall"
            maxFontSizeMultiplier={MAX_MAP_FONT_SCALE}
            style={{ color: isStale ? mapControl.warningText : mapControl.text }}
          >
            {detail}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xs,
    paddingRight: spacing.md,
    borderRadius: radii.lg,
    borderWidth: 1,
  },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: spacing.xs,
    paddingHorizontal: 10,
    borderRadius: radii.lg - spacing.xs,
  },
  icon: { paddingLeft: spacing.sm },
  text: { flex: 1 },
});
