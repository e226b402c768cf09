import { randomBytes, randomUUID } from 'node:crypto';
import { type BatchEntry, IDEMPOTENCY_KEY_HEADER, type MessageInput, type PhotoInput } from '@logbook/domain';
import sharp from 'sharp';
import { expect } from 'vitest';
import { type ApiClient, getBody } from '../../../apps/server/test/support/api-client';
import type { TestMember } from '../../../apps/server/test/support/create-test-company';
import { pullEntities } from '../../../apps/server/test/support/pull-records';
import { getInstant } from '../../../apps/server/test/support/test-inputs';
import { createMessageInput } from '../../../apps/server/test/support/test-messages';
import { createPhotoInput, getFileKey } from '../../../apps/server/test/support/test-photos';

const BATCH_SIZE = 5;
const MAX_WRITE_COUNT = 200;

/** Noise does not compress, so the file is written in many chunks. */
const NOISE_JPEG = await sharp(randomBytes(900 * 1200 * 3), { raw: { width: 900, height: 1200, channels: 3 } })
  .jpeg()
  .toBuffer();

interface Write {
  messages: MessageInput[];
  photos: PhotoInput[];
  /** Resolves when the server has acknowledged the write. Repeating it must change nothing. */
  sendWrite: (client: ApiClient) => Promise<unknown>;
}

/** Sends messages, batches and photos concurrently, and records which of them the server acknowledged. */
export class WriteLoad {
  readonly interruptedWrites: Write[] = [];
  private readonly acknowledgedWrites: Write[] = [];

  constructor(
    private readonly member: TestMember,
    private readonly projectId: string,
  ) {}

  /** Writes until each kind of write has failed once, or until `signal` aborts. */
  async runWrites(client: ApiClient, signal: AbortSignal): Promise<void> {
    const runSequence = async (createWrite: () => Write): Promise<void> => {
      for (let writeIndex = 0; writeIndex < MAX_WRITE_COUNT && !signal.aborted; writeIndex += 1) {
        const write = createWrite();
        try {
          await write.sendWrite(client);
          this.acknowledgedWrites.push(write);
        } catch {
          this.interruptedWrites.push(write);
          return;
        }
      }
    };
    await Promise.all([this.createMessageWrite, this.createBatchWrite, this.createPhotoWrite].map(runSequence));
  }

  async repeatInterruptedWrites(): Promise<void> {
    for (const write of this.interruptedWrites.splice(0)) {
      await write.sendWrite(this.member);
      this.acknowledgedWrites.push(write);
    }
  }

  /** Asserts that every acknowledged write is stored, and that every photo that is served is complete. */
  async assertNothingLost(): Promise<void> {
    const storedIds = new Set((await pullEntities(this.member, 'message')).map(({ id }) => id));
    const acknowledgedMessages = this.acknowledgedWrites.flatMap(({ messages }) => messages);
    expect(acknowledgedMessages.filter(({ id }) => !storedIds.has(id))).toEqual([]);

    for (const photo of this.acknowledgedWrites.flatMap(({ photos }) => photos)) {
      expect(await this.fetchFileState(photo)).toBe('complete');
    }
    for (const photo of this.interruptedWrites.flatMap(({ photos }) => photos)) {
      expect(await this.fetchFileState(photo)).not.toBe('corrupt');
    }
  }

  private async fetchFileState(photo: PhotoInput): Promise<'absent' | 'complete' | 'corrupt'> {
    const { status, body } = await this.member.downloadPhoto(getFileKey(this.member, photo));
    if (status === 404) return 'absent';
    return status === 200 && body.equals(NOISE_JPEG) ? 'complete' : 'corrupt';
  }

  private readonly createMessageWrite = (): Write => {
    const message = createMessageInput(this.projectId);
    const headers = { [IDEMPOTENCY_KEY_HEADER]: randomUUID() };
    return {
      messages: [message],
      photos: [],
      sendWrite: (client) => getBody(client.sendMessage(message, { headers })),
    };
  };

  private readonly createBatchWrite = (): Write => {
    const messages = Array.from({ length: BATCH_SIZE }, () => createMessageInput(this.projectId));
    const entries = messages.map((input): BatchEntry => ({
      idempotencyKey: randomUUID(),
      recordedAt: getInstant('9:00'),
      name: 'sendMessage',
      input,
    }));
    async function sendWrite(client: ApiClient): Promise<void> {
      const { results } = await getBody(client.runBatch({ entries }));
      expect(results).toEqual(entries.map(({ idempotencyKey }) => ({ idempotencyKey, error: null })));
    }
    return { messages, photos: [], sendWrite };
  };

  private readonly createPhotoWrite = (): Write => {
    const photo = createPhotoInput(this.projectId);
    const sendWrite = async (client: ApiClient): Promise<void> => {
      await getBody(client.createPhoto(photo));
      await getBody(client.uploadPhoto(getFileKey(this.member, photo), { file: NOISE_JPEG }));
    };
    return { messages: [], photos: [photo], sendWrite };
  };
}
