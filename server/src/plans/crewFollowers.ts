import type { CrewMember } from '@core/crew/crewMember';
import type { IsoTime } from '@core/time/time';
import { and, eq, inArray, notInArray } from 'drizzle-orm';

import { crewMembers } from '../crew/tables';
import type { Transaction } from '../database/connection';
import type { PlanRecord } from './planRecords';
import { followers } from './tables';

function listLinkedUserIds(crew: Pick<CrewMember, 'userId'>[]): string[] {
  return [...new Set(crew.flatMap(({ userId }) => userId ?? []))];
}

/** Makes the accounts linked to `crew` followers, and removes those who followed only as crew. */
export async function syncCrewFollowers(
  transaction: Transaction,
  planId: string,
  crew: CrewMember[],
  addedAt: IsoTime,
): Promise<void> {
  // Links come from the saved records, because the plan's copy does not reflect a later unlinking.
  const savedCrew = await transaction
    .select({ id: crewMembers.id, userId: crewMembers.userId })
    .from(crewMembers)
    .where(
      inArray(
        crewMembers.id,
        crew.map(({ id }) => id),
      ),
    );
  const deletedCrew = crew.filter((member) => !savedCrew.some(({ id }) => id === member.id));

  const isNotCrew = and(
    eq(followers.planId, planId),
    notInArray(followers.userId, listLinkedUserIds([...savedCrew, ...deletedCrew])),
  );
  await transaction.delete(followers).where(and(isNotCrew, eq(followers.hasJoinedByCode, false)));
  await transaction.update(followers).set({ isCrew: false }).where(isNotCrew);

  for (const userId of listLinkedUserIds(savedCrew)) {
    await transaction
      .insert(followers)
      .values({ planId, userId, isCrew: true, addedAt })
      .onConflictDoUpdate({ target: [followers.planId, followers.userId], set: { isCrew: true } });
  }
}

/** Removes the owner's crew links to the plan's followers, so that File does not add them again. */
export async function unlinkFollowers(transaction: Transaction, record: PlanRecord): Promise<void> {
  await transaction
    .update(crewMembers)
    .set({ userId: null })
    .where(
      and(
        eq(crewMembers.ownerId, record.ownerId),
        inArray(crewMembers.userId, listLinkedUserIds(record.followers)),
      ),
    );
}
