import { randomUUID } from 'node:crypto';
import { describe, expect, test } from '@jest/globals';
import { ApiError } from '@logbook/domain';
import { screen } from '@testing-library/react-native';
import { SESSION_KEY } from '../../src/features/auth/session-manager';
import { queueCheckIn } from '../support/queue-check-in';
import { buildDraft } from '../support/test-drafts';
import { buildCurrentMember, SESSION } from '../support/test-entities';
import { openProject, openProjectMenuItem } from './support/navigation-steps';
import { renderApp } from './support/render-app';
import { fillField, pressButton } from './support/user-steps';

const NO_MEMBERSHIP_ERROR = new ApiError('no_membership', 'member is deactivated');

describe('losing access', () => {
  test('replaces an open project', async () => {
    const { syncRecords } = await renderApp({ role: 'worker' });
    await openProject();

    await syncRecords({ project: [] });

    expect(screen.getByText("You don't have access")).toBeOnTheScreen();
  });

  test("closes a manager's screen after a demotion", async () => {
    const { syncRecords } = await renderApp();
    await openProjectMenuItem('Export report');

    await syncRecords({ member: [buildCurrentMember('worker')] });

    expect(screen.getByRole('heading', { name: 'Bytový dom Lipová' })).toBeOnTheScreen();
    expect(screen.queryByText('Export report')).toBeNull();
  });
});

describe('a deactivated member', () => {
  const responses = { listScopes: NO_MEMBERSHIP_ERROR };

  test('is told why the app is locked', async () => {
    await renderApp({ responses });

    expect(screen.getByText(/^You are no longer a member of this company/)).toBeOnTheScreen();
  });

  test('can read their unsent items', async () => {
    await renderApp({
      queueActions: queueCheckIn,
      responses: { checkIn: NO_MEMBERSHIP_ERROR, listScopes: NO_MEMBERSHIP_ERROR },
    });

    await pressButton('Show unsent items');

    expect(screen.getByText('No location was found')).toBeOnTheScreen();
  });

  test("still reads a draft's text without a signal", async () => {
    const { updateSettings } = await renderApp({ drafts: [buildDraft()], responses });

    await updateSettings({ isAirplaneMode: true });

    expect(screen.getByText('Prebehla betonáž.')).toBeOnTheScreen();
  });

  test('can create another company', async () => {
    const { api } = await renderApp({ responses });
    await pressButton('Start in another company');
    await fillField('Company name', 'Hudák stav');

    await pressButton('Create a company');

    expect(api.listInputs('createCompany')).toMatchObject([{ name: 'Hudák stav' }]);
  });
});

describe('a member who joined another company on another phone', () => {
  const newMembership = { companyId: randomUUID(), uid: randomUUID() };
  const responses = {
    listScopes: new ApiError('stale_membership', 'another membership is active'),
    getIdentity: { account: SESSION.account, membership: newMembership },
  };

  test('switches to that company', async () => {
    const { platform } = await renderApp({ responses });

    expect(await platform.keystore.getItem(SESSION_KEY)).toContain(newMembership.uid);
  });

  test('has errors reported with their new uid after the switch', async () => {
    const { platform } = await renderApp({ responses });

    platform.errorReporter.reportError('render', new Error('render failed'));

    expect(platform.errorReporter.reports.at(-1)?.uid).toBe(newMembership.uid);
  });

  test('sees their remaining work before the switch', async () => {
    await renderApp({ drafts: [buildDraft()], responses });

    expect(screen.getByText('Prebehla betonáž.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Open the new company' })).toBeOnTheScreen();
  });
});
