import { ENDPOINTS, formatShortSiteAddress, isRecordedOffSite } from '@logbook/domain';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../../data/runtime-context';
import { useProject } from '../../projects/project-queries';
import type { LogDraft } from './log-draft';

/** Returns the address that the entry will get: the project's, or only the town when it was recorded off site. */
export function useDraftAddress({ projectId, fix }: LogDraft): string {
  const { t } = useTranslation();
  const { api } = useRuntime();
  const { data: project } = useProject(projectId);
  const offSitePosition = project && isRecordedOffSite(project, fix) ? { lat: fix.lat, lng: fix.lng } : null;
  const { data: geocoding } = useQuery({
    queryKey: ['address', offSitePosition],
    queryFn: offSitePosition ? () => api.fetchEndpoint(ENDPOINTS.findAddress, offSitePosition) : skipToken,
  });

  if (offSitePosition) return [geocoding?.town, t('log.recordedOffSite')].filter(Boolean).join(', ');
  return project ? formatShortSiteAddress(project) : '';
}
