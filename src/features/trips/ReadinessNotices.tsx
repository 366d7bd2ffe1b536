import { listReadinessProblems, type ReadinessProblem } from '@core/trips/readiness';
import { Notice, type NoticeProps } from '@ui/components/Notice';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../common/services';
import { showErrorToast } from '../common/useAsyncAction';

const PROBLEM_TEXTS: Record<ReadinessProblem, Omit<NoticeProps, 'tone'> & { label: string }> = {
  location_off: {
    icon: 'crosshairs-off',
    title: 'Location is off',
    message: 'Your position is not shared. Your followers are still alerted if you are overdue.',
    label: 'Allow location',
  },
  foreground_only: {
    icon: 'cellphone-lock',
    title: 'Sharing stops in the background',
    message: 'To share while your phone is locked, allow location all the time.',
    label: 'Allow all the time',
  },
  approximate_location: {
    icon: 'map-marker-question-outline',
    title: 'Your position is only approximate',
    message: 'It can be off by miles. Turn on precise location for Dueback.',
    label: 'Turn on precise location',
  },
  notifications_off: {
    icon: 'bell-off-outline',
    title: 'Notifications are off',
    message: 'You will not be reminded before your followers are alerted.',
    label: 'Turn on notifications',
  },
  exact_alarms_off: {
    icon: 'alarm-off',
    title: 'Reminders may come late',
    message: 'Allow Dueback to set alarms and reminders.',
    label: 'Allow alarms',
  },
  battery_optimized: {
    icon: 'battery-alert-variant-outline',
    title: 'Battery saving may stop sharing',
    message: 'Turn off battery optimisation for Dueback.',
    label: 'Open battery settings',
  },
};

/** Shows each phone setting that needs attention, with its fix. `only` limits the problems shown. */
export function ReadinessNotices({ only }: { only?: ReadinessProblem[] }): ReactNode {
  const { phoneSettings, preferences, position, trips } = useServices();
  const settings = useStore(phoneSettings);
  const { areNotificationsEnabled } = useStore(preferences);
  const accuracyM = useStore(position, (fix) => fix?.accuracyM ?? null);
  if (!settings) return null;

  return listReadinessProblems({ ...settings, areNotificationsEnabled, accuracyM })
    .filter((problem) => only?.includes(problem) ?? true)
    .map((problem) => {
      const { label, ...texts } = PROBLEM_TEXTS[problem];
      const onPress = (): Promise<void> => trips.resolveProblem(problem).catch(showErrorToast);
      return <Notice key={problem} tone="warning" {...texts} action={{ label, onPress }} />;
    });
}
