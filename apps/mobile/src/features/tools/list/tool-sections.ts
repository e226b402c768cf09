import { groupBy, type Tool } from '@logbook/domain';
import type { Local } from '../../../database/record-queries';

const SECTIONS = ['rented', 'owned', 'archived'] as const;

type ToolSection = (typeof SECTIONS)[number];

/** A section header or a tool. */
export type ToolListItem = ToolSection | Local<Tool>;

const OPEN_ENDED_DAY = '9999-12-31';

function getSection(tool: Tool): ToolSection {
  if (tool.archived) return 'archived';
  return tool.rented ? 'rented' : 'owned';
}

function getRentalEndMs(tool: Tool): number {
  return Date.parse(tool.rentalEnd ?? OPEN_ENDED_DAY);
}

/** Puts `tools` under their headers. Rentals are ordered by their end, and the others keep their order. */
export function listSectionItems(tools: Local<Tool>[]): ToolListItem[] {
  const toolsBySection = groupBy(tools, getSection);
  toolsBySection.get('rented')?.sort((left, right) => getRentalEndMs(left) - getRentalEndMs(right));

  return SECTIONS.flatMap((section) => {
    const sectionTools = toolsBySection.get(section);
    return sectionTools ? [section, ...sectionTools] : [];
  });
}
