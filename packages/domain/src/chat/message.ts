import type { Instant } from '../time/local-time';

export const MAX_MESSAGE_LENGTH = 2000;

export interface MessageInput {
  projectId: string;
  id: string;
  /** Empty only in a message with a photo. */
  text: string;
  photoId: string | null;
}

export interface Message extends MessageInput {
  uid: string;
  /** The `originalUrl` of the photo `photoId`. */
  photoUrl: string | null;
  /** The server's time of receipt, so that no phone's clock affects it. */
  sentAt: Instant;
  /** The position in the project's chat, from 1, in commit order. */
  sequence: number;
}
