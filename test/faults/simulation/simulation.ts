import { listPermittedCommands, ROLES } from '@logbook/domain';
import {
  changeMemberRole,
  deactivateMember,
  reactivateMember,
} from '../../../apps/mobile/src/features/members/membership-actions';
import { listOutboxEntries } from '../../../apps/mobile/src/sync/outbox';
import { discardOutboxEntry, retryOutboxEntry } from '../../../apps/mobile/src/sync/outbox-actions';
import type { TestCompany } from '../../../apps/server/test/support/create-test-company';
import type { TestServer } from '../../../apps/server/test/support/start-test-server';
import { SeededRandom } from './seeded-random';
import { CONNECTIONS, createIdSequence, SimulatedPhone } from './simulated-phone';

const MAX_OFFLINE_OPERATION_COUNT = 200;

/** Three phones of one company that act, lose their connection, restart and change roles as `seed` dictates. */
export class Simulation {
  readonly ownerPhone: SimulatedPhone;
  readonly phones: SimulatedPhone[];
  /** The keys of the rejected entries that their author discarded. */
  readonly discardedKeys = new Set<string>();
  readonly random: SeededRandom;
  private readonly inactiveUids = new Set<string>();
  private readonly reconnectionIndexByPhone = new Map<SimulatedPhone, number>();
  private operationIndex = 0;

  constructor(
    readonly server: TestServer,
    readonly company: TestCompany,
    seed: number,
  ) {
    const createId = createIdSequence();
    this.random = new SeededRandom(seed);
    this.ownerPhone = new SimulatedPhone(server, company.owner, createId);
    this.phones = [
      this.ownerPhone,
      ...[company.manager, company.worker].map((member) => new SimulatedPhone(server, member, createId)),
    ];
  }

  get phoneUids(): string[] {
    return this.phones.map((phone) => phone.member.uid);
  }

  async startPhones(): Promise<void> {
    for (const phone of this.phones) {
      await phone.signIn(phone.member.session);
      await phone.runConnected(CONNECTIONS.working);
    }
  }

  async stopPhones(): Promise<void> {
    for (const phone of this.phones) {
      await phone.stopApp();
      phone.services.dispose();
    }
  }

  /** Runs `operationCount` operations, then reactivates every member and lets every phone sync. */
  async runOperations(operationCount: number): Promise<void> {
    while (this.operationIndex < operationCount) {
      this.server.clock.advanceMinutes(this.random.pickInteger(4));
      if (await this.runOperation(this.random.pickItem(this.phones))) this.operationIndex += 1;
    }

    for (const uid of this.inactiveUids) await this.changeAccess(uid);
    // The second round pulls what the later phones pushed in the first.
    for (const phone of [...this.phones, ...this.phones]) await phone.runConnected(CONNECTIONS.working);
  }

  /** Returns `false` when the chosen operation was not possible. */
  private async runOperation(phone: SimulatedPhone): Promise<boolean> {
    const permille = this.random.pickInteger(1000);
    if (permille < 870) return this.performAction(phone);
    if (permille < 975) return this.syncPhone(phone);
    if (permille < 985) return this.resolveRejection(phone);

    if (permille < 992) await phone.restartApp();
    else if (permille < 997) this.startOfflinePeriod(phone);
    else await this.changeAccess(this.random.pickItem(this.phoneUids.slice(1)));
    return true;
  }

  private async performAction(phone: SimulatedPhone): Promise<boolean> {
    const member = await phone.findOwnMember();
    if (!member) return false;
    return phone.performAction(this.random.pickItem(listPermittedCommands(member)), this.random, this.phoneUids);
  }

  private async syncPhone(phone: SimulatedPhone): Promise<boolean> {
    if (this.operationIndex < (this.reconnectionIndexByPhone.get(phone) ?? 0)) return false;
    const isFaulty = this.random.pickBoolean(70);
    await phone.runConnected(isFaulty ? this.random.pickItem(Object.values(CONNECTIONS)) : CONNECTIONS.working);
    return true;
  }

  private startOfflinePeriod(phone: SimulatedPhone): void {
    this.reconnectionIndexByPhone.set(
      phone,
      this.operationIndex + this.random.pickInteger(MAX_OFFLINE_OPERATION_COUNT),
    );
  }

  private async resolveRejection({ runtime }: SimulatedPhone): Promise<boolean> {
    const entry = (await listOutboxEntries(runtime.store.database, ['rejected'])).at(-1);
    if (!entry) return false;

    if (this.random.pickBoolean()) {
      await retryOutboxEntry(runtime, entry);
    } else {
      await discardOutboxEntry(runtime, entry);
      this.discardedKeys.add(entry.idempotencyKey);
    }
    return true;
  }

  /** The owner reactivates member `uid` if they are inactive, and otherwise deactivates them or sets their role. */
  private changeAccess(uid: string): Promise<void> {
    const { runtime } = this.ownerPhone;
    return this.ownerPhone.runConnected(CONNECTIONS.working, () => {
      if (this.inactiveUids.delete(uid)) return reactivateMember(runtime, uid);
      if (this.random.pickBoolean(75)) return changeMemberRole(runtime, uid, this.random.pickItem(ROLES));
      this.inactiveUids.add(uid);
      return deactivateMember(runtime, uid);
    });
  }
}
