import { getProjectScopeId } from '@logbook/domain';
import { expect } from 'vitest';
import { connectSocket } from '../support/connect-socket';
import { pullEntities } from '../support/pull-records';
import { test } from '../support/server-test';
import { getInstant } from '../support/test-inputs';
import { createMessageInput } from '../support/test-messages';
import { createTestPhoto } from '../support/test-photos';
import { createRecordedAtOptions, createTestProject } from '../support/test-records';

test("stores a message with its sender and the server's time", async ({ manager, worker, projectId }) => {
  const input = createMessageInput(projectId, { text: `Došla malta 🧱\n<b>'); --` });

  await worker.sendMessage(input, createRecordedAtOptions(getInstant('9:00')));

  expect(await pullEntities(manager, 'message')).toEqual([
    { ...input, uid: worker.uid, photoUrl: null, sentAt: getInstant('20:00'), sequence: 1 },
  ]);
});

test('numbers concurrent messages without a gap', async ({ owner, manager, worker, projectId }) => {
  await Promise.all([owner, manager, worker].map((member) => member.sendMessage(createMessageInput(projectId))));

  const messages = await pullEntities(worker, 'message');

  expect(messages.map(({ sequence }) => sequence).toSorted()).toEqual([1, 2, 3]);
});

test('accepts a photo without text', async ({ manager, worker, projectId }) => {
  const photo = await createTestPhoto(worker, projectId, { kind: 'message' });

  await worker.sendMessage(createMessageInput(projectId, { text: ' ', photoId: photo.id }));

  expect(await pullEntities(manager, 'message')).toMatchObject([{ text: '', photoUrl: photo.originalUrl }]);
});

test.for([
  { name: 'blank text', text: ' \n', status: 400 },
  { name: '2,000 characters', text: 'ž'.repeat(2000), status: 200 },
  { name: '2,001 characters', text: 'ž'.repeat(2001), status: 400 },
])('answers $status to $name', async ({ text, status }, { worker, projectId }) => {
  expect(await worker.sendMessage(createMessageInput(projectId, { text }))).toMatchObject({ status });
});

test('rejects a photo of another project', async ({ manager, worker, projectId }) => {
  const photo = await createTestPhoto(manager, await createTestProject(manager), { kind: 'message' });

  expect(await worker.sendMessage(createMessageInput(projectId, { photoId: photo.id }))).toMatchObject({ status: 404 });
});

test('announces a message with a message_added event', async ({ server, manager, worker, projectId }) => {
  const { events } = await connectSocket(server.url, worker.session);

  await manager.sendMessage(createMessageInput(projectId));

  await expect
    .poll(() => events, { timeout: 10_000 })
    .toContainEqual({ type: 'message_added', scopeId: getProjectScopeId(projectId) });
});
