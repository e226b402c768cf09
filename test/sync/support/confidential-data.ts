import { randomUUID } from 'node:crypto';
import { getBody } from '../../../apps/server/test/support/api-client';
import type { TestCompany } from '../../../apps/server/test/support/create-test-company';
import { createAbsenceInput } from '../../../apps/server/test/support/test-absences';
import { createCheckInInput, OFF_SITE_FIX } from '../../../apps/server/test/support/test-inputs';
import { signToday } from '../../../apps/server/test/support/test-log';
import { createMaterialMoveInput } from '../../../apps/server/test/support/test-materials';
import { createMessageInput } from '../../../apps/server/test/support/test-messages';
import { createPhotoInput } from '../../../apps/server/test/support/test-photos';
import { createTestLogEntry, createTestProject } from '../../../apps/server/test/support/test-records';

/** Stores one value of each confidential kind. Returns a function that names the kinds whose value a text contains. */
export async function storeConfidentialData(company: TestCompany, projectId: string) {
  const { companyId, owner } = company;
  const uid = randomUUID();
  await getBody(owner.createMember({ companyId, uid, displayName: 'Milan Oravec', trade: null }));
  const values = {
    'hourly rate': '987.65',
    'company invite code': company.inviteCode,
    'personal invite code': (await getBody(owner.renewPersonalInviteCode({ companyId, uid }))).inviteCode,
    "owner's off-site position": String(OFF_SITE_FIX.lat).slice(0, 6),
    "owner's e-mail address": owner.session.account.email,
    "owner's shift": randomUUID(),
    absence: 'Operácia kolena',
    'log entry': 'Výstuž nezodpovedá projektu.',
    material: 'Medený plech',
    signature: randomUUID(),
    'project details': 'SP 4711/2026',
    'other project': 'Vila Záhorská',
    "other project's message": 'Kľúč je pod rohožkou.',
  };

  await getBody(owner.updateMember({ companyId, uid: owner.uid, hourlyRate: Number(values['hourly rate']) }));
  await getBody(owner.checkIn(createCheckInInput(projectId, { id: values["owner's shift"], fix: OFF_SITE_FIX })));
  await getBody(owner.createAbsence(createAbsenceInput(uid, { note: values.absence })));
  await getBody(owner.createPhoto(createPhotoInput(projectId, { fix: OFF_SITE_FIX })));
  await createTestLogEntry(owner, projectId, { formalText: values['log entry'], fix: OFF_SITE_FIX });
  await getBody(owner.createMaterialMove(createMaterialMoveInput(projectId, { name: values.material })));
  await signToday(owner, projectId, { id: values.signature });
  await getBody(owner.updateProjectDetails({ companyId, id: projectId, permit: values['project details'] }));
  const otherProjectId = await createTestProject(owner, { name: values['other project'] });
  await getBody(owner.sendMessage(createMessageInput(otherProjectId, { text: values["other project's message"] })));

  return (text: string) => Object.entries(values).flatMap(([kind, value]) => (text.includes(value) ? [kind] : []));
}
