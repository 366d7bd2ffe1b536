import { toIsoTime } from '@core/time/time';
import { and, eq, type SQL } from 'drizzle-orm';
import type { SelectedFieldsFlat } from 'drizzle-orm/pg-core';
import { Router } from 'express';

import type { boats } from '../boats/tables';
import type { ServerContext } from '../context';
import type { crewMembers } from '../crew/tables';
import { createIdConflictError, createNotFoundError } from '../http/HttpError';
import { parseNewRecordId, parseRecordId } from '../http/requestInput';
import type { routes } from '../routes/tables';
import type { savedRecordColumns } from './savedRecordColumns';

type SavedRecordTable = typeof boats | typeof crewMembers | typeof routes;
type RecordValues<Table = SavedRecordTable> = Table extends SavedRecordTable
  ? Omit<Table['$inferInsert'], keyof typeof savedRecordColumns>
  : never;

export interface RecordKey {
  id: string;
  ownerId: string;
}

interface SavedRecordResource {
  recordName: string;
  table: SavedRecordTable;
  /** The columns of a single record's response. */
  columns: SelectedFieldsFlat;
  /** Defaults to `columns`. */
  listColumns?: SelectedFieldsFlat;
  parseValues: (body: unknown, key: RecordKey) => RecordValues | Promise<RecordValues>;
}

/** Creates the list, create, read, update and delete routes of a record that only its owner sees. */
export function createSavedRecordRouter(
  { database, clock }: ServerContext,
  { recordName, table, columns, listColumns = columns, parseValues }: SavedRecordResource,
): Router {
  const router = Router();

  function parseKey({ params, userId }: { params: { id: string }; userId: string }): RecordKey {
    return { id: parseRecordId(params.id, recordName), ownerId: userId };
  }

  function matchKey({ id, ownerId }: RecordKey): SQL | undefined {
    return and(eq(table.id, id), eq(table.ownerId, ownerId));
  }

  router.get('/', async ({ userId }, response) => {
    const items = await database
      .select(listColumns)
      .from(table)
      .where(eq(table.ownerId, userId))
      .orderBy(table.createdAt, table.id);
    response.json({ items });
  });

  router.post('/', async ({ body, userId }, response) => {
    const key = { id: parseNewRecordId(body), ownerId: userId };
    const createdAt = toIsoTime(clock.getTime());
    const [created] = await database
      .insert(table)
      .values({ ...(await parseValues(body, key)), ...key, createdAt, updatedAt: createdAt })
      .onConflictDoNothing()
      .returning(columns);
    const record = created ?? (await database.select(columns).from(table).where(matchKey(key)))[0];
    if (!record) throw createIdConflictError();
    response.status(created ? 201 : 200).json(record);
  });

  router.get('/:id', async (request, response) => {
    const [record] = await database
      .select(columns)
      .from(table)
      .where(matchKey(parseKey(request)));
    if (!record) throw createNotFoundError(recordName);
    response.json(record);
  });

  router.put('/:id', async (request, response) => {
    const key = parseKey(request);
    const [record] = await database
      .update(table)
      .set({ ...(await parseValues(request.body, key)), updatedAt: toIsoTime(clock.getTime()) })
      .where(matchKey(key))
      .returning(columns);
    if (!record) throw createNotFoundError(recordName);
    response.json(record);
  });

  router.delete('/:id', async (request, response) => {
    const { rowCount } = await database.delete(table).where(matchKey(parseKey(request)));
    if (rowCount === 0) throw createNotFoundError(recordName);
    response.sendStatus(204);
  });

  return router;
}
