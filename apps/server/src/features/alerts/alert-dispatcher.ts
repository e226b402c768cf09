import { canReadProject, type Project } from '@logbook/domain';
import type { ErrorReporter } from '../../adapters/error-reporter';
import type { PushSenders } from '../../adapters/push-sender';
import type { Database } from '../../database/tables';
import type { Alert } from '../../database/write-context';
import { listMembers } from '../members/member-queries';
import { listProjects } from '../projects/project-queries';
import { formatAlert } from './format-alert';
import { deletePushToken, listPushRecipients, type PushRecipient } from './push-token-queries';

interface DispatchContext {
  database: Database;
  errorReporter: ErrorReporter;
  companyId: string;
}

function isAlertFor(recipient: PushRecipient, alert: Alert, project: Project): boolean {
  const isAddressed = alert.recipientUid === undefined || alert.recipientUid === recipient.uid;
  return isAddressed && recipient.uid !== alert.senderUid && canReadProject(recipient, project);
}

/** Sends the alerts of committed writes in the background. A failure is reported, and the alert is dropped. */
export class AlertDispatcher {
  private readonly runningDispatches = new Set<Promise<void>>();

  constructor(private readonly senders: PushSenders) {}

  dispatchAlerts(context: DispatchContext, alerts: Alert[]): void {
    if (alerts.length === 0 || (!this.senders.apns && !this.senders.fcm)) return;

    const dispatch = this.sendAlerts(context, alerts)
      .catch((error: unknown) => context.errorReporter.reportError(error, { operation: 'dispatchAlerts' }))
      .finally(() => this.runningDispatches.delete(dispatch));
    this.runningDispatches.add(dispatch);
  }

  async waitUntilIdle(): Promise<void> {
    await Promise.all(this.runningDispatches);
  }

  async close(): Promise<void> {
    await this.waitUntilIdle();
    await this.senders.apns?.close?.();
    await this.senders.fcm?.close?.();
  }

  /** Sends one alert after another, so that the messages of a batch arrive in order. */
  private async sendAlerts(context: DispatchContext, alerts: Alert[]): Promise<void> {
    const candidates = await listPushRecipients(context.database, context.companyId);
    if (candidates.length === 0) return;
    for (const alert of alerts) await this.sendAlert(context, alert, candidates);
  }

  private async sendAlert(context: DispatchContext, alert: Alert, candidates: PushRecipient[]): Promise<void> {
    const { database, errorReporter, companyId } = context;
    const [project] = await listProjects(database, companyId, [alert.target.projectId]);
    const [sender] = await listMembers(database, companyId, [alert.senderUid]);
    if (!project || !sender) return;

    const names = { projectName: project.name, senderName: sender.displayName };
    const sendToRecipient = async ({ service, token, language }: PushRecipient): Promise<void> => {
      try {
        const message = { ...formatAlert(alert, names, language), token, target: alert.target };
        const outcome = await this.senders[service]?.sendPush(message);
        if (outcome === 'invalid_token') await deletePushToken(database, token);
      } catch (error) {
        errorReporter.reportError(error, { operation: 'sendPush' });
      }
    };
    await Promise.all(candidates.filter((candidate) => isAlertFor(candidate, alert, project)).map(sendToRecipient));
  }
}
