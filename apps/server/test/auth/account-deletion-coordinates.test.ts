import { buffer } from 'node:stream/consumers';
import { getAttendanceScopeId, getProjectScopeId, type PhotoFileKey } from '@logbook/domain';
import sharp from 'sharp';
import { describe, expect } from 'vitest';
import { getOriginalStorageKey } from '../../src/features/photos/photo-paths';
import { getBody } from '../support/api-client';
import { TEST_PASSWORD } from '../support/create-test-account';
import { createTestImage } from '../support/create-test-image';
import { pullEntities, pullScope } from '../support/pull-records';
import { test } from '../support/server-test';
import type { TestServer } from '../support/start-test-server';
import { getInstant, ON_SITE_FIX } from '../support/test-inputs';
import { moveToCompany } from '../support/test-members';
import { createTestPhoto, getFileKey, TEST_JPEG } from '../support/test-photos';
import { createTestLogEntry, createTestShift } from '../support/test-records';

describe('coordinates', () => {
  test('of a shift are erased through the change feed', async ({ owner, worker, projectId }) => {
    const scopeId = getAttendanceScopeId(owner.companyId);
    await createTestShift(worker, projectId, getInstant('7:00'), getInstant('16:30'));
    const { cursor } = await pullScope(owner, scopeId);

    await worker.deleteAccount({ password: TEST_PASSWORD });

    expect((await pullScope(owner, scopeId, cursor)).records).toMatchObject([
      { type: 'shift', data: { inLat: null, inLng: null, inOnSite: true, workedMin: 540 } },
    ]);
  });

  test('of a log entry and a photo are erased through the change feed', async ({ owner, manager, projectId }) => {
    const scopeId = getProjectScopeId(projectId);
    await createTestLogEntry(manager, projectId);
    await createTestPhoto(manager, projectId);
    const { cursor } = await pullScope(owner, scopeId);

    await manager.deleteAccount({ password: TEST_PASSWORD });

    expect((await pullScope(owner, scopeId, cursor)).records).toMatchObject([
      { type: 'logEntry', data: { lat: null, lng: null } },
      { type: 'photo', data: { lat: null, lng: null } },
    ]);
  });

  test('of a past membership are erased', async ({ owner, worker, projectId, otherCompany }) => {
    await createTestShift(worker, projectId, getInstant('7:00'));
    await moveToCompany(owner, worker, otherCompany);

    await worker.deleteAccount({ password: TEST_PASSWORD });

    expect(await pullEntities(owner, 'shift')).toMatchObject([{ inLat: null, inLng: null }]);
  });

  test('of a colleague stay', async ({ owner, manager, worker, projectId }) => {
    await createTestShift(worker, projectId, getInstant('7:00'));

    await getBody(manager.deleteAccount({ password: TEST_PASSWORD }));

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

      await worker.deleteAccount({ password: TEST_PASSWORD });

      const metadata = await sharp(await readOriginal(server, getFileKey(worker, photo))).metadata();
      expect(metadata).toMatchObject({ format, width: 900, height: 1200 });
      expect(metadata.exif).toBeUndefined();
    },
  );

  test('is unchanged when it has no metadata', async ({ server, worker, projectId }) => {
    const photo = await createTestPhoto(worker, projectId);

    await getBody(worker.deleteAccount({ password: TEST_PASSWORD }));

    expect(await readOriginal(server, getFileKey(worker, photo))).toEqual(TEST_JPEG);
  });
});
