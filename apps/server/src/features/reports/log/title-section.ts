import { formatDay, formatSiteAddress, PROJECT_DETAIL_NAMES, type ProjectDetailName } from '@logbook/domain';
import type { ReportSection } from '../pdf/render-report';
import { drawStatBox } from '../pdf/stat-box';
import { drawTables } from '../pdf/table';
import { PAGE, TEXT_STYLES } from '../pdf/theme';
import { formatSingleLine, NO_VALUE } from '../report-texts';
import type { LogReport } from './load-log-report';

const DETAIL_LABELS: Record<ProjectDetailName, string> = {
  client: 'Stavebník',
  contractor: 'Zhotoviteľ',
  siteManager: 'Stavbyvedúci',
  supervisor: 'Stavebný dozor',
  designer: 'Projektant',
  permit: 'Povolenie stavby',
  cadastralArea: 'Katastrálne územie',
  parcels: 'Parcely',
};

const LABEL_WIDTH = 130;

export function createTitleSection({ project, company, details, days }: LogReport): ReportSection {
  const values = {
    ...details,
    client: details.client ?? project.client,
    contractor: details.contractor ?? company.name,
  };
  const signedDayCount = days.filter((day) => day.signatures.length > 0).length;
  const rows = [
    ['Stavba', formatSingleLine(project.name)],
    ['Miesto stavby', formatSingleLine(formatSiteAddress(project))],
    ...PROJECT_DETAIL_NAMES.map((name) => [DETAIL_LABELS[name], values[name] ?? NO_VALUE]),
  ];

  return {
    title: 'Titulný list stavebného denníka',
    draw(document) {
      drawStatBox(document, [
        { label: 'Začiatok stavby', value: formatDay(project.startDate, 'numeric', 'sk') },
        { label: 'Dni v tomto výkaze', value: String(days.length) },
        { label: 'Z toho podpísané', value: String(signedDayCount) },
      ]);
      drawTables(document, [
        {
          title: 'Údaje o stavbe',
          columns: [
            { width: LABEL_WIDTH, style: TEXT_STYLES.secondary },
            { width: PAGE.width - LABEL_WIDTH, style: TEXT_STYLES.strong },
          ],
          rows,
          footnote:
            'Podpisy v denníku boli napísané prstom na displeji telefónu. Nie sú to kvalifikované elektronické podpisy.',
        },
      ]);
    },
  };
}
