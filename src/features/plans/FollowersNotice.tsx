import type { FiledPlan } from '@core/plans/plan';
import { formatFollowerNames } from '@core/plans/planDescription';
import { buildShareText } from '@core/plans/shareText';
import { Notice } from '@ui/components/Notice';
import type { ReactNode } from 'react';

import { useServices } from '../common/services';
import { useAsyncAction } from '../common/useAsyncAction';

/** Names who is alerted if `plan` runs late, or says that nobody is, and offers Share. */
export function FollowersNotice({ plan }: { plan: FiledPlan }): ReactNode {
  const { device } = useServices().adapters;
  const [sharePlan] = useAsyncAction(() => device.shareText(buildShareText(plan)));
  const action = { label: 'Share', onPress: sharePlan };

  if (plan.followerCount === 0) {
    return (
      <Notice
        tone="warning"
        icon="account-alert-outline"
        title="Nobody will be alerted"
        message="No one follows this plan yet. Share it with someone who stays ashore."
        action={action}
      />
    );
  }
  const isEveryFollowerCrew = plan.followers?.every(({ isCrew }) => isCrew);
  return (
    <Notice
      tone={isEveryFollowerCrew ? 'warning' : 'action'}
      icon="account-eye-outline"
      title={`Followed by ${formatFollowerNames(plan)}`}
      message="Only followers are alerted if you are overdue, so one of them must stay ashore."
      action={action}
    />
  );
}
