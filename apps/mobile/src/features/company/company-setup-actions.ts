import { buildRequest, ENDPOINTS, hasErrorCode } from '@logbook/domain';
import type { DeviceServices } from '../../platform/app-platform';
import type { PickedImage } from '../../platform/image-picker';
import type { SessionManager } from '../auth/session-manager';

/** Created once per form, so that a retry after a lost response repeats the same request. */
export interface SetupIds {
  companyId: string;
  uid: string;
}

/** Ignores `already_member`: the account got its membership on another phone, or before an app restart. */
function ignoreExistingMembership(error: unknown): null {
  if (!hasErrorCode(error, 'already_member')) throw error;
  return null;
}

export async function createCompany(
  services: DeviceServices,
  sessionManager: SessionManager,
  { companyId, uid, name, logo }: SetupIds & { name: string; logo: PickedImage | null },
): Promise<void> {
  const api = sessionManager.createClient();
  const membership = await api
    .fetchEndpoint(ENDPOINTS.createCompany, { id: companyId, name, ownerUid: uid })
    .catch(ignoreExistingMembership);
  if (membership && logo) {
    const { url } = buildRequest(ENDPOINTS.uploadLogo, { companyId, logoId: services.createId() });
    await api.uploadFile({ url, filePath: logo.filePath, mimeType: 'image/png' });
  }
  await sessionManager.refreshIdentity();
  if (logo) await services.files.deletePath(logo.filePath);
}

export async function joinCompany(
  sessionManager: SessionManager,
  input: { uid: string; inviteCode: string },
): Promise<void> {
  await sessionManager.createClient().fetchEndpoint(ENDPOINTS.joinCompany, input).catch(ignoreExistingMembership);
  await sessionManager.refreshIdentity();
}
