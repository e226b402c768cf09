import '../fonts.css';
import './phone.css';
import { createRoot } from 'react-dom/client';
import { App } from '../../../src/app/App';
import { subscribeToSetting } from '../../fakes/fake-settings';
import { createPersistentSettings } from '../create-persistent-settings';
import { parsePhoneParameters } from '../phone-protocol';
import { AlertBanners } from './AlertBanners';
import { correctInvertedWheel } from './correct-inverted-wheel';
import { createPreviewPlatform } from './create-preview-platform';
import { provisionPhone } from './provision-phone';
import { simulateFontScale } from './simulate-font-scale';
import { SystemBars } from './SystemBars';

const rootElement = document.getElementById('root');
if (!rootElement) throw new Error('phone.html has no #root element');
const root = createRoot(rootElement);
rootElement.addEventListener('wheel', correctInvertedWheel, { passive: false });

async function startPhone(): Promise<void> {
  const parameters = parsePhoneParameters(window.location.search);
  const settings = createPersistentSettings(parameters.phone);
  const platform = await createPreviewPlatform(parameters.phone, settings);
  await provisionPhone(parameters, platform);
  simulateFontScale(settings.getState().fontScale);
  subscribeToSetting(settings, 'fontScale', () => window.location.reload());

  window.fakeServices = platform;

  function renderPhone(): void {
    root.render(
      <>
        <App platform={platform} />
        <AlertBanners settings={settings} notifications={platform.notifications} />
        <SystemBars settings={settings} clock={platform.clock} />
      </>,
    );
  }
  renderPhone();
  // The app reads the system language only when it renders, because a phone restarts it after a change.
  subscribeToSetting(settings, 'language', renderPhone);
}

startPhone().catch((error: unknown) => {
  root.render(<p className="startup-error">{String(error)}</p>);
  reportError(error);
});
