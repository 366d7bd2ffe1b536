import { getFollowState } from '@core/follow/followSummary';
import { wasFiled } from '@core/plans/plan';
import { sortByUrgency } from '@core/plans/planPhase';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ResourceList } from '../common/ResourceList';
import { Screen } from '../common/Screen';
import { useIsOffline, useServices } from '../common/services';
import { useNow } from '../common/useNow';
import { useResource } from '../common/useResource';
import { PlanRow } from '../plans/PlanRow';
import { FOLLOW_APPEARANCES } from './followAppearance';
import { ShareCodeForm } from './ShareCodeForm';

export function FollowScreen(): ReactNode {
  const { followedPlans } = useServices().follow;
  const { data, fetchStatus } = useResource(followedPlans);
  const isCurrent = !useIsOffline() && fetchStatus === 'succeeded';
  const now = useNow();
  return (
    <Screen kind="tab" title="Follow">
      <ResourceList
        resource={followedPlans}
        items={sortByUrgency(data ?? [], now).filter(wasFiled)}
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
