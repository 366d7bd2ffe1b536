import { contactDetailsSchema } from '@core/accounts/user';
import { formatDayAndTime } from '@core/format/times';
import type { PlanPreview } from '@core/plans/plan';
import { logFailure } from '@data/tasks';
import { yupResolver } from '@hookform/resolvers/yup';
import { Button } from '@ui/components/Button';
import { DetailRow } from '@ui/components/DetailRow';
import { IconTile } from '@ui/components/IconTile';
import { ListRow } from '@ui/components/ListRow';
import { Notice } from '@ui/components/Notice';
import { StatusChip } from '@ui/components/StatusChip';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useStore } from 'zustand';

import { OwnNameField } from '../common/ProfileFields';
import { ScrollScreen } from '../common/Screen';
import { useServices } from '../common/services';
import { useAsyncAction } from '../common/useAsyncAction';
import { useNow } from '../common/useNow';
import { FOLLOW_APPEARANCES } from './followAppearance';

export const JOIN_TITLE = 'Follow a float plan';

export function JoinForm({
  shareCode,
  preview,
}: {
  shareCode: string;
  preview: PlanPreview;
}): ReactNode {
  const { account, follow, phoneSettings } = useServices();
  const { email, displayName } = useStore(account);
  const now = useNow();
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(contactDetailsSchema.pick(['displayName'])),
    defaultValues: { displayName: displayName ?? '' },
  });

  const [joinPlan, isLoading] = useAsyncAction(
    handleSubmit(async (profile) => {
      if (displayName === null) await account.updateAccount(profile);
      const plan = await follow.followPlan(shareCode);
      await phoneSettings.requestNotifications().catch(logFailure);
      router.replace(`/following/${plan.id}`);
    }),
  );

  return (
    <ScrollScreen
      title={JOIN_TITLE}
      footer={
        <Button
          label="Follow this plan"
          icon="binoculars"
          isLoading={isLoading}
          onPress={joinPlan}
        />
      }
    >
      <ListRow
        leading={<IconTile icon="sail-boat" tone="action" size={56} />}
        title={preview.boatName}
      >
        <StatusChip
          {...FOLLOW_APPEARANCES[preview.status === 'active' ? 'underway' : preview.status]}
        />
      </ListRow>
      <DetailRow label="Skipper" value={preview.skipperName} />
      <DetailRow label="Destination" value={preview.destination} />
      <DetailRow label="Due back" value={formatDayAndTime(preview.eta, now)} />
      <Notice
        tone="neutral"
        icon="bell-ring-outline"
        title="If the boat is overdue, you are alerted"
        message={`Allow notifications when asked. Alerts also come by e-mail to ${email}, which is the surest way while this app is closed. Dueback does not call for help: it tells you whom to call and what to say.`}
      />
      {displayName === null && (
        <OwnNameField
          control={control}
          name="displayName"
          hint="The skipper sees who follows the plan."
        />
      )}
    </ScrollScreen>
  );
}
