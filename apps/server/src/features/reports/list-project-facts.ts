import { formatSiteAddress, type Project } from '@logbook/domain';
import type { LabelledValue } from './pdf/stat-box';
import { NO_VALUE } from './report-texts';

/** Returns the facts of a report's header. Without `project`, the report covers the whole company. */
export function listProjectFacts(project: Project | undefined): LabelledValue[] {
  if (!project) return [{ label: 'Zákazka', value: 'Všetky zákazky' }];
  return [
    { label: 'Zákazka', value: project.name },
    { label: 'Miesto stavby', value: formatSiteAddress(project) },
    { label: 'Klient', value: project.client ?? NO_VALUE },
  ];
}
