import {
  dictateSentence,
  fillField,
  getControl,
  openProject,
  openTab,
  pressButton,
  registerOwner,
  submitProjectForm,
  waitForText,
  waitUntilToastCloses,
} from '../../browser/phone-steps';
import { beginStroke, drawStroke, swipeToNextPhoto } from '../../browser/photo-steps';
import { rejectRequests, stallRequests, UPLOAD_URL_PATTERN } from '../network-faults';
import type { Scene } from '../scene';

export const photoScenes: Record<string, Scene> = {
  async 'photos-browsing'(demo, captureScreen) {
    const phone = await demo.openPhone('manager');
    await openProject(phone);
    await waitForText(phone, 'Samostatné fotky');
    await dictateSentence(phone);
    await getControl(phone, 'Výstuž pred betonážou', 'checkbox').click();
    await captureScreen(phone, 'log-draft--photos', getControl(phone, 'Odfotiť'));
    await pressButton(phone, 'Späť');
    await openTab(phone, 'Fotky');
    await waitForText(phone, '6 fotiek');
    await captureScreen(phone, 'photos--grid');
    await pressButton(phone, 'Preklad nad oknom');
    await waitForText(phone, 'Fotka 4 z');
    await captureScreen(phone, 'photo-viewer--annotated');
    await pressButton(phone, 'Popis');
    await captureScreen(phone, 'photo-viewer--caption');
    await pressButton(phone, 'Hotovo');
    await pressButton(phone, 'Presunúť na iný deň');
    await captureScreen(phone, 'photo-viewer--day');
    await pressButton(phone, 'Hotovo');
    await pressButton(phone, 'Vymazať');
    await captureScreen(phone, 'photo-viewer--delete');
    await pressButton(phone, 'Ponechať');
    await swipeToNextPhoto(phone);
    await waitForText(phone, 'Fotka 5 z');
    await captureScreen(phone, 'photo-viewer--filled');
    await phone.mouse.dblclick(195, 300);
    await captureScreen(phone, 'photo-viewer--zoomed');
    await phone.updateSettings({ isAirplaneMode: true });
    await pressButton(phone, 'Zdieľať');
    await waitForText(phone, 'Na toto treba pripojenie');
    await captureScreen(phone, 'photo-viewer--offline');
  },

  async 'photos-annotator'(demo, captureScreen) {
    const phone = await demo.openPhone('manager');
    await openProject(phone);
    await pressButton(phone, 'Fotiť');
    await drawStroke(phone, [0.3, 0.82], [0.48, 0.52]);
    await getControl(phone, 'Žltá', 'radio').click();
    await getControl(phone, 'Rámik', 'radio').click();
    await beginStroke(phone, [0.2, 0.3], [0.8, 0.48]);
    await captureScreen(phone, 'photo-annotator--drawing');
    await phone.mouse.up();
    await getControl(phone, 'Biela', 'radio').click();
    await getControl(phone, 'Text', 'radio').click();
    await captureScreen(phone, 'photo-annotator--text-hint');
    await drawStroke(phone, [0.35, 0.9]);
    await fillField(phone, 'Text na fotke', 'Vľavo o 2 cm nižšie');
    await captureScreen(phone, 'photo-annotator--text');
    await pressButton(phone, 'Hotovo');
    await pressButton(phone, 'Popis');
    await fillField(phone, 'Popis fotky', 'Preklady na 2. NP');
    await pressButton(phone, 'Hotovo');
    await captureScreen(phone, 'photo-annotator--filled');
    await phone.restartApp();
    await waitForText(phone, 'Máte neuloženú fotku');
    await captureScreen(phone, 'home--unsaved-photo');
    await pressButton(phone, 'Máte neuloženú fotku');
    await pressButton(phone, 'Zavrieť');
    await captureScreen(phone, 'photo-annotator--discard');
    await pressButton(phone, 'Zahodiť');
    await openProject(phone);
    await openTab(phone, 'Fotky');
    await pressButton(phone, 'Z galérie');
    await waitForText(phone, 'Uložiť 3 fotky');
    await captureScreen(phone, 'photo-annotator--several');
  },

  async 'photos-uploads'(demo, captureScreen) {
    const phone = await demo.openPhone('worker');
    await openProject(phone);
    await openTab(phone, 'Fotky');
    await rejectRequests(phone, UPLOAD_URL_PATTERN, 'invalid_image');
    await phone.updateSettings({ isAirplaneMode: true, position: 'no_fix' });
    await pressButton(phone, 'Odfotiť');
    await pressButton(phone, 'Uložiť do denníka');
    await pressButton(phone, 'Čaká na odoslanie');
    await phone.updateSettings({ isAirplaneMode: false });
    await waitForText(phone, 'sa nedá odoslať');
    await waitUntilToastCloses(phone);
    await captureScreen(phone, 'photo-viewer--rejected');
    await pressButton(phone, 'Zavrieť');
    await stallRequests(phone, UPLOAD_URL_PATTERN);
    await pressButton(phone, 'Z galérie');
    await pressButton(phone, 'Uložiť 3 fotky');
    await waitForText(phone, 'Odosiela sa');
    await waitUntilToastCloses(phone);
    await captureScreen(phone, 'photos--uploading', phone.getByText('Odosiela sa').first());
    await pressButton(phone, 'Odosiela sa');
    await waitUntilToastCloses(phone);
    await captureScreen(phone, 'photo-viewer--pending');
    await pressButton(phone, 'Zavrieť');
    await pressButton(phone, '1 položka sa neodoslala');
    await captureScreen(phone, 'sync--uploads', phone.getByRole('alert').last());
  },

  async 'photos-failed-upload'(demo, captureScreen) {
    const phone = await demo.openPhone('worker');
    await openProject(phone);
    await openTab(phone, 'Fotky');
    await rejectRequests(phone, UPLOAD_URL_PATTERN, 'project_closed');
    await pressButton(phone, 'Odfotiť');
    await pressButton(phone, 'Uložiť do denníka');
    await waitForText(phone, 'Zlyhalo');
    await waitUntilToastCloses(phone);
    await captureScreen(phone, 'photos--failed', phone.getByText('Zlyhalo').first());
  },

  async 'photos-empty'(demo, captureScreen) {
    const phone = await demo.openPhone(null, { settings: { cameraPermission: 'denied' } });
    await registerOwner(demo, phone);
    await pressButton(phone, 'Vytvoriť prvú zákazku');
    await submitProjectForm(phone, 'Rodinný dom Cífer');
    await openTab(phone, 'Fotky');
    await waitForText(phone, 'Zatiaľ žiadne fotky');
    await captureScreen(phone, 'photos--empty');
    await pressButton(phone, 'Odfotiť');
    await waitForText(phone, 'Na fotenie treba');
    await captureScreen(phone, 'photos--camera-denied');
  },
};
