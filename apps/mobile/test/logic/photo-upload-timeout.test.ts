import { expect, test, vi } from 'vitest';
import { capturePhotos } from '../../src/features/photos/drafts/capture-photos';
import { savePhotoDrafts } from '../../src/features/photos/drafts/photo-draft-actions';
import { listUploads } from '../../src/sync/uploads';
import { PROJECT_ID } from '../support/test-entities';
import { startTestApp } from './support/start-test-app';

test('keeps an upload queued after five timeouts', async () => {
  const { api, runtime } = await startTestApp();
  await runtime.sync.stop();
  await savePhotoDrafts(runtime, await capturePhotos(runtime, { projectId: PROJECT_ID, kind: 'site' }, 'camera'));

  await vi.advanceTimersByTimeAsync(27 * 60_000);

  expect(api.listInputs('uploadPhoto')).toHaveLength(6);
  expect(await listUploads(runtime.store.database)).toMatchObject([{ status: 'queued', failureCount: 0 }]);
});
