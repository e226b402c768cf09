import readExcelFile from 'read-excel-file/node';
import { extractText } from 'unpdf';
import { describe, expect } from 'vitest';
import { type ApiClient, getBody } from '../../apps/server/test/support/api-client';
import { THIS_WEEK } from '../../apps/server/test/support/download-report';
import { pullScope } from '../../apps/server/test/support/pull-records';
import { getMemberKey } from '../../apps/server/test/support/test-members';
import { storeConfidentialData } from './support/confidential-data';
import { test as syncTest } from './support/sync-test';

const MANAGER_KINDS = [
  "owner's shift",
  'absence',
  'log entry',
  'material',
  'signature',
  'project details',
  'other project',
  "other project's message",
];

const test = syncTest.extend<{ listConfidentialKinds: (text: string) => string[] }>({
  listConfidentialKinds: async ({ company, projectId }, use) => use(await storeConfidentialData(company, projectId)),
});

async function pullAllScopes(client: ApiClient): Promise<string> {
  const { scopes } = await getBody(client.listScopes({}));
  return JSON.stringify([scopes, await Promise.all(scopes.map((scope) => pullScope(client, scope.id)))]);
}

async function readReportText(report: Buffer, format: 'pdf' | 'xlsx'): Promise<string> {
  const content = format === 'pdf' ? await extractText(new Uint8Array(report)) : await readExcelFile(report);
  // Reports print a decimal comma.
  return JSON.stringify(content).replace(/(\d),(\d)/g, '$1.$2');
}

test.for([
  { role: 'worker', expected: [] },
  { role: 'manager', expected: MANAGER_KINDS },
] as const)(
  'the change feed sends a $role only what the role may see',
  async ({ role, expected }, { company, listConfidentialKinds }) => {
    expect(listConfidentialKinds(await pullAllScopes(company[role]))).toEqual(expected);
  },
);

describe("the bytes of a phone's database files", () => {
  test.for([
    { role: 'worker', expected: [] },
    { role: 'manager', expected: MANAGER_KINDS },
    {
      role: 'owner',
      expected: [
        'hourly rate',
        'company invite code',
        'personal invite code',
        "owner's off-site position",
        ...MANAGER_KINDS,
      ],
    },
  ] as const)(
    'hold only what the $role may see',
    async ({ role, expected }, { company, openPhone, listConfidentialKinds }) => {
      const phone = await openPhone(company[role]);

      expect(listConfidentialKinds(phone.services.readDatabaseFiles())).toEqual(expected);
    },
  );

  test.for([
    { role: 'manager', expected: ["owner's off-site position", ...MANAGER_KINDS] },
    { role: 'worker', expected: ["owner's off-site position", "owner's shift"] },
  ] as const)(
    'keep only what a $role may see after the owner is demoted',
    async ({ role, expected }, { owner, manager, openPhone, listConfidentialKinds }) => {
      const phone = await openPhone(owner);
      await getBody(owner.transferOwnership(getMemberKey(manager)));
      await getBody(manager.changeMemberRole({ ...getMemberKey(owner), role }));

      await phone.runSync();

      expect(listConfidentialKinds(phone.services.readDatabaseFiles())).toEqual(expected);
    },
  );

  test('hold nothing confidential after a deactivation', async ({
    owner,
    manager,
    openPhone,
    listConfidentialKinds,
  }) => {
    const phone = await openPhone(manager);
    await getBody(owner.deactivateMember(getMemberKey(manager)));

    await phone.runSync();

    expect(listConfidentialKinds(phone.services.readDatabaseFiles())).toEqual([]);
  });
});

test.for([
  { name: 'downloadLogReport', format: 'pdf', expected: ['log entry', 'material', 'project details'] },
  { name: 'downloadLogReport', format: 'xlsx', expected: ['log entry', 'material'] },
  { name: 'downloadAttendanceReport', format: 'pdf', expected: [] },
  { name: 'downloadAttendanceReport', format: 'xlsx', expected: [] },
] as const)(
  '$name as $format holds no rate or position, even for the owner',
  async ({ name, format, expected }, { owner, projectId, listConfidentialKinds }) => {
    const report = await getBody(owner[name]({ projectId, ...THIS_WEEK, format }));

    const text = await readReportText(report, format);
    expect(text).toContain('Martin Kováč');
    expect(listConfidentialKinds(text)).toEqual(expected);
  },
);
