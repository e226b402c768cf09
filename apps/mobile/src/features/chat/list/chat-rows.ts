import { calculateMinutesBetween, type ErrorCode, getLocalDay, type Message } from '@logbook/domain';
import { hasEntryFailed } from '../../../sync/outbox';
import type { MessageEntry, MessagePage } from '../message-pages';

interface ChatMessage extends Pick<Message, 'id' | 'projectId' | 'uid' | 'text' | 'photoId' | 'sentAt'> {
  delivery: 'sent' | 'pending' | 'failed';
  errorCode: ErrorCode | null;
}

/** Every field is a primitive that depends on no newer message, so a new message re-renders no other row. */
export interface ChatRow extends ChatMessage {
  isOwn: boolean;
  isFirstOfDay: boolean;
  /** A group is a run of one sender's messages without a long pause. */
  isFirstOfGroup: boolean;
}

const MAX_GROUP_PAUSE_MIN = 10;

function convertStoredMessage({ id, projectId, uid, text, photoId, sentAt }: Message): ChatMessage {
  return { id, projectId, uid, text, photoId, sentAt, delivery: 'sent', errorCode: null };
}

function getDelivery(entry: MessageEntry): ChatMessage['delivery'] {
  if (entry.status === 'accepted') return 'sent';
  return hasEntryFailed(entry) ? 'failed' : 'pending';
}

function convertOutboxEntry(entry: MessageEntry, uid: string): ChatMessage {
  const { id, projectId, text, photoId } = entry.input;
  return {
    id,
    projectId,
    uid,
    text,
    photoId,
    sentAt: entry.recordedAt,
    delivery: getDelivery(entry),
    errorCode: entry.errorCode,
  };
}

function createRow(message: ChatMessage, olderMessage: ChatMessage | undefined, ownUid: string): ChatRow {
  const isFirstOfDay = !olderMessage || getLocalDay(olderMessage.sentAt) < getLocalDay(message.sentAt);
  const isFirstOfGroup =
    isFirstOfDay ||
    olderMessage.uid !== message.uid ||
    calculateMinutesBetween(olderMessage.sentAt, message.sentAt) > MAX_GROUP_PAUSE_MIN;
  return { ...message, isOwn: message.uid === ownUid, isFirstOfDay, isFirstOfGroup };
}

/** Lists the rows from the newest: the messages of the outbox, then the server's in descending sequence. */
export function listChatRows(pages: MessagePage[], ownUid: string): ChatRow[] {
  const storedMessages = pages.flatMap((page) => page.messages).map(convertStoredMessage);
  const outboxMessages = pages
    .flatMap((page) => page.outboxEntries)
    .filter(({ input }) => !storedMessages.some(({ id }) => id === input.id))
    .map((entry) => convertOutboxEntry(entry, ownUid));

  const messages = [...outboxMessages.reverse(), ...storedMessages];
  return messages.map((message, index) => createRow(message, messages[index + 1], ownUid));
}
