import { describe, expect, test } from '@jest/globals';
import { ApiError, type Tool } from '@logbook/domain';
import { screen } from '@testing-library/react-native';
import { COLORS_BY_SCHEME } from '../../src/ui/theme/colors';
import { buildMember, COMPANY_ID, MEMBERSHIP } from '../support/test-entities';
import { buildTool, buildToolMove } from '../support/test-tools';
import { renderApp, type RenderOptions } from './support/render-app';
import { fillField, pressButton, pressControl } from './support/user-steps';

const JOZEF = buildMember({ hasAccount: false });
const FORMER_MEMBER = buildMember({ displayName: 'Milan Šimko', active: false });

async function openToolList(tools: Tool[], options: RenderOptions = {}) {
  const app = await renderApp({
    ...options,
    records: { member: [JOZEF, FORMER_MEMBER], tool: tools, ...options.records },
  });
  await pressControl('tab', 'Tools');
  return app;
}

async function openTool(tool: Tool, options?: RenderOptions) {
  const app = await openToolList([tool], options);
  await pressButton(/^Vŕtačka, /);
  return app;
}

async function selectMenuItem(label: string) {
  await pressButton('More options');
  await pressButton(label);
}

describe('the list', () => {
  test.each([
    { role: 'manager', text: 'Add the first tool' },
    { role: 'worker', text: /Once a manager adds tools/ },
  ] as const)('tells a $role what to do when it is empty', async ({ role, text }) => {
    await openToolList([], { role });

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test.each([
    { rentalEnd: '2027-01-09', text: 'Rental ends tomorrow', tone: 'warning' },
    { rentalEnd: '2027-01-08', text: 'Rental ends today', tone: 'danger' },
    { rentalEnd: '2027-01-07', text: 'Rental ended yesterday', tone: 'danger' },
  ] as const)('shows "$text" as $tone', async ({ rentalEnd, text, tone }) => {
    await openToolList([buildTool({ rented: true, rentalEnd })], { role: 'worker' });

    expect(screen.getByText(text)).toHaveStyle({ color: COLORS_BY_SCHEME.light[tone] });
  });

  test("finds a tool by its holder's name without diacritics", async () => {
    await openToolList([buildTool({ holderUid: JOZEF.uid }), buildTool({ name: 'Píla' })]);

    await pressButton('Search');
    await fillField('Name, serial, holder or project', 'balaz');

    expect(screen.getByText('Vŕtačka')).toBeOnTheScreen();
    expect(screen.queryByText('Píla')).toBeNull();
  });

  test("filters the member's own tools", async () => {
    await openToolList([buildTool({ holderUid: MEMBERSHIP.uid }), buildTool({ name: 'Píla' })]);

    await pressControl('radio', 'Mine · 1');

    expect(screen.getByText('Vŕtačka')).toBeOnTheScreen();
    expect(screen.queryByText('Píla')).toBeNull();
  });

  test('shows archived tools on request', async () => {
    await openToolList([buildTool({ archived: true })]);

    await pressButton('Show archive');

    expect(screen.getByRole('button', { name: 'Vŕtačka, Archived' })).toBeOnTheScreen();
  });

  test('takes a tool offline in one tap', async () => {
    await openToolList([buildTool()], { role: 'worker', settings: { isAirplaneMode: true } });

    await pressButton('Take Vŕtačka');

    expect(screen.getByLabelText('Vŕtačka, Peter Hudák · Bytový dom Lipová, Waiting to send')).toBeOnTheScreen();
  });

  test('says who has a tool that another phone took first', async () => {
    const tool = buildTool();
    const { syncRecords } = await openToolList([tool], {
      responses: { moveTool: new ApiError('tool_holder_changed', 'holder differs') },
    });

    await pressButton('Take Vŕtačka');
    await syncRecords({ tool: [buildTool({ id: tool.id, holderUid: JOZEF.uid })] });

    expect(screen.getByText('Jozef Baláž has this tool now.')).toBeOnTheScreen();
  });
});

describe('the detail', () => {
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

  test('offers neither the holder nor a deactivated member as recipient', async () => {
    await openTool(buildTool({ holderUid: MEMBERSHIP.uid }));

    await pressButton('Hand to…');

    expect(screen.getByRole('radio', { name: /Baláž|Hudák|Šimko/ })).toHaveAccessibleName(/Jozef Baláž/);
  });

  test("gives a worker no action on a colleague's tool", async () => {
    await openTool(buildTool({ holderUid: JOZEF.uid }), { role: 'worker' });

    expect(screen.queryByRole('button', { name: /Take|Hand|Return|More/ })).toBeNull();
  });

  test.each([
    { button: 'Return to store', tool: buildTool({ holderUid: JOZEF.uid }) },
    { button: 'Mark as found', tool: buildTool({ status: 'lost' }) },
  ])('"$button" puts the tool in the store', async ({ button, tool }) => {
    await openTool(tool);

    await pressButton(button);

    expect(screen.getByLabelText('Status: In store')).toBeOnTheScreen();
  });

  test.each([
    { action: 'Report lost', status: 'Reported lost' },
    { action: 'Returned to lessor', status: 'Archived' },
  ])('"$action" changes the status after a confirmation', async ({ action, status }) => {
    await openTool(buildTool({ holderUid: JOZEF.uid, rented: true }));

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

describe('the editor', () => {
  test('adds a rented tool', async () => {
    const { api } = await openToolList([]);
    await pressButton('Add the first tool');

    await fillField('Tool name', ' Píla ');
    await pressControl('radio', 'Rented');
    await pressButton('Save tool');

    expect(api.listInputs('createTool')).toMatchObject([{ name: 'Píla', serial: null, rentalEnd: '2027-01-15' }]);
  });

  test('sends only the changed field', async () => {
    const tool = buildTool();
    const { api } = await openTool(tool);
    await selectMenuItem('Edit tool');

    await fillField('Serial number', 'A-1');
    await pressButton('Save tool');

    expect(api.listInputs('updateTool')).toEqual([{ companyId: COMPANY_ID, id: tool.id, serial: 'A-1' }]);
  });
});
