import { buildCompany, buildMember, COMPANY_ID } from '../../support/test-entities';
import { openTab } from './navigation-steps';
import { renderApp, type RenderOptions } from './render-app';
import { pressButton } from './user-steps';

export const WORKER = buildMember({ hourlyRate: 12 });
export const WORKER_KEY = { companyId: COMPANY_ID, uid: WORKER.uid };

export async function openCompanySettings({ records, ...options }: RenderOptions = {}) {
  const company = [buildCompany({ inviteCode: 'K7MP4XR9' })];
  const app = await renderApp({ role: 'owner', records: { company, member: [WORKER], ...records }, ...options });
  await openTab('Profile');
  await pressButton(/company settings$/);
  return app;
}
