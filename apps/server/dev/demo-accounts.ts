import type { Role } from '@logbook/domain';

/** The e-mail address of the demo company's account for each role. */
export const DEMO_ACCOUNTS: Record<Role, string> = {
  owner: 'owner@example.com',
  manager: 'manager@example.com',
  worker: 'worker@example.com',
};

export const DEMO_PASSWORD = 'logbook-demo';
