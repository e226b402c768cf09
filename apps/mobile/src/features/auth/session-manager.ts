import { ENDPOINTS, type Session } from '@logbook/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { type ApiClient, createApiClient } from '../../api/api-client';
import type { DeviceServices } from '../../platform/app-platform';
import { SHARE_DIRECTORIES } from '../../platform/file-store';

interface SessionState {
  session: Session | null;
  /** The e-mail address of a session that the server revoked, for the sign-in form. */
  expiredEmail: string | null;
}

export interface SessionManager {
  state: StoreApi<SessionState>;
  /** Returns a client for the current session, or an anonymous one. */
  createClient: () => ApiClient;
  storeSession: (session: Session) => Promise<void>;
  /** Reloads the account and its membership from the server. */
  refreshIdentity: () => Promise<void>;
  expireSession: (token: string) => void;
  /** Keeps the member's database, so that unsent work is sent after their next sign-in. */
  signOut: () => Promise<void>;
  /** Runs `deleteAccount`, and signs out if it succeeds. Until then no 401 closes the member's database. */
  runAccountDeletion: (deleteAccount: () => Promise<void>) => Promise<void>;
}

export const SESSION_KEY = 'session';

/** Removes the account's data that the phone holds outside the member's database. */
function clearDeviceState({ notifications, errorReporter, files }: DeviceServices): void {
  notifications.resetNotifications();
  errorReporter.setUid(null);
  for (const directory of Object.values(SHARE_DIRECTORIES)) {
    files.deletePath(directory).catch((error: unknown) => errorReporter.reportError('storage', error));
  }
}

/** Restores the session from the keystore, without a request, so that the app opens with no signal. */
export async function loadSessionManager(services: DeviceServices): Promise<SessionManager> {
  const storedSession = await services.keystore.getItem(SESSION_KEY);
  const state = createStore<SessionState>(() => ({
    session: storedSession === null ? null : (JSON.parse(storedSession) as Session),
    expiredEmail: null,
  }));
  let pendingDeletion = Promise.resolve();

  function createClient(): ApiClient {
    const token = state.getState().session?.token;
    return createApiClient(
      services,
      token === undefined ? undefined : { token, onUnauthenticated: () => expireSession(token) },
    );
  }

  async function storeSession(session: Session): Promise<void> {
    await services.keystore.setItem(SESSION_KEY, JSON.stringify(session));
    state.setState({ session, expiredEmail: null });
  }

  async function refreshIdentity(): Promise<void> {
    const { session } = state.getState();
    const identity = await createClient().fetchEndpoint(ENDPOINTS.getIdentity, {});
    if (session && session === state.getState().session) await storeSession({ ...identity, token: session.token });
  }

  async function clearSession(expiredEmail: string | null): Promise<void> {
    await services.keystore.deleteItem(SESSION_KEY);
    clearDeviceState(services);
    state.setState({ session: null, expiredEmail });
  }

  function expireSession(token: string): void {
    void pendingDeletion.then(async () => {
      const { session } = state.getState();
      // A late 401 for an earlier token must not end the session of whoever signed in since.
      if (session?.token === token) await clearSession(session.account.email);
    });
  }

  async function signOut(): Promise<void> {
    const client = createClient();
    await clearSession(null);
    // Signing out works offline: the token is deleted from the keystore even when this request fails.
    client.fetchEndpoint(ENDPOINTS.deleteSession, {}).catch(() => undefined);
  }

  function runAccountDeletion(deleteAccount: () => Promise<void>): Promise<void> {
    const deletion = deleteAccount().then(() => clearSession(null));
    pendingDeletion = deletion.catch(() => undefined);
    return deletion;
  }

  return { state, createClient, storeSession, refreshIdentity, expireSession, signOut, runAccountDeletion };
}
