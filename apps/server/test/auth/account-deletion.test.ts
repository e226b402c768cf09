import { buffer } from 'node:stream/consumers';
import { getAttendanceScopeId, getProjectScopeId, type PhotoFileKey } from '@logbook/domain';
import sharp from 'sharp';
import { describe, expect } from 'vitest';
import { getOriginalStorageKey } from '../../src/features/photos/photo-paths';
import { getBody } from '../support/api-client';
import { createTestAccount, TEST_PASSWORD } from '../support/create-test-account';
import { createTestImage } from '../support/create-test-image';
import { pullEntities, pullScope } from '../support/pull-records';
import { runConcurrently } from '../support/run-concurrently';
import { test } from '../support/server-test';
import type { TestServer } from '../support/start-test-server';
import { getInstant, ON_SITE_FIX } from '../support/test-inputs';
import { getMemberKey, moveToCompany, pullMember } from '../support/test-members';
import { createTestPhoto, getFileKey, TEST_JPEG } from '../support/test-photos';
import { createTestLogEntry, createTestShift } from '../support/test-records';

const CONFIRMATION = { password: TEST_PASSWORD };

describe('deleteAccount', () => {
  test('removes the credentials and the sessions', async ({ anonymous, worker }) => {
    await worker.deleteAccount(CONFIRMATION);

    expect(await worker.getIdentity({})).toMatchObject({ status: 401 });
    expect(await anonymous.createSession({ email: worker.session.account.email, ...CONFIRMATION })).toMatchObject({
      status: 401,
    });
  });

  test("keeps the name on the employer's records", async ({ owner, worker }) => {
    await worker.deleteAccount(CONFIRMATION);

    expect(await pullMember(owner, worker.uid)).toMatchObject({
      displayName: 'Jozef Baláž',
      active: false,
      hasAccount: false,
    });
  });

  test('works without a membership', async ({ server }) => {
    const account = await createTestAccount(server);

    expect(await account.deleteAccount(CONFIRMATION)).toMatchObject({ status: 200 });
  });

  test('needs the password', async ({ worker }) => {
    expect(await worker.deleteAccount({ password: 'wrong' })).toMatchObject({ body: { code: 'invalid_credentials' } });
  });

  test('shares the rate limit of sign-in', async ({ anonymous, worker }) => {
    await runConcurrently(10, () =>
      anonymous.createSession({ email: worker.session.account.email, password: 'wrong' }),
    );

    expect(await worker.deleteAccount(CONFIRMATION)).toMatchObject({ status: 429 });
  });

  test('is refused to the last owner', async ({ owner }) => {
    expect(await owner.deleteAccount(CONFIRMATION)).toMatchObject({ status: 409, body: { code: 'last_owner' } });
  });

  test('is allowed to the last owner of a closed company', async ({ owner }) => {
    await owner.closeCompany({ companyId: owner.companyId, ...CONFIRMATION });

    expect(await owner.deleteAccount(CONFIRMATION)).toMatchObject({ status: 200 });
  });

  test('is allowed to only one of two concurrent owners', async ({ owner, manager }) => {
    await owner.changeMemberRole({ ...getMemberKey(manager), role: 'owner' });

    const responses = await Promise.all([owner.deleteAccount(CONFIRMATION), manager.deleteAccount(CONFIRMATION)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });
});

describe('coordinates', () => {
  test('of a shift are erased through the change feed', async ({ owner, worker, projectId }) => {
    const scopeId = getAttendanceScopeId(owner.companyId);
    await createTestShift(worker, projectId, getInstant('7:00'), getInstant('16:30'));
    const { cursor } = await pullScope(owner, scopeId);

    await worker.deleteAccount(CONFIRMATION);

    expect((await pullScope(owner, scopeId, cursor)).records).toMatchObject([
      { type: 'shift', data: { inLat: null, inLng: null, inOnSite: true, workedMin: 540 } },
    ]);
  });

  test('of a log entry and a photo are erased through the change feed', async ({ owner, manager, projectId }) => {
    const scopeId = getProjectScopeId(projectId);
    await createTestLogEntry(manager, projectId);
    await createTestPhoto(manager, projectId);
    const { cursor } = await pullScope(owner, scopeId);

    await manager.deleteAccount(CONFIRMATION);

    expect((await pullScope(owner, scopeId, cursor)).records).toMatchObject([
      { type: 'logEntry', data: { lat: null, lng: null } },
      { type: 'photo', data: { lat: null, lng: null } },
    ]);
  });

  test('of a past membership are erased', async ({ owner, worker, projectId, otherCompany }) => {
    await createTestShift(worker, projectId, getInstant('7:00'));
    await moveToCompany(owner, worker, otherCompany);

    await worker.deleteAccount(CONFIRMATION);

    expect(await pullEntities(owner, 'shift')).toMatchObject([{ inLat: null, inLng: null }]);
  });

  test('of a colleague stay', async ({ owner, manager, worker, projectId }) => {
    await createTestShift(worker, projectId, getInstant('7:00'));

    await getBody(manager.deleteAccount(CONFIRMATION));

    expect(await pullEntities(owner, 'shift')).toMatchObject([{ inLat: ON_SITE_FIX.lat }]);
  });

  test('of people exist only in the columns that eraseCoordinates covers', async ({ server }) => {
    const tables = await server.database.introspection.getTables();

    const columnNames = tables.flatMap((table) => table.columns.map((column) => `${table.name}.${column.name}`));

    const siteColumnNames = ['addresses.lat', 'projects.lat'];
    expect(columnNames.filter((name) => /[._]lat$/.test(name) && !siteColumnNames.includes(name))).toEqual([
      'log_entries.lat',
      'photos.lat',
      'shifts.in_lat',
    ]);
  });
});

describe("a photo's original", () => {
  async function readOriginal(server: TestServer, fileKey: PhotoFileKey): Promise<Buffer> {
    const file = await server.fileStorage.openFile(getOriginalStorageKey(fileKey));
    if (!file) throw new Error(`photo ${fileKey.id} has no original`);
    return buffer(file);
  }

  test.for(['jpeg', 'png'] as const)(
    'stays an upright %s without EXIF data',
    async (format, { server, worker, projectId }) => {
      const file = await createTestImage(1200, 900)
        .withMetadata({ orientation: 6 })
        .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '48/1 22/1 40/1' } })
        .toFormat(format)
        .toBuffer();
      const photo = await createTestPhoto(worker, projectId, { file });

      await worker.deleteAccount(CONFIRMATION);

      const metadata = await sharp(await readOriginal(server, getFileKey(worker, photo))).metadata();
      expect(metadata).toMatchObject({ format, width: 900, height: 1200 });
      expect(metadata.exif).toBeUndefined();
    },
  );

  test('is unchanged when it has no metadata', async ({ server, worker, projectId }) => {
    const photo = await createTestPhoto(worker, projectId);

    await getBody(worker.deleteAccount(CONFIRMATION));

    expect(await readOriginal(server, getFileKey(worker, photo))).toEqual(TEST_JPEG);
  });
});

describe('the web page', () => {
  async function submitForm(server: TestServer, fields: Record<string, string>): Promise<string> {
    const body = new URLSearchParams({ confirmation: 'on', ...CONFIRMATION, ...fields });
    return (await fetch(`${server.url}/account-deletion?language=en`, { method: 'POST', body })).text();
  }

  test.for([
    { query: '', expected: 'Vaše meno zostane v záznamoch zamestnávateľa' },
    { query: '?language=de', expected: 'Vaše meno zostane v záznamoch zamestnávateľa' },
    { query: '?language=en', expected: 'Your name stays on your employer&#39;s records' },
  ])('says for "$query" that the name stays', async ({ query, expected }, { server }) => {
    const response = await fetch(`${server.url}/account-deletion${query}`);

    expect(await response.text()).toContain(expected);
  });

  test('deletes the account of an address in any case', async ({ server, worker }) => {
    const html = await submitForm(server, { email: ` ${worker.session.account.email.toUpperCase()} ` });

    expect(html).toContain('Your account is deleted');
    expect(await worker.getIdentity({})).toMatchObject({ status: 401 });
  });

  test.for<{ fields: Record<string, string>; expected: string }>([
    { fields: { password: 'wrong' }, expected: 'The e-mail or password is wrong.' },
    { fields: { confirmation: '' }, expected: 'confirm the deletion' },
    { fields: {}, expected: 'First hand it over or close it' },
  ])('explains a refusal: $expected', async ({ fields, expected }, { server, owner }) => {
    expect(await submitForm(server, { email: owner.session.account.email, ...fields })).toContain(expected);
  });

  test('escapes the typed address', async ({ server }) => {
    expect(await submitForm(server, { email: '"><b>' })).toContain('value="&quot;&gt;&lt;b&gt;"');
  });
});

test('deleting an account deletes its push tokens', async ({ server, worker }) => {
  const token = `push-${worker.uid}`;
  await getBody(worker.registerPushToken({ service: 'fcm', token, language: 'sk' }));

  await getBody(worker.deleteAccount({ password: TEST_PASSWORD }));

  expect(await server.database.selectFrom('pushTokens').selectAll().where('token', '=', token).execute()).toEqual([]);
});
