import type { TestMember } from '../../support/create-test-company';
import type { TestServer } from '../../support/start-test-server';

export async function downloadUrl(server: TestServer, member: TestMember, url: string | null) {
  const response = await fetch(`${server.url}${url}`, { headers: { authorization: `Bearer ${member.session.token}` } });
  return { status: response.status, image: Buffer.from(await response.arrayBuffer()) };
}
