import type { AppPlatform } from '../../../src/platform/app-platform';
import { createFakeServices, type FakeServices } from '../../fakes/create-fake-services';
import type { FileBytes } from '../../fakes/fake-file-store';
import type { FakeSettingsStore } from '../../fakes/fake-settings';
import { API_URL } from '../dev-api';
import { SHARE_CHANNEL_NAME } from '../phone-protocol';
import { FakeDateTimePicker } from '../views/FakeDateTimePicker';
import { FakeImage } from '../views/FakeImage';
import { FakeSiteMap } from '../views/FakeSiteMap';
import { createIndexedDbStorage } from './create-indexed-db-storage';
import { createOpfsSqliteDriver } from './create-opfs-sqlite-driver';

async function fetchDemoImage(fileName: string): Promise<FileBytes> {
  const response = await fetch(`/${fileName}`);
  return new Uint8Array(await response.arrayBuffer());
}

export async function createPreviewPlatform(
  phoneName: string,
  settings: FakeSettingsStore,
): Promise<AppPlatform & FakeServices> {
  const shareChannel = new BroadcastChannel(SHARE_CHANNEL_NAME);
  const services = createFakeServices({
    apiUrl: API_URL,
    hasServer: true,
    settings,
    sqlite: await createOpfsSqliteDriver(phoneName, settings),
    fileStorage: createIndexedDbStorage(`${phoneName}:files`),
    keystoreStorage: createIndexedDbStorage(`${phoneName}:keystore`),
    createWebSocket: (url) => new WebSocket(url),
    readDemoImage: fetchDemoImage,
    onShare: (item) => shareChannel.postMessage(item),
  });

  return {
    ...services,
    views: {
      SiteMap: (props) => <FakeSiteMap {...props} settings={settings} />,
      Image: (props) => <FakeImage {...props} files={services.files} />,
      DateTimePicker: FakeDateTimePicker,
      dateTimePickerPresentation: 'inline',
    },
  };
}
