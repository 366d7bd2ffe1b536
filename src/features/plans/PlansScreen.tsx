import { isUnderway, type Plan } from '@core/plans/plan';
import { getPlanPhase, sortByUrgency } from '@core/plans/planPhase';
import { Button } from '@ui/components/Button';
import { ButtonRow } from '@ui/components/ButtonRow';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ResourceList } from '../common/ResourceList';
import { Screen } from '../common/Screen';
import { useServices } from '../common/services';
import { useNow } from '../common/useNow';
import { getOwnPlanAppearance } from './phaseAppearance';
import { PlanRow } from './PlanRow';
import { useHasUnsentActions, useOwnPlans } from './useOwnPlans';

const NEW_PLAN_ACTION = {
  icon: 'plus',
  label: 'New float plan',
  onPress: () => router.push('/plans/new'),
} as const;

function OwnPlanRow({ plan, now }: { plan: Plan; now: number }): ReactNode {
  const appearance = getOwnPlanAppearance(getPlanPhase(plan, now), useHasUnsentActions(plan.id));
  return (
    <PlanRow
      plan={plan}
      appearance={appearance}
      now={now}
      onPress={() => router.push(`/plans/${plan.id}`)}
    />
  );
}

export function PlansScreen(): ReactNode {
  const { ownPlans } = useServices();
  const now = useNow();
  const plans = sortByUrgency(useOwnPlans(), now);
  return (
    <Screen kind="tab" title="Plans" footer={plans.length > 0 && <Button {...NEW_PLAN_ACTION} />}>
      <ResourceList
        resource={ownPlans}
        items={[...plans.filter(isUnderway), ...plans.filter((plan) => !isUnderway(plan))]}
        renderRow={(plan) => <OwnPlanRow plan={plan} now={now} />}
        header={
          <ButtonRow>
            <Button
              label="Boats"
              icon="sail-boat"
              variant="outlined"
              onPress={() => router.push('/boats')}
            />
            <Button
              label="Crew"
              icon="account-multiple-outline"
              variant="outlined"
              onPress={() => router.push('/crew')}
            />
          </ButtonRow>
        }
        emptyState={{
          icon: 'clipboard-text-clock-outline',
          title: 'No float plans yet',
          message:
            'A float plan tells someone ashore who is aboard, where you are going and when to worry.',
          action: NEW_PLAN_ACTION,
        }}
      />
    </Screen>
  );
}
