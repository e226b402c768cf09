import { randomUUID } from 'node:crypto';
import { getOriginalUrl, type Photo } from '@logbook/domain';
import { DEMO_SITE } from '../../dev/fakes/fake-location-service';
import { COMPANY_ID, MEMBERSHIP, NOW, PROJECT_ID, TODAY } from './test-entities';

/** The default is an uploaded site photo that the signed-in member took at 10:00 today. */
export function buildPhoto(overrides: Partial<Photo> = {}): Photo {
  const { id = randomUUID(), projectId = PROJECT_ID } = overrides;
  const renditionDirectory = `/photos/${COMPANY_ID}/${projectId}/${id}/0123456789abcdef`;
  return {
    id,
    projectId,
    uid: MEMBERSHIP.uid,
    kind: 'site',
    day: TODAY,
    takenAt: NOW,
    caption: null,
    widthPx: 1536,
    heightPx: 2048,
    shapes: [],
    logEntryId: null,
    ...DEMO_SITE,
    offSiteDistanceM: null,
    isSigned: false,
    uploadState: 'done',
    originalUrl: getOriginalUrl({ companyId: COMPANY_ID, projectId, id }),
    annotatedUrl: overrides.shapes ? `${renditionDirectory}/annotated.jpg` : null,
    previewUrl: `${renditionDirectory}/preview.jpg`,
    thumbnailUrl: `${renditionDirectory}/thumbnail.jpg`,
    ...overrides,
  };
}
