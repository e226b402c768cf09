import { afterEach, expect, jest, test } from '@jest/globals';
import { QueryClientProvider } from '@tanstack/react-query';
import { cleanup, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { AppearanceProvider } from '../../src/app/AppearanceProvider';
import { RootNavigator } from '../../src/app/RootNavigator';
import { createQueryClient, invalidateQueriesOnChange } from '../../src/data/query-client';
import { RuntimeContext, useRuntime } from '../../src/data/runtime-context';
import { CurrentMemberContext } from '../../src/features/members/current-member';
import { AttachedPhoto } from '../../src/features/photos/attachments/AttachedPhoto';
import { usePhotoAttachment } from '../../src/features/photos/attachments/use-photo-attachment';
import { savePhotoDraft } from '../../src/features/photos/drafts/photo-draft-actions';
import { PhotoDraftsScreen } from '../../src/features/photos/PhotoDraftsScreen';
import { PhotoViewerScreen } from '../../src/features/photos/PhotoViewerScreen';
import { RootStack } from '../../src/navigation/routes';
import { PlatformContext } from '../../src/platform/platform-context';
import { openMemberRuntime } from '../../src/sync/member-runtime';
import { Button } from '../../src/ui/input/Button';
import { createTestPlatform } from '../setup/create-test-platform';
import { FakeApi } from '../support/fake-api';
import {
  AUTHENTICATION,
  buildCompany,
  buildCurrentMember,
  buildProject,
  MEMBERSHIP,
  NOW,
  PROJECT_ID,
} from '../support/test-entities';
import { drawStroke } from './support/gesture-steps';
import { pressButton, settleApp } from './support/user-steps';

let disposePlatform: () => void;

afterEach(async () => {
  await cleanup();
  jest.clearAllTimers();
  disposePlatform();
});

/** The smallest form that uses the attachment API. */
function AttachmentForm() {
  const runtime = useRuntime();
  const { draft, pickPhotos, annotateDraft, discardDraft } = usePhotoAttachment({
    projectId: PROJECT_ID,
    kind: 'message',
  });
  const [photoId, setPhotoId] = useState<string>();

  async function sendPhoto(draftId: string) {
    await runtime.runAction((write) => savePhotoDraft(runtime, write, draftId));
    setPhotoId(draftId);
  }

  return (
    <>
      <Button label="Pick" onPress={pickPhotos} />
      <Button label="Annotate" onPress={annotateDraft} />
      <Button label="Remove" onPress={discardDraft} />
      {draft && <Button label="Send" onPress={() => void sendPhoto(draft.id)} />}
      {photoId && <AttachedPhoto photoId={photoId} size={120} />}
    </>
  );
}

async function renderFormWithDraft() {
  jest.useFakeTimers({ now: Date.parse(NOW) });
  const api = new FakeApi({ project: [buildProject()] });
  const platform = createTestPlatform({ fetchResponse: api.fetchResponse, settings: { language: 'en' } });
  disposePlatform = platform.dispose;
  const runtime = await openMemberRuntime(platform, MEMBERSHIP, AUTHENTICATION);
  await runtime.sync.requestSync();
  const queryClient = createQueryClient();
  invalidateQueriesOnChange(queryClient, runtime.store);

  await render(
    <PlatformContext value={platform}>
      <QueryClientProvider client={queryClient}>
        <GestureHandlerRootView>
          <AppearanceProvider>
            <RuntimeContext value={runtime}>
              <CurrentMemberContext value={{ member: buildCurrentMember('worker'), company: buildCompany() }}>
                <RootNavigator>
                  <RootStack.Screen name="Tabs" component={AttachmentForm} />
                  <RootStack.Screen name="PhotoDrafts" component={PhotoDraftsScreen} />
                  <RootStack.Screen name="PhotoViewer" component={PhotoViewerScreen} />
                </RootNavigator>
              </CurrentMemberContext>
            </RuntimeContext>
          </AppearanceProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </PlatformContext>,
  );
  await settleApp();
  await pressButton('Pick');
  return { api, platform };
}

test('saves an annotated attachment with its kind', async () => {
  const { api } = await renderFormWithDraft();
  await pressButton('Annotate');
  await drawStroke({ x: 0, y: 0 }, { x: 100, y: 100 });
  await pressButton('Done');

  await pressButton('Send');

  expect(api.listInputs('createPhoto')).toMatchObject([{ kind: 'message', shapes: [{ type: 'arrow' }] }]);
});

test('deletes the file of a replaced attachment', async () => {
  const { platform } = await renderFormWithDraft();

  await pressButton('Pick');

  expect(await platform.files.listFilePaths()).toEqual([expect.stringContaining('wall.jpg')]);
});

test('deletes the file of a removed attachment', async () => {
  const { platform } = await renderFormWithDraft();

  await pressButton('Remove');

  expect(await platform.files.listFilePaths()).toEqual([]);
});

test('opens a saved attachment in the viewer during its upload', async () => {
  await renderFormWithDraft();
  await pressButton('Send');

  await pressButton('Photo 10:00, Sending, 50%');

  expect(screen.getByRole('button', { name: 'Share' })).toBeOnTheScreen();
});
