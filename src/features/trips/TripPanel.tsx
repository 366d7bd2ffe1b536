import { useColors } from '@ui/theme';
import { spacing } from '@ui/tokens';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '../common/services';
import { useUnderwayPlan } from '../plans/useOwnPlans';
import { ActionNotices } from './ActionNotices';
import { DeadlineNotice } from './DeadlineNotice';
import { ReportOffer } from './ReportOffer';
import { SharingNotices } from './SharingNotices';
import { SharingSummary } from './SharingSummary';
import { TripFigures } from './TripFigures';
import { UnderwayActions } from './UnderwayActions';

/** The chart's panel for the trip underway. It stays while any trip action is unsent or refused. */
export function TripPanel(): ReactNode {
  const { queue, trips } = useServices();
  const colors = useColors();
  const plan = useUnderwayPlan();
  const hasActionNotices = useStore(
    queue.actions,
    ({ unsent, refused }) => unsent.length + refused.length > 0,
  );
  const isReportOffered = useStore(trips.isReportOffered);
  if (!plan && !hasActionNotices && !isReportOffered) return null;

  return (
    <View style={[styles.panel, { backgroundColor: colors.surface, borderColor: colors.divider }]}>
      <ScrollView
        persistentScrollbar
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        <ActionNotices />
        {plan ? (
          <>
            <DeadlineNotice plan={plan} />
            <SharingSummary plan={plan} />
            <SharingNotices plan={plan} />
            <TripFigures plan={plan} />
          </>
        ) : (
          <ReportOffer />
        )}
      </ScrollView>
      <View style={styles.actions}>{plan && <UnderwayActions plan={plan} />}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flexShrink: 1, borderTopWidth: 1 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingTop: spacing.sm },
  actions: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});
