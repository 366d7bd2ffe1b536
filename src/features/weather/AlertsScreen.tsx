import { summarizeAlerts } from '@core/alerts/alertDescription';
import type { AlertStatus, AvailableAlerts } from '@core/alerts/alertStatus';
import { formatDistance } from '@core/format/quantities';
import { formatTimeInSentence } from '@core/format/times';
import type { Units } from '@core/geo/units';
import { ORIGIN_NAMES } from '@core/reports/distanceOrigin';
import { EmptyState, LoadingState } from '@ui/components/EmptyState';
import { MutedText } from '@ui/components/MutedText';
import { Notice } from '@ui/components/Notice';
import type { ReactNode } from 'react';

import { ScrollScreen } from '../common/Screen';
import { useServices, useUnits } from '../common/services';
import { useAsyncAction } from '../common/useAsyncAction';
import { useNow } from '../common/useNow';
import { getStatusAppearance } from './alertAppearance';
import { AlertSection } from './AlertSection';
import { useAlertStatus } from './useAlertStatus';
import { useOriginKind } from './useOriginKind';

const EMPTY_MESSAGES: Record<Exclude<AlertStatus['kind'], 'loading'>, string> = {
  no_position: 'Turn on location, or move the chart to the area that you want to check.',
  unavailable:
    'Dueback could not check, so there may be warnings. Listen to the marine forecast on VHF.',
  outside_coverage:
    'The US National Weather Service does not cover this area. Check the local marine forecast.',
  available: 'Weather can change before an alert is issued. Keep listening to the marine forecast.',
};

function describeStaleAlerts(alerts: AvailableAlerts, units: Units, now: number): string {
  const time = formatTimeInSentence(alerts.fetchedAt, now);
  const distance =
    alerts.distanceNm === null ? '' : `, ${formatDistance(alerts.distanceNm, units)} from here`;
  return `Last checked at ${time}${distance}. Warnings may be missing or may have changed.`;
}

function SourceNote({ alerts, now }: { alerts: AvailableAlerts; now: number }): ReactNode {
  const originName = ORIGIN_NAMES[useOriginKind(now)];
  return (
    <MutedText variant="bodySmall">
      From the US National Weather Service.
      {!alerts.isStale &&
        ` Checked at ${formatTimeInSentence(alerts.fetchedAt, now)} for ${originName} and the waters near it.`}
    </MutedText>
  );
}

function AlertsContent(): ReactNode {
  const now = useNow();
  const units = useUnits();
  const status = useAlertStatus(now);
  const [retryFetch, isLoading] = useAsyncAction(useServices().weather.alerts.refreshData);
  if (status.kind === 'loading') return <LoadingState />;

  const retryAction = { label: 'Try again', onPress: retryFetch, isLoading };
  const emptyState = (
    <EmptyState
      {...getStatusAppearance(status)}
      title={summarizeAlerts(status, now).title}
      message={EMPTY_MESSAGES[status.kind]}
      action={status.kind === 'unavailable' ? retryAction : undefined}
    />
  );
  if (status.kind !== 'available') return emptyState;

  return (
    <>
      {status.isStale && (
        <Notice
          tone="warning"
          icon="clock-alert-outline"
          title="Alerts are stale"
          message={describeStaleAlerts(status, units, now)}
          action={retryAction}
        />
      )}
      {!status.isStale && status.items.length === 0 && emptyState}
      {status.items.map((alert) => (
        <AlertSection key={alert.id} alert={alert} now={now} />
      ))}
      {status.isOffshore && (
        <Notice
          tone="neutral"
          icon="information-outline"
          message="Offshore warnings may not appear here. Check the offshore forecast."
        />
      )}
      <SourceNote alerts={status} now={now} />
    </>
  );
}

export function AlertsScreen(): ReactNode {
  return (
    <ScrollScreen title="Weather alerts">
      <AlertsContent />
    </ScrollScreen>
  );
}
