import type { chatCommands, MessageInput } from '@logbook/domain';
import type { CommandHandlers } from '../../database/command-handler';
import type { WriteContext } from '../../database/write-context';
import { assertAttachmentExists } from '../photos/assert-attachment-exists';
import { getWritableProject } from '../projects/get-writable-project';
import { createProjectContentChange } from '../projects/project-records';
import { insertMessage } from './message-queries';

async function sendMessage(context: WriteContext, input: MessageInput): Promise<void> {
  const { companyId, uid } = context.caller;
  await getWritableProject(context, input.projectId);
  await assertAttachmentExists(context, 'message', input);

  await insertMessage(context.database, { ...input, companyId, uid, sentAt: context.receivedAt });
  context.recordChange(createProjectContentChange('message', input));
  context.queueAlert({ target: { kind: 'chat', projectId: input.projectId }, senderUid: uid, text: input.text });
}

export const chatCommandHandlers: CommandHandlers<typeof chatCommands> = { sendMessage };
