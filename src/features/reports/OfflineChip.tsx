import { formatTimeInSentence } from '@core/format/times';
import { MINUTE_MS } from '@core/time/time';
import { Icon } from '@ui/components/Icon';
import { useColors } from '@ui/theme';
import { MAX_MAP_FONT_SCALE, radii, spacing } from '@ui/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useStore } from 'zustand';

import { useIsOffline, useServices } from '../common/services';
import { useNow } from '../common/useNow';
import { useAreReportsStale } from './reportHooks';

/** Says why the reports are grey, and when they were fetched. Renders nothing while they are live. */
export function OfflineChip(): ReactNode {
  const { main, container } = useColors().warning;
  const { fetchedAt, fetchStatus } = useStore(useServices().reports.feed);
  const isOffline = useIsOffline();
  const isStale = useAreReportsStale();
  const now = useNow(MINUTE_MS);
  const hasFailed = fetchStatus === 'failed';
  const isFirstLoad = fetchedAt === null && !hasFailed && !isOffline;
  if (!isStale || isFirstLoad) return null;

  const onlineLabel = hasFailed ? 'Reports not updating' : 'Updating reports';
  const textProps = { maxFontSizeMultiplier: MAX_MAP_FONT_SCALE, style: { color: main } };
  return (
    <View
      accessible
      aria-live="polite"
      style={[styles.chip, { backgroundColor: container, borderColor: main }]}
    >
      <Icon name={isOffline ? 'cloud-off-outline' : 'history'} color={main} size={18} />
      <Text variant="labelMedium" {...textProps}>
        {isOffline ? 'Offline' : onlineLabel}
      </Text>
      {fetchedAt !== null && (
        <Text variant="bodySmall" {...textProps}>
          {`as of ${formatTimeInSentence(fetchedAt, now)}`}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignSelf: 'flex-start',
    columnGap: 6,
    // In the narrowest column of the chart, this keeps "Offline" on one line.
    minWidth: 66,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
    borderWidth: 1,
    pointerEvents: 'none',
  },
});
