import { formatDay, type Language, type logCommands, type LogEntryEdit } from '@logbook/domain';
import type { ContentFormatters } from '../../sync/command-content';
import { formatMaterialQuantity } from './entry/format-material-quantity';

/** Includes the materials and machines, so that a rejected entry or edit can be written again as an addendum. */
function formatEntryEdit({ formalText, materials, machines }: LogEntryEdit, language: Language): string {
  const materialLines = materials.map((material) =>
    [material.name, formatMaterialQuantity(material, language)].filter(Boolean).join(' '),
  );
  return [formalText, ...materialLines, ...machines].join('\n');
}

export const logContentFormatters: ContentFormatters<typeof logCommands> = {
  createLogEntry: formatEntryEdit,
  updateLogEntry: formatEntryEdit,
  deleteLogEntry: ({ day }, language) => formatDay(day, 'full', language),
  createVisitorEntry: ({ visitor, formalText }) => `${visitor.name}\n${formalText}`,
  signDay: ({ day, supervisorName }, language) =>
    [formatDay(day, 'full', language), supervisorName].filter(Boolean).join('\n'),
};
