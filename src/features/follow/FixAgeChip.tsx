import { getFixFreshness } from '@core/fixes/fixDescription';
import { formatAge } from '@core/format/times';
import { isUnderway, type Plan } from '@core/plans/plan';
import { StatusChip } from '@ui/components/StatusChip';
import type { ReactNode } from 'react';

const AGE_APPEARANCES = {
  fresh: { tone: 'action', icon: 'map-marker-check-outline' },
  stale: { tone: 'warning', icon: 'clock-alert-outline' },
  lost: { tone: 'danger', icon: 'alert' },
  ended: { tone: 'neutral', icon: 'anchor' },
} as const;

export function FixAgeChip({ plan, now }: { plan: Plan; now: number }): ReactNode {
  const fix = plan.lastFix;
  if (!fix) return null;
  const appearance = AGE_APPEARANCES[isUnderway(plan) ? getFixFreshness(fix, now) : 'ended'];
  return <StatusChip {...appearance} label={`Last fix ${formatAge(fix.recordedAt, now)}`} />;
}
