import type { Area } from '@core/live/messages';
import { isExpired, isInArea } from '@core/reports/reportRules';
import { eq } from 'drizzle-orm';
import type { WebSocket } from 'ws';

import type { ServerContext } from '../context';
import { listCellIds } from '../reports/gridCells';
import { publicReportColumns, reports } from '../reports/tables';
import { sendMessage } from './sendMessage';

export interface AreaSubscriptions {
  /** Replaces the socket's previous area. */
  subscribe(socket: WebSocket, area: Area): void;
  unsubscribe(socket: WebSocket): void;
}

export function createAreaSubscriptions({
  database,
  eventBus,
  clock,
}: ServerContext): AreaSubscriptions {
  const subscriptions = new Map<WebSocket, { socket: WebSocket; area: Area; cellIds: number[] }>();

  eventBus.subscribe('report_changed', async ({ id: reportId, cellId }) => {
    const candidates = [...subscriptions.values()].filter(({ cellIds }) =>
      cellIds.includes(cellId),
    );
    if (candidates.length === 0) return;
    const [row] = await database
      .select({ report: publicReportColumns, isHidden: reports.hidden })
      .from(reports)
      .where(eq(reports.id, reportId));

    // A deleted report has no position, so its removal goes to every subscriber of its cell.
    const sockets = candidates
      .filter(({ area }) => !row || isInArea(row.report, area))
      .map(({ socket }) => socket);
    if (row && !row.isHidden && !isExpired(row.report, clock.getTime())) {
      sendMessage(sockets, { type: 'report_updated', report: row.report });
    } else {
      sendMessage(sockets, { type: 'report_removed', reportId });
    }
  });

  return {
    subscribe: (socket, area) =>
      void subscriptions.set(socket, { socket, area, cellIds: listCellIds(area) }),
    unsubscribe: (socket) => void subscriptions.delete(socket),
  };
}
