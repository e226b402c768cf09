import { describe, expect, test } from '@jest/globals';
import { ApiError } from '@logbook/domain';
import { screen } from '@testing-library/react-native';
import { buildCompany, buildMaterialMove, buildMember, buildShift, COMPANY_ID } from '../support/test-entities';
import { buildTool } from '../support/test-tools';
import { openTab } from './support/navigation-steps';
import { renderApp, type RenderOptions } from './support/render-app';
import { fillField, pressButton, pressControl } from './support/user-steps';

const CONNECTION_TEXT = /^This needs a connection/;
const jozef = buildMember({ hourlyRate: 12 });
const jozefKey = { companyId: COMPANY_ID, uid: jozef.uid };

async function openSettings({ records, ...options }: RenderOptions = {}) {
  const company = [buildCompany({ inviteCode: 'K7MP4XR9' })];
  const app = await renderApp({ role: 'owner', records: { company, member: [jozef], ...records }, ...options });
  await openTab('Profile');
  await pressButton(/company settings$/);
  return app;
}

async function openJozef(options?: RenderOptions) {
  const app = await openSettings(options);
  await pressButton('All members');
  await pressButton(/^Jozef Baláž/);
  return app;
}

describe('company settings', () => {
  test('are hidden from a manager', async () => {
    await renderApp();

    await openTab('Profile');

    expect(screen.queryByRole('button', { name: /^Stavby Kováč/ })).toBeNull();
  });

  test('show an IČO that was saved offline as pending', async () => {
    await openSettings({ settings: { isAirplaneMode: true } });
    await pressButton(/IČO and address$/);
    await fillField('IČO', '12 345 678');

    await pressButton('Save changes');

    expect(screen.getByText('IČO 12 345 678')).toBeOnTheScreen();
    expect(screen.getByText('Waiting to send')).toBeOnTheScreen();
  });

  test('explain an invalid IČO', async () => {
    await openSettings();
    await pressButton(/IČO and address$/);
    await fillField('IČO', '123');

    await pressButton('Save changes');

    expect(screen.getByText(/^An IČO has 8 digits/)).toBeOnTheScreen();
  });

  test('send only the changed work rule', async () => {
    const { api } = await openSettings();
    await pressButton(/^Break,/);
    await pressButton('Lengthen: Break length');

    await pressButton('Save changes');

    expect(api.listInputs('updateCompany')).toEqual([{ companyId: COMPANY_ID, breakMinutes: 35 }]);
  });

  test('ask before discarding a changed work rule', async () => {
    await openSettings();
    await pressButton(/^Break,/);
    await pressButton('Lengthen: Break length');

    await pressButton('Close');

    expect(screen.getByRole('button', { name: 'Discard changes' })).toBeOnTheScreen();
  });

  test('play a haptic for a step of a work rule', async () => {
    const { platform } = await openSettings();
    await pressButton(/^Break,/);

    await pressButton('Lengthen: Break length');

    expect(platform.haptics.playedKinds).toEqual(['selection']);
  });

  test('share the invite code', async () => {
    const { platform } = await openSettings();

    await pressButton('Invite');

    expect(platform.shareSheet.sharedTexts).toEqual([expect.stringContaining('K7MP\u00a04XR9')]);
  });

  test('renew the invite code after a confirmation', async () => {
    const { api } = await openSettings();
    await pressButton('Change');

    await pressButton('Create a new code');

    expect(api.listInputs('renewInviteCode')).toEqual([{ companyId: COMPANY_ID }]);
  });

  test('hand the company over to the chosen member', async () => {
    const { api } = await openSettings();
    await pressButton('Hand over or close the company');
    await pressButton(/^Hand over the company/);
    await pressControl('radio', /^Jozef Baláž/);

    await pressButton('Hand over the company');

    expect(api.listInputs('transferOwnership')).toEqual([jozefKey]);
  });
});

describe('a member', () => {
  test.each([
    { text: '13,5 €', hourlyRate: 13.5 },
    { text: '', hourlyRate: null },
  ])('gets the rate $hourlyRate from "$text"', async ({ text, hourlyRate }) => {
    const { api } = await openJozef();
    await pressButton(/^Hourly rate/);
    await fillField('Hourly rate (€)', text);

    await pressButton('Save changes');

    expect(api.listInputs('updateMember')).toEqual([{ ...jozefKey, hourlyRate }]);
  });

  test('gets a new role', async () => {
    const { api } = await openJozef();
    await pressButton('Role, Worker');
    await pressControl('radio', /^Manager/);

    await pressButton('Change role');

    expect(api.listInputs('changeMemberRole')).toEqual([{ ...jozefKey, role: 'manager' }]);
  });

  test.each(['Role, Worker', 'End access'])('needs a connection for "%s"', async (name) => {
    await openJozef({ settings: { isAirplaneMode: true } });

    await pressButton(name);

    expect(screen.getByText(CONNECTION_TEXT)).toBeOnTheScreen();
  });

  test('without an account gets a personal invite code', async () => {
    const { api } = await openJozef({ records: { member: [{ ...jozef, hasAccount: false }] } });

    await pressButton('Invite to the app');

    expect(api.listInputs('renewPersonalInviteCode')).toEqual([jozefKey]);
  });

  test('has their last sync, open shift and tools listed before deactivation', async () => {
    await openJozef({
      records: {
        shift: [buildShift({ uid: jozef.uid })],
        tool: [buildTool({ name: 'Aku vŕtačka', status: 'issued', holderUid: jozef.uid })],
      },
      responses: { getLastSync: { lastSyncedAt: '2027-01-07T15:05:00.000Z' } },
    });

    await pressButton('End access');

    expect(screen.getByText('Phone last synced yesterday 16:05')).toBeOnTheScreen();
    expect(screen.getByText('Has not checked out')).toBeOnTheScreen();
    expect(screen.getByText('Aku vŕtačka')).toBeOnTheScreen();
  });

  test('who has joined another company cannot be reactivated', async () => {
    const responses = { reactivateMember: new ApiError('member_joined_elsewhere', 'another membership is active') };
    await openJozef({ records: { member: [{ ...jozef, active: false }] }, responses });

    await pressButton('Restore access');

    expect(screen.getByText(/^This person has another active membership/)).toBeOnTheScreen();
  });
});

describe('needs attention', () => {
  const newMembers = ['Adam', 'Boris', 'Cyril', 'Dušan', 'Emil', 'Fero'].map((displayName) =>
    buildMember({ displayName }),
  );
  const MEMBER_TITLE = 'A new member has no project';

  test('lets a manager add a new member to a project', async () => {
    await renderApp({ records: { member: [jozef] } });
    await pressButton(`${MEMBER_TITLE}, Jozef Baláž`);

    await pressControl('checkbox', /^Bytový dom Lipová/);
    await pressButton('Done');

    expect(screen.queryByText(MEMBER_TITLE)).toBeNull();
  });

  test('does not let many items of one kind hide another kind', async () => {
    await renderApp({ records: { member: newMembers, materialMove: [buildMaterialMove({ direction: 'used' })] } });

    expect(screen.getAllByText(MEMBER_TITLE)).toHaveLength(3);
    expect(screen.getByRole('button', { name: /Betón/ })).toBeOnTheScreen();
  });

  test('expands to all items', async () => {
    await renderApp({ records: { member: newMembers } });

    await pressButton('Show 2 more');

    expect(screen.getAllByText(MEMBER_TITLE)).toHaveLength(6);
  });
});
