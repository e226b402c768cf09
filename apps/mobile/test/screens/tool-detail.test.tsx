import { describe, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { MEMBERSHIP } from '../support/test-entities';
import { buildTool, buildToolMove } from '../support/test-tools';
import { selectMenuItem } from './support/navigation-steps';
import { renderApp } from './support/render-app';
import { CREW_MEMBER, openTool } from './support/tool-steps';
import { pressButton, pressControl } from './support/user-steps';

describe('the tool detail', () => {
  test('counts the remaining days of a rental', async () => {
    await openTool(buildTool({ rented: true, rentalEnd: '2027-01-15' }));

    expect(screen.getByText('7 days left')).toBeOnTheScreen();
  });

  test('returns to the list from a tool that no longer exists', async () => {
    const { syncRecords } = await openTool(buildTool());
    await syncRecords({ tool: [] });

    await pressButton('Got it');

    expect(screen.getByText('Add the first tool')).toBeOnTheScreen();
  });

  test('puts a handover on top of the history', async () => {
    const tool = buildTool({ holderUid: MEMBERSHIP.uid, moveCount: 1 });
    await openTool(tool, { role: 'worker', records: { toolMove: [buildToolMove(tool.id)] } });

    await pressButton('Hand to…');
    await pressControl('radio', /Jozef Baláž/);
    await pressButton('Hand over the tool');

    expect(screen.getAllByLabelText(/→/)[0]).toHaveAccessibleName('Peter Hudák → Jozef Baláž');
  });

  test('offers a sole trader no handover', async () => {
    await openTool(buildTool({ holderUid: MEMBERSHIP.uid }), { records: { member: [] } });

    expect(screen.queryByRole('button', { name: 'Hand to…' })).toBeNull();
  });

  test('offers neither the holder nor a deactivated member as recipient', async () => {
    await openTool(buildTool({ holderUid: MEMBERSHIP.uid }));

    await pressButton('Hand to…');

    expect(screen.getByRole('radio', { name: /Baláž|Hudák|Šimko/ })).toHaveAccessibleName(/Jozef Baláž/);
  });

  test("gives a worker no action on a colleague's tool", async () => {
    await openTool(buildTool({ holderUid: CREW_MEMBER.uid }), { role: 'worker' });

    expect(screen.queryByRole('button', { name: /Take|Hand|Return|More/ })).toBeNull();
  });

  test.each([
    { button: 'Return to storage', tool: buildTool({ holderUid: CREW_MEMBER.uid }) },
    { button: 'Mark as found', tool: buildTool({ status: 'lost' }) },
  ])('"$button" puts the tool in the store', async ({ button, tool }) => {
    await openTool(tool);

    await pressButton(button);

    expect(screen.getByLabelText('Status: In storage')).toBeOnTheScreen();
  });

  test.each([
    { action: 'Report lost', status: 'Reported lost' },
    { action: 'Return to rental shop', status: 'Archived' },
  ])('"$action" changes the status after a confirmation', async ({ action, status }) => {
    await openTool(buildTool({ holderUid: CREW_MEMBER.uid, rented: true }));

    await selectMenuItem(action);
    await pressButton(action);

    expect(screen.getByLabelText(`Status: ${status}`)).toBeOnTheScreen();
  });

  test('extends an overdue rental from Home, counting from today', async () => {
    const { api } = await renderApp({ records: { tool: [buildTool({ rented: true, rentalEnd: '2027-01-05' })] } });

    await pressButton(/^Rental ended/);
    await pressButton('Extend');
    await pressControl('radio', '+3 days');
    await pressButton('Extend rental');

    expect(api.listInputs('updateTool')).toMatchObject([{ rentalEnd: '2027-01-11' }]);
  });
});
