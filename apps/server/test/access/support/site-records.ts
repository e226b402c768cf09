import { randomUUID } from 'node:crypto';
import { addMinutes, type CodePurpose, type PhotoKind } from '@logbook/domain';
import { hashSecret } from '../../../src/features/auth/secret-hashing';
import { upsertCode } from '../../../src/features/auth/verification-code-queries';
import { getBody } from '../../support/api-client';
import { TEST_PASSWORD } from '../../support/create-test-account';
import { createAbsenceInput } from '../../support/test-absences';
import { getInstant } from '../../support/test-inputs';
import { createPhotoInput, createTestPhoto } from '../../support/test-photos';
import { createTestProject } from '../../support/test-records';
import type { TestSite } from './access-test';
import { SMALL_JPEG } from './send-operation';

const VERIFICATION_CODE = '123456';
const codeHash = await hashSecret(VERIFICATION_CODE);

export async function addVerificationCode({ server }: TestSite, email: string, purpose: CodePurpose) {
  await upsertCode(server.database, { email, purpose, codeHash, expiresAt: addMinutes(server.clock.getNow(), 10) });
  return { email, code: VERIFICATION_CODE, password: TEST_PASSWORD };
}

export async function addMemberWithoutAccount({ owner, companyId }: TestSite) {
  const key = { companyId, uid: randomUUID() };
  await getBody(owner.createMember({ ...key, displayName: 'Milan Oravec', trade: null }));
  return key;
}

export async function addClosedProject({ owner, companyId, worker }: TestSite) {
  const key = { companyId, id: await createTestProject(owner, { memberUids: [worker.uid] }) };
  await getBody(owner.closeProject(key));
  return key;
}

/** The key belongs to a new member, so that its shift overlaps no other. */
export async function createShiftKey(site: TestSite) {
  const { uid } = await addMemberWithoutAccount(site);
  return { projectId: site.projectId, id: randomUUID(), uid };
}

export async function addOpenShift(site: TestSite) {
  const key = await createShiftKey(site);
  await getBody(site.owner.checkInMember({ ...key, inAt: getInstant('7:00') }));
  return key;
}

export async function addOverlappingShifts(site: TestSite) {
  const key = await addOpenShift(site);
  const duplicateId = randomUUID();
  await getBody(site.owner.checkInMember({ ...key, id: duplicateId, inAt: getInstant('7:05') }));
  return { ...key, duplicateId };
}

export async function addAbsence(site: TestSite) {
  const input = createAbsenceInput((await addMemberWithoutAccount(site)).uid);
  await getBody(site.owner.createAbsence(input));
  return { uid: input.uid, id: input.id };
}

export async function addPhotoRecord({ worker, projectId }: TestSite, kind: PhotoKind = 'site') {
  const input = createPhotoInput(projectId, { kind });
  await getBody(worker.createPhoto(input));
  return input.id;
}

export async function addPhotoFile({ worker, companyId, projectId }: TestSite) {
  const { id, previewUrl } = await createTestPhoto(worker, projectId, { file: SMALL_JPEG, widthPx: 8, heightPx: 8 });
  return { key: { companyId, projectId, id }, shapesHash: previewUrl?.split('/').at(-2) ?? '' };
}

export async function addLogo({ owner, companyId }: TestSite) {
  const key = { companyId, logoId: randomUUID() };
  await getBody(owner.uploadLogo(key, { file: SMALL_JPEG }));
  return key;
}
