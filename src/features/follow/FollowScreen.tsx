import { getFollowState } from '@core/follow/followSummary';
import { isPastDeadline, wasFiled } from '@core/plans/plan';
import { sortByUrgency } from '@core/plans/planPhase';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { ResourceList } from '../common/ResourceList';
import { Screen } from '../common/Screen';
import { useServices } from '../common/services';
import { useNow } from '../common/useNow';
import { PlanRow } from '../plans/PlanRow';
import { FOLLOW_APPEARANCES } from './followAppearance';
import { ShareCodeForm } from './ShareCodeForm';
import { usePlanCheck } from './usePlanCheck';

export function FollowScreen(): ReactNode {
  const { followedPlans } = useServices().follow;
  const plans = useStore(followedPlans, ({ data }) => data) ?? [];
  const now = useNow();
  const isCurrent = usePlanCheck(plans.some((plan) => isPastDeadline(plan, now))) === 'current';
  return (
    <Screen kind="tab" title="Follow">
      <ResourceList
        resource={followedPlans}
        items={sortByUrgency(plans, now).filter(wasFiled)}
        header={<ShareCodeForm />}
        renderRow={(plan) => (
          <PlanRow
            plan={plan}
            now={now}
            appearance={FOLLOW_APPEARANCES[getFollowState(plan, now, isCurrent)]}
            onPress={() => router.push(`/following/${plan.id}`)}
          />
        )}
        emptyState={{
          icon: 'binoculars',
          title: 'You are not following anyone',
          message:
            'Enter the code that a skipper sent you, to see their boat and be alerted if it is overdue.',
        }}
      />
    </Screen>
  );
}
