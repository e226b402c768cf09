import { randomUUID } from 'node:crypto';
import type { Message } from '@logbook/domain';
import { buildMember, NOW, PROJECT_ID } from './test-entities';

/** The default sender, Jozef Baláž. */
export const SENDER = buildMember();

export function buildMessage(sequence: number, overrides: Partial<Message> = {}): Message {
  return {
    id: randomUUID(),
    projectId: PROJECT_ID,
    sequence,
    uid: SENDER.uid,
    text: `Správa ${sequence}`,
    photoId: null,
    photoUrl: null,
    sentAt: NOW,
    ...overrides,
  };
}

/** Builds the messages with the sequence numbers 1 to `messageCount`. */
export function buildMessages(messageCount: number, overrides?: Partial<Message>): Message[] {
  return Array.from({ length: messageCount }, (_, index) => buildMessage(index + 1, overrides));
}
