import type { NotificationKind } from '@core/notifications/planNotification';
import type { PushGateway } from '@server/notifications/pushGateway';

export interface LoggedPush {
  userIds: string[];
  title: string;
  body: string;
  planId: string;
  kind: NotificationKind;
}

/** Creates a gateway that logs each send to `pushes`, and delivers nothing. */
export function createFakePushGateway(): PushGateway & { pushes: LoggedPush[] } {
  const pushes: LoggedPush[] = [];
  return {
    pushes,
    register: () => () => {},
    async send(userIds, title, body, { planId, kind }) {
      pushes.push({ userIds, title, body, planId, kind });
    },
  };
}
