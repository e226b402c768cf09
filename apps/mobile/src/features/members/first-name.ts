import type { Member } from '@logbook/domain';

export function getFirstName({ displayName }: Pick<Member, 'displayName'>): string {
  return displayName.split(/\s/)[0] ?? displayName;
}
