import type { WebSocket } from '@fastify/websocket';
import type { SocketEvent } from '@logbook/domain';
import type { Notification } from '../../database/notifications';
import type { Database } from '../../database/tables';
import type { Caller } from '../../database/write-context';
import { listSessions } from '../auth/session-queries';
import { type ChangeAudience, isChangeVisible, listChangeAudiences } from './change-queries';
import { listScopes, type Scope } from './scopes';

interface Subscription {
  socket: WebSocket;
  tokenHash: string;
}

/** WebSocket close codes from the IANA registry. */
export const CLOSE_CODES = { policyViolation: 1008, internalError: 1011, serviceRestart: 1012 };

function sendEvent(socket: WebSocket, event: SocketEvent): void {
  socket.send(JSON.stringify(event));
}

function createChangeEvent(scopeId: string, changes: ChangeAudience[]): SocketEvent {
  const hasMessage = changes.some((change) => change.scopeId === scopeId && change.recordType === 'message');
  return { type: hasMessage ? 'message_added' : 'scope_changed', scopeId };
}

function hasVisibleChange(scope: Scope, changes: ChangeAudience[], caller: Caller): boolean {
  return (
    changes.some((change) => change.scopeId === scope.id && isChangeVisible(change, caller)) && scope.canRead(caller)
  );
}

/** Delivers events to the sockets of this process. It caches no permission: each notification reloads them. */
export class SocketHub {
  private readonly subscriptionsByCompanyId = new Map<string, Set<Subscription>>();

  constructor(private readonly database: Database) {}

  addSubscription(companyId: string, subscription: Subscription): void {
    const subscriptions = this.subscriptionsByCompanyId.get(companyId) ?? new Set();
    this.subscriptionsByCompanyId.set(companyId, subscriptions.add(subscription));
    subscription.socket.once('close', () => {
      subscriptions.delete(subscription);
      if (subscriptions.size === 0) this.subscriptionsByCompanyId.delete(companyId);
    });
    sendEvent(subscription.socket, { type: 'ready' });
  }

  async handleNotification(notification: Notification): Promise<void> {
    const callerBySocket = await this.reauthenticateSockets(notification.companyId);
    if (notification.type !== 'changes_committed' || callerBySocket.size === 0) return;

    const scopes = await listScopes(this.database, notification.companyId);
    const scopeIds = scopes.map((scope) => scope.id);
    const changes = await listChangeAudiences(this.database, scopeIds, notification.sequenceRange);
    for (const [socket, caller] of callerBySocket) {
      const changedScopes = scopes.filter((scope) => hasVisibleChange(scope, changes, caller));
      for (const scope of changedScopes) sendEvent(socket, createChangeEvent(scope.id, changes));
    }
  }

  /** Closes the sockets of `companyId` whose session or membership has ended, and returns the callers of the rest. */
  private async reauthenticateSockets(companyId: string): Promise<Map<WebSocket, Caller>> {
    const callerBySocket = new Map<WebSocket, Caller>();
    const subscriptions = [...(this.subscriptionsByCompanyId.get(companyId) ?? [])];
    if (subscriptions.length === 0) return callerBySocket;

    const tokenHashes = subscriptions.map((subscription) => subscription.tokenHash);
    const sessions = await listSessions(this.database, tokenHashes);
    const callerByTokenHash = new Map(sessions.map((session) => [session.tokenHash, session.caller]));
    for (const { socket, tokenHash } of subscriptions) {
      const caller = callerByTokenHash.get(tokenHash);
      if (caller?.companyId === companyId) callerBySocket.set(socket, caller);
      else socket.close(CLOSE_CODES.policyViolation, 'the session or the membership has ended');
    }
    return callerBySocket;
  }
}
