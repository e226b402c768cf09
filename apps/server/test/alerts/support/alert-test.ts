import { randomUUID } from 'node:crypto';
import type { PushRegistration } from '@logbook/domain';
import { getBody } from '../../support/api-client';
import type { TestMember } from '../../support/create-test-company';
import { test as serverTest } from '../../support/server-test';
import type { TestServer } from '../../support/start-test-server';

export async function registerToken(member: TestMember, overrides?: Partial<PushRegistration>): Promise<string> {
  const registration: PushRegistration = { service: 'fcm', token: randomUUID(), language: 'sk', ...overrides };
  await getBody(member.registerPushToken(registration));
  return registration.token;
}

export async function listPushes(server: TestServer) {
  await server.alertDispatcher.waitUntilIdle();
  return server.pushSender.messages;
}

/** Every test starts with a registered phone of `worker`. */
export const test = serverTest.extend<{ workerToken: string }>({
  workerToken: [async ({ worker }, use) => use(await registerToken(worker)), { auto: true }],
});
