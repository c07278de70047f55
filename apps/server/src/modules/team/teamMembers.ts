import { ApiError, type Page, type PageQuery, type TeamMember } from '@cocuyo/core';
import { and, desc, eq, isNotNull } from 'drizzle-orm';
import type { Executor } from '../../database/connectDatabase';
import { createPage, isBeforeIdCursor } from '../../database/pagination';
import { requireRow } from '../../database/requireRow';
import { runTransaction } from '../../database/runTransaction';
import type { Dependencies } from '../../dependencies';
import type { Actor } from '../accounts/sessions';
import { users } from '../accounts/tables';
import { updateUser } from '../accounts/users';
import { recordAuditEntry } from '../auditLog/recordAuditEntry';
import { getManagedVenueRow } from '../venueManagement/managedVenues';

interface TeamRole {
  venueId: string;
  role: 'staff' | 'manager';
}

const memberColumns = { id: users.id, name: users.name, email: users.email, role: users.role };

export async function listTeamMembers(
  executor: Executor,
  venueId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<TeamMember>> {
  const members = await executor
    .select(memberColumns)
    .from(users)
    .where(and(eq(users.staffVenueId, venueId), isBeforeIdCursor(users.id, cursor)))
    .orderBy(desc(users.id))
    .limit(limit + 1);
  return createPage(members, limit, (member) => member.id);
}

/** Gives `role` to a guest, or promotes the venue's own staff. Nobody is demoted or moved. */
export function addTeamMember(
  { database, clock }: Dependencies,
  actor: Actor,
  { venueId, role }: TeamRole,
  email: string,
): Promise<TeamMember> {
  return runTransaction(database, async (transaction) => {
    await getManagedVenueRow(transaction, actor, venueId);
    const [user] = await transaction
      .select({ ...memberColumns, staffVenueId: users.staffVenueId })
      .from(users)
      .where(and(eq(users.email, email), isNotNull(users.emailVerifiedAt)))
      .for('no key update');
    if (!user) {
      throw new ApiError('verified_account_not_found', { details: { field: 'email' } });
    }

    const roleAtVenue = user.staffVenueId === venueId ? user.role : null;
    if (roleAtVenue === role) {
      return user;
    }
    if (user.role !== 'guest' && roleAtVenue !== 'staff') {
      throw new ApiError('account_has_role', { details: { field: 'email' } });
    }

    await updateUser(transaction, user.id, { role, staffVenueId: venueId });
    await recordAuditEntry(transaction, {
      actorId: actor.id,
      action: `${role}_added`,
      venueId,
      targetId: user.id,
      createdAt: clock.getNow(),
    });
    return { ...user, role };
  });
}

/** The member becomes a guest. It applies to their next request, which reads the role again. */
export function removeTeamMember(
  { database, clock }: Dependencies,
  actor: Actor,
  { venueId, role }: TeamRole,
  userId: string,
): Promise<void> {
  return runTransaction(database, async (transaction) => {
    await getManagedVenueRow(transaction, actor, venueId);
    const member = requireRow(
      await transaction
        .update(users)
        .set({ role: 'guest', staffVenueId: null })
        .where(and(eq(users.id, userId), eq(users.staffVenueId, venueId), eq(users.role, role)))
        .returning({ id: users.id }),
    );
    await recordAuditEntry(transaction, {
      actorId: actor.id,
      action: `${role}_removed`,
      venueId,
      targetId: member.id,
      createdAt: clock.getNow(),
    });
  });
}
