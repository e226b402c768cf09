import type { RecordType, Session } from '@logbook/domain';
import { type MemberServices, startMemberServices } from '../../../apps/mobile/src/app/start-member-services';
import { listRecords } from '../../../apps/mobile/src/database/record-queries';
import { loadSessionManager, SESSION_KEY } from '../../../apps/mobile/src/features/auth/session-manager';
import { listDrafts } from '../../../apps/mobile/src/features/log/drafts/draft-table';
import { listOutboxEntries } from '../../../apps/mobile/src/sync/outbox';
import { createTestServices, type TestServices } from '../../../apps/mobile/test/setup/create-test-services';
import { FakeClock } from '../../../apps/server/test/support/fake-clock';
import type { TestServer } from '../../../apps/server/test/support/start-test-server';
import { FakeProxy } from './fake-proxy';
import { FakeSocketGateway } from './fake-socket-gateway';

export interface PhoneOptions {
  /** The default is `false`, so that the phone pulls only after its own actions and when the test calls `runSync`. */
  hasSocket?: boolean;
}

/** The app without its screens: the real session, database, sync engine and dictation service. */
export class TestPhone {
  readonly clock: FakeClock;
  readonly proxy = new FakeProxy();
  readonly sockets: FakeSocketGateway;
  readonly services: TestServices;
  private memberServices: MemberServices | undefined;

  constructor(server: TestServer, { hasSocket = false }: PhoneOptions = {}) {
    const services = createTestServices({ apiUrl: server.url, fetchResponse: this.proxy.fetchResponse });
    this.clock = new FakeClock(server.clock.getNow());
    this.sockets = new FakeSocketGateway(services.network, hasSocket);
    this.services = { ...services, clock: this.clock, network: this.sockets };
  }

  get runtime() {
    return this.getMemberServices().runtime;
  }

  get dictation() {
    return this.getMemberServices().dictation;
  }

  get syncStatus() {
    return this.runtime.sync.state.getState().status;
  }

  async signIn(session: Session): Promise<void> {
    await this.services.keystore.setItem(SESSION_KEY, JSON.stringify(session));
    await this.restartApp();
  }

  /** Only the keystore, the databases and the files survive. */
  async restartApp(): Promise<void> {
    await this.stopApp();
    const { state, expireSession } = await loadSessionManager(this.services);
    const { session } = state.getState();
    if (!session?.membership) throw new Error('the keystore holds no session with a membership');

    const authentication = { token: session.token, onUnauthenticated: () => expireSession(session.token) };
    this.memberServices = await startMemberServices(this.services, session.membership, authentication);
  }

  async stopApp(): Promise<void> {
    await this.memberServices?.stop();
    this.memberServices = undefined;
  }

  setAirplaneMode(isAirplaneMode: boolean): void {
    this.services.updateSettings({ isAirplaneMode });
  }

  /** Runs one push and pull, whether or not it succeeds. */
  runSync(): Promise<void> {
    return this.runtime.sync.requestSync();
  }

  reconnectAndSync(): Promise<void> {
    this.setAirplaneMode(false);
    return this.runSync();
  }

  listRecords<Type extends RecordType>(type: Type) {
    return listRecords(this.runtime.store.database, type);
  }

  listOutbox() {
    return listOutboxEntries(this.runtime.store.database, ['pending', 'accepted', 'rejected']);
  }

  listDrafts() {
    return listDrafts(this.runtime.store.database);
  }

  private getMemberServices(): MemberServices {
    if (!this.memberServices) throw new Error('the app is stopped');
    return this.memberServices;
  }
}
