import { randomUUID } from 'node:crypto';
import type { MessageInput } from '@logbook/domain';

export function createMessageInput(projectId: string, overrides: Partial<MessageInput> = {}): MessageInput {
  return { projectId, id: randomUUID(), text: 'Betón príde o ôsmej.', photoId: null, ...overrides };
}
