import { getTideStatus, type TideStatus } from '@core/tides/tideStatus';
import { MINUTE_MS } from '@core/time/time';
import { Button } from '@ui/components/Button';
import { Icon } from '@ui/components/Icon';
import { useColors } from '@ui/theme';
import { MAX_MAP_FONT_SCALE, MIN_TOUCH_SIZE, spacing } from '@ui/tokens';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useStore } from 'zustand';

import { useServices } from '../common/services';
import { useAsyncAction } from '../common/useAsyncAction';
import { useNow } from '../common/useNow';
import { TideDetails } from './TideDetails';
import { TideSummary } from './TideSummary';

type MissingKind = Exclude<TideStatus['kind'], 'available'>;

const MISSING_MESSAGES: Record<MissingKind, string> = {
  no_position: 'Move the chart to see tides',
  loading: 'Loading tides…',
  unavailable: 'Tide data unavailable',
  no_station: 'No tide station nearby',
};

function MissingTides({ kind }: { kind: MissingKind }): ReactNode {
  const colors = useColors();
  const [retryFetch, isLoading] = useAsyncAction(useServices().weather.tides.refreshData);
  return (
    <View style={styles.row}>
      <Icon name="waves" color={colors.mutedText} size={22} />
      <Text variant="titleSmall" maxFontSizeMultiplier={MAX_MAP_FONT_SCALE} style={styles.message}>
        {MISSING_MESSAGES[kind]}
      </Text>
      {kind === 'unavailable' && (
        <Button
          variant="text"
          label="Retry"
          aria-label="Retry loading tides"
          isLoading={isLoading}
          onPress={retryFetch}
        />
      )}
    </View>
  );
}

/** Starts collapsed when `isCompact` is true. The user's choice lasts until `isCompact` changes. */
export function TidePanel({ isCompact }: { isCompact: boolean }): ReactNode {
  const colors = useColors();
  const { weather, chart } = useServices();
  const { data: tides, fetchStatus } = useStore(weather.tides);
  const focus = useStore(chart.focus);
  const now = useNow(MINUTE_MS);
  const status = getTideStatus({ tides, focus, hasFetchFailed: fetchStatus === 'failed', now });

  const [isExpanded, setIsExpanded] = useState(!isCompact);
  const [wasCompact, setWasCompact] = useState(isCompact);
  if (isCompact !== wasCompact) {
    setWasCompact(isCompact);
    setIsExpanded(!isCompact);
  }

  return (
    <View style={[styles.panel, { backgroundColor: colors.surface, borderColor: colors.divider }]}>
      {status.kind === 'available' ? (
        <>
          <TideSummary
            tides={status}
            now={now}
            isExpanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
          />
          {isExpanded && <TideDetails tides={status} now={now} />}
        </>
      ) : (
        <MissingTides kind={status.kind} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { borderTopWidth: 1 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: spacing.md,
  },
  message: { flex: 1 },
});
