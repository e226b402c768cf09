import type { Member } from '@logbook/domain';

/** A `member` without an account has no access to end, so their deactivation has its own texts. */
export function getDeactivationTextKey(member: Member): `members.deactivation.${'withAccount' | 'withoutAccount'}` {
  return `members.deactivation.${member.hasAccount ? 'withAccount' : 'withoutAccount'}`;
}
