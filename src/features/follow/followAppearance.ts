import type { FollowState } from '@core/follow/followSummary';
import type { StatusChipProps } from '@ui/components/StatusChip';

import { PHASE_APPEARANCES } from '../plans/phaseAppearance';

export const FOLLOW_APPEARANCES: Record<FollowState, StatusChipProps> = {
  ...PHASE_APPEARANCES,
  filed: { tone: 'neutral', icon: 'clock-outline', label: 'Not started' },
  waiting_for_fix: { tone: 'neutral', icon: 'timer-sand', label: 'Underway, no position yet' },
  sharing_paused: { tone: 'warning', icon: 'pause-circle-outline', label: 'Sharing paused' },
  no_recent_fix: { tone: 'warning', icon: 'access-point-off', label: 'No word from the boat' },
  unconfirmed_underway: { tone: 'neutral', icon: 'sail-boat', label: 'Underway when last checked' },
  unconfirmed_late: {
    tone: 'warning',
    icon: 'help-circle-outline',
    label: 'Check that it is back',
  },
};
