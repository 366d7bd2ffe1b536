import { formatTimeInSentence } from '@core/format/times';
import { getDeadline, type FiledPlan } from '@core/plans/plan';
import { getPlanPhase } from '@core/plans/planPhase';
import { changesDeadline, listUnsentActions } from '@core/trips/unsentActions';
import { Notice } from '@ui/components/Notice';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../common/services';
import { useNow } from '../common/useNow';
import { PHASE_APPEARANCES } from '../plans/phaseAppearance';

function describeAlert(plan: FiledPlan, now: number): string {
  if (plan.followerCount === 0) return 'Nobody follows this plan, so nobody is alerted.';
  const deadline = getDeadline(plan);
  const time = formatTimeInSentence(deadline, now);
  return now > deadline || plan.status === 'overdue'
    ? `Your followers were due to be alerted at ${time}, and may call for a rescue.`
    : `Your followers will be alerted at ${time}.`;
}

/** Tells the skipper that the ETA or the deadline of `plan` has passed. */
export function DeadlineNotice({ plan }: { plan: FiledPlan }): ReactNode {
  const now = useNow();
  // `ActionNotices` then states the acknowledged deadline, which is the one that the server applies.
  const hasUnsentDeadline = useStore(useServices().queue.actions, ({ unsent }) =>
    listUnsentActions(unsent, plan.id).some(changesDeadline),
  );
  const phase = getPlanPhase(plan, now);
  if (phase !== 'in_grace' && phase !== 'overdue' && phase !== 'never_started') return null;
  const { tone, icon } = PHASE_APPEARANCES[phase];
  const titles = {
    in_grace: 'You are past your ETA',
    overdue: 'You are overdue',
    never_started: 'If you stayed ashore, cancel this plan',
  };
  return (
    <Notice
      tone={tone}
      icon={icon}
      title={titles[phase]}
      message={hasUnsentDeadline ? undefined : describeAlert(plan, now)}
    />
  );
}
