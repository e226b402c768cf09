import type { TestMember } from '../../../apps/server/test/support/create-test-company';
import { test as serverTest } from '../../../apps/server/test/support/server-test';
import { type PhoneOptions, TestPhone } from './test-phone';

interface Fixtures {
  /** Signs `member` in on a new phone and completes its first sync. */
  openPhone: (member: Pick<TestMember, 'session'>, options?: PhoneOptions) => Promise<TestPhone>;
}

/** The server's `test` with all its fixtures, and phones that connect to that server. */
export const test = serverTest.extend<Fixtures>({
  openPhone: async ({ server }, use) => {
    const phones: TestPhone[] = [];
    await use(async (member, options) => {
      const phone = new TestPhone(server, options);
      phones.push(phone);
      await phone.signIn(member.session);
      await phone.runSync();
      return phone;
    });
    for (const phone of phones) {
      await phone.stopApp();
      phone.services.dispose();
    }
  },
});
