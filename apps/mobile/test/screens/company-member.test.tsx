import { describe, expect, test } from '@jest/globals';
import { ApiError } from '@logbook/domain';
import { screen } from '@testing-library/react-native';
import { buildShift } from '../support/test-entities';
import { buildTool } from '../support/test-tools';
import { openCompanySettings, WORKER, WORKER_KEY } from './support/company-steps';
import type { RenderOptions } from './support/render-app';
import { fillField, pressButton, pressControl } from './support/user-steps';

async function openWorker(options?: RenderOptions) {
  const app = await openCompanySettings(options);
  await pressButton('All members');
  await pressButton(/^Jozef Baláž/);
  return app;
}

test('the member list gives a trade its own line at font scale 2', async () => {
  await openCompanySettings({ records: { member: [{ ...WORKER, trade: 'BOZP technik' }] }, window: { fontScale: 2 } });

  await pressButton('All members');

  expect(screen.getByText('BOZP technik')).toBeOnTheScreen();
});

describe('a member', () => {
  test.each([
    { text: '13,5 €', hourlyRate: 13.5 },
    { text: '', hourlyRate: null },
  ])('gets the rate $hourlyRate from "$text"', async ({ text, hourlyRate }) => {
    const { api } = await openWorker();
    await pressButton(/^Hourly rate/);
    await fillField('Hourly rate (€)', text);

    await pressButton('Save changes');

    expect(api.listInputs('updateMember')).toEqual([{ ...WORKER_KEY, hourlyRate }]);
  });

  test('gets a new role', async () => {
    const { api } = await openWorker();
    await pressButton('Role, Worker');
    await pressControl('radio', /^Manager/);

    await pressButton('Change role');

    expect(api.listInputs('changeMemberRole')).toEqual([{ ...WORKER_KEY, role: 'manager' }]);
  });

  test('is offered removal instead of an end of access without an account', async () => {
    await openWorker({ records: { member: [{ ...WORKER, hasAccount: false }] } });

    expect(screen.getByRole('button', { name: 'Remove from company' })).toBeOnTheScreen();
  });

  test.each(['Role, Worker', 'End access'])('needs a connection for "%s"', async (name) => {
    await openWorker({ settings: { isAirplaneMode: true } });

    await pressButton(name);

    expect(screen.getByText(/^This needs a connection/)).toBeOnTheScreen();
  });

  test('without an account gets a personal invite code', async () => {
    const { api } = await openWorker({ records: { member: [{ ...WORKER, hasAccount: false }] } });

    await pressButton('Invite to the app');

    expect(api.listInputs('renewPersonalInviteCode')).toEqual([WORKER_KEY]);
  });

  test('has their last sync, open shift and tools listed before deactivation', async () => {
    await openWorker({
      records: {
        shift: [buildShift({ uid: WORKER.uid })],
        tool: [buildTool({ name: 'Aku vŕtačka', status: 'issued', holderUid: WORKER.uid })],
      },
      responses: { getLastSync: { lastSyncedAt: '2027-01-07T15:05:00.000Z' } },
    });

    await pressButton('End access');

    expect(screen.getByText('Phone last synced yesterday at 16:05')).toBeOnTheScreen();
    expect(screen.getByText('Has not checked out')).toBeOnTheScreen();
    expect(screen.getByText('Aku vŕtačka')).toBeOnTheScreen();
  });

  test('who has joined another company cannot be reactivated', async () => {
    const responses = { reactivateMember: new ApiError('member_joined_elsewhere', 'another membership is active') };
    await openWorker({ records: { member: [{ ...WORKER, active: false }] }, responses });

    await pressButton('Restore access');

    expect(screen.getByText(/^This person has another active membership/)).toBeOnTheScreen();
  });
});
