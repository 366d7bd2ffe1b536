import { hasStarted, type WeatherAlert } from '@core/alerts/alert';
import { SEVERITY_LABELS } from '@core/alerts/alertDescription';
import { parseAlertParagraphs, unwrapAlertText } from '@core/alerts/alertText';
import { formatDayAndTime } from '@core/format/times';
import { DetailRow } from '@ui/components/DetailRow';
import { MutedText } from '@ui/components/MutedText';
import { Notice } from '@ui/components/Notice';
import { Section } from '@ui/components/Section';
import { StatusChip } from '@ui/components/StatusChip';
import type { ReactNode } from 'react';
import { Text } from 'react-native-paper';

import { getAlertAppearance } from './alertAppearance';

export function AlertSection({ alert, now }: { alert: WeatherAlert; now: number }): ReactNode {
  const { icon, tone } = getAlertAppearance(alert);
  const phase = hasStarted(alert, now) ? 'In effect' : 'Starts later';
  return (
    <Section title={alert.event}>
      <StatusChip icon={icon} tone={tone} label={`${phase} · ${SEVERITY_LABELS[alert.severity]}`} />
      <DetailRow label="From" value={formatDayAndTime(alert.startsAt, now)} />
      <DetailRow label="Until" value={formatDayAndTime(alert.endsAt, now)} />
      <DetailRow label="Area" value={alert.areaDescription} />
      {alert.instruction ? (
        <Notice
          tone={tone}
          icon="lifebuoy"
          title="What to do"
          message={unwrapAlertText(alert.instruction)}
        />
      ) : null}
      {parseAlertParagraphs(alert.description).map(({ label, text }, index) => (
        <Text key={index} selectable variant="bodyLarge">
          {label !== null && <Text variant="titleMedium">{label}: </Text>}
          {text}
        </Text>
      ))}
      {alert.headline ? <MutedText variant="bodySmall">{alert.headline}</MutedText> : null}
    </Section>
  );
}
