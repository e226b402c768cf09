import { type Company, type DayRange, formatDayRange, formatIco, type Project } from '@logbook/domain';
import type { Services } from '../../services';
import { listProjectFacts } from './list-project-facts';
import type { PageFrame } from './pdf/page-frame';
import { readLogo } from './read-logo';
import type { ReportJob } from './report-writer';

interface ReportSubject {
  title: string;
  company: Company;
  project: Project | undefined;
}

export async function createPageFrame(
  services: Pick<Services, 'fileStorage' | 'errorReporter'>,
  { query, createdAt }: ReportJob<DayRange>,
  { title, company, project }: ReportSubject,
): Promise<PageFrame> {
  const companyDetails = ['Zhotoviteľ', company.ico && `IČO ${formatIco(company.ico)}`, company.address];
  return {
    companyName: company.name,
    companyDetails: companyDetails.filter(Boolean).join(' · '),
    logo: await readLogo(services, company.logoUrl),
    title,
    period: formatDayRange(query, 'sk'),
    facts: listProjectFacts(project),
    createdAt,
  };
}
