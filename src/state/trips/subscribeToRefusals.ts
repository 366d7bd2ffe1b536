import { getRefusalTitle } from '@core/trips/unsentActions';
import { logFailure } from '@data/tasks';

import type { UserContext } from '../contexts';

/** Shows a notification for each trip action that is refused while no screen can show it. */
export function subscribeToRefusals({ adapters, preferences, queue }: UserContext): void {
  queue.actions.subscribe(({ refused }, previousState) => {
    if (adapters.device.isForeground() || !preferences.getState().areNotificationsEnabled) return;
    const item = refused.find(({ id }) => previousState.unsent.some((unsent) => unsent.id === id));
    if (!item) return;
    adapters.notifications
      .showNotification({
        id: `refusal:${item.id}`,
        title: getRefusalTitle(item.action),
        body: item.refusalMessage,
        path: `/plans/${item.planId}`,
      })
      .catch(logFailure);
  });
}
