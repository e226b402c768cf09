import { capitalizeText, countDays, type Tool } from '@logbook/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../../data/use-now';
import { useWeekdayFormat } from '../../../data/use-weekday-format';
import { IconTile } from '../../../ui/feedback/IconTile';
import { Notice } from '../../../ui/feedback/Notice';
import { Button } from '../../../ui/input/Button';
import { ControlRow } from '../../../ui/layout/ControlRow';
import { ListGroup } from '../../../ui/layout/ListGroup';
import { ListRow } from '../../../ui/layout/ListRow';
import { useHasRole } from '../../members/current-member';
import { useRentalLabel } from '../use-rental-label';
import { CARD_LEADING_SIZE } from './HolderCard';
import type { ToolSheetName } from './ToolSheet';

interface RentalNoticeProps {
  tool: Tool;
  onOpenSheet: (name: ToolSheetName) => void;
}

const BUTTON_STYLE = { variant: 'onNotice', size: 'small' } as const;

/** Shows the end of a rental. When it is near or past, a manager can extend the rental or close it. */
export function RentalNotice({ tool, onOpenSheet }: RentalNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const formatWithWeekday = useWeekdayFormat();
  const today = useToday();
  const isManager = useHasRole('manager');
  const findRentalLabel = useRentalLabel();
  const label = findRentalLabel(tool);
  if (!label || !tool.rentalEnd) return null;

  const overdueDayCount = countDays({ from: tool.rentalEnd, to: today }) - 1;
  if (!label.tone) {
    const subtitle = t('tools.remainingDays', { count: -overdueDayCount });
    return (
      <ListGroup>
        <ListRow
          title={label.text}
          subtitle={subtitle}
          leading={<IconTile icon={label.icon} size={CARD_LEADING_SIZE} />}
        />
      </ListGroup>
    );
  }

  const detailText = capitalizeText(formatWithWeekday(tool.rentalEnd));
  const texts =
    overdueDayCount > 0
      ? { title: t('tools.overdue', { count: overdueDayCount }) }
      : { title: label.text, text: detailText };

  return (
    <Notice {...label} {...texts}>
      {isManager && (
        <ControlRow weights={[1, 2]}>
          <Button {...BUTTON_STYLE} label={t('tools.extend')} onPress={() => onOpenSheet('extendRental')} />
          <Button {...BUTTON_STYLE} label={t('tools.actions.returnToLessor')} onPress={() => onOpenSheet('archive')} />
        </ControlRow>
      )}
    </Notice>
  );
}
