import { formatAge } from '@core/format/times';
import type { Plan } from '@core/plans/plan';
import { formatUnsentFixCount, getSharingLabel } from '@core/trips/sharingStatus';
import { MutedText } from '@ui/components/MutedText';
import { StatusChip } from '@ui/components/StatusChip';
import { spacing } from '@ui/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '../common/services';
import { useNow } from '../common/useNow';
import { useSharingStatus } from './useSharing';

/** Shows what has reached the server: the sharing status, the last upload and the backlog. */
export function SharingSummary({ plan }: { plan: Plan }): ReactNode {
  const { trips, queue } = useServices();
  const status = useSharingStatus(plan);
  const unsentFixCount = useStore(queue.fixes.count);
  const now = useNow();
  const uploadedAt =
    useStore(trips.recorder.recording, (recording) =>
      recording?.planId === plan.id ? recording.lastUpload?.uploadedAt : undefined,
    ) ?? plan.lastFix?.recordedAt;
  const details = [uploadedAt ? `Last upload ${formatAge(uploadedAt, now)}` : 'No upload yet'];
  if (unsentFixCount > 0) details.push(formatUnsentFixCount(unsentFixCount));

  return (
    <View style={styles.summary}>
      <StatusChip
        tone={status === 'live' && plan.followerCount > 0 ? 'action' : 'warning'}
        icon={status === 'live' ? 'access-point' : 'access-point-off'}
        label={getSharingLabel(status, plan.followerCount)}
      />
      <MutedText variant="bodySmall">{details.join(' · ')}</MutedText>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
});
