import { REPORT_RADII_NM } from '@core/accounts/user';
import { formatDistance } from '@core/format/quantities';
import { ChoiceChips } from '@ui/components/ChoiceChips';
import { Field } from '@ui/components/Field';
import { Section } from '@ui/components/Section';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../common/services';
import { useAsyncAction } from '../common/useAsyncAction';

const UNIT_CHOICES = [
  { value: 'imperial', label: 'Feet, nm' },
  { value: 'metric', label: 'Metres, km' },
] as const;

export function ChartSettings(): ReactNode {
  const { account } = useServices();
  const { units, radiusNm } = useStore(account);
  const [updateAccount] = useAsyncAction(account.updateAccount);
  const radiusChoices = REPORT_RADII_NM.map((value) => ({
    value,
    label: formatDistance(value, units, 0),
  }));
  return (
    <Section title="Units and reports">
      <Field label="Units">
        <ChoiceChips
          choices={UNIT_CHOICES}
          selectedValue={units}
          onSelect={(value) => updateAccount({ units: value })}
        />
      </Field>
      <Field label="Report radius">
        <ChoiceChips
          choices={radiusChoices}
          selectedValue={radiusNm}
          onSelect={(value) => updateAccount({ radiusNm: value })}
        />
      </Field>
    </Section>
  );
}
