import { describe, expect, jest, test } from '@jest/globals';
import { ApiError, DAY_MS, MINUTE_MS } from '@logbook/domain';
import { screen } from '@testing-library/react-native';
import { capturePhotos } from '../../src/features/photos/drafts/capture-photos';
import { savePhotoDrafts } from '../../src/features/photos/drafts/photo-draft-actions';
import { rejectOnAbort } from '../support/reject-on-abort';
import { buildLogEntry, PROJECT_ID } from '../support/test-entities';
import { editEntry, openLog, SIGNED_DAY, UNSIGNED_DAY } from './support/log-steps';
import { openProjectMenuItem, openTab } from './support/navigation-steps';
import { renderApp, type RenderOptions } from './support/render-app';
import { goBack, pickDay } from './support/system-steps';
import { advanceTime, fillField, pressButton, pressControl } from './support/user-steps';

describe('the log export', () => {
  const logEntry = [buildLogEntry(), buildLogEntry(), buildLogEntry({ day: '2027-01-04' })];

  async function openExport(options: RenderOptions = {}) {
    const app = await renderApp({ records: { logEntry }, ...options });
    await openProjectMenuItem('Export report');
    return app;
  }

  test("previews this week's days and entries", async () => {
    await openExport();

    expect(screen.getByText('2 days · 3 entries')).toBeOnTheScreen();
  });

  test('previews the previous week on a Monday', async () => {
    await openExport({ settings: { clockOffsetMs: 3 * DAY_MS } });

    expect(screen.getByRole('radio', { name: 'Last week' })).toBeChecked();
    expect(screen.getByText('2 days · 3 entries')).toBeOnTheScreen();
  });

  test('leads a company without projects to the project editor', async () => {
    await renderApp({ records: { project: [] } });
    await openTab('Profile');
    await pressButton(/^Export report/);

    await pressButton('Create your first project');

    expect(screen.getByLabelText('Project name')).toBeOnTheScreen();
  });

  test('says "Nothing to export" for an empty range', async () => {
    await openExport();

    await pressControl('radio', 'December');

    expect(screen.getByText('Nothing to export')).toBeOnTheScreen();
  });

  test('refuses a reversed range', async () => {
    await openExport();

    await pressButton(/^To,/);
    await pickDay('2027-01-01');

    expect(screen.getByText('The period ends before it starts.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Create and share' })).toBeDisabled();
  });

  test('opens the share sheet with the PDF of the range', async () => {
    const downloadLogReport = new Response('%PDF-', { headers: { 'content-type': 'application/pdf' } });
    const { platform } = await openExport({ responses: { downloadLogReport } });

    await pressButton('Create and share');

    expect(platform.shareSheet.sharedFiles).toMatchObject([
      { filePath: 'reports/Stavebny-dennik_bytovy-dom-lipova_2027-01-04_2027-01-08.pdf' },
    ]);
  });

  test('shows the downloaded percentage', async () => {
    const { platform } = await openExport();
    jest.spyOn(platform.files, 'downloadFile').mockImplementation(({ signal, onProgress }) => {
      onProgress?.(0.425);
      return rejectOnAbort(signal);
    });

    await pressButton('Create and share');

    expect(screen.getByRole('button', { name: 'Downloading… 42%' })).toBeBusy();
  });

  test('cannot be created offline', async () => {
    await openExport({ settings: { isAirplaneMode: true } });

    expect(screen.getByRole('button', { name: 'Create and share' })).toBeDisabled();
  });

  test('has no offline banner beside its own notice', async () => {
    await openExport({ settings: { isAirplaneMode: true } });

    expect(screen.queryByText('No signal. Everything is saved on this phone.')).toBeNull();
  });

  test('can be created after reconnection', async () => {
    const { updateSettings } = await openExport({ settings: { isAirplaneMode: true } });

    await updateSettings({ isAirplaneMode: false });

    expect(screen.getByRole('button', { name: 'Create and share' })).toBeEnabled();
  });

  test('tries the connection at once on a retry while offline', async () => {
    const { platform } = await openExport({ settings: { isAirplaneMode: true } });
    const sendRequest = jest.spyOn(platform.network, 'sendRequest');

    await pressButton('Try again');

    expect(sendRequest).toHaveBeenCalled();
  });

  async function failExport() {
    const app = await openExport();
    jest.spyOn(app.platform.files, 'downloadFile').mockRejectedValue(new Error('connection reset'));
    await pressButton('Create and share');
    return app;
  }

  test('keeps a failure on screen', async () => {
    await failExport();

    await advanceTime(MINUTE_MS);

    expect(screen.getByText(/^This needs a connection/)).toBeOnTheScreen();
  });

  test('drops a failure when the request changes', async () => {
    await failExport();

    await pressControl('radio', /^Excel/);

    expect(screen.queryByText(/^This needs a connection/)).toBeNull();
  });

  test('does not show an old failure after reconnection', async () => {
    const { updateSettings } = await failExport();
    await updateSettings({ isAirplaneMode: true });

    await updateSettings({ isAirplaneMode: false });

    expect(screen.queryByText(/^This needs a connection/)).toBeNull();
  });

  test('can be cancelled without an error', async () => {
    await openExport();
    await pressButton('Create and share');

    await pressButton('Cancel');

    expect(screen.getByRole('button', { name: 'Create and share' })).toBeEnabled();
    expect(screen.queryByText(/^This needs a connection/)).toBeNull();
  });

  test.each([1, 2])('requests the XLSX format at font scale %d', async (fontScale) => {
    const { api } = await renderApp({ records: SIGNED_DAY, window: { fontScale } });
    await openProjectMenuItem('Export report');
    await pressControl('radio', /^Excel/);

    await pressButton('Create and share');

    expect(api.listInputs('downloadLogReport')).toMatchObject([{ format: 'xlsx' }]);
  });

  test('gets a title page from the project details', async () => {
    await renderApp({ records: SIGNED_DAY });
    await openProjectMenuItem('Export report');
    await pressButton(/^Title page/);
    await fillField('Parcels', '5671/12');

    await pressButton('Save details');

    expect(screen.getByText('Printed from the building details')).toBeOnTheScreen();
  });
});

describe('the export of a log with an unsent edit', () => {
  async function openExportAfterEdit(options: RenderOptions): Promise<void> {
    await openLog(UNSIGNED_DAY, options);
    await editEntry('Opravený text.');
    await goBack();
    await pressButton('More options');
    await pressButton('Export report');
  }

  test('warns about an unsent edit', async () => {
    await openExportAfterEdit({ responses: { updateLogEntry: new ApiError('internal_error', 'query failed') } });

    expect(screen.getByText(/^Part of the log is still waiting/)).toBeOnTheScreen();
  });

  test('leads to the text of an edit that was refused because the day got signed', async () => {
    await openExportAfterEdit({ responses: { updateLogEntry: new ApiError('day_signed', 'the entry is locked') } });

    await pressButton(/^Part of the log could not be sent/);

    expect(screen.getByText('Opravený text. Betón −3 m³')).toBeOnTheScreen();
  });
});

test("sharing a signed day's PDF offline says that it needs a connection", async () => {
  await openLog(SIGNED_DAY, { settings: { isAirplaneMode: true } });

  await pressButton('Share PDF');

  expect(screen.getByText(/^This needs a connection/)).toBeOnTheScreen();
});

test('the export says offline that a report needs a connection', async () => {
  await renderApp({ settings: { isAirplaneMode: true } });

  await openProjectMenuItem('Export report');

  expect(screen.getByText('You need a signal to create a report')).toBeOnTheScreen();
});

test.each([
  { kind: 'site', expectedCount: 1 },
  { kind: 'message', expectedCount: 0 },
] as const)('the log export has $expectedCount warning for an unsent $kind photo', async ({ kind, expectedCount }) => {
  await renderApp({
    async queueActions(runtime) {
      await savePhotoDrafts(runtime, await capturePhotos(runtime, { projectId: PROJECT_ID, kind }, 'gallery'));
    },
  });

  await openProjectMenuItem('Export report');

  expect(screen.queryAllByText(/^Part of the log is still waiting/)).toHaveLength(expectedCount);
});
