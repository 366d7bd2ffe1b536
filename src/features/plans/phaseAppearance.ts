import type { PlanPhase } from '@core/plans/planPhase';
import type { StatusChipProps } from '@ui/components/StatusChip';

export const PHASE_APPEARANCES: Record<PlanPhase, StatusChipProps> = {
  draft: { tone: 'neutral', icon: 'pencil-outline', label: 'Draft' },
  filed: { tone: 'action', icon: 'clipboard-check-outline', label: 'Filed, not started' },
  underway: { tone: 'action', icon: 'sail-boat', label: 'Underway' },
  in_grace: { tone: 'warning', icon: 'clock-alert-outline', label: 'Past the ETA' },
  overdue: { tone: 'danger', icon: 'alert', label: 'Overdue' },
  never_started: { tone: 'danger', icon: 'alert', label: 'Due back, never started' },
  completed: { tone: 'neutral', icon: 'anchor', label: 'Completed' },
  cancelled: { tone: 'neutral', icon: 'cancel', label: 'Cancelled' },
};

export function getOwnPlanAppearance(phase: PlanPhase, hasUnsentActions: boolean): StatusChipProps {
  const appearance = PHASE_APPEARANCES[phase];
  if (!hasUnsentActions || appearance.tone === 'danger') return appearance;
  return {
    tone: 'warning',
    icon: 'cloud-upload-outline',
    label: `${appearance.label}, change not sent`,
  };
}
