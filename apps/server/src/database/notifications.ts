import { setTimeout as delay } from 'node:timers/promises';
import { sql } from 'kysely';
import pg from 'pg';
import type { Services } from '../services';
import { CONNECTION_TIMEOUT_MS } from './connection';

/** An inclusive range of one company's change sequence numbers. */
export interface SequenceRange {
  from: number;
  to: number;
}

export type Notification =
  | { type: 'changes_committed'; companyId: string; sequenceRange: SequenceRange }
  | { type: 'sessions_revoked'; companyId: string };

interface NotificationHandlers {
  handleNotification: (notification: Notification) => Promise<void>;
  /** Called after an interruption, during which notifications were lost. */
  handleReconnection: () => void;
}

const CHANNEL = 'logbook_events';
const RECONNECT_DELAY_MS = 500;
const KEEP_ALIVE_DELAY_MS = 30_000;

/** Sends `notification` to every server process. It never throws, because its subject is already committed. */
export async function publishNotification(services: Services, notification: Notification): Promise<void> {
  try {
    await sql`select pg_notify(${CHANNEL}, ${JSON.stringify(notification)})`.execute(services.database);
  } catch (error) {
    services.errorReporter.reportError(error, { operation: 'publishNotification' });
  }
}

/** Receives notifications on a dedicated connection, which it reopens until `stop` is called. */
export class NotificationListener {
  private client: pg.Client | undefined;
  private reconnection: Promise<void> | undefined;
  private isStopped = false;

  constructor(
    private readonly services: Services,
    private readonly handlers: NotificationHandlers,
  ) {}

  async start(): Promise<void> {
    const client = new pg.Client({
      connectionString: this.services.databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      keepAlive: true,
      keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    });
    client.on('error', (error) => this.services.errorReporter.reportError(error, { operation: 'listen' }));
    client.on('notification', ({ payload = '' }) => void this.dispatchPayload(payload));
    try {
      await client.connect();
      await client.query(`listen ${CHANNEL}`);
    } catch (error) {
      await client.end();
      throw error;
    }
    client.once('end', () => {
      this.reconnection = this.reconnect();
    });
    this.client = client;
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    await this.reconnection;
    await this.client?.end();
  }

  private async dispatchPayload(payload: string): Promise<void> {
    try {
      await this.handlers.handleNotification(JSON.parse(payload) as Notification);
    } catch (error) {
      this.services.errorReporter.reportError(error, { operation: 'handleNotification' });
    }
  }

  private async reconnect(): Promise<void> {
    while (!this.isStopped) {
      try {
        await this.start();
        this.handlers.handleReconnection();
        return;
      } catch {
        // The outage was reported once, by the `error` event of the lost connection.
        await delay(RECONNECT_DELAY_MS);
      }
    }
  }
}
