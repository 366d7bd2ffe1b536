import { formatDayAndTime } from '@core/format/times';
import { isMonitored, type Plan } from '@core/plans/plan';
import { IconTile } from '@ui/components/IconTile';
import { ListRow } from '@ui/components/ListRow';
import { StatusChip, type StatusChipProps } from '@ui/components/StatusChip';
import type { ReactNode } from 'react';

interface PlanRowProps {
  plan: Plan;
  appearance: StatusChipProps;
  now: number;
  onPress: () => void;
}

function describeTime(plan: Plan, now: number): string | null {
  if (plan.endedAt) return `Ended: ${formatDayAndTime(plan.endedAt, now)}`;
  if (isMonitored(plan)) return plan.eta && `Due back: ${formatDayAndTime(plan.eta, now)}`;
  return plan.departAt && `Departure: ${formatDayAndTime(plan.departAt, now)}`;
}

export function PlanRow({ plan, appearance, now, onPress }: PlanRowProps): ReactNode {
  return (
    <ListRow
      leading={<IconTile icon={appearance.icon} tone={appearance.tone} size={56} />}
      title={[plan.boat?.name ?? 'No boat chosen', plan.destination].filter(Boolean).join(' · ')}
      description={describeTime(plan, now)}
      onPress={onPress}
    >
      <StatusChip {...appearance} />
    </ListRow>
  );
}
