import { describe, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { buildClosedShift } from '../support/test-attendance';
import { buildDraft } from '../support/test-drafts';
import { buildLogEntry, buildProject, TODAY } from '../support/test-entities';
import { buildPhoto } from '../support/test-photos';
import { ENTRY, openLog, SIGNED_DAY, UNSIGNED_DAY } from './support/log-steps';
import { openProjectMenuItem, openTab } from './support/navigation-steps';
import { renderApp } from './support/render-app';
import { goBack } from './support/system-steps';
import { fillField, pressButton, pressControl, runStep } from './support/user-steps';

function drawSignature(): Promise<void> {
  const gesture = createGestureController('drawing');
  return runStep(() => {
    gesture.begin({ x: 100, y: 300 });
    gesture.activate({ x: 100, y: 300 });
    gesture.update({ x: 700, y: 100 });
    gesture.end({ x: 700, y: 100 });
  });
}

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

  test('warns before signing a day whose hours omit an unresolved shift', async () => {
    await openLog({ ...UNSIGNED_DAY, shift: [buildClosedShift(TODAY, { flags: ['too_long'] })] });

    await pressButton('Sign');

    expect(screen.getByText(/^The hours omit an unresolved shift/)).toBeOnTheScreen();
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
