import type { Club, ClubRole } from '@/api/generated';

/** A role to give the member, or their removal. */
export type MemberAction = ClubRole | 'remove';

export function canManageClub(club: Club): boolean {
  return club.role !== 'member';
}

/** Returns what a user with `ownRole` may do to another member. */
export function getMemberActions(ownRole: ClubRole, memberRole: ClubRole): MemberAction[] {
  if (ownRole === 'owner') return [memberRole === 'member' ? 'organiser' : 'member', 'owner', 'remove'];
  return ownRole === 'organiser' && memberRole === 'member' ? ['remove'] : [];
}
