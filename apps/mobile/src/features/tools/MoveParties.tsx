import type { ToolMove } from '@logbook/domain';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/layout/Box';
import { Text } from '../../ui/Text';
import { useIsLargeText } from '../../ui/theme/theme-context';
import { useMemberNameLookup } from '../members/use-member-name-lookup';

interface MovePartiesProps {
  move: Pick<ToolMove, 'kind' | 'fromUid' | 'toUid'>;
  variant?: 'label' | 'detail';
}

/** Shows from where and to where a move took the tool: a member, the store, the archive or a loss. */
export function MoveParties({ move, variant = 'label' }: MovePartiesProps): ReactElement {
  const { t } = useTranslation();
  const getMemberName = useMemberNameLookup();
  const maxLineCount = useIsLargeText() ? 2 : 1;

  function getHolderName(uid: string | null): string {
    return uid === null ? t('tools.locations.store') : getMemberName(uid);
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
      <Text variant={variant} numberOfLines={maxLineCount}>
        {source}
      </Text>
      <Row style={{ flexShrink: 1, columnGap: 6 }}>
        <Icon icon={ArrowRight} size={18} isInline color="textSecondary" />
        <Text variant={variant} numberOfLines={maxLineCount}>
          {target}
        </Text>
      </Row>
    </Row>
  );
}
