import type { Project } from '../projects/project';
import { type Member, type Role, ROLES } from './member';

/** Returns whether `member.role` is `minimumRole` or a more privileged role. */
export function hasRole(member: Pick<Member, 'role'>, minimumRole: Role): boolean {
  return ROLES.indexOf(member.role) >= ROLES.indexOf(minimumRole);
}

export function canReadProject(member: Pick<Member, 'uid' | 'role'>, project: Pick<Project, 'memberUids'>): boolean {
  return hasRole(member, 'manager') || project.memberUids.includes(member.uid);
}

/** Returns whether `uid` is the only active owner with an account. An open company always keeps one. */
export function isLastOwner(members: Member[], uid: string): boolean {
  const owners = members.filter((member) => member.role === 'owner' && member.active && member.hasAccount);
  return owners.length === 1 && owners[0]?.uid === uid;
}
