import { afterEach, describe, expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { queueCheckIn } from '../support/queue-check-in';
import { buildClosedShift, YESTERDAY } from '../support/test-attendance';
import { buildDraft } from '../support/test-drafts';
import {
  buildCompany,
  buildLogEntry,
  buildMember,
  buildProject,
  buildShift,
  MEMBERSHIP,
} from '../support/test-entities';
import { openTab } from './support/navigation-steps';
import { renderApp } from './support/render-app';
import { pressButton, pressControl } from './support/user-steps';

describe('Home', () => {
  const colleague = buildMember();

  test('invites a manager without projects to create one', async () => {
    await renderApp({ records: { project: [] } });

    await pressButton('Create your first project');

    expect(screen.getByLabelText('Project name')).toBeOnTheScreen();
  });

  test('tells a worker without projects whom to ask', async () => {
    await renderApp({ role: 'worker', records: { project: [], member: [buildMember({ role: 'owner' })] } });

    expect(screen.getByText(/^A manager \(Jozef Baláž\) adds you/)).toBeOnTheScreen();
  });

  test('checks in to the project that the worker chose', async () => {
    const otherProject = buildProject({ id: randomUUID(), name: 'Hala Senec' });
    const { api } = await renderApp({ role: 'worker', records: { project: [buildProject(), otherProject] } });

    await pressButton('Change');
    await pressControl('radio', /^Hala Senec/);
    await pressButton('Check in');
    await pressButton('I acknowledge');

    expect(api.listInputs('checkIn')).toMatchObject([{ projectId: otherProject.id }]);
  });

  test('shows a manager who is on site', async () => {
    await renderApp({ records: { member: [colleague], shift: [buildShift({ uid: colleague.uid })] } });

    expect(screen.getByText('Jozef')).toBeOnTheScreen();
  });

  test('does not count a shift that has been open for over 16 h', async () => {
    const shift = buildShift({ uid: colleague.uid, inAt: '2027-01-07T16:59:00.000Z' });

    await renderApp({ records: { member: [colleague], shift: [shift] } });

    expect(screen.getByText('Nobody right now')).toBeOnTheScreen();
  });

  test('offers a retry instead of an empty site after an interrupted first sync', async () => {
    await renderApp({
      settings: { isAirplaneMode: true },
      queueActions: ({ store }) =>
        store.runWrite(({ transaction }) =>
          transaction.deleteFrom('localValues').where('key', '=', 'initialSyncCompletedAt').execute(),
        ),
    });

    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
    expect(screen.queryByText('Nobody right now')).toBeNull();
  });
});

describe('"Needs attention"', () => {
  const worker = buildMember();
  const crewShift = buildShift({ uid: worker.uid, inEnteredBy: MEMBERSHIP.uid });

  test("opens the crew's check-out after the manager's own", async () => {
    await renderApp({ records: { member: [worker], shift: [buildShift(), crewShift] } });
    await pressButton('Check-out');

    await pressButton(/^Your crew is not checked out/);

    expect(screen.getByRole('checkbox', { name: /^Jozef Baláž/ })).toBeChecked();
  });

  test("omits the crew's check-out while the manager is at work", async () => {
    await renderApp({ records: { member: [worker], shift: [buildShift(), crewShift] } });

    expect(screen.queryByText('Your crew is not checked out')).toBeNull();
  });

  test.each([
    { overtimeMin: 60, expectedCount: 1 },
    { overtimeMin: 0, expectedCount: 0 },
  ])(
    'has $expectedCount item for an off-site check-out with $overtimeMin min of overtime',
    async ({ overtimeMin, expectedCount }) => {
      const shift = buildClosedShift(YESTERDAY, { uid: worker.uid, outOnSite: false, outDistanceM: 9000, overtimeMin });

      await renderApp({ records: { member: [worker], shift: [shift] } });

      expect(screen.queryAllByText('Off-site check-out with overtime')).toHaveLength(expectedCount);
    },
  );

  test('does not call a day missing while its draft waits', async () => {
    await renderApp({ records: { shift: [buildClosedShift(YESTERDAY)] }, drafts: [buildDraft({ day: YESTERDAY })] });

    expect(screen.getByText('A draft needs confirming')).toBeOnTheScreen();
    expect(screen.queryByText('A log entry is missing')).toBeNull();
  });

  test('lets an owner make a new member a manager', async () => {
    const { api } = await renderApp({ role: 'owner', records: { member: [worker] } });
    await pressButton(/^A new member has no project/);

    await pressButton(/^Role/);
    await pressControl('radio', /^Manager/);
    await pressButton('Change role');

    expect(api.listInputs('changeMemberRole')).toMatchObject([{ uid: worker.uid, role: 'manager' }]);
  });
});

describe("the owner's first steps", () => {
  const company = [buildCompany({ inviteCode: 'K7MP4XR9' })];

  test('start with only the company done', async () => {
    await renderApp({ role: 'owner', records: { company, project: [] } });

    expect(screen.getByText('1 of 4 done')).toBeOnTheScreen();
  });

  test('share the invite code', async () => {
    const { platform } = await renderApp({ role: 'owner', records: { company } });

    await pressButton(/^Invite your crew/);
    await pressButton('Send invitation');

    expect(platform.shareSheet.sharedTexts).toEqual([expect.stringContaining('K7MP\u00a04XR9')]);
  });

  test.each([
    { button: 'Send invitation', expected: '2 of 4 done' },
    { button: 'I work without a crew', expected: '3 of 4 done' },
  ])('show $expected after $button', async ({ button, expected }) => {
    await renderApp({ role: 'owner', records: { company } });
    await pressButton(/^Invite your crew/);

    await pressButton(button);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('disappear when all are done', async () => {
    await renderApp({ role: 'owner', records: { company, member: [buildMember()], logEntry: [buildLogEntry()] } });

    expect(screen.getByText('Who is on site')).toBeOnTheScreen();
    expect(screen.queryByText('First steps')).toBeNull();
  });
});

describe('Profile', () => {
  test('switches the language', async () => {
    await renderApp();
    await openTab('Profile');

    await pressButton(/^Language/);
    await pressControl('radio', 'Slovenčina');

    expect(screen.getByRole('tab', { name: 'Domov' })).toBeOnTheScreen();
  });

  test('switches to the dark theme', async () => {
    await renderApp();
    await openTab('Profile');

    await pressButton(/^Appearance/);
    await pressControl('radio', 'Dark');

    expect(screen.getByText('Peter Hudák')).toHaveStyle({ color: '#F6F4EE' });
  });

  test('applies the chosen theme to system dialogs', async () => {
    const { platform } = await renderApp();
    await openTab('Profile');

    await pressButton(/^Appearance/);
    await pressControl('radio', 'Dark');

    expect(platform.appearance).toMatchObject({ colorSchemeOverride: 'dark' });
  });

  test('offers a worker no export', async () => {
    await renderApp({ role: 'worker' });

    await openTab('Profile');

    expect(screen.getByText('Worker')).toBeOnTheScreen();
    expect(screen.queryByText('Export report')).toBeNull();
  });

  test('warns about unsent items before signing out', async () => {
    await renderApp({ queueActions: queueCheckIn });
    await openTab('Profile');

    await pressButton('Sign out');

    expect(screen.getByText(/^1 item has not been sent/)).toBeOnTheScreen();
  });

  test('signs out offline', async () => {
    await renderApp({ settings: { isAirplaneMode: true } });
    await openTab('Profile');
    await pressButton('Sign out');

    await pressButton('Sign out');

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });
});

test('hides the splash screen when it opens offline', async () => {
  const { platform } = await renderApp({ settings: { isAirplaneMode: true } });

  expect(platform.lifecycle.isSplashScreenVisible).toBe(false);
});

describe('a render error', () => {
  afterEach(() => jest.spyOn(console, 'error').mockRestore());

  async function crashProjectEditor() {
    const { platform } = await renderApp({ records: { project: [] } });
    // React logs every error that a boundary catches.
    jest.spyOn(console, 'error').mockReturnValue();
    platform.views.SiteMap = () => {
      throw new Error('SiteMap failed to render');
    };
    await pressButton('Create your first project');
    return platform;
  }

  test('shows the recovery screen and is reported', async () => {
    const platform = await crashProjectEditor();

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    expect(platform.errorReporter.reports).toMatchObject([{ operation: 'render' }]);
  });

  test('is left by restarting on Home', async () => {
    await crashProjectEditor();

    await pressButton('Restart');

    expect(screen.getByText('Welcome, Peter')).toBeOnTheScreen();
  });
});

test('the shift panel limits the font scale of its text', async () => {
  await renderApp({ role: 'worker' });

  expect(screen.getByText('Check in')).toHaveProp('maxFontSizeMultiplier', 1.4);
});
