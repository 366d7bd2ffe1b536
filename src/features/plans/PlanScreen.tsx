import { isMonitored, isUnderway, wasFiled, type Plan } from '@core/plans/plan';
import { getPlanPhase } from '@core/plans/planPhase';
import { projectPlan } from '@core/trips/unsentActions';
import { StatusChip } from '@ui/components/StatusChip';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { RecordGate } from '../common/RecordGate';
import { StaleDataNotice } from '../common/ResourceStatus';
import { ScrollScreen } from '../common/Screen';
import { useServices } from '../common/services';
import { useNow } from '../common/useNow';
import { ActionNotices } from '../trips/ActionNotices';
import { DeadlineNotice } from '../trips/DeadlineNotice';
import { LiveShareSection } from '../trips/LiveShareSection';
import { ReadinessNotices } from '../trips/ReadinessNotices';
import { ReportOffer } from '../trips/ReportOffer';
import { getOwnPlanAppearance } from './phaseAppearance';
import { PrimaryPlanActions, SecondaryPlanActions } from './PlanActions';
import { PlanFacts } from './PlanFacts';
import { ShareSection } from './ShareSection';
import { useHasUnsentActions } from './useOwnPlans';

function PlanDetail({ acknowledgedPlan }: { acknowledgedPlan: Plan }): ReactNode {
  const { ownPlans, queue } = useServices();
  const now = useNow();
  const plan = projectPlan(acknowledgedPlan, useStore(queue.actions).unsent, now);
  const hasUnsentActions = useHasUnsentActions(plan.id);
  return (
    <ScrollScreen
      title={plan.boat?.name ?? 'Float plan'}
      footer={<PrimaryPlanActions plan={plan} />}
    >
      <StatusChip {...getOwnPlanAppearance(getPlanPhase(plan, now), hasUnsentActions)} />
      <ActionNotices planId={plan.id} />
      {wasFiled(plan) && <DeadlineNotice plan={plan} />}
      {!hasUnsentActions && <StaleDataNotice resource={ownPlans} />}
      {isMonitored(plan) && <ReadinessNotices only={['notifications_off']} />}
      {plan.status === 'completed' && <ReportOffer />}
      {wasFiled(plan) && isUnderway(plan) && <LiveShareSection plan={plan} />}
      {wasFiled(plan) && isMonitored(plan) && <ShareSection plan={plan} />}
      <PlanFacts plan={plan} now={now} />
      <SecondaryPlanActions plan={plan} />
    </ScrollScreen>
  );
}

export function PlanScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RecordGate
      collection={useServices().ownPlans}
      id={id}
      recordName="Float plan"
      renderScreen={(plan) => <PlanDetail acknowledgedPlan={plan} />}
    />
  );
}
