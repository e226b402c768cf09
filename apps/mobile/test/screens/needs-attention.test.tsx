import { randomUUID } from 'node:crypto';
import { afterEach, describe, expect, jest, test } from '@jest/globals';
import { type Shift, ZERO_HOURS } from '@logbook/domain';
import { screen } from '@testing-library/react-native';
import * as shiftQueries from '../../src/features/attendance/shift-queries';
import { buildClosedShift, getInstant, YESTERDAY } from '../support/test-attendance';
import { buildDraft } from '../support/test-drafts';
import { buildMaterialMove, buildMember, buildProject, buildShift, MEMBERSHIP, NOW } from '../support/test-entities';
import { CLOSED_SHIFT, JOZEF, renderAppWithCrew } from './support/attendance-steps';
import { openTab } from './support/navigation-steps';
import { renderApp } from './support/render-app';
import { advanceTime, pressButton, pressControl } from './support/user-steps';

const NEW_MEMBER_TITLE = 'A new member has no project';

describe('attendance', () => {
  const worker = buildMember();
  const crewShift = buildShift({ uid: worker.uid, inEnteredBy: MEMBERSHIP.uid });

  test('says since when a forgotten shift has been open', async () => {
    const shift = buildShift({ uid: worker.uid, day: YESTERDAY, inAt: getInstant('06:45', YESTERDAY) });

    await renderApp({ records: { member: [worker], shift: [shift] } });

    expect(screen.getByText(/since yesterday 6:45$/)).toBeOnTheScreen();
  });

  test("opens the crew's check-out after the manager's own", async () => {
    await renderApp({ records: { member: [worker], shift: [buildShift(), crewShift] } });
    await pressButton('Check out');

    await pressButton(/^Crew not checked out/);

    expect(screen.getByRole('checkbox', { name: /^Jozef Baláž/ })).toBeChecked();
  });

  test.each([
    { confirmationTime: '08:00', expectedCount: 1 },
    { confirmationTime: '16:30', expectedCount: 0 },
  ])(
    'has $expectedCount item for off-site overtime until 16:30 that was confirmed at $confirmationTime',
    async ({ confirmationTime, expectedCount }) => {
      const shift = buildClosedShift(YESTERDAY, {
        uid: worker.uid,
        inOnSite: false,
        outOnSite: false,
        corrections: [
          { kind: 'confirmed', byUid: MEMBERSHIP.uid, at: getInstant(confirmationTime, YESTERDAY), reason: null },
        ],
      });

      await renderApp({ records: { member: [worker], shift: [shift] } });

      expect(screen.queryAllByText('Off-site check-out with overtime')).toHaveLength(expectedCount);
    },
  );

  test('lists an unresolved shift before a later one that only needs a review', async () => {
    const unresolvedShift = buildClosedShift('2026-11-02', { ...ZERO_HOURS, uid: worker.uid, flags: ['too_long'] });
    const offSiteShift = buildClosedShift(YESTERDAY, { uid: worker.uid, inOnSite: false, inDistanceM: 2000 });

    await renderApp({ records: { member: [worker], shift: [offSiteShift, unresolvedShift] } });

    const [firstTitle] = screen.getAllByText(/^(Check-out to confirm|Off-site check-in)$/);
    expect(firstTitle).toHaveTextContent('Check-out to confirm');
  });

  test("omits the crew's check-out while the manager is at work", async () => {
    await renderApp({ records: { member: [worker], shift: [buildShift(), crewShift] } });

    expect(screen.queryByText('Crew not checked out')).toBeNull();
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

  test.each([
    {
      name: 'an off-site check-in',
      title: /^Off-site check-in/,
      shifts: [{ ...CLOSED_SHIFT, inOnSite: false, inDistanceM: 2000 }],
      action: 'Confirm as recorded',
    },
    {
      name: 'a shift that is too long',
      title: /^Check-out to confirm/,
      shifts: [buildClosedShift('2026-11-02', { ...ZERO_HOURS, flags: ['too_long'] })],
      action: 'Confirm as recorded',
    },
    {
      name: 'a duplicate shift',
      title: /^Shift recorded twice/,
      shifts: [CLOSED_SHIFT, buildClosedShift(YESTERDAY, { ...ZERO_HOURS, uid: JOZEF.uid, flags: ['overlap'] })],
      action: 'Keep selected shift',
    },
  ])('removes the item of $name once it is resolved', async ({ title, shifts, action }) => {
    await renderAppWithCrew({ shift: shifts });
    await pressButton(title);

    await pressButton(action);
    await openTab('Home');

    expect(screen.queryByRole('button', { name: title })).toBeNull();
  });
});

test('a day with an unconfirmed draft is not reported as missing', async () => {
  await renderApp({ records: { shift: [buildClosedShift(YESTERDAY)] }, drafts: [buildDraft({ day: YESTERDAY })] });

  expect(screen.getByText('A draft needs confirming')).toBeOnTheScreen();
  expect(screen.queryByText('A log entry is missing')).toBeNull();
});

describe('the item of a new member', () => {
  const worker = buildMember();

  test('lets a manager add a new member to a project', async () => {
    await renderApp({ records: { member: [worker] } });
    await pressButton(`${NEW_MEMBER_TITLE}, Jozef Baláž`);

    await pressControl('checkbox', /^Bytový dom Lipová/);
    await pressButton('Done');

    expect(screen.queryByText(NEW_MEMBER_TITLE)).toBeNull();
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

test('a worker whose only project is closed is listed', async () => {
  const closedProject = buildProject({ id: randomUUID(), status: 'closed', closedAt: NOW, memberUids: [JOZEF.uid] });

  await renderApp({ records: { member: [JOZEF], project: [buildProject(), closedProject] } });

  expect(screen.getByRole('button', { name: 'A member has no active project, Jozef Baláž' })).toBeOnTheScreen();
});

describe('a long list', () => {
  const newMembers = ['Adam', 'Boris', 'Cyril', 'Dušan', 'Emil', 'Fero'].map((displayName) =>
    buildMember({ displayName }),
  );

  test('does not let many items of one kind hide another kind', async () => {
    await renderApp({ records: { member: newMembers, materialMove: [buildMaterialMove({ direction: 'used' })] } });

    expect(screen.getAllByText(NEW_MEMBER_TITLE)).toHaveLength(3);
    expect(screen.getByRole('button', { name: /Betón/ })).toBeOnTheScreen();
  });

  test('counts shifts with different faults as one kind', async () => {
    const faults: Partial<Shift>[] = [
      { flags: ['overlap'] },
      { flags: ['too_long'] },
      { flags: ['mocked_location'] },
      { flags: ['clock_skew'] },
      { inOnSite: false },
    ];
    const shift = faults.map((fault) => buildClosedShift(YESTERDAY, { uid: JOZEF.uid, ...fault }));

    await renderAppWithCrew({ shift });

    expect(screen.getByText('A log entry is missing')).toBeOnTheScreen();
  });

  test('expands to all items', async () => {
    await renderApp({ records: { member: newMembers } });

    await pressButton('Show 2 more');

    expect(screen.getAllByText(NEW_MEMBER_TITLE)).toHaveLength(6);
  });
});

describe('one slow query', () => {
  const QUERY_DURATION_MS = 5000;

  afterEach(() => jest.mocked(shiftQueries.listShifts).mockRestore());

  test.each(['A draft needs confirming', 'Who is at work'])('delays "%s" until it has a result', async (text) => {
    jest
      .spyOn(shiftQueries, 'listShifts')
      .mockImplementation(() => new Promise((resolve) => setTimeout(() => resolve([]), QUERY_DURATION_MS)));
    await renderApp({ records: { member: [JOZEF], shift: [buildClosedShift(YESTERDAY)] }, drafts: [buildDraft()] });
    const itemBeforeResult = screen.queryByText(text);

    await advanceTime(QUERY_DURATION_MS);

    expect(itemBeforeResult).toBeNull();
    expect(screen.getByText(text)).toBeOnTheScreen();
  });
});
