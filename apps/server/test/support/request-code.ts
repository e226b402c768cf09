import type { CodePurpose } from '@logbook/domain';
import { createApiClient, getBody } from './api-client';
import type { TestServer } from './start-test-server';

/** Requests a verification code and reads it from the mailbox. */
export async function requestCode(server: TestServer, email: string, purpose: CodePurpose): Promise<string> {
  await getBody(createApiClient(server.url).sendVerificationCode({ email, purpose, language: 'sk' }));
  const code = server.mailbox.messages.find((message) => message.to === email)?.code;
  if (!code) throw new Error(`the newest mail to ${email} has no code`);
  return code;
}
