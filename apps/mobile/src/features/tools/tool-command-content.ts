import { formatDay, type Language, type toolCommands, type ToolFields } from '@logbook/domain';
import { type ContentFormatters, joinContentParts } from '../../sync/command-content';

function formatToolFields({ name, serial, rentalEnd }: Partial<ToolFields>, language: Language): string {
  return joinContentParts([name, serial, rentalEnd && formatDay(rentalEnd, 'numeric', language)]);
}

export const toolContentFormatters: ContentFormatters<typeof toolCommands> = {
  createTool: formatToolFields,
  updateTool: formatToolFields,
  // The input holds only ids. `QueuedToolMove` looks up their names.
  moveTool: () => '',
};
