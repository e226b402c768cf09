import type { DayRange } from '@logbook/domain';
import { extractText } from 'unpdf';
import { type ApiClient, getBody } from './api-client';
import { TODAY } from './test-inputs';

export const THIS_WEEK: DayRange = { from: '2027-01-04', to: TODAY };

export async function downloadLogPdf(client: ApiClient, projectId: string): Promise<Uint8Array> {
  return new Uint8Array(await getBody(client.downloadLogReport({ projectId, ...THIS_WEEK })));
}

export function downloadLogWorkbook(client: ApiClient, projectId: string): Promise<Buffer> {
  return getBody(client.downloadLogReport({ projectId, ...THIS_WEEK, format: 'xlsx' }));
}

/** Returns the text of each page of this week's log report, with every run of whitespace as one space. */
export async function downloadLogPages(client: ApiClient, projectId: string): Promise<string[]> {
  const { text: pages } = await extractText(await downloadLogPdf(client, projectId));
  return pages.map((page) => page.replace(/\s+/g, ' '));
}
