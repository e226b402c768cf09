import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { addDays, DEFAULT_WORK_RULES, getInstantAtLocalTime } from '@logbook/domain';
import sharp from 'sharp';
import { insertCompany } from '../../src/features/company/company-queries';
import { generateInviteCode } from '../../src/features/company/generate-invite-code';
import { getLogoUrl, setCompanyLogo, storeLogo } from '../../src/features/company/logo';
import { createWriteContext, type SeedContext } from './seed-context';
import { DEMO_COMPANY_ID, DEMO_MEMBERS } from './seed-members';

const COMPANY_AGE_DAY_COUNT = 200;

const LOGO_SVG = `
  <svg xmlns="http://www.w3.org/2000/svg" width="512" height="512" viewBox="0 0 48 48">
    <rect width="48" height="48" rx="10" fill="#1F3D5C"/>
    <path d="M12 11h8v26h-8zM22 24l14 13H22z" fill="#FFFFFF"/>
    <path d="M22 11h14L22 23z" fill="#E58A4E"/>
  </svg>`;

export async function seedCompany(seed: SeedContext): Promise<void> {
  await insertCompany(seed.services.database, {
    id: DEMO_COMPANY_ID,
    name: 'Stavby Kováč s.r.o.',
    ico: '12345678',
    address: 'Priemyselná 5, 917 01 Trnava',
    logoUrl: null,
    inviteCode: generateInviteCode(),
    createdAt: getInstantAtLocalTime(addDays(seed.today, -COMPANY_AGE_DAY_COUNT), 9 * 60),
    ...DEFAULT_WORK_RULES,
  });

  const logoUrl = getLogoUrl({ companyId: DEMO_COMPANY_ID, logoId: randomUUID() });
  const logo = await sharp(Buffer.from(LOGO_SVG.trim())).png().toBuffer();
  await storeLogo(seed.services.fileStorage, logoUrl, Readable.from(logo));
  await setCompanyLogo(createWriteContext(seed, DEMO_MEMBERS.martin, seed.now), logoUrl);
}
