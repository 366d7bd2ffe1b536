import { crewMemberSchema } from '@core/crew/crewMember';
import { parseInput } from '@core/validation/parseInput';
import { and, eq } from 'drizzle-orm';
import type { Router } from 'express';

import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { HttpError } from '../http/HttpError';
import { isFollowedBy } from '../plans/planRecords';
import { floatPlans } from '../plans/tables';
import { createSavedRecordRouter, type RecordKey } from '../savedRecords/savedRecordRouter';
import { crewMemberColumns, crewMembers } from './tables';

/** Limits new links to the owner's followers, so that a link cannot probe for accounts. */
async function assertLinkIsAllowed(
  database: Database,
  { id, ownerId }: RecordKey,
  userId: string,
): Promise<void> {
  const existingLinkCount = await database.$count(
    crewMembers,
    and(eq(crewMembers.id, id), eq(crewMembers.ownerId, ownerId), eq(crewMembers.userId, userId)),
  );
  const followedPlanCount = await database.$count(
    floatPlans,
    and(eq(floatPlans.ownerId, ownerId), isFollowedBy(userId)),
  );
  if (existingLinkCount === 0 && followedPlanCount === 0) {
    throw new HttpError(
      400,
      'invalid_link',
      'You can link only someone who follows one of your plans',
    );
  }
}

export function createCrewRouter(context: ServerContext): Router {
  return createSavedRecordRouter(context, {
    recordName: 'Crew member',
    table: crewMembers,
    columns: crewMemberColumns,
    async parseValues(body, key) {
      const input = parseInput(crewMemberSchema, body);
      if (input.userId !== null) await assertLinkIsAllowed(context.database, key, input.userId);
      return input;
    },
  });
}
