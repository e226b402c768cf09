import { buildRequest, type Company, type CompanyChanges, ENDPOINTS, getCompanyScopeId } from '@logbook/domain';
import { upsertLocalValue } from '../../database/local-values';
import type { PickedImage } from '../../platform/image-picker';
import type { MemberRuntime } from '../../sync/member-runtime';
import { pickChangedFields } from '../../sync/pick-changed-fields';
import { sendOnlineRequest } from '../../sync/send-online-request';
import { insertUpload, listUploads, updateUpload } from '../../sync/uploads';

/** Sends only the differences from `original`, the version that the editor opened with. */
export async function updateCompany(runtime: MemberRuntime, original: Company, fields: CompanyChanges): Promise<void> {
  const { id } = original;
  const changes = pickChangedFields(original, fields);
  if (Object.keys(changes).length === 0) return;

  await runtime.runAction(({ enqueueCommand }) =>
    enqueueCommand({
      name: 'updateCompany',
      input: { companyId: id, ...changes },
      patches: [{ type: 'company', id, scopeId: getCompanyScopeId(id), operation: 'update', data: changes }],
    }),
  );
}

/** Queues the upload of a logo. It cancels the earlier ones, because a retry of one could overwrite this logo. */
export function replaceLogo(runtime: MemberRuntime, { filePath }: PickedImage): Promise<void> {
  const { services, companyId } = runtime;
  const logoId = services.createId();
  const { url } = buildRequest(ENDPOINTS.uploadLogo, { companyId, logoId });

  return runtime.runAction(async (write) => {
    const earlierUploads = (await listUploads(write.transaction)).filter(({ kind }) => kind === 'logo');
    for (const { id } of earlierUploads) await updateUpload(write, id, { status: 'cancelled' });
    await insertUpload(write, {
      id: logoId,
      kind: 'logo',
      url,
      filePath,
      mimeType: 'image/png',
      queuedAt: services.clock.getNow(),
    });
  });
}

export function cancelLogoUpload(runtime: MemberRuntime, logoId: string): Promise<void> {
  return runtime.runAction((write) => updateUpload(write, logoId, { status: 'cancelled' }));
}

export function completeInviteStep({ store }: MemberRuntime): Promise<void> {
  return store.runWrite((write) => upsertLocalValue(write, 'isInviteStepDone', true));
}

export function renewInviteCode(runtime: MemberRuntime): Promise<void> {
  return sendOnlineRequest(runtime, ENDPOINTS.renewInviteCode, { companyId: runtime.companyId });
}

export function closeCompany(runtime: MemberRuntime, password: string): Promise<void> {
  return sendOnlineRequest(runtime, ENDPOINTS.closeCompany, { companyId: runtime.companyId, password });
}
