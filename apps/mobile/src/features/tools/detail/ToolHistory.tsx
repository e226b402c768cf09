import { formatTime, getLocalDay, type ToolMove } from '@logbook/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRelativeDayFormat } from '../../../data/use-relative-day-format';
import type { Local } from '../../../database/record-queries';
import { QueryView } from '../../../ui/feedback/QueryView';
import { UnsentLabel } from '../../../ui/feedback/UnsentLabel';
import { Icon } from '../../../ui/Icon';
import { Button } from '../../../ui/input/Button';
import { Column, Row } from '../../../ui/layout/Box';
import { ListGroup } from '../../../ui/layout/ListGroup';
import { Text } from '../../../ui/Text';
import { useIsLargeText } from '../../../ui/theme/theme-context';
import { useMember } from '../../members/member-queries';
import { MoveParties } from '../MoveParties';
import { MOVE_ICONS } from '../tool-icons';
import { useToolMoves } from '../tool-queries';

const PAGE_SIZE = 30;
const ICON_SIZE = 22;

/** A member's own take, return or handover already names its author. */
function isAuthorImplied({ kind, byUid, fromUid }: ToolMove): boolean {
  return kind === 'take' || ((kind === 'return' || kind === 'handover') && byUid === fromUid);
}

function MoveRow({ move }: { move: Local<ToolMove> }): ReactElement {
  const { t } = useTranslation();
  const formatRelativeDay = useRelativeDayFormat();
  const isLargeText = useIsLargeText();
  const author = useMember(move.byUid);
  const timeText = t('tools.moveTime', { day: formatRelativeDay(getLocalDay(move.at)), time: formatTime(move.at) });

  return (
    <Row gap="md" paddingX="gutter" paddingY="md">
      {!isLargeText && <Icon icon={MOVE_ICONS[move.kind]} size={ICON_SIZE} color="textSecondary" />}
      <Column isFlexible>
        <MoveParties move={move} />
        <Text variant="detail" color="textSecondary">{`${t(`tools.moveKinds.${move.kind}`)} ${timeText}`}</Text>
        {author && !isAuthorImplied(move) && (
          <Text variant="detail" color="textSecondary" numberOfLines={2}>
            {t('tools.recordedBy', { name: author.displayName })}
          </Text>
        )}
        {move.isPending && <UnsentLabel />}
      </Column>
    </Row>
  );
}

export function ToolHistory({ toolId }: { toolId: string }): ReactElement {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  // The extra move tells whether older ones exist.
  const movesQuery = useToolMoves(toolId, rowCount + 1);

  function renderMoves(moves: Local<ToolMove>[]): ReactElement {
    if (moves.length === 0) return <Text color="textSecondary">{t('tools.noHistory')}</Text>;

    return (
      <>
        <ListGroup leadingWidth={ICON_SIZE}>
          {moves.slice(0, rowCount).map((move) => (
            <MoveRow key={move.id} move={move} />
          ))}
        </ListGroup>
        {moves.length > rowCount && (
          <Button
            label={t('tools.showOlder')}
            variant="neutral"
            size="small"
            onPress={() => setRowCount(rowCount + PAGE_SIZE)}
          />
        )}
      </>
    );
  }

  return <QueryView query={movesQuery}>{renderMoves}</QueryView>;
}
