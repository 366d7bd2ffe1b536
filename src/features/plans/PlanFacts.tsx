import { formatDistance } from '@core/format/quantities';
import { formatDayAndTime, formatDuration } from '@core/format/times';
import type { Plan } from '@core/plans/plan';
import { describeBoat } from '@core/plans/planDescription';
import { MINUTE_MS, type IsoTime } from '@core/time/time';
import { DetailRow } from '@ui/components/DetailRow';
import { Section } from '@ui/components/Section';
import type { ReactNode } from 'react';

import { useUnits } from '../common/services';

function joinLines(...lines: (string | null)[]): string {
  return lines.filter(Boolean).join('\n');
}

/** Every field of a plan, for its owner and for its followers. */
export function PlanFacts({ plan, now }: { plan: Plan; now: number }): ReactNode {
  const units = useUnits();
  const { boat, route, skipper } = plan;
  const formatTime = (time: IsoTime | null): string | null => time && formatDayAndTime(time, now);
  return (
    <>
      <Section title="Trip">
        <DetailRow label="From" value={plan.departurePoint} />
        <DetailRow label="Destination" value={plan.destination} />
        <DetailRow
          label="Route"
          value={route && `${route.name}, ${formatDistance(route.distanceNm, units)}`}
        />
        <DetailRow label="Departure" value={formatTime(plan.departAt)} />
        <DetailRow label="Started" value={formatTime(plan.startedAt)} />
        <DetailRow label="Due back" value={formatTime(plan.eta)} />
        <DetailRow label="Grace" value={formatDuration(plan.graceMin * MINUTE_MS)} />
        <DetailRow label="Ended" value={formatTime(plan.endedAt)} />
        <DetailRow label="Notes" value={plan.notes} />
      </Section>
      <Section title="Boat">
        <DetailRow label="Name" value={boat?.name ?? 'Choose a boat before you file'} />
        <DetailRow label="Description" value={boat && describeBoat(boat, units)} />
        <DetailRow label="Registration" value={boat?.registration} />
        <DetailRow label="Call sign" value={boat?.callSign} />
        <DetailRow label="MMSI" value={boat?.mmsi} />
      </Section>
      <Section title={`People aboard: ${plan.crew.length + 1}`}>
        <DetailRow
          label="Skipper"
          value={joinLines(skipper.displayName ?? 'Name not given', skipper.phone)}
        />
        {plan.crew.map(({ id, name, phone, emergencyContact }) => (
          <DetailRow
            key={id}
            label="Crew"
            value={joinLines(
              name,
              phone,
              emergencyContact && `Emergency contact: ${emergencyContact}`,
            )}
          />
        ))}
      </Section>
      <Section title="Rescue authority">
        <DetailRow label="Name" value={plan.rescueName} />
        <DetailRow label="Phone" value={plan.rescuePhone ?? 'Add a number before you file'} />
      </Section>
    </>
  );
}
