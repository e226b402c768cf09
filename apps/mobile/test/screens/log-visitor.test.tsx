import { describe, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { buildDraft } from '../support/test-drafts';
import { drawSignature } from './support/gesture-steps';
import { ENTRY, openLog, SIGNED_DAY, UNSIGNED_DAY } from './support/log-steps';
import { goBack } from './support/system-steps';
import { fillField, pressButton, pressControl } from './support/user-steps';

async function fillVisitorEntry() {
  const app = await openLog();
  await pressButton(/^Visitor's entry/);
  await pressControl('radio', 'Surveyor');
  await fillField('Full name', 'Pavol Malý');
  await fillField('Entry text', 'Osi sú vytýčené.');
  await drawSignature();
  return app;
}

describe('a visitor', () => {
  test('writes a signed entry', async () => {
    const { api } = await fillVisitorEntry();

    await pressButton('Sign and save');

    expect(api.listInputs('createVisitorEntry')).toMatchObject([
      { visitor: { name: 'Pavol Malý', role: 'surveyor', organization: null } },
    ]);
  });

  test('gets the success haptic after signing', async () => {
    const { platform } = await fillVisitorEntry();

    await pressButton('Sign and save');

    expect(platform.haptics.playedKinds.at(-1)).toBe('success');
  });

  test('is asked to return the phone after signing', async () => {
    await fillVisitorEntry();

    await pressButton('Sign and save');

    expect(screen.getByText('Return the phone to the manager')).toBeOnTheScreen();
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
