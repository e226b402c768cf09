import { randomUUID } from 'node:crypto';
import { getBody } from './api-client';
import type { TestMember } from './create-test-company';
import { createTestImage } from './create-test-image';

/** Uploads a logo of 300 × 100 px, and returns the receipt. */
export async function uploadTestLogo(owner: TestMember) {
  const file = await createTestImage(300, 100).png().toBuffer();
  return getBody(owner.uploadLogo({ companyId: owner.companyId, logoId: randomUUID() }, { file }));
}
