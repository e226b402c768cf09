import type { PushMessage, PushSender } from '../src/adapters/push-sender';

/** Keeps every message in memory, for tests and for the preview's phones. */
export class FakePushSender implements PushSender {
  messages: PushMessage[] = [];
  respond: PushSender['sendPush'] = () => Promise.resolve('sent');

  sendPush(message: PushMessage): ReturnType<PushSender['sendPush']> {
    this.messages.push(message);
    return this.respond(message);
  }

  /** Removes and returns the messages for `token`. */
  dequeueMessages(token: string): PushMessage[] {
    const tokenMessages = this.messages.filter((message) => message.token === token);
    this.messages = this.messages.filter((message) => message.token !== token);
    return tokenMessages;
  }
}
