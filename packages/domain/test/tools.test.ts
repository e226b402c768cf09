import { expect, test } from 'vitest';
import {
  applyToolMove,
  canMoveTool,
  createStoredTool,
  findRentalStatus,
  parseInput,
  type Tool,
  TOOL_MOVE_KINDS,
  toolCommands,
  type ToolMoveInput,
} from '../src';

const ID = '00000000-0000-4000-8000-000000000001';
const WORKER = { uid: '00000000-0000-4000-8000-000000000002', role: 'worker' } as const;
const MANAGER = { uid: '00000000-0000-4000-8000-000000000003', role: 'manager' } as const;

const STORED_TOOL = createStoredTool({
  id: ID,
  companyId: ID,
  name: 'Píla',
  serial: null,
  rented: false,
  rentalEnd: null,
  projectId: null,
});
const WORKER_TOOL: Tool = { ...STORED_TOOL, status: 'issued', holderUid: WORKER.uid, projectId: ID };
const MANAGER_TOOL: Tool = { ...WORKER_TOOL, holderUid: MANAGER.uid };
const LOST_TOOL: Tool = { ...STORED_TOOL, status: 'lost' };
const ARCHIVED_TOOL: Tool = { ...STORED_TOOL, archived: true };

function createMoveInput(overrides: Partial<ToolMoveInput>): ToolMoveInput {
  const ids = { id: ID, companyId: ID, toolId: ID, projectId: ID };
  return { ...ids, kind: 'take', fromUid: null, toUid: null, at: '2027-01-08T06:00:00.000Z', ...overrides };
}

test.for([
  { name: 'a worker, stored tool', actor: WORKER, tool: STORED_TOOL, expected: ['take'] },
  { name: 'a worker, own tool', actor: WORKER, tool: WORKER_TOOL, expected: ['handover', 'return'] },
  { name: "a worker, colleague's tool", actor: WORKER, tool: MANAGER_TOOL, expected: [] },
  { name: 'a worker, lost tool', actor: WORKER, tool: LOST_TOOL, expected: [] },
  { name: 'a worker, archived tool', actor: WORKER, tool: ARCHIVED_TOOL, expected: [] },
  {
    name: 'a manager, own tool',
    actor: MANAGER,
    tool: MANAGER_TOOL,
    expected: ['handover', 'return', 'lost', 'archive'],
  },
  {
    name: "a manager, worker's tool",
    actor: MANAGER,
    tool: WORKER_TOOL,
    expected: ['take', 'handover', 'return', 'lost', 'archive'],
  },
  { name: 'a manager, lost tool', actor: MANAGER, tool: LOST_TOOL, expected: ['found', 'archive'] },
  { name: 'a manager, archived tool', actor: MANAGER, tool: ARCHIVED_TOOL, expected: ['restore'] },
])('limits the moves for $name', ({ actor, tool, expected }) => {
  expect(TOOL_MOVE_KINDS.filter((kind) => canMoveTool(actor, tool, kind))).toEqual(expected);
});

test.for([
  { kind: 'return', tool: WORKER_TOOL, status: 'in_store', archived: false },
  { kind: 'lost', tool: WORKER_TOOL, status: 'lost', archived: false },
  { kind: 'archive', tool: WORKER_TOOL, status: 'in_store', archived: true },
  { kind: 'found', tool: LOST_TOOL, status: 'in_store', archived: false },
  { kind: 'restore', tool: ARCHIVED_TOOL, status: 'in_store', archived: false },
] as const)('leaves no holder or project after a move of kind $kind', ({ kind, tool, status, archived }) => {
  const { state } = applyToolMove(MANAGER, tool, createMoveInput({ kind, fromUid: tool.holderUid }));

  expect(state).toEqual({ holderUid: null, projectId: null, status, archived, moveCount: 1 });
});

test('rejects a take in the name of another member', () => {
  expect(() => applyToolMove(WORKER, STORED_TOOL, createMoveInput({ toUid: MANAGER.uid }))).toThrow('"toUid"');
});

test.for([
  { name: 'a handover to nobody', overrides: { kind: 'handover', fromUid: WORKER.uid, toUid: null } },
  { name: 'a handover to the holder', overrides: { kind: 'handover', fromUid: WORKER.uid, toUid: WORKER.uid } },
  { name: 'a return to a member', overrides: { kind: 'return', fromUid: WORKER.uid, toUid: MANAGER.uid } },
] as const)('rejects the input of $name', ({ overrides }) => {
  expect(() => parseInput(toolCommands.moveTool.inputSchema, createMoveInput(overrides))).toThrow('"toUid"');
});

test.for([
  { rentalEnd: '2027-01-10', expected: 'running' },
  { rentalEnd: '2027-01-09', expected: 'endsTomorrow' },
  { rentalEnd: '2027-01-08', expected: 'endsToday' },
  { rentalEnd: '2027-01-07', expected: 'overdue' },
  { rentalEnd: null, expected: undefined },
])('on 8 January, a rental that ends on $rentalEnd is $expected', ({ rentalEnd, expected }) => {
  expect(findRentalStatus({ rentalEnd, archived: false }, '2027-01-08')).toBe(expected);
});

test('gives an archived tool no rental status', () => {
  expect(findRentalStatus({ rentalEnd: '2027-01-07', archived: true }, '2027-01-08')).toBeUndefined();
});
