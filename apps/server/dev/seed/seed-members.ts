import { randomUUID } from 'node:crypto';
import type { Role } from '@logbook/domain';
import type { Caller } from '../../src/database/write-context';
import { insertAccount } from '../../src/features/auth/account-queries';
import { hashSecret } from '../../src/features/auth/secret-hashing';
import { insertMember } from '../../src/features/members/member-queries';
import { createMemberChange } from '../../src/features/members/member-records';
import { DEMO_ACCOUNTS, DEMO_PASSWORD } from '../demo-accounts';
import type { SeedContext } from './seed-context';

export interface DemoMember extends Caller {
  displayName: string;
  trade: string;
  hourlyRate: number;
  /** Absent for a member without an account. */
  email?: string;
}

export const DEMO_COMPANY_ID = 'de300000-0000-4000-8000-000000000001';

function defineMember(displayName: string, role: Role, trade: string, hourlyRate: number): DemoMember {
  return { uid: randomUUID(), companyId: DEMO_COMPANY_ID, displayName, role, trade, hourlyRate };
}

export const DEMO_MEMBERS = {
  martin: { ...defineMember('Martin Kováč', 'owner', 'Konateľ', 22), email: DEMO_ACCOUNTS.owner },
  peter: { ...defineMember('Peter Hudák', 'manager', 'Stavbyvedúci', 17.5), email: DEMO_ACCOUNTS.manager },
  jozef: { ...defineMember('Jozef Baláž', 'worker', 'Murár', 12.5), email: DEMO_ACCOUNTS.worker },
  zuzana: defineMember('Zuzana Mrázová', 'manager', 'Stavbyvedúca', 17.5),
  milan: defineMember('Milan Šimko', 'worker', 'Tesár', 13),
  lubos: defineMember('Ľuboš Kráľ', 'worker', 'Železiar', 12.8),
  tomas: defineMember('Tomáš Ďurica', 'worker', 'Strojník', 13.5),
  andrej: defineMember('Andrej Vlček', 'worker', 'Elektrikár', 14),
  ondrej: defineMember('Ondrej Žiak', 'worker', 'Pomocný robotník', 9.5),
};

export async function seedMembers({ services: { database }, now, recordChange }: SeedContext): Promise<void> {
  for (const { email, ...member } of Object.values<DemoMember>(DEMO_MEMBERS)) {
    const accountId = randomUUID();
    if (email) {
      const { displayName } = member;
      const passwordHash = await hashSecret(DEMO_PASSWORD);
      await insertAccount(database, { accountId, email, passwordHash, displayName, language: 'sk', createdAt: now });
    }
    await insertMember(database, { ...member, accountId: email ? accountId : null });
    recordChange(createMemberChange(member));
  }
}
