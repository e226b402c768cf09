import { COMMANDS, type Endpoint, type Membership, parseInput } from '@logbook/domain';
import { type ApiClient, type Authentication, createApiClient } from '../api/api-client';
import { type LocalStore, type LocalWrite, openLocalStore } from '../database/local-store';
import type { DeviceServices } from '../platform/app-platform';
import { type CommandWithPatches, insertOutboxEntry } from './outbox';
import { createSyncEngine, type SyncEngine } from './sync-engine';
import { startUploadQueue, type UploadQueue } from './upload-queue';

export interface ActionWrite extends LocalWrite {
  /** Adds `command` to the outbox and applies its patches. Throws `invalid_input` as the server would. */
  enqueueCommand: (command: CommandWithPatches) => Promise<void>;
}

/** Everything that a signed-in member's queries and actions need. */
export interface MemberRuntime extends Membership {
  services: DeviceServices;
  api: ApiClient;
  store: LocalStore;
  sync: SyncEngine;
  uploads: UploadQueue;
  /** Runs `action` in one transaction, so that its reads and its commands are atomic, and then starts a sync. */
  runAction<Result>(action: (write: ActionWrite) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

export async function openMemberRuntime(
  services: DeviceServices,
  membership: Membership,
  authentication: Authentication,
): Promise<MemberRuntime> {
  const api = createApiClient(services, authentication, membership.uid);
  const store = await openLocalStore(services.sqlite, membership.uid);
  const sync = await createSyncEngine(services, api, store, membership.uid);
  const uploads = startUploadQueue({ services, api, store, sync });

  async function enqueueCommand(write: LocalWrite, command: CommandWithPatches): Promise<void> {
    const endpoint: Endpoint = COMMANDS[command.name];
    parseInput(endpoint.inputSchema, command.input);
    await insertOutboxEntry(write, command, {
      idempotencyKey: services.createId(),
      recordedAt: services.clock.getNow(),
    });
  }

  return {
    ...membership,
    services,
    api,
    store,
    sync,
    uploads,
    async runAction(action) {
      const { result, changedTopics } = await store.runWrite(async (write) => ({
        result: await action({ ...write, enqueueCommand: (command) => enqueueCommand(write, command) }),
        changedTopics: write.changedTopics,
      }));
      void sync.requestSync();
      if (changedTopics.has('upload')) void uploads.requestUploads();
      return result;
    },
    async close() {
      await Promise.all([uploads.stop(), sync.stop()]);
      await store.close();
    },
  };
}
