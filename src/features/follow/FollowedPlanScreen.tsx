import { describeFollowState, getFollowState } from '@core/follow/followSummary';
import { isMonitored, isPastDeadline, wasFiled, type FiledPlan } from '@core/plans/plan';
import { Notice } from '@ui/components/Notice';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ConfirmButton } from '../common/ConfirmButton';
import { goBack } from '../common/navigation';
import { RecordGate } from '../common/RecordGate';
import { StaleDataNotice } from '../common/ResourceStatus';
import { ScrollScreen } from '../common/Screen';
import { useServices } from '../common/services';
import { useNow } from '../common/useNow';
import { PlanFacts } from '../plans/PlanFacts';
import { BoatMap } from './BoatMap';
import { FOLLOW_APPEARANCES } from './followAppearance';
import { LastPosition } from './LastPosition';
import { RescueSteps } from './RescueSteps';
import { usePlanCheck, type PlanCheck } from './usePlanCheck';

const ACCESS_REVOKED_STATE = {
  icon: 'eye-off-outline',
  tone: 'warning',
  title: 'You no longer follow this plan',
  message:
    'Its code was revoked or it was deleted, so you will not be alerted. This does not mean that the boat is back. Ask the skipper for a new code.',
} as const;

function StatusNotice({
  plan,
  check,
  now,
}: {
  plan: FiledPlan;
  check: PlanCheck;
  now: number;
}): ReactNode {
  if (check === 'checking' || check === 'rechecking')
    return <Notice tone="neutral" icon="cloud-sync-outline" title="Checking for the latest…" />;
  const state = getFollowState(plan, now, check === 'current');
  const { tone, icon } = FOLLOW_APPEARANCES[state];
  return <Notice tone={tone} icon={icon} {...describeFollowState(plan, state, now)} />;
}

function FollowedPlan({ plan }: { plan: FiledPlan }): ReactNode {
  const { follow } = useServices();
  const now = useNow();
  const isLate = isPastDeadline(plan, now);
  const check = usePlanCheck(isLate);
  return (
    <ScrollScreen title={plan.boat.name}>
      <StaleDataNotice resource={follow.followedPlans} />
      <StatusNotice plan={plan} check={check} now={now} />
      {isLate && check !== 'checking' && <RescueSteps plan={plan} now={now} />}
      <BoatMap plan={plan} now={now} />
      <LastPosition plan={plan} now={now} />
      <PlanFacts plan={plan} now={now} />
      <ConfirmButton
        label="Unfollow"
        tone="neutral"
        title={`Stop following ${plan.boat.name}?`}
        message={
          isMonitored(plan)
            ? 'You will not be alerted if the boat is overdue. Tell the skipper, who may be counting on you.'
            : 'This trip is removed from your list.'
        }
        confirmLabel="Stop following"
        onConfirm={() => follow.unfollowPlan(plan.id).then(goBack)}
      />
    </ScrollScreen>
  );
}

export function FollowedPlanScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RecordGate
      collection={useServices().follow.followedPlans}
      id={id}
      recordName="Float plan"
      missingState={ACCESS_REVOKED_STATE}
      renderScreen={(plan) => wasFiled(plan) && <FollowedPlan key={id} plan={plan} />}
    />
  );
}
