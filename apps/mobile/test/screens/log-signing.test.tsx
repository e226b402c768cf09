import { describe, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { buildClosedShift } from '../support/test-attendance';
import { buildLogEntry, buildProject, TODAY } from '../support/test-entities';
import { buildPhoto } from '../support/test-photos';
import { drawSignature } from './support/gesture-steps';
import { ENTRY, openLog, SIGNED_DAY, UNSIGNED_DAY } from './support/log-steps';
import { openProjectMenuItem, openTab } from './support/navigation-steps';
import { renderApp } from './support/render-app';
import { fillField, pressButton, pressControl } from './support/user-steps';

describe('signing', () => {
  test('names the weekday, the date and the project', async () => {
    await openLog(UNSIGNED_DAY);

    await pressButton('Sign');

    expect(screen.getByRole('heading', { name: 'Sign off 8 January' }).parent).toHaveTextContent(
      /Bytový dom Lipová · Friday$/,
    );
  });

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
    await pressButton('Use as is');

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
