import type { ToolMove } from '@logbook/domain';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/layout/Box';
import { Text } from '../../ui/Text';
import { useMembers } from '../members/member-queries';

/** Shows from where and to where a move took the tool: a member, the store, the archive or a loss. */
export function MoveParties({ move }: { move: Pick<ToolMove, 'kind' | 'fromUid' | 'toUid'> }): ReactElement {
  const { t } = useTranslation();
  const { data: members = [] } = useMembers();

  function getHolderName(uid: string | null): string {
    if (uid === null) return t('tools.locations.store');
    return members.find((member) => member.uid === uid)?.displayName ?? '';
  }

  function getSourceName(): string {
    if (move.kind === 'found') return t('tools.locations.lost');
    return move.kind === 'restore' ? t('tools.locations.archive') : getHolderName(move.fromUid);
  }

  const source = getSourceName();
  const target =
    move.kind === 'lost' || move.kind === 'archive' ? t(`tools.locations.${move.kind}`) : getHolderName(move.toUid);

  return (
    <Row accessible aria-label={`${source} → ${target}`} isWrapping style={{ columnGap: 6 }}>
      <Text variant="label">{source}</Text>
      <Icon icon={ArrowRight} size={18} color="textSecondary" />
      <Text variant="label">{target}</Text>
    </Row>
  );
}
