import type { Tool } from '@logbook/domain';
import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuButton, type MenuItem } from '../../../ui/sheets/MenuButton';
import { MOVE_ICONS } from '../tool-icons';
import { useToolMover } from '../use-tool-mover';
import type { ToolSheetName } from './ToolSheet';

export function ToolMenu({
  tool,
  onOpenSheet,
}: {
  tool: Tool;
  onOpenSheet: (name: ToolSheetName) => void;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { canMove } = useToolMover(tool);

  const items: MenuItem[] = [
    { icon: Pencil, label: t('tools.edit'), onPress: () => navigation.navigate('EditTool', { tool }) },
  ];
  if (tool.rented && !tool.archived) {
    items.push({ icon: CalendarPlus, label: t('tools.extendRental'), onPress: () => onOpenSheet('extendRental') });
  }
  if (canMove('archive')) {
    const label = t(tool.rented ? 'tools.actions.returnToLessor' : 'tools.actions.archive');
    items.push({ icon: MOVE_ICONS.archive, label, onPress: () => onOpenSheet('archive') });
  }
  if (canMove('lost')) {
    items.push({
      icon: MOVE_ICONS.lost,
      label: t('tools.actions.lost'),
      color: 'danger',
      onPress: () => onOpenSheet('lost'),
    });
  }

  return <MenuButton title={tool.name} items={items} />;
}
