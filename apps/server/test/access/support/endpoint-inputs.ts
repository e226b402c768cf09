import { randomUUID } from 'node:crypto';
import { type ENDPOINTS, getProjectScopeId, type InputOf } from '@logbook/domain';
import { getCompany } from '../../../src/features/company/company-queries';
import { createTestAccount, generateEmail, TEST_PASSWORD } from '../../support/create-test-account';
import { getInstant, TODAY } from '../../support/test-inputs';
import { getMemberKey } from '../../support/test-members';
import { createTestLogEntry } from '../../support/test-records';
import { addTestMember, type TestSite } from './access-test';
import { addLogo, addMemberWithoutAccount, addOpenShift, addPhotoFile, addVerificationCode } from './site-records';

/** For each operation, a function that stores the records it needs in `site` and returns a valid input. */
export type InputFactories<Operations> = {
  [Name in keyof Operations]: (site: TestSite) => InputOf<Operations[Name]> | Promise<InputOf<Operations[Name]>>;
};

export const ENDPOINT_INPUTS: InputFactories<typeof ENDPOINTS> = {
  sendVerificationCode: () => ({ email: generateEmail(), purpose: 'registration', language: 'sk' }),
  registerAccount: async (site) => ({
    ...(await addVerificationCode(site, generateEmail(), 'registration')),
    displayName: 'Ján Nový',
    language: 'sk',
  }),
  resetPassword: async (site) =>
    addVerificationCode(site, (await createTestAccount(site.server)).session.account.email, 'password_reset'),
  createSession: ({ owner }) => ({ email: owner.session.account.email, password: TEST_PASSWORD }),
  getIdentity: () => ({}),
  deleteSession: () => ({}),
  changePassword: () => ({ password: TEST_PASSWORD, newPassword: TEST_PASSWORD }),
  deleteAccount: () => ({ password: TEST_PASSWORD }),
  registerPushToken: () => ({ service: 'fcm', token: randomUUID().replaceAll('-', ''), language: 'sk' }),
  deletePushToken: () => ({}),

  createCompany: () => ({ id: randomUUID(), name: 'Nová firma', ownerUid: randomUUID() }),
  joinCompany: async ({ server, companyId }) => ({
    inviteCode: (await getCompany(server.database, companyId)).inviteCode,
    uid: randomUUID(),
  }),
  renewInviteCode: ({ companyId }) => ({ companyId }),
  closeCompany: ({ companyId }) => ({ companyId, password: TEST_PASSWORD }),
  uploadLogo: ({ companyId }) => ({ companyId, logoId: randomUUID() }),
  downloadLogo: addLogo,

  changeMemberRole: async (site) => ({ ...(await addMemberWithoutAccount(site)), role: 'manager' }),
  transferOwnership: async ({ server, companyId }) => getMemberKey(await addTestMember(server, companyId, 'manager')),
  deactivateMember: addMemberWithoutAccount,
  reactivateMember: addMemberWithoutAccount,
  renewPersonalInviteCode: addMemberWithoutAccount,
  getLastSync: ({ worker }) => getMemberKey(worker),

  findAddress: () => ({ lat: 48.3774, lng: 17.5872 }),
  searchAddresses: () => ({ query: 'Trnava' }),
  getWeather: () => ({ lat: 48.3774, lng: 17.5872, recordedAt: getInstant('12:00') }),
  formatTranscript: () => ({ transcript: 'liali sme betón' }),

  uploadPhoto: ({ companyId, projectId }) => ({ companyId, projectId, id: randomUUID() }),
  downloadPhoto: async (site) => (await addPhotoFile(site)).key,
  async downloadPhotoRendition(site) {
    const { key, shapesHash } = await addPhotoFile(site);
    return { ...key, shapesHash, rendition: 'preview' };
  },

  async downloadLogReport({ owner, projectId }) {
    await createTestLogEntry(owner, projectId);
    return { projectId, from: TODAY, to: TODAY, format: 'xlsx' };
  },
  async downloadAttendanceReport(site) {
    const { projectId } = await addOpenShift(site);
    return { projectId, from: TODAY, to: TODAY, format: 'xlsx' };
  },

  listScopes: () => ({ includeResetPages: true }),
  getSyncPage: ({ projectId }) => ({ scopeId: getProjectScopeId(projectId), cursor: 'owner.0' }),
  runBatch: () => ({
    entries: [
      {
        name: 'updateProfile',
        input: { language: 'en' },
        idempotencyKey: randomUUID(),
        recordedAt: getInstant('9:00'),
      },
    ],
  }),
};
