import { describe, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { buildEntryForm, FORMATTED_LOG } from '../support/test-drafts';
import { buildMaterialMove, buildProject, WEATHER } from '../support/test-entities';
import { buildPhoto } from '../support/test-photos';
import { openDraft } from './support/log-steps';
import { CLOSED_PROJECT } from './support/project-steps';
import { goBack } from './support/system-steps';
import { advanceTime, fillField, pressButton, pressControl } from './support/user-steps';

describe('the editor', () => {
  test('sends the edited text with the original transcript', async () => {
    const { api } = await openDraft();
    await fillField('Entry text', 'Prebehla betonáž stropu.');

    await pressButton('Confirm entry');

    expect(api.listInputs('createLogEntry')).toMatchObject([
      { formalText: 'Prebehla betonáž stropu.', rawTranscript: 'liali sme betón' },
    ]);
  });

  test('needs a text', async () => {
    await openDraft();
    await fillField('Entry text', ' ');

    await pressButton('Confirm entry');

    expect(screen.getByText('Write the text of the entry.')).toBeOnTheScreen();
  });

  test('keeps an edit after the screen is left', async () => {
    await openDraft();
    await fillField('Entry text', 'Prebehla betonáž stropu.');

    await pressButton('Back');
    await pressButton(/^A draft needs confirming/);

    expect(screen.getByLabelText('Entry text')).toHaveDisplayValue('Prebehla betonáž stropu.');
  });

  test('keeps text that is typed while gallery photos are being compressed', async () => {
    const { platform } = await openDraft();
    const images = await platform.imagePicker.pickImages({ selectionLimit: 1, format: 'jpeg' });
    platform.imagePicker.pickImages = () => new Promise((resolve) => setTimeout(() => resolve(images), 5000));
    await pressButton('Gallery');

    await fillField('Entry text', 'Prebehla betonáž stropu.');
    await advanceTime(5000);
    await pressButton('Save to log');

    expect(screen.getByLabelText('Entry text')).toHaveDisplayValue('Prebehla betonáž stropu.');
  });

  test('keeps the draft when its project is gone', async () => {
    await openDraft({}, { records: { project: [] } });

    await pressButton('Confirm entry');

    expect(screen.getByText("You don't have access")).toBeOnTheScreen();
    expect(screen.getByLabelText('Entry text')).toHaveDisplayValue('Prebehla betonáž.');
  });

  test('says that its project is closed', async () => {
    await openDraft({}, { records: { project: [CLOSED_PROJECT] } });

    expect(screen.getByText(/^The project is closed\. Reopen it/)).toBeOnTheScreen();
  });

  test('keeps the draft when its project is closed', async () => {
    await openDraft({}, { records: { project: [CLOSED_PROJECT] } });

    await pressButton('Confirm entry');

    expect(screen.getByLabelText('Entry text')).toHaveDisplayValue('Prebehla betonáž.');
  });

  test('reopens its closed project', async () => {
    const { api } = await openDraft({}, { records: { project: [CLOSED_PROJECT] } });

    await pressButton('Reopen project');

    expect(api.listInputs('reopenProject')).toMatchObject([{ id: CLOSED_PROJECT.id }]);
  });

  test('discards the draft after a confirmation', async () => {
    await openDraft();

    await pressButton('Discard');
    await pressButton('Discard draft');

    expect(screen.getByText('Hello, Peter')).toBeOnTheScreen();
    expect(screen.queryByText('Needs attention')).toBeNull();
  });

  test('records observed weather', async () => {
    const { api } = await openDraft();
    await pressButton(/^Weather/);
    await pressControl('radio', 'Snow');
    await pressButton('Lower the temperature');
    await pressButton('Record weather');

    await pressButton('Confirm entry');

    expect(api.listInputs('createLogEntry')).toMatchObject([{ weather: { tempC: 3, code: 73, source: 'observed' } }]);
  });

  test('adds a machine that is typed but not yet added when its sheet closes', async () => {
    await openDraft();
    await pressButton('Machines, none');
    await fillField('Another machine', 'autožeriav');

    await pressButton('Done');

    expect(screen.getByRole('button', { name: 'Machines, Autožeriav' })).toBeOnTheScreen();
  });

  test('names only the town of an off-site draft', async () => {
    const responses = { findAddress: { address: 'Hlavná 1, Senec', town: 'Senec' } };

    await openDraft({ fix: { lat: 48.2, lng: 17.4, accuracyM: 8 } }, { responses });

    expect(screen.getByText('Senec, recorded off site')).toBeOnTheScreen();
  });
});

describe('a draft that is moved to another project', () => {
  const otherProject = buildProject({ id: randomUUID(), name: 'Hala Senec' });

  test.each([
    { source: 'climate', expectedTempC: -7 },
    { source: 'observed', expectedTempC: 5 },
  ] as const)(
    'is saved there with $expectedTempC °C when its weather was $source',
    async ({ source, expectedTempC }) => {
      const { api } = await openDraft(
        { form: buildEntryForm({ weather: { ...WEATHER, tempC: 5, source } }) },
        { records: { project: [buildProject(), otherProject] }, responses: { getWeather: { ...WEATHER, tempC: -7 } } },
      );

      await pressButton('Project, Bytový dom Lipová');
      await pressControl('radio', /^Hala Senec/);
      await pressButton('Confirm entry');

      expect(api.listInputs('createLogEntry')).toMatchObject([
        { projectId: otherProject.id, weather: { tempC: expectedTempC } },
      ]);
    },
  );

  test('asks to deselect its photos first', async () => {
    const photo = buildPhoto();
    const records = { project: [buildProject(), otherProject], photo: [photo] };
    await openDraft({ form: buildEntryForm({ photoIds: [photo.id] }) }, { records });

    await pressButton('Project, Bytový dom Lipová');

    expect(screen.getByText(/Deselect them to move the draft/)).toBeOnTheScreen();
  });

  test('can still be moved after a photo was taken and discarded', async () => {
    await openDraft({}, { records: { project: [buildProject(), otherProject] } });
    await pressButton('Take photo');
    await goBack();
    await pressButton(/^Discard/);

    await pressButton('Project, Bytový dom Lipová');

    expect(screen.getByRole('radio', { name: /^Hala Senec/ })).toBeOnTheScreen();
  });

  test("names an edited material after that project's stock", async () => {
    const materialMove = [
      buildMaterialMove({ name: 'Betón C16/20' }),
      buildMaterialMove({ name: 'Betón C25/30', projectId: otherProject.id }),
    ];
    const records = { project: [buildProject(), otherProject], materialMove };
    const responses = { formatTranscript: FORMATTED_LOG, getWeather: WEATHER };
    await openDraft({ status: 'processing' }, { records, responses });
    await fillField('Quantity of Betón C16/20', '2,5');

    await pressButton('Project, Bytový dom Lipová');
    await pressControl('radio', /^Hala Senec/);

    expect(screen.getByLabelText('Quantity of Betón C25/30')).toHaveDisplayValue('2,5');
  });
});
