import { isDangerous, type WeatherAlert } from '@core/alerts/alert';
import type { AlertStatus } from '@core/alerts/alertStatus';
import type { IconName } from '@ui/components/Icon';
import type { Tone } from '@ui/tokens';

export interface Appearance {
  icon: IconName;
  tone: Tone;
}

const STATUS_APPEARANCES: Record<AlertStatus['kind'], Appearance> = {
  no_position: { icon: 'crosshairs-question', tone: 'neutral' },
  loading: { icon: 'cloud-search-outline', tone: 'neutral' },
  unavailable: { icon: 'cloud-off-outline', tone: 'warning' },
  outside_coverage: { icon: 'map-marker-off-outline', tone: 'neutral' },
  available: { icon: 'cloud-check-outline', tone: 'neutral' },
};

export function getAlertAppearance(alert: WeatherAlert): Appearance {
  return isDangerous(alert)
    ? { icon: 'alert-octagon', tone: 'danger' }
    : { icon: 'alert', tone: 'neutral' };
}

export function getStatusAppearance(status: AlertStatus): Appearance {
  if (status.kind !== 'available') return STATUS_APPEARANCES[status.kind];
  const [mostSevere] = status.items;
  if (mostSevere) return getAlertAppearance(mostSevere);
  return status.isStale
    ? { icon: 'clock-alert-outline', tone: 'warning' }
    : STATUS_APPEARANCES.available;
}
