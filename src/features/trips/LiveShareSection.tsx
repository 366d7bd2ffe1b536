import type { Plan } from '@core/plans/plan';
import { Section } from '@ui/components/Section';
import { SwitchRow } from '@ui/components/SwitchRow';
import type { ReactNode } from 'react';

import { SharingNotices } from './SharingNotices';
import { SharingSummary } from './SharingSummary';
import { useSharingSwitch } from './useSharing';

export function LiveShareSection({ plan }: { plan: Plan }): ReactNode {
  const { isOn, toggleSharing } = useSharingSwitch(plan);
  return (
    <Section title="Live position">
      <SwitchRow
        label="Share live"
        description="Followers are alerted if you are overdue, even when this is off."
        isOn={isOn}
        onToggle={toggleSharing}
      />
      <SharingSummary plan={plan} />
      <SharingNotices plan={plan} />
    </Section>
  );
}
