import { capitalizeText, type MaterialMove, type Project } from '@logbook/domain';
import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import PackageMinus from 'lucide-react-native/icons/package-minus';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRelativeDayFormat } from '../../data/use-relative-day-format';
import type { Local } from '../../database/record-queries';
import { useLanguage } from '../../i18n/use-language';
import { IconTile } from '../../ui/feedback/IconTile';
import { ListRow } from '../../ui/layout/ListRow';
import { Text } from '../../ui/Text';
import { useIsLargeText } from '../../ui/theme/theme-context';
import { useDetailJoin } from '../../ui/use-detail-join';
import { useMember } from '../members/member-queries';
import { formatMoveQuantity } from './format-move-quantity';

/** A longer quantity would leave no room for the day beside it, so it stands above the day. */
const MAX_TRAILING_QUANTITY_LENGTH = 12;

function MoveIcon({ move }: { move: Local<MaterialMove> }): ReactElement {
  if (move.isPending) return <IconTile icon={Clock} tone="info" />;
  if (move.source === 'log') return <IconTile icon={NotebookPen} />;
  return <IconTile icon={move.direction === 'in' ? PackagePlus : PackageMinus} />;
}

/** A move of a log entry opens that entry. A manual move opens its correction while the project is active. */
export function MaterialMoveRow({ move, project }: { move: Local<MaterialMove>; project: Project }): ReactElement {
  const { t } = useTranslation();
  const joinDetails = useDetailJoin(Infinity);
  const language = useLanguage();
  const navigation = useNavigation();
  const formatRelativeDay = useRelativeDayFormat();
  const isLargeText = useIsLargeText();
  const author = useMember(move.createdBy);
  const sourceText = joinDetails([t(`materials.sources.${move.source}`), author?.displayName]);
  const canOpen = move.source === 'log' || project.status === 'active';

  const quantityText = formatMoveQuantity(move, language);
  const quantityColor = move.direction === 'in' ? 'success' : 'text';
  const statusText = move.isPending ? t('sync.pending') : sourceText;
  const dayText = capitalizeText(formatRelativeDay(move.day));
  const isQuantityTrailing = !isLargeText && quantityText.length <= MAX_TRAILING_QUANTITY_LENGTH;

  function openMove(): void {
    if (move.logEntryId === null) navigation.navigate('EditMaterialMove', { move });
    else navigation.navigate('LogEntry', { entryId: move.logEntryId });
  }

  return (
    <ListRow
      title={isQuantityTrailing ? dayText : quantityText}
      titleColor={isQuantityTrailing ? undefined : quantityColor}
      detail={isQuantityTrailing ? undefined : dayText}
      subtitle={statusText}
      isSubtitlePreview={!isLargeText}
      subtitleColor={move.isPending ? 'info' : undefined}
      leading={<MoveIcon move={move} />}
      trailing={
        isQuantityTrailing && (
          <Text variant="headline" color={quantityColor} style={{ flexShrink: 0 }}>
            {quantityText}
          </Text>
        )
      }
      trailingLabel={isQuantityTrailing ? quantityText : undefined}
      onPress={canOpen ? openMove : undefined}
    />
  );
}
