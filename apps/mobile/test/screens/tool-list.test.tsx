import { describe, expect, test } from '@jest/globals';
import { ApiError } from '@logbook/domain';
import { screen, within } from '@testing-library/react-native';
import { COLORS_BY_SCHEME } from '../../src/ui/theme/colors';
import { MEMBERSHIP, PROJECT_ID } from '../support/test-entities';
import { buildTool } from '../support/test-tools';
import { openTab } from './support/navigation-steps';
import { CREW_MEMBER, openToolList } from './support/tool-steps';
import { fillField, pressButton, pressControl } from './support/user-steps';

describe('the tool list', () => {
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
    await openToolList([buildTool({ holderUid: CREW_MEMBER.uid }), buildTool({ name: 'Píla' })]);

    await pressButton('Search');
    await fillField('Name, serial, holder or project', 'balaz');

    expect(screen.getByText('Vŕtačka')).toBeOnTheScreen();
    expect(screen.queryByText('Píla')).toBeNull();
  });

  test('closes the search and drops its query with one button', async () => {
    await openToolList([buildTool()]);
    await pressButton('Search');
    await fillField('Name, serial, holder or project', 'pila');

    await pressButton('Close search');

    expect(screen.queryByLabelText('Name, serial, holder or project')).toBeNull();
    expect(screen.getByText('Vŕtačka')).toBeOnTheScreen();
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

  test.each([
    { name: 'a tool in the store', holderUid: null },
    { name: 'an issued tool', holderUid: MEMBERSHIP.uid },
  ])('hands over $name with four taps from Home', async ({ holderUid }) => {
    const { api } = await openToolList([buildTool({ holderUid })]);

    await pressButton('Hand over Vŕtačka');
    await pressControl('radio', /^Jozef Baláž/);
    await pressButton('Hand over the tool');

    expect(api.listInputs('moveTool')).toMatchObject([{ kind: 'handover', fromUid: holderUid }]);
  });
});

test("the handover button shows the holder's initials", async () => {
  await openToolList([buildTool({ holderUid: CREW_MEMBER.uid })]);

  const button = screen.getByRole('button', { name: 'Hand over Vŕtačka' });
  expect(within(button).getByText('JB', { includeHiddenElements: true })).toBeOnTheScreen();
});

describe('a tool that another phone took first', () => {
  async function takeConflictingTool(): Promise<void> {
    const tool = buildTool();
    const { syncRecords } = await openToolList([tool], {
      responses: { moveTool: new ApiError('tool_holder_changed', 'holder differs') },
    });
    await pressButton('Take Vŕtačka');
    await syncRecords({ tool: [buildTool({ id: tool.id, holderUid: CREW_MEMBER.uid })] });
  }

  test('has its holder named in the tool list', async () => {
    await takeConflictingTool();

    expect(screen.getByText('Jozef Baláž has this tool now.')).toBeOnTheScreen();
  });

  test('asks before the rejected move is discarded', async () => {
    await takeConflictingTool();

    await pressButton('Discard the change');

    expect(screen.getByText('Discard the change?')).toBeOnTheScreen();
  });

  test('loses its notice when the rejected move is discarded', async () => {
    await takeConflictingTool();
    await pressButton('Discard the change');

    await pressButton('Discard the change');

    expect(screen.queryByText('Jozef Baláž has this tool now.')).toBeNull();
  });

  test('is not counted again by the banner above the tool list', async () => {
    await takeConflictingTool();

    expect(screen.queryByRole('button', { name: '1 item was not sent' })).toBeNull();
  });

  test('has its holder named on the Sync screen instead of the general error', async () => {
    await takeConflictingTool();
    await openTab('Home');

    await pressButton('1 item was not sent');

    expect(screen.getByText('Jozef Baláž has this tool now')).toBeOnTheScreen();
    expect(screen.queryByText(/^Someone else has taken/)).toBeNull();
  });
});

test('a sole trader returns a tool from its row', async () => {
  const { api } = await openToolList([buildTool({ holderUid: MEMBERSHIP.uid })], { records: { member: [] } });

  await pressButton('Return Vŕtačka');

  expect(api.listInputs('moveTool')).toMatchObject([{ kind: 'return' }]);
});

test.each([
  { displayName: 'Jozef Baláž', expected: 'Jozef Baláž, Bytový dom Lipová' },
  { displayName: 'Hviezdoslav Podhradský-Belohorský', expected: 'Hviezdoslav Podhradský-B…\nBytový dom Lipová' },
])(
  'at a large font size, a row separates the holder $displayName from the project',
  async ({ displayName, expected }) => {
    await openToolList([buildTool({ holderUid: CREW_MEMBER.uid, projectId: PROJECT_ID })], {
      records: { member: [{ ...CREW_MEMBER, displayName }] },
      window: { fontScale: 2 },
    });

    expect(screen.getByText(expected, { normalizer: (text) => text })).toBeOnTheScreen();
  },
);
