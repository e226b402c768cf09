import { randomUUID } from 'node:crypto';
import { afterEach, describe, expect, test } from '@jest/globals';
import { ApiError, listMaterialMoves } from '@logbook/domain';
import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { buildClosedShift, YESTERDAY } from '../support/test-attendance';
import { buildDraft } from '../support/test-drafts';
import { buildLogEntry, buildMaterialMove, buildMember, buildProject, TODAY } from '../support/test-entities';
import { buildPhoto } from '../support/test-photos';
import type { TestRecords } from '../support/test-records';
import { buildSignature } from '../support/test-signatures';
import { openProject, openProjectMenuItem, openTab } from './support/navigation-steps';
import { renderApp, type RenderOptions } from './support/render-app';
import { goBack } from './support/system-steps';
import { fillField, pressButton, pressControl, runStep } from './support/user-steps';

const ENTRY = buildLogEntry({
  materials: [{ id: randomUUID(), name: 'Betón', qty: 3, unit: 'm³', direction: 'used' }],
});
const UNSIGNED_DAY = { logEntry: [ENTRY], materialMove: [buildMaterialMove(), ...listMaterialMoves(ENTRY)] };
const SIGNED_DAY = { ...UNSIGNED_DAY, daySignature: [buildSignature([ENTRY])] };

async function openLog(records: TestRecords, options?: RenderOptions) {
  const app = await renderApp({ records, ...options });
  await openProject();
  return app;
}

function drawSignature(): Promise<void> {
  const gesture = createGestureController('drawing');
  return runStep(() => {
    gesture.begin({ x: 100, y: 300 });
    gesture.activate({ x: 100, y: 300 });
    gesture.update({ x: 700, y: 100 });
    gesture.end({ x: 700, y: 100 });
  });
}

async function openEditor(): Promise<void> {
  await pressButton(/Prebehla betonáž/);
  await pressButton('Edit entry');
}

async function editEntry(text: string): Promise<void> {
  await openEditor();
  await fillField('Entry text', text);
  await pressButton('Save changes');
}

describe('the calendar', () => {
  const defaultWindow = Dimensions.get('window');
  afterEach(() => act(() => Dimensions.set({ window: defaultWindow })));

  test.each([
    { records: SIGNED_DAY, expected: /8 January, 1 entry, signed$/ },
    { records: UNSIGNED_DAY, expected: /8 January, 1 entry, unsigned$/ },
    { records: { shift: [buildClosedShift(YESTERDAY)] }, expected: /7 January, entry missing$/ },
  ])('marks a day as $expected', async ({ records, expected }) => {
    await openLog(records);

    expect(screen.getByRole('radio', { name: expected })).toBeOnTheScreen();
  });

  test.each([
    { layout: 'grid with a legend', fontScale: 1, expected: 'entry missing' },
    { layout: 'list', fontScale: 2, expected: '1 entry, signed' },
  ])('is a $layout at font scale $fontScale', async ({ fontScale, expected }) => {
    Dimensions.set({ window: { ...defaultWindow, fontScale } });
    await openLog(SIGNED_DAY);

    await pressButton(/^Choose a day/);

    expect(screen.getByText(expected, { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test('opens a missing day from Home', async () => {
    await renderApp({ records: { shift: [buildClosedShift(YESTERDAY)] } });

    await pressButton(/^A log entry is missing/);

    expect(screen.getByRole('radio', { name: /7 January/ })).toBeChecked();
  });
});

describe('the day summary', () => {
  test('shows the working hours and the headcount by trade', async () => {
    const mason = buildMember({ trade: 'Murár' });
    await openLog({ member: [mason], shift: [buildClosedShift(TODAY, { uid: mason.uid })] });

    expect(screen.getByText('7:00 – 16:30')).toBeOnTheScreen();
    expect(screen.getByText('Murár 1 · total 9 h')).toBeOnTheScreen();
  });

  test('links the weather provider', async () => {
    const { platform } = await openLog(UNSIGNED_DAY);

    await pressControl('link', 'Weather data by Open-Meteo.com');

    expect(platform.webBrowser.openedUrls).toEqual(['https://open-meteo.com/']);
  });
});

describe('an entry', () => {
  test('shows its earlier text after an edit', async () => {
    await openLog(UNSIGNED_DAY);

    await editEntry('Opravený text.');

    expect(screen.getByText('Opravený text.')).toBeOnTheScreen();
    expect(screen.getByText('Prebehla betonáž.')).toBeOnTheScreen();
  });

  test('counts its own usage once in the editor', async () => {
    await openLog(UNSIGNED_DAY);

    await openEditor();

    expect(screen.getByText('Remaining 7 m³')).toBeOnTheScreen();
  });

  test('gets no revision when it is saved unchanged', async () => {
    const { api } = await openLog(UNSIGNED_DAY);

    await editEntry('Prebehla betonáž. ');

    expect(api.listInputs('updateLogEntry')).toEqual([]);
  });

  test('stays in the day after its deletion', async () => {
    await openLog(UNSIGNED_DAY);
    await pressButton(/Prebehla betonáž/);
    await pressButton('Delete');

    await pressButton('Delete entry');
    await goBack();

    expect(screen.getByRole('button', { name: /deleted entry, Prebehla betonáž/ })).toBeOnTheScreen();
  });

  test('cannot be edited once it is signed', async () => {
    await openLog(SIGNED_DAY);

    await pressButton(/Prebehla betonáž/);

    expect(screen.getByText(/^The day is signed/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Edit entry' })).toBeNull();
  });

  test("opens from its material's history", async () => {
    await openLog(UNSIGNED_DAY);
    await openTab('Materials');
    await pressButton(/^Betón/);

    await pressButton(/−3/);

    expect(screen.getByRole('button', { name: 'Edit entry' })).toBeOnTheScreen();
  });

  test.each([
    { query: 'BETONAZ', expected: 'Prebehla betonáž.' },
    { query: 'omietka', expected: 'Nothing found' },
  ])('searched for as $query gives "$expected"', async ({ query, expected }) => {
    await openLog(UNSIGNED_DAY);
    await pressButton('Search the log');

    await fillField('Text, material or machine', query);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});

describe('signing', () => {
  test('needs a signature', async () => {
    await openLog(UNSIGNED_DAY);
    await pressButton('Sign');

    await pressButton('Sign and lock');

    expect(screen.getByText('Sign in the field with your finger.')).toBeOnTheScreen();
  });

  test('locks the day offline', async () => {
    await openLog(UNSIGNED_DAY, { settings: { isAirplaneMode: true } });
    await pressButton('Sign');
    await drawSignature();

    await pressButton('Sign and lock');

    expect(screen.getByText('Signed at 10:00')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Share PDF' })).toBeOnTheScreen();
  });

  test('excludes an entry that syncs while the sheet is open', async () => {
    const { api, syncRecords } = await openLog(UNSIGNED_DAY);
    await pressButton('Sign');
    await syncRecords({ logEntry: [ENTRY, buildLogEntry()] });
    await drawSignature();

    await pressButton('Sign and lock');

    expect(api.listInputs('signDay')).toMatchObject([{ revisionIds: [ENTRY.revisionId] }]);
  });

  test('makes a later entry an addendum', async () => {
    await openLog(SIGNED_DAY);
    await pressButton('Addendum');
    await pressButton('Type');
    await fillField('What happened on site', 'Vietor strhol plachtu.');
    await pressButton('As typed');

    await pressButton('Confirm entry');

    expect(screen.getByText('Addenda after signing')).toBeOnTheScreen();
    expect(screen.getByText('Written 08/01/2027 at 10:00')).toBeOnTheScreen();
  });

  test('hides the controls that change a photo', async () => {
    await openLog({ photo: [buildPhoto({ isSigned: true })] });

    await pressButton(/^Photo.*10:00/);

    expect(screen.getByText('Signed in the log and locked')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
  });

  test('prevents the deletion of the project', async () => {
    await renderApp({ records: { ...SIGNED_DAY, project: [buildProject({ status: 'closed' })] } });
    await openTab('Projects');
    await pressControl('radio', /^Closed/);

    await openProjectMenuItem('Delete project');

    expect(screen.getByText(/^The project has signed days/)).toBeOnTheScreen();
  });
});

describe('a visitor', () => {
  test('writes a signed entry and is asked to return the phone', async () => {
    const { api } = await openLog({});
    await pressButton(/^Visitor's entry/);
    await pressControl('radio', 'Surveyor');
    await fillField('Full name', 'Pavol Malý');
    await fillField('Entry text', 'Osi sú vytýčené.');
    await drawSignature();

    await pressButton('Sign and save');

    expect(api.listInputs('createVisitorEntry')).toMatchObject([
      { visitor: { name: 'Pavol Malý', role: 'surveyor', organization: null } },
    ]);
    expect(screen.getByText('Return the phone to the site manager')).toBeOnTheScreen();
  });

  test('who goes back keeps their text and does not reach the log', async () => {
    await openLog(UNSIGNED_DAY);
    await pressButton(/^Visitor's entry/);
    await fillField('Entry text', 'Osi sú vytýčené.');

    await goBack();
    await pressButton('Keep writing');

    expect(screen.getByLabelText('Entry text')).toHaveDisplayValue('Osi sú vytýčené.');
  });

  test('countersigns the entries that they read', async () => {
    const { api } = await openLog(SIGNED_DAY);
    await pressButton(/^Supervisor's signature/);
    await fillField('Full name', 'Jana Malá');
    await drawSignature();

    await pressButton('Countersign');

    expect(api.listInputs('signDay')).toMatchObject([{ supervisorName: 'Jana Malá', revisionIds: [ENTRY.revisionId] }]);
  });

  test("does not see the manager's drafts when countersigning", async () => {
    await openLog(SIGNED_DAY, { drafts: [buildDraft()] });

    await pressButton(/^Supervisor's signature/);

    expect(screen.queryByText('Needs confirming')).toBeNull();
  });
});

describe('the log export', () => {
  async function openExportAfterEdit(options: RenderOptions): Promise<void> {
    await openLog(UNSIGNED_DAY, options);
    await editEntry('Opravený text.');
    await goBack();
    await pressButton('More options');
    await pressButton('Export report');
  }

  test('warns about an unsent edit', async () => {
    await openExportAfterEdit({ settings: { isAirplaneMode: true } });

    expect(screen.getByText(/^A part of the log is still waiting/)).toBeOnTheScreen();
  });

  test('leads to the text of an edit that was refused because the day got signed', async () => {
    await openExportAfterEdit({ responses: { updateLogEntry: new ApiError('day_signed', 'the entry is locked') } });

    await pressButton(/^A part of the log could not be sent/);

    expect(screen.getByText('Opravený text. Betón −3 m³')).toBeOnTheScreen();
  });

  test('requests the XLSX format', async () => {
    const { api } = await renderApp({ records: SIGNED_DAY });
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

    expect(screen.getByText('Printed from the project details')).toBeOnTheScreen();
  });
});

test('warns before signing a day whose hours omit an unresolved shift', async () => {
  await openLog({ ...UNSIGNED_DAY, shift: [buildClosedShift(TODAY, { flags: ['too_long'] })] });

  await pressButton('Sign');

  expect(screen.getByText(/^The hours omit an unresolved shift/)).toBeOnTheScreen();
});
