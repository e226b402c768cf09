import { describe, expect } from 'vitest';
import {
  discardMessage,
  markChatRead,
  retryMessage,
  sendMessage,
} from '../../apps/mobile/src/features/chat/chat-actions';
import { listUnreadChats } from '../../apps/mobile/src/features/chat/chat-table';
import { listChatRows } from '../../apps/mobile/src/features/chat/list/chat-rows';
import { getMessagePage } from '../../apps/mobile/src/features/chat/message-pages';
import { capturePhotos } from '../../apps/mobile/src/features/photos/drafts/capture-photos';
import type { TestMember } from '../../apps/server/test/support/create-test-company';
import { pullEntities } from '../../apps/server/test/support/pull-records';
import { createMessageInput } from '../../apps/server/test/support/test-messages';
import { dropResponse } from './support/interceptors';
import { syncUntilOutboxIsEmpty } from './support/phone-actions';
import { test } from './support/sync-test';
import type { TestPhone } from './support/test-phone';

async function sendText(phone: TestPhone, projectId: string, text: string): Promise<void> {
  await sendMessage(phone.runtime, { projectId, text, photoId: null });
  await phone.runSync();
}

/** Returns the rows of the chat from the oldest. */
async function listRows({ runtime }: TestPhone, projectId: string) {
  return listChatRows([await getMessagePage(runtime.store.database, projectId, null)], runtime.uid).reverse();
}

async function listTexts(phone: TestPhone, projectId: string): Promise<string[]> {
  return (await listRows(phone, projectId)).map(({ text }) => text);
}

/** Closes the project without the phone's knowledge, sends a photo to it and returns the failed row. */
async function sendRejectedPhoto(phone: TestPhone, manager: TestMember, projectId: string) {
  await manager.closeProject({ companyId: manager.companyId, id: projectId });
  phone.clock.advanceMinutes(1);
  const [photoId = null] = await capturePhotos(phone.runtime, { projectId, kind: 'message' }, 'gallery');
  await sendMessage(phone.runtime, { projectId, text: 'Preklad', photoId });
  await phone.runSync();
  const [row] = await listRows(phone, projectId);
  if (row?.delivery !== 'failed') throw new Error(`expected delivery failed, found ${row?.delivery}`);
  return row;
}

describe('an answer from a phone whose clock is 3 minutes slow', () => {
  async function exchangeMessages(questionPhone: TestPhone, answerPhone: TestPhone, projectId: string): Promise<void> {
    answerPhone.clock.advanceMinutes(-3);
    await sendText(questionPhone, projectId, 'Otázka');
    await markChatRead(questionPhone.runtime, projectId, 1);
    await sendText(answerPhone, projectId, 'Odpoveď');
    await questionPhone.runSync();
  }

  test('is ordered after its question on both phones', async ({ openPhone, manager, worker, projectId }) => {
    const [managerPhone, workerPhone] = [await openPhone(manager), await openPhone(worker)];

    await exchangeMessages(managerPhone, workerPhone, projectId);

    expect(await listTexts(managerPhone, projectId)).toEqual(['Otázka', 'Odpoveď']);
    expect(await listTexts(workerPhone, projectId)).toEqual(['Otázka', 'Odpoveď']);
  });

  test('counts as unread', async ({ openPhone, manager, worker, projectId }) => {
    const [managerPhone, workerPhone] = [await openPhone(manager), await openPhone(worker)];

    await exchangeMessages(managerPhone, workerPhone, projectId);

    expect(await listUnreadChats(managerPhone.runtime.store.database, manager.uid)).toMatchObject([{ unreadCount: 1 }]);
  });
});

test('shows the messages sent while the socket was down and a live one, once each', async ({
  openPhone,
  manager,
  worker,
  projectId,
}) => {
  const phone = await openPhone(worker, { hasSocket: true });
  await expect.poll(() => phone.sockets.isConnected).toBe(true);

  phone.sockets.blockSockets();
  await manager.sendMessage(createMessageInput(projectId, { text: '11' }));
  await manager.sendMessage(createMessageInput(projectId, { text: '12' }));
  phone.sockets.allowSockets();
  await expect.poll(() => phone.sockets.isConnected).toBe(true);
  await manager.sendMessage(createMessageInput(projectId, { text: '13' }));

  await expect.poll(() => listTexts(phone, projectId)).toEqual(['11', '12', '13']);
});

test('lists pending messages last, in sending order, after a restart', async ({
  openPhone,
  manager,
  worker,
  projectId,
}) => {
  await manager.sendMessage(createMessageInput(projectId, { text: 'Otázka' }));
  const phone = await openPhone(worker);
  phone.setAirplaneMode(true);
  await sendText(phone, projectId, 'Prvá');
  phone.clock.advanceMinutes(-60);
  await sendText(phone, projectId, 'Druhá');

  await phone.restartApp();

  expect(await listTexts(phone, projectId)).toEqual(['Otázka', 'Prvá', 'Druhá']);
});

test('shows a message once when its response was lost', async ({ openPhone, worker, projectId }) => {
  const phone = await openPhone(worker);
  phone.proxy.interceptRequests('sendMessage', dropResponse, { count: 1 });

  await sendText(phone, projectId, 'Došla malta');
  await syncUntilOutboxIsEmpty(phone);

  expect(await listRows(phone, projectId)).toMatchObject([{ text: 'Došla malta', delivery: 'sent' }]);
});

test('retries a rejected message together with its photo', async ({ openPhone, manager, worker, projectId }) => {
  const phone = await openPhone(worker);
  const row = await sendRejectedPhoto(phone, manager, projectId);
  await manager.reopenProject({ companyId: manager.companyId, id: projectId });

  await retryMessage(phone.runtime, row);

  await expect.poll(() => pullEntities(manager, 'message')).toMatchObject([{ photoId: row.photoId }]);
  await expect.poll(() => pullEntities(manager, 'photo')).toMatchObject([{ uploadState: 'done' }]);
});

test('discards a rejected message together with its photo', async ({ openPhone, manager, worker, projectId }) => {
  const phone = await openPhone(worker);
  const row = await sendRejectedPhoto(phone, manager, projectId);

  await discardMessage(phone.runtime, row);

  expect(await phone.listOutbox()).toEqual([]);
});
