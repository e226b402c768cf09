import { getProjectScopeId, RECORDED_AT_HEADER } from '@logbook/domain';
import { expect } from 'vitest';
import { getBody } from '../support/api-client';
import { getInstant } from '../support/test-inputs';
import { getMemberKey } from '../support/test-members';
import { createMessageInput } from '../support/test-messages';
import { createPhotoInput } from '../support/test-photos';
import { removeProjectMember } from '../support/test-records';
import { createTestTask } from '../support/test-tasks';
import { test, type TestSite } from './support/access-test';
import { createValidInput } from './support/create-valid-input';
import { sendOperation } from './support/send-operation';

const headers = { [RECORDED_AT_HEADER]: getInstant('9:30') };

function removeWorkerFromProject({ owner, worker, projectId }: TestSite): Promise<void> {
  return removeProjectMember(owner, projectId, worker.uid);
}

test.for(['getSyncPage', 'downloadPhoto', 'downloadPhotoRendition'] as const)(
  '%s refuses a backdated request of a removed worker',
  async (name, { server, site }) => {
    const input = await createValidInput(site, name);
    await removeWorkerFromProject(site);

    const response = await sendOperation(server, { name, input, headers, token: site.worker.session.token });

    expect(response).toMatchObject({ status: 403, body: { code: 'forbidden' } });
  },
);

test('a backdated write of a removed worker returns only a receipt', async ({ server, site }) => {
  const input = await createValidInput(site, 'changeTaskStatus');
  await removeWorkerFromProject(site);

  const response = await sendOperation(server, {
    name: 'changeTaskStatus',
    input,
    headers,
    token: site.worker.session.token,
  });

  expect(response.body).toEqual({ idempotencyKey: expect.any(String) });
});

test("a backdated write does not give a removed worker the project's scope", async ({ site }) => {
  await removeWorkerFromProject(site);
  await getBody(site.worker.sendMessage(createMessageInput(site.projectId), { headers }));

  const { scopes } = await getBody(site.worker.listScopes({}, { headers }));

  expect(scopes.map((scope) => scope.id)).not.toContain(getProjectScopeId(site.projectId));
});

test('a removed worker cannot add a photo to a day after the removal', async ({ site }) => {
  await removeWorkerFromProject(site);

  const response = await site.worker.createPhoto(createPhotoInput(site.projectId, { day: '2027-01-09' }), { headers });

  expect(response).toMatchObject({ status: 400, body: { message: '"day" must not be after 2027-01-08' } });
});

test('a removed worker gets no push for a task that is assigned to them', async ({ server, site }) => {
  const token = `push-${site.worker.uid}`;
  await getBody(site.worker.registerPushToken({ service: 'fcm', token, language: 'sk' }));
  await removeWorkerFromProject(site);

  await createTestTask(site.owner, site.projectId, { assigneeUid: site.worker.uid });
  await server.alertDispatcher.waitUntilIdle();

  expect(server.pushSender.dequeueMessages(token)).toEqual([]);
});

test('a backdated write of a deactivated member is refused', async ({ site: { owner, worker, projectId } }) => {
  await getBody(owner.deactivateMember(getMemberKey(worker)));

  const response = await worker.sendMessage(createMessageInput(projectId), { headers });

  expect(response).toMatchObject({ status: 403, body: { code: 'no_membership' } });
});
