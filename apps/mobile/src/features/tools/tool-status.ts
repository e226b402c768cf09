import type { Tool } from '@logbook/domain';
import type { IconComponent } from '../../ui/Icon';
import type { Tone } from '../../ui/theme/colors';
import { MOVE_ICONS } from './tool-icons';

type DisplayStatus = Tool['status'] | 'archived';

export const STATUS_STYLES: Record<DisplayStatus, { icon: IconComponent; tone?: Tone }> = {
  in_store: { icon: MOVE_ICONS.return, tone: 'success' },
  issued: { icon: MOVE_ICONS.take },
  lost: { icon: MOVE_ICONS.lost, tone: 'warning' },
  archived: { icon: MOVE_ICONS.archive },
};

export function getDisplayStatus(tool: Tool): DisplayStatus {
  return tool.archived ? 'archived' : tool.status;
}
