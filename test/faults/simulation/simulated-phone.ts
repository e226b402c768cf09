import { randomUUID } from 'node:crypto';
import type { CommandName } from '@logbook/domain';
import { findRecord } from '../../../apps/mobile/src/database/record-queries';
import { listOutboxEntries, type OutboxEntry } from '../../../apps/mobile/src/sync/outbox';
import { listUploads } from '../../../apps/mobile/src/sync/uploads';
import type { TestMember } from '../../../apps/server/test/support/create-test-company';
import { createTestImage } from '../../../apps/server/test/support/create-test-image';
import type { TestServer } from '../../../apps/server/test/support/start-test-server';
import type { Interceptor } from '../../sync/support/fake-proxy';
import { dropResponse, respondAsCaptivePortal, respondWithError } from '../../sync/support/interceptors';
import { TestPhone } from '../../sync/support/test-phone';
import { ActionContext } from './action-context';
import { runAction } from './run-action';
import type { SeededRandom } from './seeded-random';

const PHOTO_SIZE_PX = 32;
const PHOTO_JPEG = await createTestImage(PHOTO_SIZE_PX, PHOTO_SIZE_PX).jpeg().toBuffer();

const deliverRequest: Interceptor = (forwardRequest) => forwardRequest();

const dropRequest: Interceptor = () => Promise.reject(new TypeError('request was dropped'));

const duplicateRequest: Interceptor = async (forwardRequest) => {
  await (await forwardRequest()).arrayBuffer();
  return forwardRequest();
};

type Connection = Record<'push' | 'pull' | 'upload', Interceptor>;

export const CONNECTIONS = {
  working: { push: deliverRequest, pull: deliverRequest, upload: deliverRequest },
  duplicating: { push: duplicateRequest, pull: duplicateRequest, upload: duplicateRequest },
  losingReceipts: { push: dropResponse, pull: deliverRequest, upload: dropRequest },
  losingUploadReceipts: { push: deliverRequest, pull: deliverRequest, upload: dropResponse },
  losingPages: { push: deliverRequest, pull: dropResponse, upload: dropRequest },
  captivePortal: { push: respondAsCaptivePortal, pull: respondAsCaptivePortal, upload: respondAsCaptivePortal },
  rateLimited: { push: respondWithError('rate_limited'), pull: deliverRequest, upload: dropRequest },
  offline: { push: dropRequest, pull: dropRequest, upload: dropRequest },
} satisfies Record<string, Connection>;

/** Returns a generator of ascending UUIDs. The prefix is random, so that runs can share a database. */
export function createIdSequence(): () => string {
  const prefix = randomUUID().slice(0, 24);
  let idCount = 0;
  return () => prefix + String((idCount += 1)).padStart(12, '0');
}

/** Reaches the server only inside `runConnected`, so that the timers of its engine cannot change the order of writes. */
export class SimulatedPhone extends TestPhone {
  /** Every entry that an action has queued. */
  readonly queuedEntries: OutboxEntry[] = [];
  private connection: Connection = CONNECTIONS.offline;

  constructor(
    server: TestServer,
    readonly member: TestMember,
    createId: () => string,
  ) {
    super(server);
    Object.assign(this.services, { createId, clock: server.clock });
    // A location fix arrives on a timer, so its effect on a draft would not be reproducible.
    this.services.updateSettings({ position: 'services_off' });
    this.services.imageCache.prefetchImage = () => Promise.resolve(true);
    this.services.imagePicker.takePhoto = async () => {
      const filePath = `images/${createId()}.jpg`;
      await this.services.files.writeFile(filePath, new Uint8Array(PHOTO_JPEG));
      return { filePath, widthPx: PHOTO_SIZE_PX, heightPx: PHOTO_SIZE_PX };
    };

    this.proxy.interceptRequests('uploadPhoto', (...request) => this.connection.upload(...request));
    this.proxy.interceptRequests('getSyncPage', (...request) => this.connection.pull(...request));
    this.proxy.interceptRequests('*', (...request) => this.connection.push(...request));
  }

  /** Returns `undefined` once the phone knows that its member is deactivated. */
  findOwnMember() {
    return findRecord(this.runtime.store.database, 'member', this.member.uid);
  }

  /** Returns whether the action queued a command. */
  async performAction(name: CommandName, random: SeededRandom, phoneUids: string[]): Promise<boolean> {
    const member = await this.findOwnMember();
    if (member) await runAction(new ActionContext(this.runtime, random, member, phoneUids), name);

    const lastPosition = this.queuedEntries.at(-1)?.position ?? 0;
    const pendingEntries = await listOutboxEntries(this.runtime.store.database, ['pending']);
    const newEntries = pendingEntries.filter(({ position }) => position > lastPosition);
    this.queuedEntries.push(...newEntries);
    return newEntries.length > 0;
  }

  /** Runs one sync, then `onlineAction`, and then the uploads. */
  async runConnected(connection: Connection, onlineAction?: () => Promise<void>): Promise<void> {
    await this.switchConnection({ ...connection, upload: dropRequest });
    await this.runSync();
    await onlineAction?.();

    const uploads = await listUploads(this.runtime.store.database);
    if (
      this.syncStatus === 'online' &&
      uploads.some(({ status, creationStatus }) => status === 'queued' && creationStatus !== 'rejected')
    ) {
      this.connection = connection;
      await this.runtime.uploads.requestUploads();
      await this.runSync();
    }
    this.connection = CONNECTIONS.offline;
  }

  /** Lets the passes that earlier actions started end before the connection changes. */
  private async switchConnection(connection: Connection): Promise<void> {
    await this.runSync();
    this.connection = connection;
  }
}
