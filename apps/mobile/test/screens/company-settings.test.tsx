import { describe, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { buildClosedShift } from '../support/test-attendance';
import { buildLogEntry, COMPANY_ID } from '../support/test-entities';
import { openCompanySettings, WORKER_KEY } from './support/company-steps';
import { openTab } from './support/navigation-steps';
import { renderApp } from './support/render-app';
import { fillField, pressButton, pressControl } from './support/user-steps';

describe('company settings', () => {
  test('are hidden from a manager', async () => {
    await renderApp();

    await openTab('Profile');

    expect(screen.queryByRole('button', { name: /^Stavby Kováč/ })).toBeNull();
  });

  test('show an IČO that was saved offline as pending', async () => {
    await openCompanySettings({ settings: { isAirplaneMode: true } });
    await pressButton(/IČO and address$/);
    await fillField('IČO', '12 345 678');

    await pressButton('Save changes');

    expect(screen.getByText('IČO 12 345 678')).toBeOnTheScreen();
    expect(screen.getByText('Waiting to send')).toBeOnTheScreen();
  });

  test('explain an invalid IČO', async () => {
    await openCompanySettings();
    await pressButton(/IČO and address$/);
    await fillField('IČO', '123');

    await pressButton('Save changes');

    expect(screen.getByText(/^An IČO has 8 digits/)).toBeOnTheScreen();
  });

  test('send only the changed work rule', async () => {
    const { api } = await openCompanySettings();
    await pressButton(/^Break,/);
    await pressButton('Lengthen: Break length');

    await pressButton('Save changes');

    expect(api.listInputs('updateCompany')).toEqual([{ companyId: COMPANY_ID, breakMinutes: 35 }]);
  });

  test('ask before discarding a changed work rule', async () => {
    await openCompanySettings();
    await pressButton(/^Break,/);
    await pressButton('Lengthen: Break length');

    await pressButton('Close');

    expect(screen.getByRole('button', { name: 'Discard changes' })).toBeOnTheScreen();
  });

  test('play a haptic for a step of a work rule', async () => {
    const { platform } = await openCompanySettings();
    await pressButton(/^Break,/);

    await pressButton('Lengthen: Break length');

    expect(platform.haptics.playedKinds).toEqual(['selection']);
  });

  test('share the invite code', async () => {
    const { platform } = await openCompanySettings();

    await pressButton('Invite');

    expect(platform.shareSheet.sharedTexts).toEqual([expect.stringContaining('K7MP\u00a04XR9')]);
  });

  test('renew the invite code after a confirmation', async () => {
    const { api } = await openCompanySettings();
    await pressButton('Change');

    await pressButton('Create a new code');

    expect(api.listInputs('renewInviteCode')).toEqual([{ companyId: COMPANY_ID }]);
  });

  test('hand the company over to the chosen member', async () => {
    const { api } = await openCompanySettings();
    await pressButton('Hand over or close the company');
    await pressButton(/^Hand over the company/);
    await pressControl('radio', /^Jozef Baláž/);

    await pressButton('Hand over the company');

    expect(api.listInputs('transferOwnership')).toEqual([WORKER_KEY]);
  });
});

describe('closing the company', () => {
  test.each([
    { row: 'Export the log', extent: 'the first entry', expectedName: 'From, 10/10/2025' },
    { row: 'Export attendance', extent: 'at most a year ago', expectedName: 'From, 08/01/2026' },
  ])('offers "$row" from $extent', async ({ row, expectedName }) => {
    const day = '2025-10-10';
    await openCompanySettings({ records: { logEntry: [buildLogEntry({ day })], shift: [buildClosedShift(day)] } });
    await pressButton(/^Hand over or close/);
    await pressButton(/^Close the company/);

    await pressButton(new RegExp(`^${row}`));

    expect(screen.getByRole('button', { name: expectedName })).toBeOnTheScreen();
  });
});
