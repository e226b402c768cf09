import { describe, expect } from 'vitest';
import { SESSION_KEY } from '../../apps/mobile/src/features/auth/session-manager';
import { getBody } from '../../apps/server/test/support/api-client';
import { TEST_PASSWORD } from '../../apps/server/test/support/create-test-account';
import { pullEntities } from '../../apps/server/test/support/pull-records';
import { writeLogEntries } from './support/phone-actions';
import { test } from './support/sync-test';
import type { TestPhone } from './support/test-phone';

describe('a 401 with three queued writes', () => {
  const expiredSessionTest = test.extend<{ phone: TestPhone }>({
    phone: async ({ openPhone, manager, projectId }, use) => {
      const phone = await openPhone(manager);
      phone.setAirplaneMode(true);
      await writeLogEntries(phone, projectId, ['Prvý', 'Druhý', 'Tretí']);
      await getBody(manager.deleteSession({}));
      await phone.reconnectAndSync();
      await use(phone);
    },
  });

  expiredSessionTest('ends the session', async ({ phone }) => {
    expect(await phone.services.keystore.getItem(SESSION_KEY)).toBeNull();
  });

  expiredSessionTest('sends none as the next user of the phone', async ({ phone, owner }) => {
    await phone.signIn(owner.session);
    await phone.runSync();

    expect(await pullEntities(owner, 'logEntry')).toEqual([]);
    expect(await phone.listRecords('logEntry')).toEqual([]);
  });

  expiredSessionTest('sends all when their author returns', async ({ phone, anonymous, owner, manager }) => {
    await phone.signIn(owner.session);
    const credentials = { email: manager.session.account.email, password: TEST_PASSWORD };

    await phone.signIn(await getBody(anonymous.createSession(credentials)));
    await phone.runSync();

    const entries = await pullEntities(owner, 'logEntry');
    expect(entries.map((entry) => entry.authorUid)).toEqual([manager.uid, manager.uid, manager.uid]);
  });
});
